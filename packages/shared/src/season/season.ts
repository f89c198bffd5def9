import { z } from 'zod';
import { teamSchema } from '../people/team';
import { id, instant, requiredText } from '../protocol/fields';
import type { RowReader } from '../protocol/rows';
import type { Table } from '../protocol/table';

export const seasonNameSchema = requiredText(40, 'Name the season, like 2027/28.');

/** A season runs until the next one starts. The first starts at 0, so that nothing is in none. */
const seasonRowSchema = z.object({
  id,
  name: seasonNameSchema,
  startsAt: instant,
  /** What the teams were called when it ended. */
  teamNames: z.array(teamSchema.pick({ id: true, name: true })).max(1000),
});
type SeasonRow = z.infer<typeof seasonRowSchema>;

export const seasons = {
  row: seasonRowSchema,
  version: 1,
  references: {},
  scope: { program: true },
  merge: [],
  wording: { noun: 'Season' },
} satisfies Table<SeasonRow>;

declare module '../protocol/rows' {
  interface RowTypes {
    seasons: SeasonRow;
  }
}

export interface Season extends SeasonRow {
  endsAt: number;
}

/** Stands for all time, until an admin first starts a new season. */
const unnamed: Season = {
  id: '',
  name: 'This season',
  startsAt: 0,
  endsAt: Infinity,
  teamNames: [],
};

/** Newest first. */
export function seasonsOf(rows: RowReader): [Season, ...Season[]] {
  const stored = [...rows.all('seasons')].sort((a, b) => b.startsAt - a.startsAt);
  const [latest = unnamed, ...earlier] = stored.map((season, index) => ({
    ...season,
    endsAt: stored[index - 1]?.startsAt ?? Infinity,
  }));
  return [latest, ...earlier];
}

export function isIn({ startsAt, endsAt }: Season, time: number): boolean {
  return startsAt <= time && time < endsAt;
}

export function teamNameIn(rows: RowReader, season: Season, teamId: string): string {
  return (
    (season.teamNames.find(({ id }) => id === teamId) ?? rows.get('teams', teamId))?.name ?? ''
  );
}
