import { sql } from 'kysely';
import type { Database } from './open-database';

/** SQLite blanks deleted rows in the database, but its log keeps their old pages until emptied. */
export async function emptyWriteAheadLog({ db, sqlite }: Database): Promise<void> {
  if (sqlite) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
