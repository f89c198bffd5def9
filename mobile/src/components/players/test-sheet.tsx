import {
  testDetailsSchema,
  typedNumber,
  type TestResult,
} from '@gainline/shared/pathway/test-result';
import { addTestResult, editTestResult } from '@gainline/shared/progress/development-commands';
import type { ReactElement } from 'react';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { HStack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useToday } from '@/hooks/players/use-today';
import { useSave } from '@/hooks/store/use-record';

const formSchema = testDetailsSchema.extend({
  value: typedNumber.pipe(testDetailsSchema.shape.value),
});

export interface TestSheetStart {
  /** The result to edit, as it was when the sheet opened. */
  result?: TestResult;
  /** The test that a new result is for, where that is known. */
  test?: { name: string; unit: string };
}

export function TestSheet({
  playerId,
  result,
  test = result,
  onClose,
}: TestSheetStart & { playerId: string; onClose: () => void }): ReactElement {
  const save = useSave();
  const today = useToday();
  const form = useForm(formSchema, {
    name: test?.name ?? '',
    value: String(result?.value ?? ''),
    unit: test?.unit ?? '',
    date: result?.date ?? today,
  });
  const submit = form.submit(async (details) => {
    await save(result ? editTestResult(result, details) : addTestResult(playerId, details));
    onClose();
  });
  return (
    <FormSheet
      title={result ? 'Edit test result' : 'New test result'}
      saveLabel="Save result"
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <TextField label="Test" placeholder="40 m sprint" {...form.field('name')} />
      <HStack align="flex-start">
        <TextField grow label="Result" kind="decimal" {...form.field('value')} />
        <TextField
          grow
          label="Unit"
          placeholder="s"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('unit')}
        />
      </HStack>
      <DateField label="Date" max={today} {...form.field('date')} />
    </FormSheet>
  );
}
