import { stripVTControlCharacters } from 'node:util';
import { FILE_TOO_LARGE, listLimits } from '@gainline/shared/imports/list';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { readDelimited } from './delimited';
import { MAX_CELLS, SAVE_AGAIN, tooManyCells, UnreadableList } from './unreadable';
import { readXlsx } from './xlsx';

const ZIP_SIGNATURE = '504b0304';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';
const PDF_SIGNATURE = '25504446';

export interface Sheet {
  name: string;
  rows: string[][];
}

/** Every cell comes back as tidy text. A spreadsheet's date cell is ISO, with `.000` and no zone. */
export async function readSheets(
  bytes: Uint8Array,
  readText: (text: string) => string[][] = readDelimited,
): Promise<Sheet[]> {
  if (bytes.length === 0) throw new UnreadableList('The file is empty.');
  if (bytes.length > listLimits.bytes) throw new UnreadableList(FILE_TOO_LARGE);
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === OLD_EXCEL_SIGNATURE) {
    throw new UnreadableList(`This is an old .xls or a protected workbook. ${SAVE_AGAIN}`);
  }
  if (signature === PDF_SIGNATURE) {
    throw new UnreadableList('This is a PDF. Copy its table into a spreadsheet, and import that.');
  }
  try {
    return withinLimits(
      signature === ZIP_SIGNATURE
        ? await readXlsx(bytes)
        : [{ sheet: '', data: readText(decode(bytes)) }],
    );
  } catch (cause) {
    if (cause instanceof UnreadableList) throw cause;
    throw new UnreadableList(`The file is damaged or is not a spreadsheet. ${SAVE_AGAIN}`, {
      cause,
    });
  }
}

function decode(bytes: Uint8Array): string {
  // Detection is slow, and plain ASCII tells it nothing.
  const from = Math.max(0, bytes.findIndex((byte) => byte > 127 || byte === 0) - 4096);
  const encoding = chardet.detect(bytes.subarray(from, from + 65_536));
  return iconv.decode(Buffer.from(bytes), encoding as iconv.Encoding);
}

function withinLimits(sheets: { sheet: string; data: unknown[][] }[]): Sheet[] {
  if (sheets.length > listLimits.sheets) {
    throw new UnreadableList('The workbook has more than the limit of 50 sheets.');
  }
  let [cells, characters] = [0, 0];
  const tidyRow = (row: unknown[]): string[] => {
    let width = row.length;
    while (width > 0 && (row[width - 1] ?? '') === '') width--;
    if (width > listLimits.columns) {
      throw new UnreadableList('The file has more than the limit of 256 columns.');
    }
    return row.slice(0, width).map((cell) => {
      // A workbook stores a text once, however many cells repeat it.
      characters += typeof cell === 'string' ? cell.length : 0;
      if (++cells > MAX_CELLS || characters > listLimits.bytes) throw tooManyCells();
      return tidy(cell);
    });
  };
  let rows = 0;
  return sheets.map(({ sheet, data }) => {
    rows += data.length;
    if (data.length > listLimits.rows || rows > 4 * listLimits.rows) {
      throw new UnreadableList('The file has more than the limit of 5,000 rows.');
    }
    return { name: tidy(sheet), rows: data.map(tidyRow) };
  });
}

const ALREADY_TIDY = /^([!-~]+( [!-~]+)*)?$/;

export function tidy(cell: unknown): string {
  // Rounded, since a fraction of a day can fall a millisecond short of its minute.
  if (cell instanceof Date) {
    return new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString().slice(0, -1);
  }
  const text = String(cell ?? '');
  if (text.length <= listLimits.cellLength && ALREADY_TIDY.test(text)) return text;
  return stripVTControlCharacters(text.slice(0, 2 * listLimits.cellLength))
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[‐-—−]/g, '-')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, listLimits.cellLength)
    .replace(/\p{Cs}/gu, '\ufffd');
}
