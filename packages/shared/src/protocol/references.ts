import { groupBy } from '../collections/group-by';
import type { Field, Row, RowReader, RowRef, TableName, TableRow } from './rows';
import { tableRow } from './rows';
import type { Reference } from './table';
import { tableNames, tableOf } from './tables';

/** One declared reference: `field` of `from` names rows of `table`. */
export interface Link extends Reference<Row> {
  from: TableName;
  field: string;
  /** The row takes its scope through this reference. */
  inScope: boolean;
}

export const links: Link[] = tableNames.flatMap((from) => {
  const { references, scope } = tableOf(from);
  const through: string[] = scope.through ?? [];
  return Object.entries(references).map(([field, reference]) => ({
    ...reference,
    from,
    field,
    inScope: through.includes(field),
  }));
});

const bySource = groupBy(links, ({ from }) => from);
const byTarget = groupBy(links, ({ table }) => table);

export const linksFrom = (table: TableName): Link[] => bySource.get(table) ?? [];
export const linksTo = (table: TableName): Link[] => byTarget.get(table) ?? [];

/** The ids in a field of a row, or of a payload that has not been checked. */
export function idsIn(fields: object, { field, item }: Pick<Link, 'field' | 'item'>): string[] {
  const value: unknown = Reflect.get(fields, field);
  if (!Array.isArray(value)) return typeof value === 'string' ? [value] : [];
  return value.map((each) => (item ? each?.[item] : each)).filter((id) => typeof id === 'string');
}

export function rowsNaming(rows: RowReader, link: Link, id: string): readonly Row[] {
  return rows.where(link.from, link.field as Field<TableName>, id);
}

/** The rows that hang from this one by the chosen links, at any depth. Each comes once. */
export function descendantsOf(
  rows: RowReader,
  root: RowRef,
  isFollowed: (link: Link) => boolean,
): TableRow[] {
  const found = new Map<Row, TableRow>();
  const visit = ({ table, id }: RowRef): void => {
    for (const link of linksTo(table).filter(isFollowed)) {
      for (const row of rowsNaming(rows, link, id)) {
        if (found.has(row)) continue;
        found.set(row, tableRow(link.from, row));
        visit({ table: link.from, id: row.id });
      }
    }
  };
  visit(root);
  return [...found.values()];
}
