import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { RowReader } from '../protocol/rows';
import { isUnread } from './dealt-with';
import { isReminder, targetOf, topicOf, type Topic } from './kinds';
import { notificationId } from './message';
import type { Notification } from './notification';
import { remindersOf } from './reminders';

/** A notification as the device's own system shows it. */
export interface LocalAlert {
  id: string;
  title: string;
  path: string;
}

export interface TimedAlert extends LocalAlert {
  at: number;
}

const timesById = z.record(z.string(), z.number());

/** What a device keeps so that it alerts nobody twice. */
export const alertMemorySchema = z.object({ dealtWith: timesById, scheduled: timesById });
export type AlertMemory = z.infer<typeof alertMemorySchema>;

interface Situation {
  rows: RowReader;
  userId: string;
  now: number;
  muted: readonly Topic[];
  /** Whether the device will fire an alert while the app is closed. */
  canSchedule: boolean;
  /** Undefined after a first sync, whose records are a backlog and not news. */
  memory: AlertMemory | undefined;
}

interface AlertPlan {
  show: LocalAlert[];
  schedule: TimedAlert[];
  /** Alerts whose time has come and that still matter. One is shown if its alarm has yet to fire. */
  due: LocalAlert[];
  /** The ids of alerts that may be on show, and have been read, dealt with or withdrawn since. */
  dismiss: string[];
  memory: AlertMemory;
}

const NEWS_FOR_MS = millisecondsInDay;
const REMEMBER_FOR_MS = 3 * millisecondsInDay;

/** iOS keeps only 64 scheduled alerts for an app. */
const MOST_SCHEDULED = 60;

export function alertOf(
  notification: Pick<Notification, 'id' | 'title' | 'kind' | 'refId'>,
): LocalAlert {
  return { id: notification.id, title: notification.title, path: targetOf(notification) };
}

/** Decides what a coach's device shows now, and what it holds ready for later. */
export function planAlerts({
  rows,
  userId,
  now,
  muted,
  canSchedule,
  memory,
}: Situation): AlertPlan {
  const isWanted = ({ kind }: { kind: string }): boolean =>
    !muted.some((topic) => topic === topicOf(kind));

  const fired = Object.entries(memory?.scheduled ?? {}).filter(([, at]) => at <= now);
  const alerted = new Map(
    [...Object.entries(memory?.dealtWith ?? {}), ...fired].filter(
      ([, at]) => at > now - REMEMBER_FOR_MS,
    ),
  );

  const deadlines = { events: rows.all('events'), windows: rows.all('windows') };
  // A round repeats its reminder for each player, and an id takes a hash, so repeats go first.
  const distinct = new Map(
    remindersOf(rows, deadlines, now)
      .filter(({ recipientId }) => recipientId === userId)
      .map((reminder) => [`${reminder.kind}/${reminder.key}`, reminder]),
  );
  const reminders = new Map([...distinct.values()].map((each) => [notificationId(each), each]));
  const timed = [...reminders]
    .filter(([, each]) => canSchedule && isWanted(each))
    .map(([id, each]) => ({ ...alertOf({ ...each, id }), at: each.at }));
  const due = timed.filter(
    ({ id, at }) => at <= now && alerted.has(id) && !rows.get('notifications', id)?.read,
  );
  const schedule = timed
    .filter(({ id, at }) => at > now && !alerted.has(id))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_SCHEDULED);
  const scheduled = Object.fromEntries(schedule.map(({ id, at }) => [id, at]));

  const arrived = rows
    .all('notifications')
    .filter(({ id }) => !alerted.has(id) && !(id in scheduled))
    .filter(({ createdAt }) => createdAt > now - NEWS_FOR_MS)
    .sort((a, b) => a.createdAt - b.createdAt);
  for (const { id, createdAt } of arrived) alerted.set(id, createdAt);

  const isNews = (record: Notification): boolean =>
    isUnread(rows, record, now) &&
    isWanted(record) &&
    (!isReminder(record.kind) || reminders.has(record.id));
  const isSpent = (id: string): boolean => {
    const record = rows.get('notifications', id);
    return record ? !isUnread(rows, record, now) : !reminders.has(id);
  };
  return {
    show: memory ? arrived.filter(isNews).map(alertOf) : [],
    schedule,
    due,
    dismiss: [...alerted.keys()].filter(isSpent),
    memory: { dealtWith: Object.fromEntries(alerted), scheduled },
  };
}
