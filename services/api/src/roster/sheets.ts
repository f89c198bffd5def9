import { FILE_TOO_LARGE } from '@gainline/shared/admin/squad-import';
import { MAX_ROSTER_BYTES } from '@gainline/shared/people/roster';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

const MAX_ROWS = 5000;
const MAX_UNPACKED_BYTES = 10 * 1024 * 1024;
const MAX_WORKBOOK_CELLS = 5_000_000;
const ZIP_SIGNATURE = '504b0304';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';
const SAVE_AGAIN = 'Save it as .xlsx or CSV UTF-8, without a password, and try again.';

export interface Sheet {
  name: string;
  rows: string[][];
}

/** A fault in the whole file, with a message for the admin. */
export class UnreadableRoster extends Error {}

/** Every cell comes back as tidy text, and a spreadsheet's date cell as an ISO timestamp. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  if (bytes.length === 0) throw new UnreadableRoster('The file is empty.');
  if (bytes.length > MAX_ROSTER_BYTES) {
    throw new UnreadableRoster(FILE_TOO_LARGE);
  }
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === OLD_EXCEL_SIGNATURE) {
    throw new UnreadableRoster(`This is an old .xls or a protected workbook. ${SAVE_AGAIN}`);
  }
  try {
    const sheets =
      signature === ZIP_SIGNATURE ? await readXlsx(bytes) : [{ sheet: '', data: readText(bytes) }];
    if (sheets.some(({ data }) => data.length > MAX_ROWS)) {
      throw new UnreadableRoster('The file has more than the limit of 5,000 rows.');
    }
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(tidy)),
    }));
  } catch (cause) {
    if (cause instanceof UnreadableRoster) throw cause;
    const message =
      cause instanceof CsvError
        ? `A quotation mark in row ${Number(cause.records) + 1} is out of place or never closed.`
        : `The file is damaged or is not a spreadsheet. ${SAVE_AGAIN}`;
    throw new UnreadableRoster(message, { cause });
  }
}

function readText(bytes: Uint8Array): unknown[][] {
  const text = iconv.decode(Buffer.from(bytes), chardet.detect(bytes) as iconv.Encoding);
  // Papa Parse is the better judge of a separator, and csv-parse of quotes and line ends.
  const { delimiter } = Papa.parse(belowTitle(text), { preview: 1, skipEmptyLines: 'greedy' }).meta;
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    to: MAX_ROWS + 1,
  });
}

/** A title above the headings has no separators to judge by. */
function belowTitle(text: string): string {
  return text.slice(Math.max(0, text.search(/^.*(of\s+birth|birth|\bborn\b|\bd\W?o\W?b\b)/im)));
}

async function readXlsx(bytes: Uint8Array): Promise<{ sheet: string; data: unknown[][] }[]> {
  const tooLarge = new UnreadableRoster(
    'The workbook is too large (the limits are 10 MB unpacked and 5 million cells). Copy the squad list into a new one.',
  );
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      unpacked += Math.max(size, originalSize);
      if (unpacked > MAX_UNPACKED_BYTES) throw tooLarge;
      return name.endsWith('.xml');
    },
  });
  const cells = Object.values(parts).reduce((total, part) => total + gridSize(strFromU8(part)), 0);
  if (cells > MAX_WORKBOOK_CELLS) throw tooLarge;
  return readWorkbook(new Uint8Array(bytes).buffer);
}

/** The reader fills in every cell up to the furthest one, so a tiny file can ask for billions. */
function gridSize(xml: string): number {
  let rows = 0;
  let columns = 1;
  for (const [, letters = '', row] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((n, letter) => n * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows * columns;
}

function tidy(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString();
  return String(cell ?? '')
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[‐-—]/g, '-')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
