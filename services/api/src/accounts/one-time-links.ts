import type { Db } from '../db/schema';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { hashOf, newToken } from './tokens';

const LIFETIME_MS = 7 * 24 * 3_600_000;

type Purpose = 'setUp' | 'password';

const linkUsed = (): Problem =>
  new Problem(410, 'linkUsed', 'This link has been used or has expired. Ask for a new one.');

export async function endLinksOf(db: Db, userId: string | null): Promise<void> {
  await db
    .deleteFrom('oneTimeLinks')
    .where('userId', userId ? '=' : 'is', userId)
    .execute();
}

/** A link that sets a user's password or, with no user, sets up a program. */
export async function addLink(
  { db, now, settings }: Services,
  userId: string | null,
  lifetimeMs: number,
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('oneTimeLinks')
    .values({ tokenHash: hashOf(token), userId, expiresAt: now() + lifetimeMs })
    .execute();
  return `${settings.publicUrl}/${userId ? 'choose-password' : 'set-up'}?token=${token}`;
}

/** A link for a week, which ends the earlier ones. */
export async function issueLink(services: Services, userId: string | null): Promise<string> {
  await endLinksOf(services.db, userId);
  return addLink(services, userId, LIFETIME_MS);
}

/** Says whose link this is, without using it up. */
export async function checkLink(
  { db, now }: Services,
  token: string,
  purpose?: Purpose,
): Promise<string | null> {
  const link = await db
    .selectFrom('oneTimeLinks')
    .select('userId')
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (!link || (purpose === 'password' && !link.userId)) throw linkUsed();
  return link.userId;
}

/** Uses a link up. Call it in the transaction of its effect, so that a failure gives it back. */
export async function redeemLink(
  tx: Db,
  token: string,
  purpose: Purpose,
  now: number,
): Promise<void> {
  const link = await tx
    .deleteFrom('oneTimeLinks')
    .where('tokenHash', '=', hashOf(token))
    .where('userId', purpose === 'setUp' ? 'is' : 'is not', null)
    .where('expiresAt', '>', now)
    .returning('userId')
    .executeTakeFirst();
  if (!link) throw linkUsed();
}
