import type { RowReader } from '../protocol/rows';

const WITHIN_MS = 3 * 60 * 60_000;

/** Whether the match is about to be played, is being played, or has only just been. */
export function isMatchAtHand(rows: RowReader, matchId: string, now: number): boolean {
  const start = rows.get('matches', matchId) && rows.get('events', matchId)?.start;
  const isNear = (time: number): boolean => Math.abs(time - now) < WITHIN_MS;
  if (start === undefined) return false;
  return (
    isNear(start) ||
    rows.where('matchActions', 'matchId', matchId).some(({ createdAt }) => isNear(createdAt))
  );
}
