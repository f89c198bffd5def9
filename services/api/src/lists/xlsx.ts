import { strFromU8, Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { tooManyCells, UnreadableList } from './unreadable';

const MAX_UNPACKED_BYTES = 3 * 1024 * 1024;
const MAX_INDEX_BYTES = 64 * 1024;
const MAX_GRID = 1_000_000;
/** Deflate can make a piece a thousand times larger. */
const PIECE_BYTES = 4096;
const NEEDED = /^xl\/(?!theme|drawings|charts|pivot|calcChain).*\.(xml|rels)$/;

/** Counts what really comes out, since the sizes that an archive states can be false. */
function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  const parts: Record<string, Uint8Array> = {};
  let [unpacked, files] = [0, 0];
  const archive = new Unzip((file) => {
    if (++files > 1000) throw new Error('Too many parts');
    if (!NEEDED.test(file.name)) return;
    const pieces: Uint8Array[] = [];
    file.ondata = (error, piece, isLast) => {
      if (error) throw error;
      unpacked += piece.length;
      pieces.push(piece);
      if (isLast) parts[file.name] = Buffer.concat(pieces);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    archive.push(bytes.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= bytes.length);
    if (unpacked > MAX_UNPACKED_BYTES) {
      throw new UnreadableList(
        'The workbook is over the limit of 3 MB unpacked. Copy the list into a new one, or save it as CSV UTF-8.',
      );
    }
  }
  return parts;
}

/** The reader fills in every cell up to the furthest one, so a tiny file can ask for billions. */
function gridSize(xml: string): number {
  if (!xml.includes('sheetData')) return 0;
  let rows = xml.match(/[<:]row\b/g)?.length ?? 0;
  let columns = 1;
  for (const [, address = ''] of xml.matchAll(/(?:\s|(?<!xmlns):)r\s*=\s*["']([^"'<]*)/g)) {
    const [, letters = '', row = Infinity] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    let column = 0;
    for (const letter of letters) column = column * 26 + parseInt(letter, 36) - 9;
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
  }
  return rows * columns;
}

export async function readXlsx(bytes: Uint8Array): Promise<{ sheet: string; data: unknown[][] }[]> {
  const parts = unpack(bytes);
  const grid = Object.values(parts).reduce((sum, part) => sum + gridSize(strFromU8(part)), 0);
  const index = parts['xl/_rels/workbook.xml.rels']?.length ?? 0;
  if (grid > MAX_GRID || index > MAX_INDEX_BYTES) throw tooManyCells();
  // Packed again, so that the reader sees only what has been measured.
  return readWorkbook(zipSync(parts, { level: 0 }).buffer as ArrayBuffer, { trim: false });
}
