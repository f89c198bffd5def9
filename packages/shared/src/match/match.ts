import { z } from 'zod';
import { defaultMatchFormat, matchFormatSchema, type MatchFormat } from '../people/team';
import { id, instant, requiredText } from '../protocol/fields';
import { apply, supersede } from '../protocol/outcome';
import type { RowReader } from '../protocol/rows';
import { rule, type Table } from '../protocol/table';
import { teamSheetSchema } from './team-sheet';

export const opponentSchema = requiredText(60, 'Enter the opponent.');
export const liveSlugSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** A match has its event's id. Score, clock, status and lineup are derived from its actions. */
const newMatchSchema = z.object({
  id,
  eventId: id,
  opponent: opponentSchema,
  liveSlug: liveSlugSchema,
});

const matchSchema = newMatchSchema.extend({
  sheet: teamSheetSchema,
  sheetUpdatedAt: instant,
  /** Null while the match follows its team's format. The first action pins it. */
  format: matchFormatSchema.nullable(),
  updatedAt: instant,
});
export type Match = z.infer<typeof matchSchema>;

const matchChangeSchema = z
  .object({
    opponent: opponentSchema,
    liveSlug: liveSlugSchema,
    sheet: teamSheetSchema,
    format: matchFormatSchema,
  })
  .partial()
  .extend({ id });

export function formatOf(rows: RowReader, match: Match): MatchFormat {
  if (match.format) return match.format;
  const event = rows.get('events', match.eventId);
  return (event && rows.get('teams', event.teamId)?.format) ?? defaultMatchFormat;
}

const sharesEventId = (match: { id: string; eventId: string }): boolean =>
  match.id === match.eventId;

export const matches = {
  row: matchSchema,
  parent: { table: 'events', key: 'eventId' },
  history: {
    dateOf: (match, rows) => rows.get('events', match.eventId)?.end ?? match.updatedAt,
    followsParent: true,
  },
  needs: (match) => match.sheet.map(({ playerId }) => ({ table: 'players', id: playerId })),
  insert: rule(newMatchSchema.refine(sharesEventId), (match, { stamp }) =>
    apply({
      table: 'matches',
      row: { ...match, sheet: [], sheetUpdatedAt: 0, format: null, updatedAt: stamp },
    }),
  ),
  update: rule(matchChangeSchema, (change, { stamp }, match: Match) => {
    if (change.sheet && stamp < match.sheetUpdatedAt) {
      return supersede('A later team sheet replaced yours.');
    }
    const sheetUpdatedAt = change.sheet ? stamp : match.sheetUpdatedAt;
    const updatedAt = Math.max(stamp, match.updatedAt);
    return apply({ table: 'matches', row: { ...match, ...change, sheetUpdatedAt, updatedAt } });
  }),
  restore: rule(matchSchema.refine(sharesEventId), (row, _, current: Match | undefined) =>
    current && current.updatedAt >= row.updatedAt ? apply() : apply({ table: 'matches', row }),
  ),
} satisfies Table<Match>;
