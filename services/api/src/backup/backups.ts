import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sqliteFileIn } from '../db/open-database';
import type { Settings } from '../settings';
import { copyDatabase } from './copy-database';

const DAILY_BACKUPS_KEPT = 7;

export const backupsFolder = ({ dataFolder }: Settings): string => join(dataFolder, 'backups');

/** A time, in UTC, that sorts in order and suits a file name on any system. */
export const timeForName = (time: number): string =>
  new Date(time).toISOString().replaceAll(/[:.]/g, '-');

export async function backUp(settings: Settings, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Name a new file.`);
  await copyDatabase(sqliteFileIn(settings.dataFolder), file);
}

/** Makes today's backup unless it is there. Old ones go only once the new one is sound. */
export async function backUpDaily(settings: Settings, now: number): Promise<void> {
  const folder = backupsFolder(settings);
  const todays = join(folder, `daily-${timeForName(now).slice(0, 10)}.db`);
  if (existsSync(todays)) return;
  await backUp(settings, todays);
  const dailies = (await readdir(folder)).filter((name) => /^daily-[\d-]+\.db$/.test(name));
  for (const name of dailies.sort().slice(0, -DAILY_BACKUPS_KEPT)) await rm(join(folder, name));
}
