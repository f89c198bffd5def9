import {
  programColours,
  standDownDaysSchema,
  type Program,
  type ProgramColour,
} from '@gainline/shared/people/program';
import { defaultStandDownDays, stageLabels } from '@gainline/shared/welfare/stand-down';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useCorrectProgram } from '@/api/admin';
import { Shirt } from '@/components/identity/emblems';
import { ActionSheet } from '@/components/ui/action-sheet';
import { CheckRow } from '@/components/ui/check-row';
import { FormSheet } from '@/components/ui/form-sheet';
import { Box } from '@/components/ui/primitives';
import { Row, Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';

const nameOf = (colour: string): string => colour.replace(/^./, (first) => first.toUpperCase());

export function ColourRow({ program }: { program: Program }): ReactElement {
  const correct = useCorrectProgram();
  const current = program.colour ?? 'green';
  const [chosen, choose] = useState<ProgramColour>();
  const close = () => choose(undefined);
  return (
    <>
      <Row
        icon="shirt-outline"
        title="Colour"
        caption={nameOf(current)}
        onPress={() => choose(current)}
      />
      {chosen && (
        <ActionSheet
          title="Colour"
          message="For your players' shirts and your teams' shields."
          confirmLabel="Save colour"
          onConfirm={() => correct({ colour: chosen }).then(close)}
          onClose={close}
        >
          <Box role="radiogroup" aria-label="Colour">
            <Rows>
              {programColours.map((colour) => (
                <CheckRow
                  radio
                  key={colour}
                  leading={<Shirt name={program.name} colour={colour} />}
                  title={nameOf(colour)}
                  value={colour === chosen}
                  onChange={() => choose(colour)}
                />
              ))}
            </Rows>
          </Box>
        </ActionSheet>
      )}
    </>
  );
}

const typed = z.string().transform(Number);
const daysSchema = z
  .object({ nonContact: typed, contact: typed, play: typed })
  .pipe(standDownDaysSchema);

export function StandDownRow({ program }: { program: Program }): ReactElement {
  const correct = useCorrectProgram();
  const { nonContact, contact, play } = program.standDownDays ?? defaultStandDownDays;
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const form = useForm(daysSchema, {
    nonContact: String(nonContact),
    contact: String(contact),
    play: String(play),
  });
  const edit = () => {
    form.reset();
    setOpen(true);
  };
  return (
    <>
      <Row
        icon="shield-checkmark-outline"
        title="Concussion stand-down"
        caption={`Non-contact day ${nonContact} · contact day ${contact} · play day ${play}`}
        onPress={edit}
      />
      {open && (
        <FormSheet
          title="Minimum days"
          saveLabel="Save days"
          form={form}
          onSave={form.submit((standDownDays) => correct({ standDownDays }).then(close))}
          onClose={close}
        >
          <Text color="secondary">
            The injury is day 0. Use your union’s figures: these are not medical advice. A change
            also applies to players who are stood down now.
          </Text>
          {(['nonContact', 'contact', 'play'] as const).map((stage) => (
            <TextField
              key={stage}
              label={stageLabels[stage]}
              kind="integer"
              {...form.field(stage)}
            />
          ))}
        </FormSheet>
      )}
    </>
  );
}
