import type { RowReader } from '../protocol/rows';
import { progressOf } from './my-score';
import { statusAt, type EvaluationWindow } from './window';

export function mayScore(window: EvaluationWindow, userId: string, now: number): boolean {
  return window.raterIds.includes(userId) && statusAt(window, now) === 'open';
}

/** Whether the window is waiting for this coach's scores. */
export function owesScore(
  rows: RowReader,
  window: EvaluationWindow,
  userId: string,
  now: number,
): boolean {
  return mayScore(window, userId, now) && progressOf(rows, window, userId).stage !== 'submitted';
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
