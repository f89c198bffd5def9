import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { Command } from 'commander';
import { issueLink } from '../accounts/one-time-links';
import { recoverIfBehindJournal } from '../backup/after-restore';
import { whileLocked } from '../db/folder-lock';
import type { App } from '../http/routes';
import { createServer } from '../http/server';
import { GRACE_MS } from '../http/shutdown';
import { allProgramIds } from '../ledger/ledger-state';
import { mailFolder } from '../mail/mailer';
import type { Services } from '../services';
import { readSettings, type Settings } from '../settings';
import { startTimers } from '../timers';
import { withServices } from './with-services';

const WEB_FOLDER = fileURLToPath(new URL('../../../../mobile/dist', import.meta.url));

/** Gives what to print once the server is listening. */
type Prepare = (services: Services) => Promise<string>;

const listenFaults: Record<string, string> = {
  EADDRINUSE: 'another program is using that port. Stop it, or set PORT to a free one.',
  EACCES: 'this user may not open that port. Set PORT to 1024 or more.',
  EADDRNOTAVAIL: 'this machine has no such address. Check HOST.',
};

async function listen(app: App, settings: Settings): Promise<void> {
  const { host, port } = settings;
  await app.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    const reason = listenFaults[cause.code ?? ''] ?? cause.message;
    throw new Error(`Cannot listen on ${host}:${port}: ${reason}`, { cause });
  });
  const given = (app.server.address() as AddressInfo).port;
  settings.publicUrl = settings.publicUrl.replace(/:0$/, `:${given}`);
}

/** The handlers stay, because under npm one Ctrl-C arrives twice. */
function toldToStop(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}

/** Ending at any moment is safe, so a silent database or mail server gets no longer than a request. */
function exitSoon(): void {
  const exit = (): void => {
    console.error('Stopped without waiting any longer for the database or the mail server.');
    process.exit(0);
  };
  setTimeout(exit, GRACE_MS + 1000).unref();
}

function describe(settings: Settings): string[] {
  const { publicUrl, databaseUrl, dataFolder, smtpUrl } = settings;
  const mail = `SMTP_URL is not set, so mail is written to ${mailFolder(settings)}`;
  return [
    `Gainline is running at ${publicUrl}`,
    `Data is kept in ${databaseUrl ? 'PostgreSQL' : dataFolder}`,
    ...(smtpUrl ? [] : [mail]),
  ];
}

async function serveUntilStopped(services: Services, prepare: Prepare): Promise<void> {
  const stopped = toldToStop().then(exitSoon);
  await recoverIfBehindJournal(services);
  const app = await createServer(services, existsSync(WEB_FOLDER) ? WEB_FOLDER : undefined);
  const stopTimers = startTimers(services);
  try {
    await listen(app, services.settings);
    console.log([...describe(services.settings), await prepare(services)].join('\n'));
    await stopped;
  } finally {
    await Promise.all([app.close(), stopTimers()]);
  }
}

/** Resolves once the process has been told to stop, and has finished what it was doing. */
export function serve(settings: Settings, prepare: Prepare): Promise<void> {
  return whileLocked(settings, () =>
    withServices((services) => serveUntilStopped(services, prepare), settings),
  );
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
