import type { RowReader } from '../protocol/rows';
import { matchStateOf } from './match-state';

/** A match with no action for this long was left running, and is not being played. */
const ABANDONED_AFTER_MS = 2 * 60 * 60_000;

export interface MatchUnderWay {
  firstActionAt: number;
  lastActionAt: number;
}

/** Reads every match, so it is for rare events and not for a tap. */
export function matchesUnderWay(rows: RowReader, now: number): MatchUnderWay[] {
  return rows.all('matches').flatMap(({ id }) => {
    const times = rows.where('matchActions', 'matchId', id).map(({ createdAt }) => createdAt);
    if (!times.some((time) => time > now - ABANDONED_AFTER_MS)) return [];
    const state = matchStateOf(rows, id);
    if (state?.status !== 'live' && state?.status !== 'halftime') return [];
    return { firstActionAt: Math.min(...times), lastActionAt: Math.max(...times) };
  });
}
