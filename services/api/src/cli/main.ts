import './compile-schemas';
import { Command } from 'commander';
import { z } from 'zod';
import { addAccountCommands } from './accounts';
import { addBackupCommands } from './backups';
import { addDemo } from './demo';
import { addImportPlayers } from './import-players';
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
  addImportPlayers,
])
  addCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
}
