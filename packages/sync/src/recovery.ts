import type { Row, RowReader, TableName } from '@gainline/shared/protocol/rows';
import { scopeRefsOf } from '@gainline/shared/protocol/scope';
import type { Entry } from '@gainline/shared/protocol/sync';
import { tableNames, tableOf } from '@gainline/shared/protocol/tables';
import type { Cache } from './cache';

/**
 * Every row that the device holds, just as the server signed it, in an order in which a restored
 * server can take it back. `rows` holds the server's rows alone.
 */
export function rowsToHandBack(
  cache: Cache,
  rows: RowReader,
  outbox: Entry[],
): { table: TableName; row: Row }[] {
  const inserts = outbox.filter(({ op }) => op === 'insert');
  const unsent = new Set(inserts.map(({ table, payload }) => table + payload.id));
  const held = new Map<TableName, Row[]>(tableNames.map((table) => [table, []]));
  cache.forEach((table, row) => {
    // A kill can leave a row stored without its parent, whose insert is then still in the outbox.
    // Handed back first, the row could hold up that insert for good. Its own tap is there too.
    const awaitsOwnParent = scopeRefsOf(table, row).some(
      (parent) => !rows.get(parent.table, parent.id) && unsent.has(parent.table + parent.id),
    );
    if (!awaitsOwnParent) held.get(table)?.push(row);
  });
  return [...held].flatMap(([table, ofTable]) => {
    const { history } = tableOf(table);
    if (history) ofTable.sort((a, b) => history.dateOf(a, rows) - history.dateOf(b, rows));
    return ofTable.map((row) => ({ table, row }));
  });
}
