import { allProgramIds } from './ledger/ledger-state';
import { sendReminders } from './notifications/reminders';
import type { Services } from './services';
import { closeDueWindows } from './sync/close-due-windows';

const EVERY_MS = 30_000;

/** Does whatever has fallen due. All of it is safe to repeat, also from several servers at once. */
export async function runDueWork(services: Services): Promise<void> {
  const { db, now } = services;
  for (const programId of await allProgramIds(db)) {
    await closeDueWindows(services, programId);
    await sendReminders(services, programId);
  }
  await db.deleteFrom('attempts').where('resetsAt', '<=', now()).execute();
  for (const table of ['signIns', 'oneTimeLinks', 'playerCodes'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
}

/** Returns a function that stops the timers and waits for the work in hand. */
export function startTimers(services: Services): () => Promise<void> {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running.then(() => runDueWork(services)).catch(services.reportFault);
  }, EVERY_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
