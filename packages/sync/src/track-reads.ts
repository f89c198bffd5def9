import type { RowSet } from '@gainline/shared/protocol/row-set';
import type { RowReader, TableName } from '@gainline/shared/protocol/rows';

export type LiveRows = RowReader & Pick<RowSet, 'changeCount'>;

/**
 * Gives a function that returns one reader until a table that was read through it changes, and
 * then another. Whatever is memoised on the reader is thus worked out again just when it must be.
 */
export function trackReads(rows: LiveRows): () => RowReader {
  const counts = new Map<TableName, number>();
  const read = <Name extends TableName>(table: Name): Name => {
    if (!counts.has(table)) counts.set(table, rows.changeCount(table));
    return table;
  };
  const newReader = (): RowReader => ({
    get: (table, id) => rows.get(read(table), id),
    where: (table, field, id) => rows.where(read(table), field, id),
    all: (table) => rows.all(read(table)),
  });

  let reader = newReader();
  return () => {
    if ([...counts].some(([table, count]) => count !== rows.changeCount(table))) {
      counts.clear();
      reader = newReader();
    }
    return reader;
  };
}
