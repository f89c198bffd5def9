import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { whileLocked } from '../db/folder-lock';
import { connectSqlite, migrated, sqliteFileIn } from '../db/open-database';
import { servicesOn } from '../services';
import type { Settings } from '../settings';
import { afterRestore } from './after-restore';
import { backupsFolder, timeForName } from './backups';
import { copyDatabase, removeDatabase } from './copy-database';
import { syncToDisk } from './sync-to-disk';

type Options = Parameters<typeof afterRestore>[1];

async function prepare(settings: Settings, file: string, options: Options): Promise<string[]> {
  const services = servicesOn(await migrated(connectSqlite(file)), settings);
  const advice = await afterRestore(services, options).finally(() => services.db.destroy());
  await syncToDisk(file);
  return advice;
}

/** Copied as plain files, since damage may be the very reason for the restore. */
async function keepAside(settings: Settings, current: string): Promise<string | undefined> {
  if (!existsSync(current)) return undefined;
  const folder = backupsFolder(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const kept = join(folder, `replaced-${timeForName(Date.now())}.db`);
  for (const suffix of ['', '-wal'].filter((suffix) => existsSync(current + suffix))) {
    await copyFile(current + suffix, kept + suffix);
    await syncToDisk(kept + suffix);
  }
  await syncToDisk(folder);
  return kept;
}

/**
 * Puts a backup in the place of the SQLite database, and returns what the operator should know.
 * The backup is checked and made safe on the side, so a failure leaves the database as it was.
 */
export function restore(
  settings: Settings,
  backup: string,
  options: Options = {},
): Promise<string[]> {
  const current = sqliteFileIn(settings.dataFolder);
  const staged = `${current}.restoring`;
  return whileLocked(settings, async () => {
    removeDatabase(staged);
    try {
      await copyDatabase(backup, staged);
      const advice = await prepare(settings, staged, options);
      const kept = await keepAside(settings, current);
      for (const suffix of ['-wal', '-shm']) await rm(current + suffix, { force: true });
      await rename(staged, current);
      await syncToDisk(settings.dataFolder);
      return kept ? [...advice, `The database that it replaced is kept at ${kept}`] : advice;
    } finally {
      removeDatabase(staged);
    }
  });
}
