import { chunks } from '@gainline/shared/collections/chunks';

/** Keeps a statement's parameters under the limit of either database. */
const ROWS_IN_STATEMENT = 1000;

export async function inBatches<Item, Result>(
  items: readonly Item[],
  run: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunks(items, ROWS_IN_STATEMENT)) results.push(...(await run(batch)));
  return results;
}
