import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { statusAt, type EvaluationWindow } from '../evaluation/window';
import type { RowReader } from '../protocol/rows';
import type { CalendarEvent } from '../schedule/event';
import { isOn } from '../schedule/team-events';
import type { Message } from './message';
import { subjectOf } from './subject';

/** A message about a deadline. The server records it at `at`, and a phone schedules it for then. */
export interface Reminder extends Message {
  at: number;
}

export const EVENT_NOTICE_MS = millisecondsInHour;
export const WINDOW_NOTICE_MS = millisecondsInDay;

/** A window gets the longest notice that it was open for. */
const windowNotices = [
  { ms: WINDOW_NOTICE_MS, words: 'within a day' },
  { ms: millisecondsInHour, words: 'within the hour' },
];

function eventReminders(rows: RowReader, event: CalendarEvent, now: number): Reminder[] {
  const { id, type, title, start, updatedAt, updatedBy } = event;
  if (type === 'event' || start <= now || !isOn(rows, event)) return [];
  const at = start - EVENT_NOTICE_MS;
  const coachIds = rows.get('teams', event.teamId)?.coachIds ?? [];
  return coachIds
    .filter((coachId) => coachId !== updatedBy || updatedAt < at)
    .map((recipientId) => ({
      recipientId,
      kind: type === 'match' ? 'matchStarting' : 'sessionStarting',
      key: `${id}/${start}`,
      refId: id,
      title: `${title} ${type === 'match' ? 'kicks off' : 'starts'} within the hour`,
      aboutPlayerId: null,
      at,
    }));
}

function windowReminders(rows: RowReader, window: EvaluationWindow, now: number): Reminder[] {
  if (statusAt(window, now) !== 'open') return [];
  const { opensAt, closesAt, raterIds, submittedBy } = window;
  const notice = windowNotices.find(({ ms }) => opensAt < closesAt - ms);
  if (!notice) return [];
  const { scope, name, ...about } = subjectOf(rows, window);
  return raterIds
    .filter((coachId) => !submittedBy.includes(coachId))
    .map((recipientId) => ({
      ...about,
      recipientId,
      kind: `${scope}Closing`,
      key: `${about.refId}/${closesAt}`,
      title: `${name} closes ${notice.words} and needs your scores`,
      at: closesAt - notice.ms,
    }));
}

/** Every coach's reminders of the deadlines still ahead. A round's windows each give the same one. */
export function remindersOf(
  rows: RowReader,
  { events, windows }: { events: readonly CalendarEvent[]; windows: readonly EvaluationWindow[] },
  now: number,
): Reminder[] {
  return [
    ...events.flatMap((event) => eventReminders(rows, event, now)),
    ...windows.flatMap((window) => windowReminders(rows, window, now)),
  ];
}
