import { sql } from 'kysely';
import type { Migration } from './migration';

/** SQLite took half an emoji as these three bytes, which read back as three characters. */
const HALF_PAIR = /\xed[\xa0-\xbf][\x80-\xbf]/g;
const REPLACEMENT = Buffer.from('\ufffd').toString('latin1');

/** PostgreSQL's driver has always replaced them on the way in. */
export const mendText: Migration = async (db, dialect) => {
  if (dialect !== 'sqlite') return;
  // A sealed summary may need mending too.
  const triggers = await sql<{ name: string; sql: string }>`
    select name, sql from sqlite_schema where type = 'trigger'`.execute(db);
  for (const { name } of triggers.rows) await sql`drop trigger ${sql.id(name)}`.execute(db);

  for (const { name: table, columns } of await db.introspection.getTables()) {
    for (const { name, dataType } of columns) {
      if (dataType.toLowerCase() !== 'text' || /^id$|Id$/.test(name)) continue;
      const [from, column] = [sql.id(table), sql.id(name)];
      const suspects = await sql<{ at: number; bytes: Buffer }>`
        select rowid as at, cast(${column} as blob) as bytes from ${from}
        where instr(cast(${column} as blob), x'ed') > 0`.execute(db);
      for (const { at, bytes } of suspects.rows) {
        const mended = Buffer.from(
          bytes.toString('latin1').replace(HALF_PAIR, REPLACEMENT),
          'latin1',
        );
        await sql`update ${from} set ${column} = ${mended.toString()} where rowid = ${at}`.execute(
          db,
        );
      }
    }
  }
  for (const trigger of triggers.rows) await sql.raw(trigger.sql).execute(db);
};
