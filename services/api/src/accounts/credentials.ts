import { noteInJournal } from '../backup/journal';
import type { Db } from '../db/schema';
import { Problem } from '../http/problem';
import type { Transaction } from '../ledger/transaction';
import type { Services } from '../services';
import { countAttempt, forgetAttempts } from './attempts';
import { endLinksOf } from './one-time-links';
import { matchesPassword } from './passwords';
import { endSignInsOf, type Coach } from './sign-ins';
import { hashOf } from './tokens';

const LOCK_MS = 15 * 60_000;

/** The first stops a guesser. The second stops many, yet one alone cannot lock a coach out. */
const TRIES_FROM_ONE_PLACE = 10;
const TRIES_FROM_ANYWHERE = 100;

export interface Account extends Coach {
  name: string;
  email: string;
  passwordHash: string | null;
  removed: number;
}

export function findAccount(
  db: Db,
  key: 'email' | 'userId',
  value: string,
): Promise<Account | undefined> {
  return db
    .selectFrom('accounts')
    .innerJoin('users', (join) =>
      join.onRef('users.programId', '=', 'accounts.programId').onRef('users.id', '=', 'userId'),
    )
    .select(['userId', 'accounts.programId', 'name', 'email', 'passwordHash', 'removed'])
    .where(key, '=', value)
    .executeTakeFirst();
}

/** A removed account gives up its address. Its user stays, as the author of old scores. */
export async function freeAddress({ db }: Transaction, email: string): Promise<void> {
  const earlier = await findAccount(db, 'email', email);
  if (!earlier?.removed) return;
  await endLinksOf(db, earlier.userId);
  await db.deleteFrom('accounts').where('userId', '=', earlier.userId).execute();
}

const wrongCredentials = (): Problem =>
  new Problem(401, 'wrongCredentials', 'Wrong e-mail or password.');

export async function checkCredentials(
  services: Services,
  { email, password }: { email: string; password: string },
  address: string,
): Promise<Account> {
  const account = await findAccount(services.db, 'email', email);
  // Tries are counted against one password, so a new one lifts the lock.
  const fromAnywhere = `password/${email}/${account?.passwordHash ?? ''}`;
  const fromHere = `${fromAnywhere}/${address}`;
  if (
    (await countAttempt(services, fromHere, LOCK_MS)) > TRIES_FROM_ONE_PLACE ||
    (await countAttempt(services, fromAnywhere, LOCK_MS)) > TRIES_FROM_ANYWHERE
  ) {
    throw new Problem(429, 'tooManyTries', 'Too many tries. Wait 15 minutes and try again.');
  }

  if (!(await matchesPassword(account?.passwordHash, password)) || !account) {
    throw wrongCredentials();
  }
  await forgetAttempts(services, fromHere);
  await forgetAttempts(services, fromAnywhere);
  return inProgram(account);
}

/** Checking a password is slow, and it may have been ended meanwhile. This holds it to the commit. */
export async function holdPassword(
  tx: Db,
  { userId, passwordHash }: Pick<Account, 'userId' | 'passwordHash'>,
): Promise<void> {
  const held = await tx
    .updateTable('accounts')
    .set({ passwordHash })
    .where('userId', '=', userId)
    .where('passwordHash', '=', passwordHash)
    .returning('userId')
    .executeTakeFirst();
  if (!held) throw wrongCredentials();
}

export function inProgram(account: Account | undefined): Account {
  if (account && !account.removed) return account;
  throw new Problem(403, 'noProgram', 'No program: this account was removed. Ask your admin.');
}

/** Also ends the account's sign-ins and links, since the old password may have leaked. */
export async function setPasswordHash(
  tx: Db,
  { userId, programId }: Coach,
  passwordHash: string | null,
): Promise<void> {
  await tx.updateTable('accounts').set({ passwordHash }).where('userId', '=', userId).execute();
  await endLinksOf(tx, userId);
  await endSignInsOf(tx, { programId, subjectId: userId, kind: 'coach' });
}

/** Ends the present password for good, so that no restore brings it back. */
export async function replacePassword(
  tx: Transaction,
  userId: string,
  passwordHash: string | null,
): Promise<void> {
  const account = inProgram(await findAccount(tx.db, 'userId', userId));
  if (account.passwordHash) {
    // The digest hides the salt, without which no guess at the password can be tested.
    const passwordId = hashOf(account.passwordHash);
    noteInJournal(tx, { kind: 'passwordEnded', userId, passwordId });
  }
  await setPasswordHash(tx.db, account, passwordHash);
}
