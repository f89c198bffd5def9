import { CsvError, parse } from 'csv-parse/sync';
import Papa from 'papaparse';
import { listLimits } from '@gainline/shared/imports/list';
import { MAX_CELLS, tooManyCells, UnreadableList } from './unreadable';

/** The rarer a character is inside a value, the earlier it comes. */
const DELIMITERS = ['\t', ';', '|', ','];

/** How well a delimiter splits the first lines. A title above the headings has none to judge by. */
function fit(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, { delimiter, preview: 60, newline: '\n' });
  const widths = data.map(({ length }) => length).filter((width) => width > 1);
  const alike = widths.map((width) => widths.filter((other) => other === width).length);
  return widths.length + Math.max(0, ...alike);
}

export function readDelimited(text: string): string[][] {
  const sample = text.slice(0, 20_000).replace(/\r\n?/g, '\n');
  const fits = DELIMITERS.map((delimiter) => fit(sample, delimiter));
  const delimiter = DELIMITERS[fits.indexOf(Math.max(...fits))]!;
  if (text.split(delimiter, MAX_CELLS + 1).length > MAX_CELLS) throw tooManyCells();
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      to: listLimits.rows + 1,
    });
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    const row = Number(cause.records) + 1;
    throw new UnreadableList(`A quotation mark in row ${row} is out of place or never closed.`);
  }
}
