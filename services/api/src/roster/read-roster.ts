import type { DateOrder, Roster, RosterPlayer, RosterRemark } from '@gainline/shared/people/roster';
import { orderShownBy, orderStatedBy } from './birth-dates';
import { type Entry, isBlank, isLabel, quote, readEntry, toEntry } from './entries';
import { explainMissingHeadings, isHeadingRow, readHeadings } from './headings';
import { readSheets, type Sheet, UnreadableRoster } from './sheets';

const MAX_PLAYERS = 1000;

interface RosterOptions {
  dateOrder?: DateOrder;
  /** An ISO date, which settles two-digit years and catches impossible ages. */
  today: string;
}

/** Reads a squad list from CSV, TSV or xlsx. Whatever is wrong with it comes back as problems. */
export async function readRoster(bytes: Uint8Array, options: RosterOptions): Promise<Roster> {
  const roster: Roster = {
    columns: [],
    players: [],
    problems: [],
    notes: [],
    needsDateOrder: false,
  };
  try {
    const entries = findEntries(await readSheets(bytes), roster);
    const order = options.dateOrder ?? settleDateOrder(entries, roster);
    if (order) readPlayers(entries, order, options.today, roster);
  } catch (error) {
    if (!(error instanceof UnreadableRoster)) throw error;
    roster.problems.push({ row: null, message: error.message });
  }
  return roster;
}

function findEntries(sheets: Sheet[], roster: Roster): Entry[] {
  const [sheet, ...others] = sheets.filter(({ rows }) => rows.some(isHeadingRow));
  if (!sheet)
    throw new UnreadableRoster(explainMissingHeadings(sheets.flatMap(({ rows }) => rows)));
  for (const { name } of others) {
    const message = `The sheet ${quote(name)} is left out: only ${quote(sheet.name)} is read. Save it on its own to import it.`;
    roster.notes.push({ row: null, message });
  }

  const top = sheet.rows.findIndex(isHeadingRow);
  roster.columns = readHeadings(sheet.rows[top]!, sheet.rows[top - 1]);
  const entries: Entry[] = [];
  sheet.rows.slice(top + 1).forEach((cells, index) => {
    const entry = toEntry(cells, top + index + 2, roster.columns);
    if (isBlank(entry)) return;
    if (isLabel(entry)) {
      const message = `${quote(cells.find(Boolean)!)} is not a player, so the row is left out.`;
      roster.notes.push({ row: entry.row, message });
    } else {
      entries.push(entry);
    }
  });
  if (entries.length === 0) throw new UnreadableRoster('There are no players below the headings.');
  if (entries.length > MAX_PLAYERS) {
    throw new UnreadableRoster('The list has more than the limit of 1,000 players.');
  }
  return entries;
}

/** The order that the file itself proves, or null when the admin has to be asked. */
function settleDateOrder(entries: Entry[], roster: Roster): DateOrder | null {
  const showing = (order: ReturnType<typeof orderShownBy>): Entry | undefined =>
    entries.find(({ dob }) => orderShownBy(dob) === order);
  const [dayFirst, monthFirst, either] = [
    showing('day-first'),
    showing('month-first'),
    showing('either'),
  ];
  const stated = orderStatedBy(roster.columns.find(({ readAs }) => readAs === 'dob')!.heading);
  const ask = ({ row, dob }: Entry, doubt: string): null => {
    const message = `${quote(dob)} ${doubt}. Say whether the day or the month comes first.`;
    roster.problems.push({ row, message });
    roster.needsDateOrder = true;
    return null;
  };

  if (dayFirst && monthFirst) {
    return ask(monthFirst, `has the month first, but row ${dayFirst.row} has the day first`);
  }
  const shown = dayFirst ? 'day-first' : monthFirst ? 'month-first' : null;
  if (!either) return shown ?? 'day-first';
  if (shown && stated && shown !== stated) {
    return ask(either, 'is ambiguous, as other dates contradict the heading');
  }
  return shown ?? stated ?? ask(either, 'is ambiguous');
}

function readPlayers(entries: Entry[], order: DateOrder, today: string, roster: Roster): void {
  for (const entry of entries) {
    const { player, problems, notes } = readEntry(entry, roster.columns, order, today);
    const onRow = (message: string): RosterRemark => ({ row: entry.row, message });
    roster.problems.push(...problems.map(onRow));
    roster.notes.push(...notes.map(onRow));
    if (player) addPlayer(player, roster);
  }
  if (mayBeSwapped(entries)) {
    const message =
      'Some dates are text and others are date cells, so the spreadsheet may have swapped days and months. Check the dates of birth.';
    roster.notes.push({ row: null, message });
  }
}

function addPlayer(player: RosterPlayer, { players, problems, notes }: Roster): void {
  const { row, name, dob, email, position } = player;
  const twin = players.find(
    (other) => other.dob === dob && other.name.toLowerCase() === name.toLowerCase(),
  );
  if (!twin) {
    const sharer = email && players.find((other) => other.email === email);
    if (sharer)
      notes.push({
        row,
        message: `${email} is also in row ${sharer.row}. Check that it is the player's own.`,
      });
    players.push(player);
  } else if (twin.email === email && twin.position === position) {
    notes.push({ row, message: `${name} is already in row ${twin.row}, so the row is left out.` });
  } else {
    problems.push({
      row,
      message: `${name} is also in row ${twin.row}, with other details. Keep one of the two.`,
    });
  }
}

/** A spreadsheet set to the other order turns 04/03 into a wrong date and leaves 23/11 as text. */
function mayBeSwapped(entries: Entry[]): boolean {
  const cellDays = entries.flatMap(({ dob }) => /-(\d\d)T.*Z$/.exec(dob)?.[1] ?? []).map(Number);
  return (
    cellDays.length > 0 &&
    cellDays.every((day) => day <= 12) &&
    entries.some(({ dob }) => orderShownBy(dob))
  );
}
