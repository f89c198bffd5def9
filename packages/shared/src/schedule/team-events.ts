import { WHOLE } from '../protocol/merge';
import { revisionOf, type Revision } from '../protocol/revision';
import type { RowReader } from '../protocol/rows';
import type { CalendarEvent } from './event';

/** Whether something happened at the event that deleting it would hide. */
export function hasRecord(rows: RowReader, { id }: Pick<CalendarEvent, 'id'>): boolean {
  const { roll = [], marks = [] } = rows.get('registers', id) ?? {};
  return roll.length + marks.length + rows.where('matchActions', 'matchId', id).length > 0;
}

/** The last edits to the event's plan and team sheet, where those hold anything. */
export function planningEdits(rows: RowReader, eventId: string): Revision[] {
  const [plan, match] = [rows.get('sessions', eventId), rows.get('matches', eventId)];
  const ofPlan = plan?.blocks.length ? revisionOf(plan, WHOLE) : undefined;
  const ofMatch = (match?.sheet.length && match.revisions) || [];
  return ofMatch.filter(({ part }) => part.startsWith('sheet.')).concat(ofPlan ?? []);
}

/** A deleted event comes back by itself with a record, or with planning that its deleter had not seen. */
export function isDeleted(rows: RowReader, event: CalendarEvent): boolean {
  const wasSeen = ({ ids: [id = ''] }: Revision): boolean => !!event.deletedPlanning?.includes(id);
  return event.deleted && !hasRecord(rows, event) && planningEdits(rows, event.id).every(wasSeen);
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
