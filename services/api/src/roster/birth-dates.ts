import type { DateOrder } from '@gainline/shared/people/roster';
import { z } from 'zod';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const EITHER_ORDER = /^(\d{1,2}) (\d{1,2}) (\d{4}|\d{2})$/;
const SPELLINGS = [
  /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2})$/,
  /^(?<year>(19|20)\d\d)(?<month>[01]\d)(?<day>\d\d)$/,
  /^(?<day>\d{1,2}) ?(?<month>[a-z]{3,}) ?(?<year>\d{4}|\d{2})$/,
  /^(?<month>[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d{4}|\d{2})$/,
];
const SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;
const isoDate = z.iso.date();

/** Leaves the day, month and year with single spaces between them. */
function simplify(text: string): string {
  return text
    .slice(0, 60)
    .toLowerCase()
    .replace(/[t ]\d{1,2}:\d\d.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '')
    .replace(/[ ,./'-]+/g, ' ')
    .trim();
}

/** What a date such as 04/03/2008 says about the order of day and month, if anything. */
export function orderShownBy(text: string): DateOrder | 'either' | null {
  const [, first, second] = (EITHER_ORDER.exec(simplify(text)) ?? []).map(Number);
  if (!first || !second || first === second) return null;
  if (first <= 12 && second <= 12) return 'either';
  if (Math.min(first, second) > 12 || Math.max(first, second) > 31) return null;
  return first > 12 ? 'day-first' : 'month-first';
}

/** A heading such as "DOB (dd/mm/yyyy)" states the order. */
export function orderStatedBy(heading: string): DateOrder | null {
  if (/\bdd?\W?mm?\W?y/i.test(heading)) return 'day-first';
  return /\bmm?\W?dd?\W?y/i.test(heading) ? 'month-first' : null;
}

/** The ISO date, or null for text that is not one. A two-digit year is the latest not ahead. */
export function readBirthDate(text: string, order: DateOrder, today: string): string | null {
  if (SERIAL.test(text)) {
    return new Date(SERIAL_EPOCH + parseInt(text, 10) * DAY_MS).toISOString().slice(0, 10);
  }
  const { year, month, day } = splitDate(simplify(text), order);
  if (!year || !month || !day) return null;
  const monthNumber = Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  const century = year.length === 4 ? '' : `20${year}` > today.slice(0, 4) ? '19' : '20';
  const date = `${century}${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isoDate.safeParse(date).success ? date : null;
}

function splitDate(text: string, order: DateOrder): Record<string, string | undefined> {
  const [, first, second, year] = EITHER_ORDER.exec(text) ?? [];
  if (!year) return SPELLINGS.map((spelling) => spelling.exec(text)?.groups).find(Boolean) ?? {};
  return order === 'day-first'
    ? { day: first, month: second, year }
    : { month: first, day: second, year };
}
