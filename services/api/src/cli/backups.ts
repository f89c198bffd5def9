import { join, resolve } from 'node:path';
import type { Command } from 'commander';
import { afterRestore } from '../backup/after-restore';
import { backUp, backupsFolder, timeForName } from '../backup/backups';
import { restore } from '../backup/restore';
import { whileLocked } from '../db/folder-lock';
import { readSettings, type Settings } from '../settings';
import { withServices } from './with-services';

const WHAT_FOLLOWS =
  'Everyone is signed out and pathway sharing is off. ' +
  'As coaches sign in, their phones send back the matches and evaluations that they hold. ' +
  'Access that was taken away since the backup stays so. Access that was given must be given again.';

function sqliteSettings(): Settings {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) return settings;
  throw new Error(
    'This command is for SQLite. With PostgreSQL, back up with pg_dump. ' +
      'After pg_restore, run `gainline after-restore` before any server starts.',
  );
}

async function makeBackup(file: string | undefined): Promise<void> {
  const settings = sqliteSettings();
  const target = file ?? join(backupsFolder(settings), `manual-${timeForName(Date.now())}.db`);
  await backUp(settings, resolve(target));
  console.log(resolve(target));
}

async function restoreBackup(file: string): Promise<void> {
  const advice = await restore(sqliteSettings(), resolve(file));
  console.log([`Restored ${file}. ${WHAT_FOLLOWS}`, ...advice].join('\n'));
}

async function finishRestore(): Promise<void> {
  const advice = await whileLocked(readSettings(process.env), () => withServices(afterRestore));
  console.log([`The database is ready to serve. ${WHAT_FOLLOWS}`, ...advice].join('\n'));
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup [file]')
    .description('copy the SQLite database, also while the server runs, and print where to')
    .action(makeBackup);

  program
    .command('restore <file>')
    .description('put a backup in the place of the SQLite database, and keep the one it replaces')
    .action(restoreBackup);

  program
    .command('after-restore')
    .description('make a database safe to serve after pg_restore or a disk snapshot put it back')
    .action(finishRestore);
}
