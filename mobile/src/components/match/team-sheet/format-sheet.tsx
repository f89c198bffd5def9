import {
  formatPresets,
  matchFormatSchema,
  periodCounts,
  type MatchFormat,
} from '@gainline/shared/match/format';
import { setMatchFormat } from '@gainline/shared/match/setup-commands';
import { formatText } from '@gainline/shared/match/wording';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { ToggleRow } from '@/components/ui/check-row';
import { ChoiceField } from '@/components/ui/choice-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { HStack } from '@/components/ui/layout';
import { RadioChips } from '@/components/ui/pills';
import { Rows } from '@/components/ui/row';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';

const typed = z.string().transform(Number);
const { shape } = matchFormatSchema;
const schema = matchFormatSchema.extend({
  playersASide: typed.pipe(shape.playersASide),
  halfMinutes: typed.pipe(shape.halfMinutes),
  extraTimeMinutes: typed.pipe(shape.extraTimeMinutes.unwrap()),
  sinBinMinutes: typed.pipe(shape.sinBinMinutes),
  redCardMinutes: typed.pipe(shape.redCardMinutes.unwrap()),
  asTeamDefault: z.boolean(),
});

const periodLabels = { 1: 'One', 2: 'Halves', 4: 'Quarters' };

function fieldsOf(
  format: MatchFormat,
): Omit<z.input<typeof schema>, 'asTeamDefault'> &
  Pick<MatchFormat, 'periods' | 'kicks' | 'halfGameRule'> {
  return {
    ...format,
    playersASide: String(format.playersASide),
    halfMinutes: String(format.halfMinutes),
    extraTimeMinutes: String(format.extraTimeMinutes),
    sinBinMinutes: String(format.sinBinMinutes),
    redCardMinutes: String(format.redCardMinutes),
  };
}

const presets = Object.entries(formatPresets).map(([name, format]) => ({
  value: name,
  label: name,
  caption: formatText(format),
  fields: fieldsOf(format),
}));

export function FormatSheet({ day, onClose }: MatchProps & { onClose: () => void }): ReactElement {
  const { match, team, state } = day;
  const tap = useTap('select');
  const [opened] = useState(state.format);
  const form = useForm(schema, { ...fieldsOf(opened), asTeamDefault: false });
  const values: Record<string, unknown> = form.values;
  const preset = presets.find(({ fields }) =>
    Object.entries(fields).every(([name, value]) => values[name] === value),
  );
  const save = form.submit(({ asTeamDefault, ...format }) =>
    tap(setMatchFormat(match.id, format, { asTeamDefault, opened }), onClose),
  );
  return (
    <FormSheet title="Match format" saveLabel="Save" form={form} onSave={save} onClose={onClose}>
      <ChoiceField
        label="Preset"
        hint="Age grades follow England’s. Check your own union’s."
        options={presets}
        value={preset?.value}
        onChange={(name) => form.set(presets.find(({ value }) => value === name)?.fields ?? {})}
      />
      <RadioChips
        label="Periods"
        options={periodCounts.map((value) => ({ value, label: periodLabels[value] }))}
        {...form.field('periods')}
      />
      <HStack align="flex-start">
        <TextField grow kind="integer" label="Players a side" {...form.field('playersASide')} />
        <TextField grow kind="integer" label="Minutes a period" {...form.field('halfMinutes')} />
      </HStack>
      <HStack align="flex-start">
        <TextField grow kind="integer" label="Sin-bin minutes" {...form.field('sinBinMinutes')} />
        <TextField
          grow
          kind="integer"
          label="Extra-time minutes"
          hint="A period. 0 for none"
          {...form.field('extraTimeMinutes')}
        />
      </HStack>
      <TextField
        kind="integer"
        label="Minutes until a red card is replaced"
        hint="0 if it never is"
        {...form.field('redCardMinutes')}
      />
      <Rows>
        <ToggleRow title="Kicks at goal" {...form.field('kicks')} />
        <ToggleRow
          title="Half-game rule"
          caption="Everyone plays half of the day"
          {...form.field('halfGameRule')}
        />
        <ToggleRow
          title={`Make it the usual for ${team.name}`}
          caption="Otherwise it is for this match only"
          {...form.field('asTeamDefault')}
        />
      </Rows>
    </FormSheet>
  );
}
