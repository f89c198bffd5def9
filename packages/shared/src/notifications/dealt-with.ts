import { isSealed, statusAt, type EvaluationWindow } from '../evaluation/window';
import { goalsOf } from '../progress/goals';
import type { RowReader } from '../protocol/rows';
import type { NotificationKind } from './kinds';
import type { Notification } from './notification';

type Check = (rows: RowReader, notification: Notification, now: number) => boolean;

function windowsOf(rows: RowReader, { refId }: Notification): readonly EvaluationWindow[] {
  const window = rows.get('windows', refId);
  return window ? [window] : rows.where('windows', 'roundId', refId);
}

const needsScores: Check = (rows, notification, now) =>
  windowsOf(rows, notification).some(
    (window) =>
      statusAt(window, now) === 'open' &&
      window.raterIds.includes(notification.recipientId) &&
      !window.submittedBy.includes(notification.recipientId),
  );

const needsSeal: Check = (rows, notification) =>
  windowsOf(rows, notification).some(
    (window) =>
      !isSealed(window) &&
      window.status !== 'cancelled' &&
      window.leadCoachId === notification.recipientId,
  );

const isAhead: Check = (rows, { refId }, now) => (rows.get('events', refId)?.start ?? 0) > now;

/** Whether what a notification asks for is still to be done. A kind not listed only informs. */
const stillAsks: Partial<Record<string, Check>> = {
  windowOpened: needsScores,
  roundOpened: needsScores,
  windowClosing: needsScores,
  roundClosing: needsScores,
  windowToSeal: needsSeal,
  roundToSeal: needsSeal,
  request: (rows, { refId, createdAt }) =>
    rows
      .where('requests', 'playerId', refId)
      .some((request) => request.status === 'pending' && request.createdAt <= createdAt),
  goalProposed: (rows, { refId, createdAt }) =>
    goalsOf(rows, refId).some((goal) => goal.status === 'proposed' && goal.createdAt <= createdAt),
  matchStarting: isAhead,
  sessionStarting: isAhead,
} satisfies Partial<Record<NotificationKind, Check>>;

/** A notification counts as read once it has been dealt with, by anyone and on any screen. */
export function isUnread(rows: RowReader, notification: Notification, now: number): boolean {
  return !notification.read && (stillAsks[notification.kind]?.(rows, notification, now) ?? true);
}
