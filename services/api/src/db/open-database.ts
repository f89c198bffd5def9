import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import type pg from 'pg';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { createPool } from './postgres-pool';
import type { Db } from './schema';
import { keepingStatements } from './sqlite-statements';

export interface Database {
  db: Db;
  /** Whichever of the two is in use, for the few jobs that Kysely does not cover. */
  sqlite?: Sqlite.Database;
  pool?: pg.Pool;
}

export function sqliteFileIn(dataFolder: string): string {
  return join(dataFolder, 'gainline.db');
}

/** Takes a file's path, `:memory:`, or the bytes of a database. */
export function connectSqlite(source: string | Buffer): Database & { sqlite: Sqlite.Database } {
  const sqlite = new Sqlite(source);
  sqlite.pragma('journal_mode = WAL');
  // With WAL's usual NORMAL, a power cut loses commits that were already acknowledged.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('fullfsync = ON');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  // Each insert of many rows keeps what it would need to undo, and a file for that doubles its cost.
  sqlite.pragma('temp_store = MEMORY');
  const dialect = new SqliteDialect({ database: keepingStatements(sqlite) });
  return { db: new Kysely({ dialect }), sqlite };
}

/** Without `timeouts` a statement may take any time, as an upgrade or a move of a large club can. */
export function connectPostgres(url: string, { timeouts = true } = {}): Database {
  const pool = createPool(url, { timeouts });
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), pool };
}

/** Brings the database to this version's format, or else closes it. */
export async function migrated<Open extends Database>(database: Open): Promise<Open> {
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
}

export async function openDatabase({ dataFolder, databaseUrl }: Settings): Promise<Database> {
  const file = sqliteFileIn(dataFolder);
  try {
    mkdirSync(dataFolder, { recursive: true, mode: 0o700 });
    if (!databaseUrl) return await migrated(connectSqlite(file));
    const upgraded = await migrated(connectPostgres(databaseUrl, { timeouts: false }));
    await upgraded.db.destroy();
    return connectPostgres(databaseUrl);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    const place = databaseUrl ? 'the database at DATABASE_URL' : file;
    throw new Error(`Cannot open ${place}: ${message || code}`, { cause });
  }
}
