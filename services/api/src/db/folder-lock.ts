import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Settings } from '../settings';

/**
 * Runs a job that must have the SQLite database to itself. The lock is the operating system's, so
 * a crash frees it. Servers on PostgreSQL run side by side, and take none.
 */
export async function whileLocked<Result>(
  { dataFolder, databaseUrl }: Settings,
  job: () => Promise<Result>,
): Promise<Result> {
  if (databaseUrl) return job();
  mkdirSync(dataFolder, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(dataFolder, 'server.lock'), { timeout: 0 });
  try {
    take(lock, dataFolder);
    return await job();
  } finally {
    lock.close();
  }
}

function take(lock: Sqlite.Database, dataFolder: string): void {
  try {
    lock.exec('begin exclusive');
  } catch (cause) {
    if (!(cause instanceof Sqlite.SqliteError) || cause.code !== 'SQLITE_BUSY') throw cause;
    throw new Error(`Gainline is already running on ${dataFolder}. Stop it first.`, { cause });
  }
}
