import type {
  ListChoices,
  ListColumn,
  ListField,
  ListPreview,
  ListRow,
} from '@gainline/shared/imports/list';
import { splitDate } from './dates';
import { tidy, type Sheet } from './sheets';
import { quote, UnreadableList } from './unreadable';

/** Titles and instructions above the headings take no more than this. */
const ROWS_SEARCHED = 30;
const COLUMNS_SEARCHED = 60;

export interface Line {
  row: number;
  cells: string[];
}

export interface Table {
  /** Empty where a column has none. */
  headings: string[];
  /** The rows above the headings. */
  above: string[][];
  lines: Line[];
  hasHeadings: boolean;
}

/** One row, by field, as it was typed or corrected. A field with no column is empty. */
export interface Entry<Field extends ListField> extends Line {
  values: Record<Field, string>;
  corrected: Set<ListField>;
}

/** Runs `read`, which fills the preview in. A fault in the whole file becomes its problem. */
export async function previewOf<Row extends ListRow>(
  read: (preview: ListPreview<Row>) => Promise<void>,
): Promise<ListPreview<Row>> {
  const preview: ListPreview<Row> = {
    columns: [],
    questions: [],
    problems: [],
    notes: [],
    rows: [],
  };
  try {
    await read(preview);
  } catch (error) {
    if (!(error instanceof UnreadableList)) throw error;
    preview.problems.push(error.message);
  }
  return preview;
}

const isDate = (cell: string): boolean => Boolean(splitDate(cell, 'day-first'));
const filled = (cells: string[]): number => cells.filter(Boolean).length;

/** The row with most known headings or, in any language, the one above the first row with a date. */
function findHeadings(
  { rows }: Sheet,
  isHeading: (cell: string) => boolean,
): { index: number; known: number } {
  const top = rows.slice(0, ROWS_SEARCHED).map((cells) => cells.slice(0, COLUMNS_SEARCHED));
  const counts = top.map((cells) => new Set(cells.filter(isHeading)).size);
  const known = Math.max(0, ...counts);
  const widest = Math.max(2, ...top.map(filled));
  const isWide = (cells: string[]): boolean => filled(cells) >= Math.max(2, widest / 2);
  const firstDated = top.findIndex((cells) => isWide(cells) && cells.some(isDate));
  const best = counts.indexOf(known);
  if (known >= 2 && !top[best]!.some(isDate)) return { index: best, known };
  if (firstDated < 0) return { index: top.findIndex(isWide), known: 0 };
  return { index: top.slice(0, firstDated).findLastIndex(isWide), known: 0 };
}

/** Finds the list in a file, and asks which sheet where a workbook has several. */
export function findTable(
  sheets: Sheet[],
  isHeading: (cell: string) => boolean,
  { answers }: ListChoices,
  preview: ListPreview,
): Table {
  const found = sheets
    .filter(({ rows }) => rows.some(filled))
    .map((sheet) => ({ ...sheet, ...findHeadings(sheet, isHeading) }));
  const lists = found.filter(({ known }) => known > 0);
  const sheet = found.find(({ name }) => name === answers.sheet) ?? lists[0] ?? found[0];
  if (!sheet) throw new UnreadableList('The file is empty.');
  if (found.length > 1) {
    const options = found.map(({ name }) => ({ value: name, label: name }));
    preview.questions.push({ id: 'sheet', label: 'Sheet', options, answer: sheet.name });
  }
  if (lists.length > 1) {
    preview.notes.push(`Only the sheet ${quote(sheet.name)} is read. Import each sheet in turn.`);
  }

  const { rows, index } = sheet;
  const lines = rows
    .map((cells, at) => ({ row: at + 1, cells }))
    .filter(({ row, cells }) => row > index + 1 && filled(cells) > 0);
  if (lines.length === 0) throw new UnreadableList('There is nothing below the headings.');
  // A column with no heading counts where most rows reach it. In one row, it is a stray separator.
  const widths = lines.map(({ cells }) => cells.length).sort((a, b) => b - a);
  const usual = widths[index < 0 ? 0 : Math.floor(widths.length / 2)]!;
  const width = Math.max(rows[index]?.length ?? 0, lines.length > 2 || index < 0 ? usual : 0);
  return {
    headings: Array.from({ length: width }, (_, at) => rows[index]?.[at] ?? ''),
    above: rows.slice(0, Math.max(0, index)),
    lines,
    hasHeadings: index >= 0,
  };
}

/** The guesses, with the user's choices laid over them. No two columns hold one field. */
export function chooseColumns(
  { headings, lines }: Table,
  guesses: Partial<Record<ListField, number>>,
  chosen: ListChoices['columns'],
): ListColumn[] {
  const columns = headings.map((heading, index): ListColumn => {
    const sample = lines.find(({ cells }) => cells[index])?.cells[index] ?? '';
    return { heading, sample: asShown(sample), readAs: 'ignored' };
  });
  const guessed = Object.entries(guesses).map(([field, index]) => ({ index, readAs: field }));
  for (const { index, readAs } of [...guessed, ...chosen]) {
    const column = columns[index];
    if (!column) continue;
    for (const other of columns) if (other.readAs === readAs) other.readAs = 'ignored';
    column.readAs = readAs as ListColumn['readAs'];
  }
  return columns;
}

export function toEntries<Field extends ListField>(
  { lines }: Table,
  columns: ListColumn[],
  fields: readonly Field[],
  { corrections }: ListChoices,
): Entry<Field>[] {
  const indexes = fields.map((field) => columns.findIndex(({ readAs }) => readAs === field));
  const typed = new Map(corrections.map(({ row, field, value }) => [`${row}/${field}`, value]));
  return lines.map(({ row, cells }) => {
    const entry = { row, cells, values: {}, corrected: new Set() } as Entry<Field>;
    fields.forEach((field, at) => {
      const correction = typed.get(`${row}/${field}`);
      if (correction !== undefined) entry.corrected.add(field);
      entry.values[field] =
        correction === undefined ? (cells[indexes[at]!] ?? '') : tidy(correction);
    });
    return entry;
  });
}

/** A date cell without the parts that its author never saw. */
function asShown(value: string): string {
  const [, day, time] = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d):\d\d\.000$/.exec(value) ?? [];
  if (!day) return value;
  return day < '1905' ? time! : time === '00:00' ? day : `${day} ${time}`;
}

/** Starts an entry's row of the preview. `leftOut` is why it is unticked unless the user ticks it. */
export function rowStarter({
  ticks,
}: ListChoices): (entry: Entry<never>, leftOut: string | undefined) => ListRow {
  const chosen = new Map(ticks.map(({ row, ticked }) => [row, ticked]));
  return ({ row, values }, leftOut) => {
    const ticked = chosen.get(row) ?? !leftOut;
    const shown = Object.entries<string>(values).filter(([, value]) => value);
    return {
      row,
      values: Object.fromEntries(shown.map(([field, value]) => [field, asShown(value)])),
      ticked,
      problems: [],
      notes: leftOut && !ticked ? [leftOut] : [],
    };
  };
}

/** Values past the last heading mean that the row has slipped. Correcting the row settles it. */
export function strayValues({ cells, corrected }: Entry<never>, columns: ListColumn[]): string[] {
  return corrected.size === 0 && cells.slice(columns.length).some(Boolean)
    ? ['This row has more values than there are headings. Look for a stray separator.']
    : [];
}
