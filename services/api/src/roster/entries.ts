import type { SquadField, SquadRow } from '@gainline/shared/imports/squad';
import { email as emailSchema } from '@gainline/shared/protocol/fields';
import { z } from 'zod';
import { dayInYear, splitDate, type DateOrder } from '../lists/dates';
import type { Entry } from '../lists/table';
import { quote } from '../lists/unreadable';

export type SquadEntry = Entry<SquadField>;

const MAX_NAME = 80;
const MAX_POSITION = 40;
const MAX_TEAM = 60;
const MIN_AGE = 2;
const MAX_AGE = 100;
const NOTHING = /^(-+|\?+|#?n\/?a|nan|none|null|nil|tbc|tbd|unknown|no e-?mail|\\N)$/i;
const LABEL =
  /^((grand |sub-?)?totals?|sum|count|number of|\d+ (players|rows|records)|forwards|backs|(u|under )-?\d+s?|exported|generated|printed|source|notes?|(last )?updated)\b|^#/i;
const STAFF =
  /coach|manager|parent|guardian|volunteer|physio|medic|first aid|referee|official|admin|staff|director|secretary|trainer|social|non.?play/i;
const PLAYS =
  /play|athlete|captain|forward|back|prop|hooker|lock|row|flank|eight|half|centre|center|wing/i;
/** A captain's mark or a footnote, as a page puts them after a name. */
const NAME_MARKS = /\s*(\((v?c|cc|(co-|vice.)?capt(ain|\.)?)\)|\[\w{1,4}\]|[†‡]+$)|\*+/gi;

/** Empties the values that stand for nothing. "Na" and "Nil" are people's names. */
export function withoutPlaceholders(entry: SquadEntry): SquadEntry {
  const values = Object.entries(entry.values).map(([field, value]) => {
    const isName = /name/i.test(field) && /^(Na|Nan|Nil)$/.test(value);
    return [field, NOTHING.test(value) && !isName ? '' : value];
  });
  return { ...entry, values: Object.fromEntries(values) };
}

export function isBlank({
  values: { name, firstName, lastName, dob, email },
}: SquadEntry): boolean {
  return !(name || firstName || lastName || dob || email);
}

/** "Parent of player" and "Backs coach" speak of players, and are none. */
function plays(role: string): boolean {
  const isBoth = /^(social )?play(er|ing)([ -](coach|manager))?$/i.test(role.trim());
  return isBoth || (PLAYS.test(role) && !STAFF.test(role));
}

/** Why a row is taken not to be a player. `usualRole` is the one that most rows have. */
export function whyNotAPlayer(
  { cells, values }: SquadEntry,
  usualRole: string,
): string | undefined {
  const { dob, email, role, position } = values;
  const first = cells.find(Boolean) ?? '';
  const isDecoration = !/[\p{L}\d]/u.test(cells.join(''));
  const holdsDetails = email.includes('@') || /\d\D+\d|\d{5}/.test(dob);
  if (isDecoration || (LABEL.test(first) && !holdsDetails)) {
    return `${quote(first)} is not a player, so the row is left out.`;
  }
  const post = role || (STAFF.test(position) ? position : '');
  if (
    post &&
    !post.split(/[/,;&+]| and /).some(plays) &&
    (STAFF.test(post) || post !== usualRole)
  ) {
    return `${nameOf(values) || 'This row'} is listed as ${quote(post)}, not as a player, and is left out.`;
  }
  return undefined;
}

export function nameOf({ name, firstName, lastName }: SquadEntry['values']): string {
  if (!name) {
    return firstName.endsWith(` ${lastName}`) ? firstName : `${firstName} ${lastName}`.trim();
  }
  return name
    .replace(NAME_MARKS, '')
    .replace(/^([^,]+), ?(?![js]n?r\b|i{2,}\b| )([^,]+)$/i, '$2 $1')
    .trim();
}

export function addressIn(text: string): string {
  return text.toLowerCase().replace(/^mailto:|^[^<@]*<|[>;,]$/g, '');
}

/** A two-digit year is the latest that is not ahead. */
function readBirthDate(text: string, order: DateOrder, today: string): string | null {
  const written = splitDate(text, order);
  if (!written?.year) return null;
  const { year } = written;
  const century = year.length === 4 ? '' : `20${year}` > today.slice(0, 4) ? '19' : '20';
  return dayInYear(Number(century + year), written);
}

/** Adds the entry's problems and notes to its row, and gives its player where it has no problem. */
export function readPlayer(
  { values }: SquadEntry,
  { problems, notes }: Pick<SquadRow, 'problems' | 'notes'>,
  order: DateOrder,
  today: string,
): SquadRow['player'] {
  const name = nameOf(values);
  if (!/\p{L}/u.test(name)) problems.push('The name is missing.');
  else if (name.length > MAX_NAME) problems.push(`The name is over ${MAX_NAME} characters long.`);
  else if (/\ufffd|\p{L}\?|\?\p{L}|[ÃÅÄ][\u0080-\u00bf]/u.test(name))
    problems.push(`Some letters of ${quote(name)} have been lost. Type the name again.`);
  else if (values.name && name !== values.name)
    notes.push(`${quote(values.name)} is read as ${quote(name)}.`);
  else if (!values.name && !(values.firstName && values.lastName))
    notes.push(`${quote(name)} has only one of a first and a last name.`);

  const dob = readBirthDate(values.dob, order, today);
  const age = Number(today.slice(0, 4)) - Number(dob?.slice(0, 4));
  if (!values.dob) problems.push('The date of birth is missing.');
  else if (!dob)
    problems.push(
      `${quote(values.dob)} cannot be read as a date of birth. Write it like 23 Nov 2007.`,
    );
  else if (age < MIN_AGE || age > MAX_AGE)
    problems.push(`${dob} cannot be a player's date of birth. Check the year.`);

  const email = addressIn(values.email);
  if (email && !z.validate(emailSchema, email)) {
    problems.push(
      `${quote(values.email)} is not one e-mail address. Correct it or leave it empty.`,
    );
  }

  const { position, team } = values;
  if (position.length > MAX_POSITION)
    problems.push(`The position is over ${MAX_POSITION} characters long.`);
  if (team.length > MAX_TEAM) problems.push(`The team is over ${MAX_TEAM} characters long.`);

  return dob && problems.length === 0
    ? { name, dob, email: email || null, position: position || null, team: team || null }
    : null;
}
