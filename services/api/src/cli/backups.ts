import { join, resolve } from 'node:path';
import type { Command } from 'commander';
import { afterRestore } from '../backup/after-restore';
import { backUp, backupsFolder, timeForName } from '../backup/backups';
import { restore } from '../backup/restore';
import { whileLocked } from '../db/folder-lock';
import { readSettings, type Settings } from '../settings';
import { withServices } from './with-services';

interface RestoreOptions {
  withoutJournal?: boolean;
}

const WITHOUT_JOURNAL = ['--without-journal', 'go on although the journal is lost'] as const;

function whatFollows({ withoutJournal }: RestoreOptions): string {
  const access = withoutJournal
    ? 'Players erased, coaches removed and access ended since the backup may be back. Check each now.'
    : 'Access that was taken away since the backup stays so.';
  return (
    'Everyone is signed out and pathway sharing is off. ' +
    `As coaches sign in, their phones hand back all that they hold. ${access} ` +
    'Accounts and places on a staff that were given since must be given again.'
  );
}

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

async function restoreBackup(file: string, options: RestoreOptions): Promise<void> {
  const advice = await restore(sqliteSettings(), resolve(file), options);
  console.log([`Restored ${file}. ${whatFollows(options)}`, ...advice].join('\n'));
}

async function finishRestore(options: RestoreOptions): Promise<void> {
  const advice = await whileLocked(readSettings(process.env), () =>
    withServices((services) => afterRestore(services, options)),
  );
  console.log([`The database is ready to serve. ${whatFollows(options)}`, ...advice].join('\n'));
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup [file]')
    .description('copy the SQLite database, also while the server runs, and print where to')
    .action(makeBackup);

  program
    .command('restore <file>')
    .description('put a backup in the place of the SQLite database, and keep the one it replaces')
    .option(...WITHOUT_JOURNAL)
    .action(restoreBackup);

  program
    .command('after-restore')
    .description('make a database safe to serve after pg_restore or a disk snapshot put it back')
    .option(...WITHOUT_JOURNAL)
    .action(finishRestore);
}
