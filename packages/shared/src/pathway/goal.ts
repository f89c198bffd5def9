import { z } from 'zod';
import { playerName } from '../people/squad';
import { day, id, instant, requiredText } from '../protocol/fields';
import { byField } from '../protocol/merge';
import { apply } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';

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
  version: 1,
  references: { playerId: { table: 'players', onErase: 'cascade' } },
  scope: { through: ['playerId'] },
  merge: [byField('text', 'dueDate', 'status')],
  wording: {
    noun: 'Goal',
    describe: (goal: Partial<Goal> & { id: string }, rows) =>
      words(
        ['Goal', playerName(rows, goal.playerId ?? rows.get('goals', goal.id)?.playerId)],
        [goal.text, goal.dueDate && `Due ${goal.dueDate}`, goal.status && `Marked ${goal.status}`],
      ),
  },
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

declare module '../protocol/rows' {
  interface RowTypes {
    goals: Goal;
  }
}
