import type { ColumnDataType, CreateTableBuilder, Kysely } from 'kysely';
import type { AnySchema } from '../schema';

type Db = Kysely<AnySchema>;

export type Migration = (db: Db, dialect: 'sqlite' | 'postgres') => Promise<void>;

/** Columns by name. A type that ends in `?` may be null. */
type Columns = Record<string, `${'text' | 'integer' | 'bigint' | 'double precision'}${'' | '?'}`>;

export function tableWith(
  db: Db,
  name: string,
  columns: Columns,
): CreateTableBuilder<string, string> {
  return Object.entries(columns).reduce<CreateTableBuilder<string, string>>(
    (table, [column, type]) =>
      table.addColumn(column, type.replace('?', '') as ColumnDataType, (builder) =>
        type.endsWith('?') ? builder : builder.notNull(),
      ),
    db.schema.createTable(name),
  );
}

/**
 * A table that devices pull. Every key starts with the program, so no row can refer across
 * programs. `references` gives the table that each column points to.
 */
export async function createSyncedTable(
  db: Db,
  name: string,
  columns: Columns,
  references: Record<string, string> = {},
): Promise<void> {
  const common = { programId: 'text', id: 'text', seq: 'bigint', revisions: 'text?' } as const;
  let table = tableWith(db, name, { ...common, ...columns })
    .addPrimaryKeyConstraint(`${name}_key`, ['programId', 'id'])
    .addForeignKeyConstraint(`${name}_program`, ['programId'], 'ledgers', ['programId']);
  for (const [column, target] of Object.entries(references)) {
    table = table.addForeignKeyConstraint(`${name}_${column}`, ['programId', column], target, [
      'programId',
      'id',
    ]);
  }
  await table.execute();

  await createIndex(db, name, ['programId', 'seq']);
}

export async function createIndex(db: Db, table: string, columns: string[]): Promise<void> {
  await db.schema
    .createIndex(`${table}_by_${columns.at(-1)}`)
    .on(table)
    .columns(columns)
    .execute();
}
