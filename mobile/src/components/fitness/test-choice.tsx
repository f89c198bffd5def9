import {
  fitnessTestSchema,
  testKey,
  type Direction,
  type FitnessTest,
} from '@gainline/shared/fitness/fitness-test';
import { MINUTES, notationOf } from '@gainline/shared/fitness/notation';
import { defineTest } from '@gainline/shared/fitness/test-commands';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { FormSheet } from '@/components/ui/form-sheet';
import { RadioChips } from '@/components/ui/pills';
import { Row, Rows } from '@/components/ui/row';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useSave } from '@/hooks/store/use-record';

export const directions = [
  { value: 'higher', label: 'Higher' },
  { value: 'lower', label: 'Lower' },
  { value: 'neither', label: 'Neither' },
] as const;

export function directionInWords({ better }: FitnessTest): string | undefined {
  return better === 'neither' ? undefined : `${better} is better`;
}

interface Props {
  tests: readonly FitnessTest[];
  onChoose: (test: FitnessTest) => void;
}

export function TestChoice({ tests, onChoose }: Props): ReactElement {
  const [adding, setAdding] = useState(false);
  return (
    <Card
      title="Choose a test"
      action={{ label: 'Another test', icon: 'add', onPress: () => setAdding(true) }}
    >
      <Rows>
        {tests.map((test) => (
          <Row
            key={testKey(test)}
            title={test.name}
            caption={dotted(notationOf(test).measure, directionInWords(test))}
            onPress={() => onChoose(test)}
          />
        ))}
      </Rows>
      {adding && <NewTestSheet onChoose={onChoose} onClose={() => setAdding(false)} />}
    </Card>
  );
}

function NewTestSheet({ onChoose, onClose }: Pick<Props, 'onChoose'> & { onClose: () => void }) {
  const save = useSave();
  const form = useForm(fitnessTestSchema, {
    name: '',
    unit: '',
    better: undefined as Direction | undefined,
  });
  const submit = form.submit(async (test) => {
    await save(defineTest(test));
    onChoose(test);
  });
  return (
    <FormSheet title="Another test" saveLabel="Start" form={form} onSave={submit} onClose={onClose}>
      <TextField label="Name" placeholder="Back squat" {...form.field('name')} />
      <TextField
        label="Unit"
        placeholder="kg"
        hint={`For minutes and seconds, type ${MINUTES}.`}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('unit')}
      />
      <RadioChips label="Better is" options={directions} {...form.field('better')} />
    </FormSheet>
  );
}
