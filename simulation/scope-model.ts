import type { Row, RowReader, TableName } from '@gainline/shared/protocol/rows';
import { tableOf } from '@gainline/shared/protocol/tables';

const idsIn = (row: object, field: string): string[] => [Reflect.get(row, field) ?? []].flat();

/** Whether a row is this coach's, read from the declarations with none of the product's code. */
export function isCoachesOwn(rows: RowReader, userId: string, table: TableName, row: Row): boolean {
  const { references, scope } = tableOf(table);
  if (scope.coach && !idsIn(row, scope.coach).includes(userId)) return false;
  const parents = (scope.through ?? []).flatMap((field) =>
    idsIn(row, field).map((id) => ({ table: references[field]?.table as TableName, id })),
  );
  return (
    parents.length === 0 ||
    parents.some(({ table, id }) => {
      const parent = rows.get(table, id);
      return parent && isCoachesOwn(rows, userId, table, parent);
    })
  );
}

export function mayHold(rows: RowReader, userId: string, table: TableName, row: Row): boolean {
  return tableOf(table).scope.program === true || isCoachesOwn(rows, userId, table, row);
}
