import { statfs } from 'node:fs/promises';
import { sql } from 'kysely';
import { isDiskFull } from '../db/disk-full';
import type { Services } from '../services';
import { diskFull, Problem } from './problem';
import type { App } from './routes';

/** Room for the largest request. */
const LEAST_FREE_BYTES = 16 * 1024 * 1024;

/** PostgreSQL's disk and a quota cannot be measured, so a write that failed counts for this long. */
const FAILED_WRITE_MS = 5 * 60_000;

export function serveHealth(app: App, services: Services): void {
  const { db, now, settings, commitListeners, reportFault } = services;
  let failedAt = -Infinity;
  app.addHook('onError', async (_request, _reply, error) => {
    if (isDiskFull(error)) failedAt = now();
  });
  commitListeners.add(({ changes }) => {
    if (changes.length > 0) failedAt = -Infinity;
  });

  app.get('/health', async () => {
    await sql`select 1`.execute(db).catch((error: unknown) => {
      reportFault(error);
      throw new Problem(503, 'noDatabase', 'The server cannot reach its database.');
    });
    const { bavail, bsize } = await statfs(settings.dataFolder);
    if (bavail * bsize < LEAST_FREE_BYTES || now() - failedAt < FAILED_WRITE_MS) throw diskFull();
    return { status: 'ok' };
  });
}
