import { chunks } from '@gainline/shared/collections/chunks';

/** Few enough that a long write repeats one statement, which SQLite then prepares only once. */
const ROWS_IN_STATEMENT = 100;

export async function inBatches<Item, Result>(
  items: readonly Item[],
  run: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunks(items, ROWS_IN_STATEMENT)) results.push(...(await run(batch)));
  return results;
}
