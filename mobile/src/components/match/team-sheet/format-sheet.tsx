import { setMatchFormat } from '@gainline/shared/match/setup-commands';
import { matchFormatSchema } from '@gainline/shared/people/team';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSheet } from '@/components/ui/form-sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';

const typed = z.string().transform(Number);
const { shape } = matchFormatSchema;
const schema = z.object({
  playersASide: typed.pipe(shape.playersASide),
  halfMinutes: typed.pipe(shape.halfMinutes),
  sinBinMinutes: typed.pipe(shape.sinBinMinutes),
});

export function FormatSheet({ day, onClose }: MatchProps & { onClose: () => void }): ReactElement {
  const { match, team, state } = day;
  const tap = useTap('select');
  const form = useForm(schema, {
    playersASide: String(state.format.playersASide),
    halfMinutes: String(state.format.halfMinutes),
    sinBinMinutes: String(state.format.sinBinMinutes),
  });
  const save = form.submit((format) => tap(setMatchFormat(match.id, format), onClose));
  return (
    <FormSheet title="Match format" saveLabel="Save" form={form} onSave={save} onClose={onClose}>
      <Text color="secondary">
        {match.format
          ? 'This match has begun, so a change applies to it alone.'
          : `This applies to every ${team.name} match that has not begun.`}
      </Text>
      <TextField kind="integer" label="Players a side" {...form.field('playersASide')} />
      <TextField kind="integer" label="Minutes a half" {...form.field('halfMinutes')} />
      <TextField kind="integer" label="Minutes in the sin bin" {...form.field('sinBinMinutes')} />
    </FormSheet>
  );
}
