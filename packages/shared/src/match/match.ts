import { z } from 'zod';
import { id, instant, requiredText } from '../protocol/fields';
import { apply } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';

const teamSheetSchema = z
  .array(z.object({ playerId: id, shirt: z.int().min(1).max(99), starts: z.boolean() }))
  .max(60);

/** A match has its event's id. Score, clock, status and lineup are derived from its actions. */
const newMatchSchema = z.object({
  id,
  eventId: id,
  opponent: requiredText(60, 'Enter the opponent.'),
  liveSlug: z.string().regex(/^[0-9a-f]{32}$/),
});

const matchSchema = newMatchSchema.extend({ sheet: teamSheetSchema, updatedAt: instant });
export type Match = z.infer<typeof matchSchema>;

export const matches = {
  row: matchSchema,
  parent: { table: 'events', key: 'eventId' },
  needs: (match) => match.sheet.map(({ playerId }) => ({ table: 'players', id: playerId })),
  insert: rule(
    newMatchSchema.refine((match) => match.id === match.eventId),
    (match, { stamp }) =>
      apply({ table: 'matches', row: { ...match, sheet: [], updatedAt: stamp } }),
  ),
  update: rule(
    matchSchema.pick({ opponent: true, liveSlug: true, sheet: true }).partial().extend({ id }),
    (change, { stamp }, match: Match) =>
      apply({ table: 'matches', row: { ...match, ...change, updatedAt: stamp } }),
  ),
  restore: rule(
    matchSchema.refine((match) => match.id === match.eventId),
    (row, _, current: Match | undefined) =>
      current && current.updatedAt >= row.updatedAt ? apply() : apply({ table: 'matches', row }),
  ),
} satisfies Table<Match>;
