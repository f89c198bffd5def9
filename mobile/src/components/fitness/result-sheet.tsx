import { commonTests, testKey, type FitnessTest } from '@gainline/shared/fitness/fitness-test';
import { notationOf } from '@gainline/shared/fitness/notation';
import {
  addTestResult,
  defineTest,
  editTestResult,
  setResultRemoved,
} from '@gainline/shared/fitness/test-commands';
import { testDetailsSchema, type TestResult } from '@gainline/shared/fitness/test-result';
import { inOneTap } from '@gainline/shared/protocol/command';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { HStack } from '@/components/ui/layout';
import { RadioChips } from '@/components/ui/pills';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/components/ui/use-form';
import { useToday } from '@/hooks/players/use-today';
import { useRecord, useSave } from '@/hooks/store/use-record';
import { directions } from './test-choice';

const formSchema = testDetailsSchema.extend({
  value: z.string(),
  better: z.enum(directions.map(({ value }) => value)).optional(),
});

export interface ResultSheetStart {
  /** The result to edit, as it was when the sheet opened. */
  result?: TestResult;
  /** The test that it is for, where that is known. */
  test?: FitnessTest;
}

interface Props extends ResultSheetStart {
  playerId: string;
  onClose: () => void;
}

export function ResultSheet({ playerId, result, test, onClose }: Props): ReactElement {
  const [save, record] = [useSave(), useRecord()];
  const today = useToday();
  const { name = '', unit = '' } = result ?? test ?? {};
  const written = result ? notationOf(result).write(result.value) : '';
  const form = useForm(formSchema, {
    name,
    unit,
    value: written,
    date: result?.date ?? today,
    better: test?.better,
  });
  const notation = notationOf(form.values);

  const submit = form.submit(async ({ better, ...entered }) => {
    const isUntouched = result && entered.value === written;
    const value = isUntouched ? result.value : notation.read(entered.value.trim());
    if (value === undefined) return form.setError('value', `Enter ${notation.hint}.`);
    const details = { ...entered, value };
    await save(
      inOneTap([
        result ? editTestResult(result, details) : addTestResult(playerId, details),
        ...(better && better !== test?.better ? [defineTest({ ...entered, better })] : []),
      ]),
    );
    onClose();
  });

  const remove = async ({ id }: TestResult) => {
    if (!(await record(setResultRemoved(id, true)))) return;
    onClose();
    showToast('Result removed', 'neutral', () => record(setResultRemoved(id, false)));
  };

  return (
    <FormSheet
      title={result ? 'Edit test result' : 'New test result'}
      saveLabel="Save result"
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      {!test && (
        <RadioChips
          label="Common ones"
          options={commonTests.map((each) => ({ value: testKey(each), label: each.name }))}
          value={testKey(form.values)}
          onChange={(key) => {
            const chosen = commonTests.find((each) => testKey(each) === key);
            if (chosen) form.set({ name: chosen.name, unit: chosen.unit, better: undefined });
          }}
        />
      )}
      <TextField label="Test" placeholder="40 m sprint" {...form.field('name')} />
      <HStack align="flex-start">
        <TextField
          grow
          label="Result"
          kind="decimal"
          hint={`Type ${notation.hint}.`}
          {...form.field('value')}
        />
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
      {!commonTests.some((each) => testKey(each) === testKey(form.values)) && (
        <RadioChips label="Better is" options={directions} {...form.field('better')} />
      )}
      {result && (
        <Button
          variant="link"
          icon="trash-outline"
          label="Remove result"
          onPress={() => remove(result)}
        />
      )}
    </FormSheet>
  );
}
