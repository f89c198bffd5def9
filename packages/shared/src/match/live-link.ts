import type { MatchState } from './match-state';

const LINGER_MS = 24 * 3_600_000;

/** A day after the end or, if nobody ended the match, after its slot and its last action. */
export function linkExpiresAt(state: MatchState, event: { end: number }): number {
  const { status, clock, lastActionAt } = state;
  return (status === 'finished' ? clock.since : Math.max(event.end, lastActionAt)) + LINGER_MS;
}
