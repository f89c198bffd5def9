import type { Question } from '@gainline/shared/imports/list';
import { fold } from '@gainline/shared/text/matcher';
import { z } from 'zod';
import { quote } from './unreadable';

export const dateOrders = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** A date as it was written. Days of the week count from Sunday, 0. */
export interface WrittenDate {
  year: string | undefined;
  month: number;
  day: number;
  weekday: number | undefined;
}

const LANGUAGES = ['en', 'fr', 'es', 'it', 'de', 'pt', 'nl', 'af', 'cy'];
const MONTHS = LANGUAGES.flatMap((language) => {
  const names = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, month) => fold(names.format(Date.UTC(2000, month))));
});
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY = /\b(sun|mon|tue|wed|thu|fri|sat)(s|rs?|[a-z]*day)?\b/;
const FOREIGN_WEEKDAY = /^[a-z]+ (?=\d{1,2} ([a-z]{3,}|\d{1,2}) \d{4}$)/;

const EITHER_ORDER = /^(\d{1,2}) (\d{1,2})(?: (\d{4}|\d{2}))?$/;
const SPELLINGS = [
  /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2})$/,
  /^(?<year>(19|20)\d\d)(?<month>[01]\d)(?<day>\d\d)$/,
  /^(?<day>\d{1,2}) ?(?<month>[a-z]{3,}) ?(?<year>\d{4}|\d{2})?$/,
  /^(?<month>[a-z]{3,}) (?<day>\d{1,2})( (?<year>\d{4}|\d{2}))?$/,
];
const SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;
const isoDate = z.iso.date();

/** Leaves the day, month and year with single spaces between them, and no time, age or footnote. */
function simplify(text: string): string {
  return fold(text.slice(0, 80))
    .replace(/^\(\s*(\d{4} \d\d \d\d)\s*\).*/, '$1')
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(/[t ]\d{1,2}:\d\d.*$/, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th|er)\b|\b(of|de)\b/g, '')
    .replace(/[ ,./年月日]+/g, ' ')
    .trim()
    .replace(FOREIGN_WEEKDAY, '');
}

/** An abbreviation that fits two months, such as "jui", is neither. */
function monthOf(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  const fitting = MONTHS.flatMap((name, at) => (name.startsWith(text) ? (at % 12) + 1 : []));
  return fitting.every((month) => month === fitting[0]) ? (fitting[0] ?? 0) : 0;
}

export function splitDate(text: string, order: DateOrder): WrittenDate | null {
  if (!/\d/.test(text)) return null;
  const plain = SERIAL.test(text)
    ? simplify(new Date(SERIAL_EPOCH + parseInt(text, 10) * DAY_MS).toISOString())
    : simplify(text);
  const [, first, second, last] = EITHER_ORDER.exec(plain) ?? [];
  const [day, month] = order === 'day-first' ? [first, second] : [second, first];
  const parts = first
    ? { day, month, year: last }
    : SPELLINGS.find((spelling) => spelling.test(plain))?.exec(plain)?.groups;
  if (!parts?.month || !monthOf(parts.month)) return null;
  const weekday = WEEKDAY.exec(text.toLowerCase())?.[1];
  return {
    year: parts.year,
    month: monthOf(parts.month),
    day: Number(parts.day),
    weekday: weekday === undefined ? undefined : WEEKDAYS.indexOf(weekday),
  };
}

/** The ISO date, or null where the calendar has no such day. */
export function dayInYear(year: number, { month, day }: WrittenDate): string | null {
  const date = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return z.validate(isoDate, date) ? date : null;
}

export function fitsWeekday(day: string, { weekday }: WrittenDate): boolean {
  return weekday === undefined || new Date(day).getUTCDay() === weekday;
}

/** What a date such as 04/03/2008 says about the order of day and month, if anything. */
export function orderShownBy(text: string): DateOrder | 'either' | null {
  const [, first, second, year] = EITHER_ORDER.exec(simplify(text)) ?? [];
  if (!first || Number(first) === Number(second)) return null;
  const fullYear = year?.length === 4 ? Number(year) : 2000 + Number(year ?? 0);
  const possible = dateOrders.filter((order) => {
    const written = splitDate(text, order);
    const day = written && dayInYear(fullYear, written);
    return day && (!year || fitsWeekday(day, written));
  });
  return possible.length > 1 ? 'either' : (possible[0] ?? null);
}

/** A heading such as "DOB (dd/mm/yyyy)" states the order. */
function orderStatedBy(heading: string): DateOrder | null {
  if (/\bdd?\W?mm?\W?y/i.test(heading)) return 'day-first';
  return /\bmm?\W?dd?\W?y/i.test(heading) ? 'month-first' : null;
}

/** The order that a column of dates proves, or else the question to ask. */
export function settleDateOrder(
  dates: { row: number; text: string }[],
  heading: string,
  answer: string | undefined,
): { order: DateOrder | undefined; question?: Question } {
  const orders = dates.map(({ text }) => orderShownBy(text));
  const [dayFirst, monthFirst, either] = [...dateOrders, 'either' as const].map(
    (order) => dates[orders.indexOf(order)],
  );
  const chosen = dateOrders.find((order) => order === answer);
  const ask = (doubt: string) => ({
    order: chosen,
    question: {
      id: 'dateOrder' as const,
      label: `${doubt} Does the day or the month come first?`,
      options: [
        { value: 'day-first', label: 'Day first: 04/03 is 4 March' },
        { value: 'month-first', label: 'Month first: 04/03 is 3 April' },
      ],
      answer: chosen ?? null,
    },
  });

  if (dayFirst && monthFirst) {
    return ask(`Row ${dayFirst.row} has the day first, but row ${monthFirst.row} the month.`);
  }
  const shown = dayFirst ? 'day-first' : monthFirst ? 'month-first' : null;
  if (!either) return { order: shown ?? 'day-first' };
  const stated = orderStatedBy(heading);
  const proved = shown && stated && shown !== stated ? null : (shown ?? stated);
  if (proved && !chosen) return { order: proved };
  return ask(`${quote(either.text)} in row ${either.row} can be read two ways.`);
}

/** A spreadsheet set to the other order turns 04/03 into a wrong date and leaves 23/11 as text. */
export function swapWarnings(dates: string[]): string[] {
  const cellDays = dates.flatMap((text) => /-(\d\d)T.*\.000$/.exec(text)?.[1] ?? []).map(Number);
  const mayBeSwapped =
    cellDays.length > 0 && cellDays.every((day) => day <= 12) && dates.some(orderShownBy);
  return mayBeSwapped
    ? [
        'Some dates are text and others are date cells, so the spreadsheet may have swapped days and months. Check the dates.',
      ]
    : [];
}
