import { z } from 'zod';
import { day, id, instant, requiredText } from '../protocol/fields';
import { apply } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';

export const goalDetailsSchema = z.object({
  text: requiredText(300, 'Say what the goal is.'),
  dueDate: day.nullable(),
});
export type GoalDetails = z.infer<typeof goalDetailsSchema>;

export const goalSchema = goalDetailsSchema.extend({
  id,
  playerId: id,
  status: z.enum(['proposed', 'active', 'achieved', 'declined']),
  proposedBy: z.enum(['player', 'coach']),
  createdAt: instant,
});
export type Goal = z.infer<typeof goalSchema>;

const goalChangeSchema = goalDetailsSchema
  .partial()
  .extend({ id, status: goalSchema.shape.status.exclude(['proposed']).optional() });

export const goals = {
  row: goalSchema,
  parent: { table: 'players', key: 'playerId' },
  insert: rule(goalDetailsSchema.extend({ id, playerId: id }), (goal, { stamp }) =>
    apply({
      table: 'goals',
      row: { ...goal, status: 'active', proposedBy: 'coach', createdAt: stamp },
    }),
  ),
  update: rule(goalChangeSchema, (change, _, goal: Goal) =>
    apply({ table: 'goals', row: { ...goal, ...change } }),
  ),
} satisfies Table<Goal>;
