import type { RowReader } from '../protocol/rows';
import { scoreOf } from './my-score';
import type { ScoreSheet } from './score-sheet';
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

/** A duplicate holds the same colleagues' view of the same player, so its scores count as seen. */
export function hasSeenOthers(rows: RowReader, window: EvaluationWindow, userId: string): boolean {
  return (
    window.revealedTo.includes(userId) ||
    overlapping(rows, window).some(
      ({ revealedTo, submittedBy }) =>
        revealedTo.includes(userId) && submittedBy.some((coachId) => coachId !== userId),
    )
  );
}

/** What the coach submitted blind in a duplicate, which can stand here while they have no score. */
export function submittedInDuplicate(
  rows: RowReader,
  window: EvaluationWindow,
  userId: string,
): ScoreSheet | undefined {
  if (window.submittedBy.includes(userId) || window.revealedTo.includes(userId)) return undefined;
  return overlapping(rows, window)
    .flatMap(({ id }) => scoreOf(rows, id, userId)?.submission?.sheet ?? [])
    .at(0);
}
