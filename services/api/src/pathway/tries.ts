import { hashOf } from '../accounts/tokens';
import { Problem } from '../http/problem';
import type { Services } from '../services';

const TRIES = 5;
const LOCK_MS = 15 * 60_000;

/**
 * Runs `check` as one of an address's five tries. The try is taken first, in one statement, so
 * that tries made at once cannot pass the limit, and is handed back if `check` finds a match.
 * A refused try changes nothing, so the lock ends 15 minutes after the fifth wrong one.
 */
export async function spendTry<Match>(
  { db, now }: Services,
  email: string,
  check: () => Promise<Match | undefined>,
): Promise<Match> {
  const key = hashOf(`player/${email}`);
  const resetsAt = now() + LOCK_MS;
  await db.deleteFrom('attempts').where('key', '=', key).where('resetsAt', '<=', now()).execute();
  const taken = await db
    .insertInto('attempts')
    .values({ key, count: 1, resetsAt })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((row) => ({ count: row('attempts.count', '+', 1), resetsAt }))
        .where('attempts.count', '<', TRIES),
    )
    .returning('count')
    .executeTakeFirst();
  if (!taken) {
    throw new Problem(429, 'tooManyTries', 'Too many tries. Wait 15 minutes and start again.');
  }

  const match = await check();
  if (match === undefined) {
    throw new Problem(401, 'mismatch', 'Those details did not match. Check them and try again.');
  }
  await db
    .updateTable('attempts')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('key', '=', key)
    .execute();
  return match;
}
