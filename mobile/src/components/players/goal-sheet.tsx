import type { Goal } from '@gainline/shared/pathway/goal';
import { addGoal, editGoal } from '@gainline/shared/progress/development-commands';
import type { ReactElement } from 'react';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useToday } from '@/hooks/players/use-today';
import { useSave } from '@/hooks/store/use-record';
import { GOAL_LIMIT, goalForm } from './goal-form';

interface Props {
  playerId: string;
  /** The goal as it was when the sheet opened. Left out to add one. */
  goal?: Goal;
  onClose: () => void;
}

export function GoalSheet({ playerId, goal, onClose }: Props): ReactElement {
  const save = useSave();
  const form = useForm(goalForm(useToday(), goal?.dueDate), {
    text: goal?.text ?? '',
    dueDate: goal?.dueDate ?? '',
  });
  const submit = form.submit(async (details) => {
    await save(goal ? editGoal(goal, details) : addGoal(playerId, details));
    onClose();
  });
  return (
    <FormSheet
      title={goal ? 'Edit goal' : 'New goal'}
      saveLabel="Save goal"
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <TextField multiline label="Goal" limit={GOAL_LIMIT} {...form.field('text')} />
      <DateField optional label="Due date (optional)" {...form.field('dueDate')} />
    </FormSheet>
  );
}
