import { entryOf } from '@gainline/shared/collections/group-by';
import type { Row, TableName } from '@gainline/shared/protocol/rows';
import { schemaOf } from '@gainline/shared/protocol/tables';
import { z } from 'zod';
import type { AnyRecord } from './schema';

interface Column {
  name: string;
  storedAs: 'itself' | 'flag' | 'json';
  /** The row leaves the field out where the column is null. */
  optional: boolean;
}

function storedAs(field: z.core.$ZodType): Column['storedAs'] {
  if (
    field instanceof z.ZodOptional ||
    field instanceof z.ZodNullable ||
    field instanceof z.ZodDefault
  ) {
    return storedAs(field.unwrap());
  }
  if (field instanceof z.ZodBoolean) return 'flag';
  return [z.ZodObject, z.ZodArray, z.ZodRecord].some((nested) => field instanceof nested)
    ? 'json'
    : 'itself';
}

const columnsByTable = new Map<TableName, Column[]>();

/** A table's columns follow from its shared schema, so the two cannot drift apart. */
export function columnsOf(table: TableName): Column[] {
  return entryOf(columnsByTable, table, () =>
    Object.entries(schemaOf(table).shape).map(([name, field]) => ({
      name,
      storedAs: storedAs(field),
      optional: field instanceof z.ZodOptional,
    })),
  );
}

export function isJson(table: TableName, field: string): boolean {
  return columnsOf(table).some(({ name, storedAs }) => name === field && storedAs === 'json');
}

/** Adds the row's values to `cells`, in the order of `columnsOf`. */
export function encodeRow(table: TableName, row: Row, cells: unknown[]): void {
  for (const { name, storedAs } of columnsOf(table)) {
    const value = (row as AnyRecord)[name] ?? null;
    if (value === null || storedAs === 'itself') cells.push(value);
    else cells.push(storedAs === 'flag' ? Number(value) : JSON.stringify(value));
  }
}

export function decodeRow<Name extends TableName>(table: Name, record: AnyRecord): Row<Name> {
  const row: AnyRecord = {};
  for (const { name, storedAs, optional } of columnsOf(table)) {
    const value = record[name];
    if (value === null && optional) continue;
    if (value === null || storedAs === 'itself') row[name] = value;
    else row[name] = storedAs === 'flag' ? value === 1 : JSON.parse(String(value));
  }
  return row as unknown as Row<Name>;
}
