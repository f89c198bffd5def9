import type { Db } from '../db/schema';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { hashOf, newToken } from './tokens';

const LIFETIME_MS = 7 * 24 * 3_600_000;

/** A link that sets a user's password or, with no user, sets up a program. It ends the last one. */
export async function issueLink(
  { db, now, settings }: Services,
  userId: string | null,
): Promise<string> {
  const token = newToken();
  await db
    .deleteFrom('oneTimeLinks')
    .where('userId', userId ? '=' : 'is', userId)
    .execute();
  await db
    .insertInto('oneTimeLinks')
    .values({ tokenHash: hashOf(token), userId, expiresAt: now() + LIFETIME_MS })
    .execute();
  return `${settings.publicUrl}/${userId ? 'choose-password' : 'set-up'}?token=${token}`;
}

/** Uses a link up. Call it in the transaction of its effect, so that a failure gives it back. */
export async function redeemLink(
  tx: Db,
  token: string,
  purpose: 'setUp' | 'password',
  now: number,
): Promise<string | null> {
  const link = await tx
    .deleteFrom('oneTimeLinks')
    .where('tokenHash', '=', hashOf(token))
    .where('userId', purpose === 'setUp' ? 'is' : 'is not', null)
    .where('expiresAt', '>', now)
    .returning('userId')
    .executeTakeFirst();
  if (!link)
    throw new Problem(
      410,
      'linkUsed',
      'This link has been used or has expired. Ask for a new one.',
    );
  return link.userId;
}
