import type Sqlite from 'better-sqlite3';
import { sql, type Kysely } from 'kysely';
import { allProgramIds } from '../ledger/ledger-state';
import { untyped, type AnyRecord, type AnySchema, type Db } from './schema';

/** A statement takes at most 65,535 values. */
const ROWS_IN_STATEMENT = 500;

/** Every table but the list of migrations, which both databases already share. */
function tablesOf(source: Sqlite.Database): string[] {
  const names = source.prepare<[], string>("select name from sqlite_schema where type = 'table'");
  return names
    .pluck()
    .all()
    .filter((name) => name !== 'formatVersions' && !name.startsWith('sqlite_'));
}

/** Lets rows arrive in any order, as pg_restore does. Putting the keys back checks every row. */
async function withoutForeignKeys(tx: Db, job: () => Promise<void>): Promise<void> {
  const { rows: keys } = await sql<{ table: string; name: string; definition: string }>`
    select relname as table, conname as name, pg_get_constraintdef(c.oid) as definition
    from pg_constraint c join pg_class t on t.oid = conrelid
    where contype = 'f' and t.relnamespace = current_schema()::regnamespace`.execute(tx);
  for (const { table, name } of keys) {
    await tx.schema.alterTable(table).dropConstraint(name).execute();
  }
  await job();
  for (const { table, name, definition } of keys) {
    const constraint = sql`${sql.id(name)} ${sql.raw(definition)}`;
    await sql`alter table ${sql.id(table)} add constraint ${constraint}`.execute(tx);
  }
}

async function copyTable(
  source: Sqlite.Database,
  target: Kysely<AnySchema>,
  table: string,
): Promise<void> {
  // An earlier start on the empty database may have left a set-up link.
  await target.deleteFrom(table).execute();
  const batch: AnyRecord[] = [];
  const flush = () => target.insertInto(table).values(batch.splice(0)).execute();
  for (const record of source.prepare<[], AnyRecord>(`select * from "${table}"`).iterate()) {
    if (batch.push(record) === ROWS_IN_STATEMENT) await flush();
  }
  if (batch.length > 0) await flush();
}

/** Copies every row in one transaction. Both databases must be in this version's format. */
export function copyToPostgres(source: Sqlite.Database, target: Db): Promise<void> {
  return target.transaction().execute(async (tx) => {
    await sql`lock table ledgers`.execute(tx);
    if ((await allProgramIds(tx)).length > 0) {
      throw new Error('The database at DATABASE_URL already holds a program. Name an empty one.');
    }
    await withoutForeignKeys(tx, async () => {
      for (const table of tablesOf(source)) await copyTable(source, untyped(tx), table);
    });
    await sql`analyze`.execute(tx);
  });
}
