import { groupBy } from '@gainline/shared/collections/group-by';
import {
  listLimits,
  type ListChoices,
  type ListColumn,
  type ListPreview,
} from '@gainline/shared/imports/list';
import { squadFields, type SquadRow } from '@gainline/shared/imports/squad';
import { nameKey } from '@gainline/shared/text/name-key';
import { settleDateOrder, swapWarnings } from '../lists/dates';
import { readSheets } from '../lists/sheets';
import { findTable, previewOf, rowStarter, strayValues, toEntries } from '../lists/table';
import { UnreadableList } from '../lists/unreadable';
import {
  addressIn,
  isBlank,
  nameOf,
  readPlayer,
  whyNotAPlayer,
  withoutPlaceholders,
  type SquadEntry,
} from './entries';
import { isSquadHeading, readColumns } from './headings';

/**
 * Reads a squad list from CSV, TSV or xlsx. Whatever is wrong with it comes back as problems and
 * questions. `today` settles two-digit years and catches impossible ages.
 */
export function readRoster(
  bytes: Uint8Array,
  choices: ListChoices,
  today: string,
): Promise<ListPreview<SquadRow>> {
  return previewOf<SquadRow>(async (preview) => {
    const table = findTable(await readSheets(bytes), isSquadHeading, choices, preview);
    const columns = (preview.columns = readColumns(table, choices, preview));
    if (preview.questions.some(({ answer }) => answer === null)) return;
    requireColumns(columns);

    const dobHeading = table.headings[columns.findIndex(({ readAs }) => readAs === 'dob')]!;
    const entries = toEntries(table, columns, squadFields, choices)
      .filter(({ values }) => !dobHeading || values.dob.toLowerCase() !== dobHeading.toLowerCase())
      .map(withoutPlaceholders)
      .filter((entry) => !isBlank(entry));
    if (entries.length === 0) throw new UnreadableList('There are no players below the headings.');
    if (entries.length > listLimits.items) {
      throw new UnreadableList('The list has more than the limit of 1,000 players.');
    }

    const dates = entries.map(({ row, values }) => ({ row, text: values.dob }));
    const { order, question } = settleDateOrder(dates, dobHeading, choices.answers.dateOrder);
    if (question) preview.questions.push(question);
    if (!order) return;
    preview.notes.push(...swapWarnings(dates.map(({ text }) => text)));

    const startRow = rowStarter(choices);
    const usualRole = commonest(entries.map(({ values }) => values.role));
    const whoseAddress = addressChecker(entries, columns);
    const listed = new Map<string, SquadRow>();
    preview.rows = entries.map((entry) => {
      const row: SquadRow = { ...startRow(entry, whyNotAPlayer(entry, usualRole)), player: null };
      row.problems.push(...strayValues(entry, columns));
      row.player = readPlayer(entry, row, order, today);
      const doubt = row.player?.email && whoseAddress(entry, row.player.email);
      if (row.player && doubt) {
        row.notes.push(`${row.player.email} ${doubt}, so it is left out.`);
        row.player.email = null;
      }
      return withoutRepeat(row, listed);
    });
  });
}

function requireColumns(columns: ListColumn[]): void {
  const has = (field: string): boolean => columns.some(({ readAs }) => readAs === field);
  const missing = [
    !has('name') && !(has('firstName') && has('lastName')) && 'the name (or first and last names)',
    !has('dob') && 'the date of birth',
  ].filter(Boolean);
  if (missing.length > 0) {
    throw new UnreadableList(`Say which column holds ${missing.join(', and which ')}.`);
  }
}

function commonest(values: string[]): string {
  const groups = [...groupBy(values.filter(Boolean), (value) => value).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0] ?? '';
}

/** An address that the list also gives for anyone else is not the player's own. */
function addressChecker(
  entries: SquadEntry[],
  columns: ListColumn[],
): (entry: SquadEntry, address: string) => string | undefined {
  const isOthers = columns.map(
    ({ heading, readAs }) => readAs !== 'email' && !isSquadHeading(heading),
  );
  const contacts = new Set(
    entries.flatMap(({ cells }) =>
      cells
        .filter((cell, index) => isOthers[index] && cell.includes('@'))
        .flatMap((cell) => cell.toLowerCase().split(/[\s,;:/<>()]+/)),
    ),
  );
  const users = groupBy(entries, ({ values }) => addressIn(values.email));
  const keys = new Map(entries.map((entry) => [entry, nameKey(nameOf(entry.values))]));
  return (entry, address) => {
    if (entry.corrected.has('email')) return undefined;
    if (contacts.has(address)) return "is also given as a parent's or another contact's";
    const sharer = users.get(address)?.find((other) => keys.get(other) !== keys.get(entry));
    return sharer && `is also in row ${sharer.row} and may be a parent's`;
  };
}

/** Two rows are one player on the same terms as a row and a player of the club. */
function withoutRepeat(row: SquadRow, listed: Map<string, SquadRow>): SquadRow {
  const { player } = row;
  if (!player || !row.ticked) return row;
  const key = `${nameKey(player.name)}/${player.dob}`;
  const first = listed.get(key);
  if (!first?.player) {
    listed.set(key, row);
    return row;
  }
  const details = ({ email, position, team }: typeof player): string =>
    nameKey(`${email}|${position}|${team}`);
  if (details(first.player) === details(player)) {
    const note = `${player.name} is already in row ${first.row}, so the row is left out.`;
    return { ...row, ticked: false, notes: [note] };
  }
  const problem = `${player.name} is also in row ${first.row}, with other details. Keep one of the two.`;
  return { ...row, player: null, problems: [problem] };
}
