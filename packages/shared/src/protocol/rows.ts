import type { Revision } from './revision';

/** Each table's file adds its own row type here. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RowTypes {}

export type TableName = keyof RowTypes;

/** What the sync keeps with a row, beside its table's own fields. */
type Bookkeeping = {
  revisions?: Revision[];
  /** On a device's copy, the server's proof that it held this very row. */
  signature?: string;
};

export type Row<Name extends TableName = TableName> = RowTypes[Name] & Bookkeeping;

export type Field<Name extends TableName> = keyof Row<Name> & string;

export interface RowRef {
  table: TableName;
  id: string;
}

/** A row together with its table. Checking `table` narrows `row`. */
export type TableRow = { [Name in TableName]: { table: Name; row: Row<Name> } }[TableName];

/** What rules and screens read. Lists come in no particular order. */
export interface RowReader {
  get<Name extends TableName>(table: Name, id: string): Row<Name> | undefined;
  /** The rows whose `field` is `id`, or is a list that holds it. */
  where<Name extends TableName>(table: Name, field: Field<Name>, id: string): readonly Row<Name>[];
  all<Name extends TableName>(table: Name): readonly Row<Name>[];
}

/** For code that handles every table alike, where the compiler cannot pair the two. */
export function tableRow(table: TableName, row: Row): TableRow {
  return { table, row } as TableRow;
}
