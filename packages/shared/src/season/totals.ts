import { matchStateOf } from '../match/match-state';
import { playerLines, type PlayerLine } from '../match/player-lines';
import { pillarAverage, sealsOf } from '../progress/record';
import type { RowReader } from '../protocol/rows';
import { attendanceOf, type Attendance } from '../register/attendance';
import type { CalendarEvent } from '../schedule/event';
import { isIn, type Season } from './season';

export interface PlayedMatch {
  event: CalendarEvent;
  opponent: string;
  score: { us: number; them: number };
  lines: PlayerLine[];
}

/** Those of the events that are finished matches of the season, newest first. */
export function playedMatches(
  rows: RowReader,
  events: readonly CalendarEvent[],
  season: Season,
): PlayedMatch[] {
  return events
    .filter(({ type, start }) => type === 'match' && isIn(season, start))
    .sort((a, b) => b.start - a.start)
    .flatMap((event) => {
      const state = matchStateOf(rows, event.id);
      if (state?.status !== 'finished') return [];
      const opponent = rows.get('matches', event.id)?.opponent ?? '';
      return { event, opponent, score: state.score, lines: playerLines(state, state.lastActionAt) };
    });
}

export interface Totals {
  appearances: number;
  minutes: number;
  tries: number;
  points: number;
  kicksMade: number;
  kicksTaken: number;
  yellowCards: number;
  redCards: number;
  attendance: Attendance;
  /** Of the pillar average. Undefined without two evaluations to compare. */
  bandChange: number | undefined;
}

/** The season's last evaluation against the last before the season, or else the season's first. */
function bandChangeOf(rows: RowReader, playerId: string, season: Season): number | undefined {
  const seals = sealsOf(rows, playerId).filter(({ closedAt }) => closedAt < season.endsAt);
  const [latest] = seals;
  const baseline = seals.find(({ closedAt }) => closedAt < season.startsAt) ?? seals.at(-1);
  if (!latest || !baseline || latest === baseline) return undefined;
  return Number((pillarAverage(latest) - pillarAverage(baseline)).toFixed(1));
}

/** Attendance is at one team's events, or at all of the player's where none is given. */
export function totalsOf(
  rows: RowReader,
  playerId: string,
  { matches, season, teamId }: { matches: readonly PlayedMatch[]; season: Season; teamId?: string },
): Totals {
  const lines = matches.flatMap((match) => match.lines.filter((it) => it.playerId === playerId));
  const sum = (field: keyof PlayerLine): number =>
    lines.reduce((total, line) => total + Number(line[field]), 0);
  return {
    appearances: sum('appeared'),
    minutes: sum('minutes'),
    tries: sum('tries'),
    points: sum('points'),
    kicksMade: sum('kicksMade'),
    kicksTaken: sum('kicksTaken'),
    yellowCards: sum('yellowCards'),
    redCards: sum('sentOff'),
    attendance: attendanceOf(
      rows,
      playerId,
      (event) => isIn(season, event.start) && (teamId ?? event.teamId) === event.teamId,
    ),
    bandChange: bandChangeOf(rows, playerId, season),
  };
}

/** One player's season, across their teams. */
export function playerSeason(
  rows: RowReader,
  playerId: string,
  season: Season,
): { matches: PlayedMatch[]; totals: Totals } {
  const events = rows
    .where('matches', 'sheet', playerId)
    .flatMap(({ eventId }) => rows.get('events', eventId) ?? []);
  const matches = playedMatches(rows, events, season);
  return { matches, totals: totalsOf(rows, playerId, { matches, season }) };
}
