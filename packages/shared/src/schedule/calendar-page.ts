import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { chunks } from '../collections/chunks';
import { groupBy } from '../collections/group-by';
import { byName } from '../people/player-search';
import type { CalendarEvent } from './event';
import { dayAfter, dayOf, instantAt } from './local-time';

export type CalendarView = 'month' | 'week';

function daysSinceMonday(day: string): number {
  return (new Date(instantAt(day)).getDay() + 6) % 7;
}

function daysFrom(first: string, length: number): string[] {
  return Array.from({ length }, (_, index) => dayAfter(first, index));
}

/** Monday to Sunday. */
export function weekAround(day: string): string[] {
  return daysFrom(dayAfter(day, -daysSinceMonday(day)), 7);
}

/** The whole weeks that cover the day's month. */
export function monthAround(day: string): string[][] {
  const first = `${day.slice(0, 8)}01`;
  const lead = daysSinceMonday(first);
  const weeks = Math.ceil((lead + getDaysInMonth(instantAt(first))) / 7);
  return chunks(daysFrom(dayAfter(first, -lead), 7 * weeks), 7);
}

export function isOnPage(view: CalendarView, pageDay: string, day: string): boolean {
  return view === 'week' ? weekAround(pageDay).includes(day) : day.startsWith(pageDay.slice(0, 7));
}

export function turnPage(view: CalendarView, day: string, pages: number): string {
  if (view === 'week') return dayAfter(day, 7 * pages);
  return dayOf(addMonths(instantAt(day), pages).getTime());
}

/** The events that start on each of these consecutive days, earliest first. */
export function eventsByDay(
  events: readonly CalendarEvent[],
  days: readonly string[],
): Map<string, CalendarEvent[]> {
  const [first] = days;
  if (!first) return new Map();
  const from = instantAt(first, '00:00');
  const until = instantAt(dayAfter(first, days.length), '00:00');
  const shown = events
    .filter(({ start }) => start >= from && start < until)
    .sort((a, b) => a.start - b.start || byName({ name: a.title }, { name: b.title }));
  return groupBy(shown, ({ start }) => dayOf(start));
}
