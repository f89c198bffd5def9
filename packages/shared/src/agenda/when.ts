import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { dayOf, daysBetween, timeOf } from '../schedule/local-time';

/** Calendar days from `now` to `instant` in the device's time zone. Negative in the past. */
export function daysUntil(instant: number, now: number): number {
  return daysBetween(dayOf(now), dayOf(instant));
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function daysAgo(instant: number, now: number): string {
  const days = -daysUntil(instant, now);
  return days <= 0 ? 'today' : days === 1 ? 'yesterday' : `${days} days ago`;
}

export function timeLeft(instant: number, now: number): string {
  const minutes = Math.ceil((instant - now) / millisecondsInMinute);
  return minutes < 90 ? counted(minutes, 'minute') : counted(Math.round(minutes / 60), 'hour');
}

/** A few characters for the end of a row: a time from today on, then a weekday, then a date. */
export function shortWhen(instant: number, now: number): string {
  const days = -daysUntil(instant, now);
  if (days <= 0) return timeOf(instant);
  if (days < 7) return format(instant, 'EEE');
  return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy');
}
