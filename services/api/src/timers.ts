import { backUpDaily } from './backup/backups';
import { emptyWriteAheadLog } from './db/write-ahead-log';
import { closeDueWindows } from './evaluation/close-due-windows';
import { allProgramIds } from './ledger/ledger-state';
import { discardOldMail } from './mail/mailer';
import { sendReminders } from './notifications/reminders';
import type { Services } from './services';

const EVERY_MS = 30_000;

/** Does whatever has fallen due. All of it is safe to repeat, also from several servers at once. */
export async function runDueWork(services: Services): Promise<void> {
  const { db, now } = services;
  for (const programId of await allProgramIds(db)) {
    for (const job of [closeDueWindows, sendReminders]) {
      await job(services, programId).catch(services.reportFault);
    }
  }
  await discardOldMail(services.settings, now());
  await db.deleteFrom('attempts').where('resetsAt', '<=', now()).execute();
  for (const table of ['signIns', 'oneTimeLinks', 'playerCodes'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
}

async function backUpIfDue({ db, settings, now }: Services): Promise<void> {
  if (settings.databaseUrl || (await allProgramIds(db)).length === 0) return;
  await backUpDaily(settings, now());
}

/** Returns a function that stops the timers and waits for the work in hand. */
export function startTimers(services: Services): () => Promise<void> {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    for (const job of [runDueWork, backUpIfDue, emptyWriteAheadLog]) {
      running = running.then(() => job(services)).catch(services.reportFault);
    }
  }, EVERY_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
