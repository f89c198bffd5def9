import { existsSync, rmSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { syncToDisk } from './sync-to-disk';

/** In one step, because a write by the server would start a copy in several steps again. */
const ALL_PAGES = 0x7fffffff;

async function withSqlite(file: string, job: (sqlite: Sqlite.Database) => unknown): Promise<void> {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    await job(sqlite);
  } finally {
    sqlite.close();
  }
}

function checkCopy(copy: Sqlite.Database): void {
  // A backup is one file, with no write-ahead log beside it.
  copy.pragma('journal_mode = DELETE');
  if (copy.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
  if (!copy.prepare("select 1 from sqlite_schema where name = 'formatVersions'").get()) {
    throw new Error('it is not a Gainline database');
  }
}

export function removeDatabase(file: string): void {
  for (const suffix of ['', '-wal', '-shm', '-journal']) rmSync(file + suffix, { force: true });
}

/** Copies a SQLite database, in use or not. The copy gets its name once it is checked and on disk. */
export async function copyDatabase(source: string, target: string): Promise<void> {
  if (!existsSync(source)) throw new Error(`There is no database at ${source}.`);
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  const partial = `${target}.partial`;
  removeDatabase(partial);
  try {
    await withSqlite(source, (sqlite) => sqlite.backup(partial, { progress: () => ALL_PAGES }));
    await withSqlite(partial, checkCopy);
  } catch (cause) {
    removeDatabase(partial);
    throw new Error(`Cannot copy ${source}: ${(cause as Error).message}.`, { cause });
  }
  await syncToDisk(partial);
  await rename(partial, target);
  await syncToDisk(dirname(target));
}
