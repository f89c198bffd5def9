import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Command } from 'commander';
import { issueLink } from '../accounts/one-time-links';
import { createServer } from '../http/server';
import { allProgramIds } from '../ledger/ledger-state';
import { openServices, type Services } from '../services';
import { readSettings, type Settings } from '../settings';
import { startTimers } from '../timers';

const WEB_FOLDER = fileURLToPath(new URL('../../../../mobile/dist', import.meta.url));

/** Serves until the process is told to stop. `prepare` gives what to print once it is listening. */
export async function serve(
  settings: Settings,
  prepare: (services: Services) => Promise<string>,
): Promise<void> {
  const services = await openServices(settings);
  const app = await createServer(services, existsSync(WEB_FOLDER) ? WEB_FOLDER : undefined);
  await app.listen({ port: settings.port, host: settings.host });
  const { port } = app.server.address() as AddressInfo;
  settings.publicUrl = settings.publicUrl.replace(/:0$/, `:${port}`);
  const greeting = await prepare(services);
  const stopTimers = startTimers(services);

  const stop = async (): Promise<void> => {
    await app.close();
    await stopTimers();
    await services.db.destroy();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);

  console.log(`Gainline is running at ${settings.publicUrl}`);
  console.log(`Data is kept in ${settings.databaseUrl ? 'PostgreSQL' : settings.dataFolder}`);
  if (!settings.smtpUrl) {
    console.log(`SMTP_URL is not set, so mail is written to ${join(settings.dataFolder, 'mail')}`);
  }
  console.log(greeting);
}

async function offerSetUp(services: Services): Promise<string> {
  if ((await allProgramIds(services.db)).length > 0) return '';
  return `\nOpen this one-time link to set up your program:\n${await issueLink(services, null)}`;
}

export function addServe(program: Command): void {
  program
    .command('serve')
    .description('serve the API, the web version and the live page')
    .action(() => serve(readSettings(process.env), offerSetUp));
}
