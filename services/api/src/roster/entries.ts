import type { DateOrder, RosterColumn, RosterPlayer } from '@gainline/shared/people/roster';
import { email as emailSchema } from '@gainline/shared/protocol/fields';
import { readBirthDate } from './birth-dates';
import { type Field, isHeadingRow, isSomeoneElses } from './headings';

const MAX_NAME = 80;
const MAX_POSITION = 40;
const MIN_AGE = 2;
const MAX_AGE = 100;
const NOTHING = /^(-+|\?+|n\/?a|none|null|nil|tbc|tbd|unknown|no e-?mail)$/i;
const LABEL =
  /^((grand |sub-?)?totals?|count|number of|\d+ players|forwards|backs|(u|under )-?\d+s?|exported|generated|printed|(last )?updated)\b/i;

/** One row of the list, as it was typed. */
export interface Entry extends Record<Field, string> {
  row: number;
  cells: string[];
}

export function toEntry(cells: string[], row: number, columns: RosterColumn[]): Entry {
  const valueOf = (field: Field): string => {
    const value = cells[columns.findIndex(({ readAs }) => readAs === field)] ?? '';
    // "Na" and "Nil" are people's names.
    return NOTHING.test(value) && !(/name/i.test(field) && /^\w+$/.test(value)) ? '' : value;
  };
  return {
    row,
    cells,
    name: valueOf('name'),
    firstName: valueOf('firstName'),
    lastName: valueOf('lastName'),
    dob: valueOf('dob'),
    email: valueOf('email'),
    position: valueOf('position'),
  };
}

export function isBlank({ name, firstName, lastName, dob, email }: Entry): boolean {
  return !(name || firstName || lastName || dob || email);
}

/** A total, a sub-heading such as "Forwards", a footer, or the headings over again. */
export function isLabel({ cells, dob, email }: Entry): boolean {
  if (isHeadingRow(cells)) return true;
  const first = cells.find(Boolean) ?? '';
  const isDecoration = !/[\p{L}\d]/u.test(cells.join(''));
  const holdsDetails = email.includes('@') || /\d\D+\d|\d{5}/.test(dob);
  return isDecoration || (LABEL.test(first) && !holdsDetails);
}

interface Reading {
  player: RosterPlayer | null;
  problems: string[];
  notes: string[];
}

export function readEntry(
  entry: Entry,
  columns: RosterColumn[],
  order: DateOrder,
  today: string,
): Reading {
  const problems: string[] = [];
  const notes: string[] = [];

  const name = nameOf(entry);
  if (!/\p{L}/u.test(name)) problems.push('The name is missing.');
  else if (name.length > MAX_NAME) problems.push(`The name is over ${MAX_NAME} characters long.`);
  else if (name.includes('\ufffd'))
    problems.push(`Some letters of ${quote(name)} have been lost. Type the name again.`);
  else if (entry.name && name !== entry.name)
    notes.push(`${quote(entry.name)} is read as ${quote(name)}.`);
  else if (!entry.name && !(entry.firstName && entry.lastName))
    notes.push(`${quote(name)} has only one of a first and a last name.`);

  const dob = readBirthDate(entry.dob, order, today);
  const age = Number(today.slice(0, 4)) - Number(dob?.slice(0, 4));
  if (!entry.dob) problems.push('The date of birth is missing.');
  else if (!dob)
    problems.push(
      `${quote(entry.dob)} cannot be read as a date of birth. Write it like 23 Nov 2007.`,
    );
  else if (age < MIN_AGE || age > MAX_AGE)
    problems.push(`${dob} cannot be a player's date of birth. Check the year.`);

  let email = entry.email.toLowerCase().replace(/^mailto:|^[^<@]*<|[>;,]$/g, '');
  const isParents = (cell: string, index: number): boolean =>
    isSomeoneElses(columns[index]?.heading ?? '') &&
    cell
      .toLowerCase()
      .split(/[\s,;/<>]+/)
      .includes(email);
  if (email && !emailSchema.safeParse(email).success) {
    problems.push(`${quote(entry.email)} is not one e-mail address. Correct it or leave it empty.`);
  } else if (email && entry.cells.some(isParents)) {
    notes.push(`${email} is also given as a parent's or another contact's, so it is left out.`);
    email = '';
  }

  if (entry.position.length > MAX_POSITION)
    problems.push(`The position is over ${MAX_POSITION} characters long.`);
  if (entry.cells.slice(columns.length).some(Boolean)) {
    problems.push('This row has more values than there are headings. Look for a stray separator.');
  }

  const details = { row: entry.row, name, email: email || null, position: entry.position || null };
  return { player: dob && problems.length === 0 ? { ...details, dob } : null, problems, notes };
}

function nameOf({ name, firstName, lastName }: Entry): string {
  if (name) return name.replace(/^([^,]+), ?(?![js]n?r\b|i{2,}\b| )([^,]+)$/i, '$2 $1').trim();
  return firstName.endsWith(` ${lastName}`) ? firstName : `${firstName} ${lastName}`.trim();
}

export function quote(text: string): string {
  return `"${text.length > MAX_NAME ? `${text.slice(0, MAX_NAME)}…` : text}"`;
}
