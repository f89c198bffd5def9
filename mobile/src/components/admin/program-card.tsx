import { programDetailsSchema } from '@gainline/shared/admin/corrections';
import type { Program } from '@gainline/shared/people/program';
import { changedFields } from '@gainline/shared/protocol/changed-fields';
import { useState, type ReactElement } from 'react';
import { useCorrectProgram } from '@/api/admin';
import { Card } from '@/components/ui/card';
import { FormSheet } from '@/components/ui/form-sheet';
import { Row, Rows } from '@/components/ui/row';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useAllRows } from '@/hooks/store/use-rows';
import { ColourRow, StandDownRow } from './program-choices';

export function ProgramCard(): ReactElement | null {
  const [program] = useAllRows('programs');
  const [opened, open] = useState<Program>();
  if (!program) return null;
  return (
    <Card title="Program">
      <Rows>
        <Row
          icon="create-outline"
          title="Name and time zone"
          caption={`${program.name} · ${program.timeZone}`}
          onPress={() => open(program)}
        />
        <ColourRow program={program} />
        <StandDownRow program={program} />
      </Rows>
      {opened && <ProgramSheet opened={opened} onClose={() => open(undefined)} />}
    </Card>
  );
}

function ProgramSheet({ opened, onClose }: { opened: Program; onClose: () => void }) {
  const correct = useCorrectProgram();
  const before = { name: opened.name, timeZone: opened.timeZone };
  const form = useForm(programDetailsSchema, before);
  const submit = form.submit(async (details) => {
    const changes = changedFields(before, details);
    if (changes) await correct(changes);
    onClose();
  });
  return (
    <FormSheet
      title="Edit program"
      saveLabel="Save program"
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <TextField label="Program name" kind="name" {...form.field('name')} />
      <TextField
        label="Time zone"
        hint="It decides when a player turns 18, and how a list of fixtures is read."
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
        {...form.field('timeZone')}
      />
    </FormSheet>
  );
}
