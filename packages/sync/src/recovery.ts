import type { Row, RowReader, TableName, TableRow } from '@gainline/shared/protocol/rows';
import { tableRow } from '@gainline/shared/protocol/rows';
import type { Entry } from '@gainline/shared/protocol/sync';
import { parentOf, tableNames, tableOf } from '@gainline/shared/protocol/tables';

function isOwnWork({ table, row }: TableRow, userId: string): boolean {
  switch (table) {
    case 'matchActions':
    case 'staffScores':
      return row.coachId === userId;
    case 'seals':
      return row.sealedBy === userId;
    case 'events':
    case 'sessions':
      return row.updatedBy === userId;
    case 'windows':
      return [row.openedBy, row.leadCoachId, ...row.raterIds].includes(userId);
    // A match does not say who picked its team, so every coach of the team offers it.
    case 'matches':
      return true;
    default:
      return false;
  }
}

/**
 * A kill can leave a row stored without its parent, whose insert is then still in the outbox.
 * Handed back first, the row could hold up that insert for good. Its own tap is there too.
 */
function awaitsOwnParent(rows: RowReader, outbox: Entry[], work: TableRow): boolean {
  const parent = parentOf(work.table, work.row);
  if (!parent || rows.get(parent.table, parent.id)) return false;
  return outbox.some(
    ({ table, op, payload }) =>
      table === parent.table && op === 'insert' && payload.id === parent.id,
  );
}

/**
 * One user's work, with the rows that it and the outbox need, in an order in which a restored
 * server can take it back. `rows` holds the server's rows alone.
 */
export function workToRecover(rows: RowReader, userId: string, outbox: Entry[]): TableRow[] {
  const chosen = new Set<Row>();
  const choose = (table: TableName, row: Row | undefined): void => {
    if (!row || chosen.has(row)) return;
    chosen.add(row);
    for (const ref of [parentOf(table, row), ...(tableOf(table).needs?.(row) ?? [])]) {
      if (ref) choose(ref.table, rows.get(ref.table, ref.id));
    }
  };
  for (const table of tableNames) {
    for (const row of rows.all(table))
      if (isOwnWork(tableRow(table, row), userId)) choose(table, row);
  }
  for (const { table, op, payload } of outbox) {
    const needed = op === 'update' ? { table, id: payload.id } : parentOf(table, payload);
    const row = needed && rows.get(needed.table, needed.id);
    // Only its author can hand back a seal.
    if (row && needed.table !== 'seals') choose(needed.table, row);
  }

  return tableNames.flatMap((table) => {
    const { history, restore } = tableOf(table);
    if (!restore) return [];
    const ofTable = rows.all(table).filter((row) => chosen.has(row));
    if (history) ofTable.sort((a, b) => history.dateOf(a, rows) - history.dateOf(b, rows));
    return ofTable
      .map((row) => tableRow(table, row))
      .filter((work) => !awaitsOwnParent(rows, outbox, work));
  });
}
