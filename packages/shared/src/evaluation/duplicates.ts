import type { RowReader } from '../protocol/rows';
import type { EvaluationWindow } from './window';

/** The player's other windows that were open at the same time as this one, or were due to be. */
export function overlapping(rows: RowReader, window: EvaluationWindow): EvaluationWindow[] {
  return rows
    .where('windows', 'playerId', window.playerId)
    .filter(
      ({ id, opensAt, closesAt }) =>
        id !== window.id && opensAt < window.closesAt && window.opensAt < closesAt,
    );
}

/** Two coaches who cannot see each other's work can each open one on the same player. */
export function duplicateOf(
  rows: RowReader,
  window: EvaluationWindow,
): EvaluationWindow | undefined {
  return overlapping(rows, window).find(({ status }) => status !== 'cancelled');
}
