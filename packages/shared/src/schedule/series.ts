import { changedFields } from '../protocol/changed-fields';
import { inOneTap, type Command } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import type { CalendarEvent } from './event';
import { editEvent, type EventChanges } from './event-commands';
import { dayOf, daysBetween, slotAfter, timeOf, type Slot } from './local-time';
import { hasRecord, isDeleted } from './team-events';

/** The rest of the event's weekly series, earliest first, but for any that has been recorded. */
export function laterInSeries(
  rows: RowReader,
  { seriesId, start }: CalendarEvent,
): CalendarEvent[] {
  return (seriesId ? rows.where('events', 'seriesId', seriesId) : [])
    .filter((event) => event.start > start && !hasRecord(rows, event))
    .sort((a, b) => a.start - b.start);
}

const daysApart = (from: Slot, to: Slot): number => daysBetween(dayOf(from.start), dayOf(to.start));
const hoursOf = ({ start, end }: Slot): string =>
  [timeOf(start), timeOf(end), daysBetween(dayOf(start), dayOf(end))].join();

/** Makes the same change to the rest of the series. What the coach left alone stays each one's own. */
export function editFromHereOn(
  seen: CalendarEvent & { opponent?: string },
  edited: EventChanges,
): Command {
  return (context) => {
    const {
      start = seen.start,
      end = seen.end,
      ...details
    } = changedFields<EventChanges>(seen, edited) ?? {};
    const slot = { start, end };
    const slotFor = (event: Slot): Slot =>
      hoursOf(slot) === hoursOf(seen)
        ? slotAfter(event, daysApart(seen, slot))
        : slotAfter(slot, daysApart(seen, event));
    const later = laterInSeries(context.rows, seen)
      .filter((event) => !isDeleted(context.rows, event))
      .map((event) => editEvent(event, { ...details, ...slotFor(event) }));
    return inOneTap([editEvent(seen, edited), ...later])(context);
  };
}
