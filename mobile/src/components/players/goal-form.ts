import { goalDetailsSchema, type GoalDetails } from '@gainline/shared/pathway/goal';
import { dueDateProblem } from '@gainline/shared/progress/goals';
import type { z } from 'zod';
import { blankAsNull } from '@/components/ui/use-form';

const { text, dueDate } = goalDetailsSchema.shape;

export const GOAL_LIMIT = text.maxLength ?? undefined;

/** An overdue goal can be reworded and keep the date that it `had`. */
export function goalForm(today: string, had?: string | null): z.ZodType<GoalDetails> {
  const checked = dueDate.superRefine((day, context) => {
    const message = day === had ? undefined : dueDateProblem(day, today);
    if (message) context.addIssue({ code: 'custom', message });
  });
  return goalDetailsSchema.extend({ dueDate: blankAsNull(checked) });
}
