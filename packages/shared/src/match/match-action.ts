import { z } from 'zod';
import { id, instant } from '../protocol/fields';
import { apply, refuse } from '../protocol/outcome';
import { rule, type Authorship, type Table } from '../protocol/table';

const tapSchema = z.object({
  id,
  matchId: id,
  type: z.enum(['try', 'conversion', 'penalty', 'dropGoal', 'sub', 'clock', 'undo']),
  side: z.enum(['us', 'them']),
  playerOffId: id.optional(),
  playerOnId: id.optional(),
  targetActionId: id.optional(),
  atSec: z.int().min(0),
  deviceId: id,
});

const matchActionSchema = tapSchema.extend({ createdAt: instant, coachId: id });
export type MatchAction = z.infer<typeof matchActionSchema>;

function actionOf(tap: z.infer<typeof tapSchema>, { stamp, userId }: Authorship): MatchAction {
  return { ...tap, createdAt: stamp, coachId: userId };
}

export const matchActions = {
  row: matchActionSchema,
  parent: { table: 'matches', key: 'matchId' },
  history: { shardOf: (action) => action.matchId, touchedAt: (action) => action.createdAt },
  rowFromInsert: (payload, author) => actionOf(tapSchema.parse(payload), author),
  insert: rule(tapSchema, (tap, context) =>
    apply({ table: 'matchActions', row: actionOf(tap, context) }),
  ),
  restore: rule(matchActionSchema, (row, { userId }, current: MatchAction | undefined) => {
    if (row.coachId !== userId) return refuse('forbidden', 'This is not your action.');
    return current ? apply() : apply({ table: 'matchActions', row });
  }),
} satisfies Table<MatchAction>;
