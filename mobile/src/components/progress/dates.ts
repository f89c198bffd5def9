import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** An instant or a YYYY-MM-DD day, as "5 Jan 2027". */
export function dateInFull(when: number | string): string {
  return format(typeof when === 'string' ? parseISO(when) : when, 'd MMM yyyy');
}

/** Leaves out the year where it is the same as `today`'s. */
export function dateInBrief(when: number | string, today: string): string {
  return dateInFull(when).replace(` ${today.slice(0, 4)}`, '');
}
