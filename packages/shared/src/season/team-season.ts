import { byName } from '../people/player-search';
import { playerName } from '../people/squad';
import type { RowReader } from '../protocol/rows';
import { activeSquadOf, percentOf, presenceIn } from '../register/attendance';
import { eventsOf } from '../schedule/team-events';
import { isIn, type Season } from './season';
import { playedMatches, totalsOf, type PlayedMatch, type Totals } from './totals';

export type Outcome = 'won' | 'drawn' | 'lost';

export function outcomeOf({ score: { us, them } }: PlayedMatch): Outcome {
  if (us === them) return 'drawn';
  return us > them ? 'won' : 'lost';
}

export interface SeasonLine extends Totals {
  playerId: string;
  name: string;
}

export interface TeamSeason {
  matches: PlayedMatch[];
  /** By name: whoever was on a team sheet or a register, and in the latest season the squad. */
  lines: SeasonLine[];
}

export function teamSeason(rows: RowReader, teamId: string, season: Season): TeamSeason {
  const events = eventsOf(rows, teamId).filter(({ start }) => isIn(season, start));
  const matches = playedMatches(rows, events, season);
  const playerIds = new Set([
    ...(season.endsAt === Infinity ? activeSquadOf(rows, teamId).map(({ id }) => id) : []),
    ...matches.flatMap(({ lines }) => lines.map(({ playerId }) => playerId)),
    ...events.flatMap(({ id }) => [...presenceIn(rows.get('registers', id)).keys()]),
  ]);
  const lines = [...playerIds].flatMap((playerId) => {
    const name = playerName(rows, playerId);
    if (name === undefined) return [];
    return { playerId, name, ...totalsOf(rows, playerId, { matches, season, teamId }) };
  });
  return { matches, lines: lines.sort(byName) };
}

export interface Column {
  name: string;
  /** Fits a phone's table. */
  heading: string;
  /** Undefined sorts last. */
  rank(totals: Totals): number | undefined;
  show(totals: Totals): string;
}

const NONE = '–';

function counting(name: string, heading: string, rank: (totals: Totals) => number): Column {
  return { name, heading, rank, show: (totals) => String(rank(totals)) };
}

export const columns: readonly Column[] = [
  counting('Appearances', 'Apps', ({ appearances }) => appearances),
  counting('Minutes', 'Min', ({ minutes }) => minutes),
  counting('Tries', 'Tries', ({ tries }) => tries),
  counting('Points', 'Pts', ({ points }) => points),
  {
    name: 'Kicks',
    heading: 'Kicks',
    rank: ({ kicksMade, kicksTaken }) => (kicksTaken ? kicksMade : undefined),
    show: ({ kicksMade, kicksTaken }) => (kicksTaken ? `${kicksMade}/${kicksTaken}` : NONE),
  },
  {
    name: 'Cards',
    heading: 'Cards',
    rank: ({ yellowCards, redCards }) => yellowCards + 2 * redCards,
    show: ({ yellowCards, redCards }) =>
      [yellowCards && `${yellowCards}Y`, redCards && `${redCards}R`].filter(Boolean).join(' ') ||
      NONE,
  },
  {
    name: 'Attendance',
    heading: 'Att.',
    rank: ({ attendance }) => percentOf(attendance),
    show: ({ attendance }) => (attendance.of ? `${percentOf(attendance)}%` : NONE),
  },
  {
    name: 'Band change',
    heading: 'Band',
    rank: ({ bandChange }) => bandChange,
    show({ bandChange: change }: Totals): string {
      if (change === undefined) return NONE;
      return `${change > 0 ? '+' : change < 0 ? '−' : ''}${Math.abs(change).toFixed(1)}`;
    },
  },
];

export interface Order {
  column: Column;
  lowestFirst: boolean;
}

export function sortedBy(
  lines: readonly SeasonLine[],
  { column, lowestFirst }: Order,
): SeasonLine[] {
  const ranked = lines.flatMap((line) => {
    const rank = column.rank(line);
    return rank === undefined ? [] : { line, rank: lowestFirst ? rank : -rank };
  });
  return [
    ...ranked.sort((a, b) => a.rank - b.rank).map(({ line }) => line),
    ...lines.filter((line) => column.rank(line) === undefined),
  ];
}
