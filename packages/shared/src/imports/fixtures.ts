import { z } from 'zod';
import { opponentSchema } from '../match/match';
import { instant, text } from '../protocol/fields';
import {
  listLimits,
  listPreviewSchema,
  listRowSchema,
  type ListField,
  type ListPreview,
} from './list';

/** In one import. A season has far fewer. */
export const MAX_FIXTURES = 100;

export const fixtureFields = [
  'date',
  'time',
  'opponent',
  'venue',
  'homeTeam',
  'awayTeam',
  'fixture',
  'team',
  'location',
  'meet',
  'end',
  'duration',
  'status',
] as const satisfies ListField[];
export type FixtureField = (typeof fixtureFields)[number];

/** What the list leaves unsaid is null. */
const fixtureSchema = z.object({
  /** Noon, where the list gives a day and no kick-off. */
  start: z.int(),
  hasKickOff: z.boolean(),
  minutes: z.int().nullable(),
  meetMinutes: z.int().nullable(),
  opponent: opponentSchema,
  venue: z.enum(['home', 'away']).nullable(),
  location: text(120).nullable(),
  cancelled: z.boolean(),
});
export type Fixture = z.infer<typeof fixtureSchema>;

const fixtureRowSchema = listRowSchema.extend({
  /** Null where the row has a problem. */
  fixture: fixtureSchema.nullable(),
  /** What importing the row does to the calendar. */
  effect: z.enum(['add', 'move', 'update', 'cancel', 'none']).optional(),
  /** The match in the calendar that the row is taken to be. */
  held: z.object({ start: instant, opponent: opponentSchema }).optional(),
});
export type FixtureRow = z.infer<typeof fixtureRowSchema>;

export const fixturePreviewSchema = listPreviewSchema.extend({
  rows: z.array(fixtureRowSchema).max(listLimits.items),
});

export const fixturesImportedSchema = z.object({ added: z.int(), changed: z.int() });
export type FixturesImported = z.infer<typeof fixturesImportedSchema>;

export function countEffects({ rows }: ListPreview<FixtureRow>): FixturesImported {
  const effects = rows.flatMap(({ ticked, effect }) =>
    ticked && effect && effect !== 'none' ? effect : [],
  );
  const added = effects.filter((effect) => effect === 'add').length;
  return { added, changed: effects.length - added };
}
