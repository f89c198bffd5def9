import type { Services } from '../services';
import { hashOf } from './tokens';

/** Counts one more try at `key`, in one statement so that tries made at once all count. */
export async function countAttempt(
  { db, now }: Services,
  key: string,
  windowMs: number,
): Promise<number> {
  const time = now();
  const keyHash = hashOf(key);
  await db
    .deleteFrom('attempts')
    .where('key', '=', keyHash)
    .where('resetsAt', '<=', time)
    .execute();
  const { count } = await db
    .insertInto('attempts')
    .values({ key: keyHash, count: 1, resetsAt: time + windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => ({ count: row('attempts.count', '+', 1) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

export async function forgetAttempts({ db }: Services, key: string): Promise<void> {
  await db.deleteFrom('attempts').where('key', '=', hashOf(key)).execute();
}
