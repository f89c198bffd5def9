import type { RowReader } from '../protocol/rows';
import type { CalendarEvent } from './event';

/** Whether something happened at the event that deleting it would hide. */
export function hasRecord(rows: RowReader, { id }: Pick<CalendarEvent, 'id'>): boolean {
  const { roll = [], marks = [] } = rows.get('registers', id) ?? {};
  return roll.length + marks.length + rows.where('matchActions', 'matchId', id).length > 0;
}

/** A deleted event comes back by itself if a colleague's offline phone recorded something at it. */
export function isDeleted(rows: RowReader, event: CalendarEvent): boolean {
  return event.deleted && !hasRecord(rows, event);
}

/** Neither cancelled nor deleted. */
export function isOn(rows: RowReader, event: CalendarEvent): boolean {
  return !event.cancelled && !isDeleted(rows, event);
}

/** What is on a team's calendar, in no order. Cancelled events are among them. */
export function eventsOf(rows: RowReader, teamId: string): CalendarEvent[] {
  return rows.where('events', 'teamId', teamId).filter((event) => !isDeleted(rows, event));
}

/** The same for every team that the reader holds. */
export function allEvents(rows: RowReader): CalendarEvent[] {
  return rows.all('events').filter((event) => !isDeleted(rows, event));
}
