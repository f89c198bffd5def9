import type { RowReader } from '../protocol/rows';
import { progressOf } from './my-score';
import { isSealed, mayAskForScores, statusAt, type EvaluationWindow } from './window';

/** A score counts if it was made blind: until the seal, unless the coach has seen the others. */
export function mayScore(window: EvaluationWindow, userId: string, now: number): boolean {
  const status = statusAt(window, now);
  return (
    window.raterIds.includes(userId) &&
    (status === 'open' || (status === 'closed' && !window.revealedTo.includes(userId)))
  );
}

/** Whether it is waiting for this coach's scores. A closed one waits for no lead who never began. */
export function owesScore(
  rows: RowReader,
  window: EvaluationWindow,
  userId: string,
  now: number,
): boolean {
  if (!mayScore(window, userId, now)) return false;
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

/** Whether the server should send this coach the staff's scores without being asked. */
export function isDueScores(rows: RowReader, window: EvaluationWindow, userId: string): boolean {
  if (window.revealedTo.includes(userId)) return true;
  if (window.status === 'closed') {
    const isScoring = () =>
      window.raterIds.includes(userId) && hasUnsubmittedWork(rows, window, userId);
    return mayAskForScores(window, userId) && !isScoring();
  }
  // Not whoever leads now, or taking over after the seal would be a way to read them.
  const hasSealed = () =>
    window.leadCoachId === userId && rows.get('seals', window.id)?.sealedBy === userId;
  return isSealed(window) && (window.submittedBy.includes(userId) || hasSealed());
}
