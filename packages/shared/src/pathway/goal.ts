import { z } from 'zod';
import { playerName } from '../people/squad';
import { day, id, instant, requiredText } from '../protocol/fields';
import { byField } from '../protocol/merge';
import { apply } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { keySchema, MAX_DESCRIPTOR_LENGTH } from '../standard/pillar';

// A band's descriptor can become a goal.
export const goalDetailsSchema = z.object({
  text: requiredText(MAX_DESCRIPTOR_LENGTH, 'Say what the goal is.'),
  dueDate: day.nullable(),
});
export type GoalDetails = z.infer<typeof goalDetailsSchema>;

const newGoalSchema = goalDetailsSchema.extend({
  id,
  playerId: id,
  /** Set on a goal that was made from an evaluation's next step. */
  pillarKey: keySchema.nullable().default(null),
});

export const goalSchema = newGoalSchema.extend({
  status: z.enum(['proposed', 'active', 'achieved', 'declined']),
  proposedBy: z.enum(['player', 'coach']),
  createdAt: instant,
  removed: z.boolean().default(false),
});
export type Goal = z.infer<typeof goalSchema>;

const goalChangeSchema = goalDetailsSchema.partial().extend({
  id,
  status: goalSchema.shape.status.exclude(['proposed']).optional(),
  removed: z.boolean().optional(),
});

export const goals = {
  row: goalSchema,
  version: 2,
  references: { playerId: { table: 'players', onErase: 'cascade' } },
  scope: { through: ['playerId'] },
  merge: [byField('text', 'dueDate', 'status', 'removed')],
  wording: {
    noun: 'Goal',
    describe: (goal: Partial<Goal> & { id: string }, rows) =>
      words(
        [
          goal.removed ? 'Remove a goal' : 'Goal',
          playerName(rows, goal.playerId ?? rows.get('goals', goal.id)?.playerId),
        ],
        [goal.text, goal.dueDate && `Due ${goal.dueDate}`, goal.status && `Marked ${goal.status}`],
      ),
  },
  // A goal that is made from a next step has the same id on every device.
  idOf: ({ id }: Goal) => id,
  insert: rule(newGoalSchema, (goal, { stamp }, current: Goal | undefined) => {
    const { text, dueDate } = goal;
    const made: Omit<Goal, 'status' | 'removed'> = current ?? {
      ...goal,
      proposedBy: 'coach',
      createdAt: stamp,
    };
    return apply({
      table: 'goals',
      row: { ...made, text, dueDate, status: 'active', removed: false },
    });
  }),
  update: rule(goalChangeSchema, (change, _, goal: Goal) =>
    apply({ table: 'goals', row: { ...goal, ...change } }),
  ),
} satisfies Table<Goal>;

declare module '../protocol/rows' {
  interface RowTypes {
    goals: Goal;
  }
}
