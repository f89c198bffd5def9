import { descendantsOf, idsIn, linksTo, type Link } from '@gainline/shared/protocol/references';
import {
  tableRow,
  type RowReader,
  type RowRef,
  type TableName,
  type TableRow,
} from '@gainline/shared/protocol/rows';
import type { SyncReply } from '@gainline/shared/protocol/sync';
import { tableNames } from '@gainline/shared/protocol/tables';

type Removed = SyncReply['removed'];

const inScope = (link: Link): boolean => link.inScope;

/** Leaves out tables that only a newer app knows. */
function refsIn(removed: Removed): RowRef[] {
  return removed.filter((ref): ref is RowRef => tableNames.includes(ref.table as TableName));
}

function withDescendants(rows: RowReader, ref: RowRef): TableRow[] {
  const row = rows.get(ref.table, ref.id);
  return [...descendantsOf(rows, ref, inScope), ...(row ? [tableRow(ref.table, row)] : [])];
}

export function removedRows(rows: RowReader, removed: Removed): TableRow[] {
  return refsIn(removed).flatMap((ref) => withDescendants(rows, ref));
}

/**
 * Rows that may hang from a removed one by a link that the device lacks. Shards are stored one by
 * one, so a kill or a full disk can leave a row without its parent.
 */
export function orphansAfter(rows: RowReader, removed: Removed): TableRow[] {
  const tables = new Set(refsIn(removed).map(({ table }) => table));
  const orphans: TableRow[] = [];
  for (const table of tables) {
    for (const link of linksTo(table).filter(inScope)) {
      tables.add(link.from);
      for (const row of rows.all(link.from)) {
        if (idsIn(row, link).every((id) => rows.get(table, id))) continue;
        orphans.push(...withDescendants(rows, { table: link.from, id: row.id }));
      }
    }
  }
  return orphans;
}
