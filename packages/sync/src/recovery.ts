import type { Row, RowReader, TableName, TableRow } from '@gainline/shared/protocol/rows';
import { tableRow } from '@gainline/shared/protocol/rows';
import { parentOf, tableNames, tableOf } from '@gainline/shared/protocol/tables';

function isOwnWork({ table, row }: TableRow, userId: string): boolean {
  switch (table) {
    case 'matchActions':
    case 'staffScores':
      return row.coachId === userId;
    case 'seals':
      return row.sealedBy === userId;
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
 * The match and evaluation work of one user, with the rows that it needs, in an order in which a
 * restored server can take it back. `rows` holds the server's rows alone.
 */
export function workToRecover(rows: RowReader, userId: string): TableRow[] {
  const chosen = new Set<Row>();
  const choose = (table: TableName, row: Row | undefined): void => {
    if (!row || chosen.has(row) || !tableOf(table).restore) return;
    chosen.add(row);
    for (const ref of [parentOf(table, row), ...(tableOf(table).needs?.(row) ?? [])]) {
      if (ref) choose(ref.table, rows.get(ref.table, ref.id));
    }
  };
  for (const table of tableNames) {
    for (const row of rows.all(table))
      if (isOwnWork(tableRow(table, row), userId)) choose(table, row);
  }

  return tableNames.flatMap((table) => {
    const { history } = tableOf(table);
    const ofTable = rows.all(table).filter((row) => chosen.has(row));
    if (history) ofTable.sort((a, b) => history.touchedAt(a) - history.touchedAt(b));
    return ofTable.map((row) => tableRow(table, row));
  });
}
