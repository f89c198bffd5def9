import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Command } from 'commander';
import { backupsFolder, timeForName } from '../backup/backups';
import { syncToDisk } from '../backup/sync-to-disk';
import { copyToPostgres } from '../db/copy-to-postgres';
import { whileLocked } from '../db/folder-lock';
import { connectPostgres, connectSqlite, migrated, sqliteFileIn } from '../db/open-database';
import { readSettings, type Settings } from '../settings';
import { movedMarker, sqliteHoldsClub } from './wrong-database';

async function copy(file: string, databaseUrl: string): Promise<void> {
  const source = await migrated(connectSqlite(file));
  try {
    const { db } = await migrated(connectPostgres(databaseUrl, { timeouts: false }));
    await copyToPostgres(source.sqlite, db).finally(() => db.destroy());
    source.sqlite.pragma('journal_mode = DELETE');
  } finally {
    await source.db.destroy();
  }
}

/** Served again by mistake, it would bring back access that has ended since. */
async function retireSqlite(settings: Settings): Promise<string> {
  const kept = join(backupsFolder(settings), `moved-${timeForName(Date.now())}.db`);
  await writeFile(movedMarker(settings), '');
  await mkdir(backupsFolder(settings), { recursive: true });
  await rename(sqliteFileIn(settings.dataFolder), kept);
  await syncToDisk(settings.dataFolder);
  return kept;
}

async function moveToPostgres(): Promise<void> {
  const settings = readSettings(process.env);
  const { databaseUrl, dataFolder } = settings;
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the empty database to move to.');
  const file = sqliteFileIn(dataFolder);
  if (!sqliteHoldsClub(file)) {
    throw new Error(`There is no club in ${file}. Check GAINLINE_DATA.`);
  }
  const kept = await whileLocked({ ...settings, databaseUrl: undefined }, async () => {
    await copy(file, databaseUrl);
    return retireSqlite(settings);
  });
  console.log(
    [
      'The club is in PostgreSQL. Start the server with the same DATABASE_URL and GAINLINE_DATA.',
      'Everyone stays signed in, and phones carry on where they were.',
      `The SQLite database is kept at ${kept}`,
      `Daily backups stop. Schedule pg_dump, and then delete ${backupsFolder(settings)}`,
    ].join('\n'),
  );
}

export function addMoveToPostgres(program: Command): void {
  program
    .command('move-to-postgres')
    .description('copy the SQLite database into the empty PostgreSQL database at DATABASE_URL')
    .action(moveToPostgres);
}
