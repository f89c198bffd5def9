import { matchStateOf } from '../match/match-state';
import { playerLines } from '../match/player-lines';
import { sealsOf, type DatedSeal } from '../progress/record';
import type { RowReader } from '../protocol/rows';
import type { Observation } from './observation';
import type { EvaluationWindow } from './window';

const RECENT_MATCHES = 5;

/** The player's latest sealed evaluation from before this one. */
export function sealBefore(rows: RowReader, window: EvaluationWindow): DatedSeal | undefined {
  return sealsOf(rows, window.playerId).find(({ closedAt }) => closedAt < window.closesAt);
}

/** One coach's notes on a player, newest first. */
export function observationsOf(rows: RowReader, playerId: string, coachId: string): Observation[] {
  return rows
    .where('observations', 'playerId', playerId)
    .filter((note) => note.coachId === coachId && !note.removed)
    .sort((a, b) => b.createdAt - a.createdAt);
}

export interface RecentMatch {
  id: string;
  opponent: string;
  start: number;
  minutes: number;
}

/** The last few matches that have kicked off with the player on the team sheet, newest first. */
export function recentMinutes(rows: RowReader, playerId: string): RecentMatch[] {
  return rows
    .where('matches', 'sheet', playerId)
    .flatMap(({ id, opponent }) => {
      const event = rows.get('events', id);
      const hasLog = rows.where('matchActions', 'matchId', id).length > 0;
      return event && hasLog ? { id, opponent, start: event.start } : [];
    })
    .sort((a, b) => b.start - a.start)
    .slice(0, RECENT_MATCHES)
    .flatMap((match) => {
      const state = matchStateOf(rows, match.id);
      if (!state || state.status === 'scheduled') return [];
      const own = playerLines(state, state.lastActionAt).find((it) => it.playerId === playerId);
      return own ? { ...match, minutes: own.minutes } : [];
    });
}
