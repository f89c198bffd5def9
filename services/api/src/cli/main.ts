import './compile-schemas';
import { Command } from 'commander';
import { z } from 'zod';
import { addAccountCommands } from './accounts';
import { addBackupCommands } from './backups';
import { addDemo } from './demo';
import { addImportFixtures } from './import-fixtures';
import { addImportPlayers } from './import-players';
import { addMoveToPostgres } from './move-to-postgres';
import { addServe } from './serve';

// What these commands write is about children, so it is for this user's eyes only.
process.umask(0o077);

const program = new Command('gainline').description(
  'The Gainline server. Settings come from the environment: PORT, HOST, PUBLIC_URL, ' +
    'GAINLINE_DATA, DATABASE_URL, SMTP_URL, MAIL_FROM and TRUST_PROXY.',
);

for (const addCommands of [
  addServe,
  addDemo,
  addAccountCommands,
  addBackupCommands,
  addMoveToPostgres,
  addImportPlayers,
  addImportFixtures,
])
  addCommands(program);

function explain(error: Error): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  if (!/locate the bindings file|NODE_MODULE_VERSION/.test(error.message)) return error.message;
  return [
    'better-sqlite3 is not built for this Node.js. In the folder where you installed Gainline, run:',
    '  npm pkg set allowScripts.better-sqlite3=true --json',
    '  npm rebuild better-sqlite3',
  ].join('\n');
}

try {
  await program.parseAsync();
} catch (error) {
  program.error(explain(error as Error));
}
