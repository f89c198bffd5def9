import { z } from 'zod';
import { playerName } from '../people/squad';
import { id, instant, requiredText } from '../protocol/fields';
import { byField, byItem, whole } from '../protocol/merge';
import { apply } from '../protocol/outcome';
import type { RowReader } from '../protocol/rows';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { defaultMatchFormat, matchFormatSchema, type MatchFormat } from './format';
import { teamSheetSchema, withDistinctShirts, type SheetPlace } from './team-sheet';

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

export function versus(rows: RowReader, matchId: string, opponent?: string): string | undefined {
  const name = opponent ?? rows.get('matches', matchId)?.opponent;
  return name && `v ${name}`;
}

/** A starter who was replaced leaves a nameless place, or their substitute would never have played. */
function withoutPlayer(match: Match, erasedId: string, rows: RowReader): Match {
  const wasReplaced = rows
    .where('matchActions', 'matchId', match.id)
    .some(({ type, playerOffId }) => type === 'sub' && playerOffId === erasedId);
  const stays = ({ playerId, starts }: SheetPlace): boolean =>
    playerId !== erasedId || (starts && wasReplaced);
  return { ...match, sheet: match.sheet.filter(stays) };
}

export const matches = {
  row: matchSchema,
  version: 3,
  references: {
    eventId: { table: 'events', onErase: 'cascade' },
    sheet: { table: 'players', item: 'playerId', onErase: withoutPlayer },
  },
  scope: { through: ['eventId'] },
  merge: [
    // Every edit of the event carries the opponent, so the two win or lose together.
    whole('opponent'),
    byField('liveSlug', 'format'),
    byItem('sheet', (place: SheetPlace) => place.playerId, withDistinctShirts),
  ],
  lasting: ['liveSlug'],
  wording: {
    noun: 'Match',
    describe({ id, opponent, sheet, liveSlug }: z.input<typeof matchChangeSchema>, rows, op) {
      const change = sheet ? 'Team sheet' : liveSlug ? 'New live link' : 'Match details';
      const places = (sheet ?? []).map(
        ({ shirt, playerId, starts }) =>
          `${shirt} ${playerName(rows, playerId) ?? ''}${starts ? '' : ' (bench)'}`,
      );
      return words(
        [op === 'insert' ? 'New match' : change, versus(rows, id, opponent)],
        [opponent && `Opponent: ${opponent}`, ...places],
      );
    },
  },
  history: {
    dateOf: (match, rows) => rows.get('events', match.eventId)?.end ?? match.updatedAt,
    follows: 'eventId',
  },
  insert: rule(newMatchSchema.refine(sharesEventId), (match, { stamp }) =>
    apply({ table: 'matches', row: { ...match, sheet: [], format: null, updatedAt: stamp } }),
  ),
  update: rule(matchChangeSchema, (change, { stamp }, match: Match) => {
    const updatedAt = Math.max(stamp, match.updatedAt);
    return apply({ table: 'matches', row: { ...match, ...change, updatedAt } });
  }),
} satisfies Table<Match>;

declare module '../protocol/rows' {
  interface RowTypes {
    matches: Match;
  }
}
