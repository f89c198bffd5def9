import { entryOf } from '@gainline/shared/collections/group-by';
import type { Row, TableName } from '@gainline/shared/protocol/rows';
import { schemaOf } from '@gainline/shared/protocol/tables';
import { wellFormed } from '@gainline/shared/text/well-formed';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { AnyRecord } from './schema';

interface Column {
  name: string;
  storedAs: 'itself' | 'flag' | 'json';
  /** The row leaves the field out where the column is null. */
  optional: boolean;
  isLong: boolean;
}

function unwrapped(field: z.core.$ZodType): z.core.$ZodType {
  const isWrapper =
    field instanceof z.ZodOptional ||
    field instanceof z.ZodNullable ||
    field instanceof z.ZodDefault;
  return isWrapper ? unwrapped(field.unwrap()) : field;
}

function storedAs(field: z.core.$ZodType): Column['storedAs'] {
  if (field instanceof z.ZodBoolean) return 'flag';
  return [z.ZodObject, z.ZodArray, z.ZodRecord].some((nested) => field instanceof nested)
    ? 'json'
    : 'itself';
}

const columnsByTable = new Map<TableName, Column[]>();

/** A table's columns follow from its shared schema, so the two cannot drift apart. */
export function columnsOf(table: TableName): Column[] {
  return entryOf(columnsByTable, table, () =>
    Object.entries(schemaOf(table).shape).map(([name, field]) => {
      const inner = unwrapped(field);
      const isLong = inner instanceof z.ZodString || storedAs(inner) === 'json';
      return { name, storedAs: storedAs(inner), optional: field instanceof z.ZodOptional, isLong };
    }),
  );
}

export function isJson(table: TableName, field: string): boolean {
  return columnsOf(table).some(({ name, storedAs }) => name === field && storedAs === 'json');
}

/** The size of a stored row's free text and lists, which are all that can make it large. */
export function bytesOf(table: TableName): RawBuilder<number> {
  const sizes = columnsOf(table)
    .filter(({ isLong }) => isLong)
    .map(({ name }) => sql`coalesce(octet_length(${sql.ref(`${table}.${name}`)}), 0)`);
  return sql`${sql.join(sizes, sql` + `)}`;
}

/** Adds the row's values to `cells`, in the order of `columnsOf`. */
export function encodeRow(table: TableName, row: Row, cells: unknown[]): void {
  for (const { name, storedAs } of columnsOf(table)) {
    const value = (row as AnyRecord)[name] ?? null;
    // SQLite would store half an emoji as bytes that read back as three characters.
    if (value === null || storedAs === 'itself')
      cells.push(typeof value === 'string' ? wellFormed(value) : value);
    else cells.push(storedAs === 'flag' ? Number(value) : JSON.stringify(value));
  }
}

/** Text that is not JSON is left as it is, for the schema to refuse. */
function parsed(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return json;
  }
}

/** Gives whatever is stored, which may not be a sound row. */
export function decodeRow<Name extends TableName>(table: Name, record: AnyRecord): Row<Name> {
  const row: AnyRecord = {};
  for (const { name, storedAs, optional } of columnsOf(table)) {
    const value = record[name];
    if (value === null && optional) continue;
    if (value === null || storedAs === 'itself') row[name] = value;
    else row[name] = storedAs === 'flag' ? value === 1 : parsed(String(value));
  }
  return row as unknown as Row<Name>;
}

const logged = new Set<string>();

/** Leaves out a row that cannot be read, so that it harms only itself, and logs it once. */
export function decodeRows<Name extends TableName>(table: Name, records: AnyRecord[]): Row<Name>[] {
  const schema = schemaOf(table);
  return records
    .map((record) => decodeRow(table, record))
    .filter((row) => {
      if (z.validate(schema, row as unknown)) return true;
      const name = `${table} ${row.id}`;
      const field = String(schema.safeParse(row).error?.issues[0]?.path[0] ?? 'content');
      if (!logged.has(name)) console.error(`Left out ${name}, whose ${field} cannot be read.`);
      logged.add(name);
      return false;
    });
}
