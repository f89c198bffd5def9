import { chunks } from '@gainline/shared/collections/chunks';
import type { AnyRecord } from './schema';

/** Few enough that a long write repeats one statement, which is then compiled only once. */
const ROWS_IN_STATEMENT = 100;

export async function inBatches<Item, Result>(
  items: readonly Item[],
  run: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunks(items, ROWS_IN_STATEMENT)) results.push(...(await run(batch)));
  return results;
}

/** The records whose cells these are, row after row. A prepared insert takes them as one list. */
export function recordsOf(cells: unknown[], columns: readonly string[]): AnyRecord[] {
  return chunks(cells, columns.length).map((row) =>
    Object.fromEntries(columns.map((column, index) => [column, row[index]])),
  );
}
