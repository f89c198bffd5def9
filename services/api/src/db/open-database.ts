import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import type { Db } from './schema';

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
export function connectSqlite(source: string | Buffer): Database {
  const sqlite = new Sqlite(source);
  sqlite.pragma('journal_mode = WAL');
  // With WAL's usual NORMAL, a power cut loses commits that were already acknowledged.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('fullfsync = ON');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  return { db: new Kysely({ dialect: new SqliteDialect({ database: sqlite }) }), sqlite };
}

export function connectPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types });
  // An idle connection that breaks is replaced. Without a listener it would end the process.
  pool.on('error', (error) => console.error(`PostgreSQL connection lost: ${error.message}`));
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), pool };
}

export async function openDatabase({ dataFolder, databaseUrl }: Settings): Promise<Database> {
  mkdirSync(dataFolder, { recursive: true, mode: 0o700 });
  const database = databaseUrl
    ? connectPostgres(databaseUrl)
    : connectSqlite(sqliteFileIn(dataFolder));
  try {
    await migrate(database);
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
  return database;
}
