import { goalDetailsSchema } from '@gainline/shared/pathway/goal';
import { blankAsNull } from '@/components/ui/use-form';

const { text, dueDate } = goalDetailsSchema.shape;

export const goalFormSchema = goalDetailsSchema.extend({ dueDate: blankAsNull(dueDate) });
export const GOAL_LIMIT = text.maxLength ?? undefined;
