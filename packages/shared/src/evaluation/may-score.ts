import type { RowReader } from '../protocol/rows';
import { hasSeenOthers, overlapping } from './duplicates';
import { progressOf } from './my-score';
import { isSealed, isUnderWay, mayAskForScores, statusAt, type EvaluationWindow } from './window';

/** A score counts if it was made blind: until the seal, unless the coach has seen the others. */
export function mayScore(rows: RowReader, window: EvaluationWindow, userId: string): boolean {
  return (
    isUnderWay(window) && window.raterIds.includes(userId) && !hasSeenOthers(rows, window, userId)
  );
}

/** Whether it is waiting for this coach's scores. A closed one waits for no lead who never began. */
export function owesScore(
  rows: RowReader,
  window: EvaluationWindow,
  userId: string,
  now: number,
): boolean {
  if (!mayScore(rows, window, userId)) return false;
  return statusAt(window, now) === 'closed' && window.leadCoachId === userId
    ? hasUnsubmittedWork(rows, window, userId)
    : progressOf(rows, window, userId).stage !== 'submitted';
}

/** Bands or comments that the coach entered and has not submitted. */
export function hasUnsubmittedWork(
  rows: RowReader,
  window: EvaluationWindow,
  userId: string,
): boolean {
  const { stage } = progressOf(rows, window, userId);
  return stage !== 'untouched' && stage !== 'submitted';
}

/** Whether being shown this window's scores would cost the coach their score in a duplicate. */
export function isScoringDuplicate(
  rows: RowReader,
  window: EvaluationWindow,
  userId: string,
): boolean {
  return overlapping(rows, window).some(
    (other) =>
      mayScore(rows, other, userId) &&
      (hasUnsubmittedWork(rows, other, userId) ||
        (other.status === 'open' && !other.submittedBy.includes(userId))),
  );
}

/** Whether the server should send this coach the staff's scores without being asked. */
export function isDueScores(rows: RowReader, window: EvaluationWindow, userId: string): boolean {
  if (window.revealedTo.includes(userId)) return true;
  return isEntitled(rows, window, userId) && !isScoringDuplicate(rows, window, userId);
}

function isEntitled(rows: RowReader, window: EvaluationWindow, userId: string): boolean {
  if (window.status === 'closed') {
    const isScoring = () =>
      hasUnsubmittedWork(rows, window, userId) && mayScore(rows, window, userId);
    return mayAskForScores(window, userId) && !isScoring();
  }
  // Not whoever leads now, or taking over after the seal would be a way to read them.
  const hasSealed = () =>
    window.leadCoachId === userId && rows.get('seals', window.id)?.sealedBy === userId;
  return isSealed(window) && (window.submittedBy.includes(userId) || hasSealed());
}
