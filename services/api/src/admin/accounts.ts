import type { AccountChange } from '@gainline/shared/admin/corrections';
import type { User } from '@gainline/shared/people/user';
import { findAccount, freeAddress, replacePassword } from '../accounts/credentials';
import { endLinksOf } from '../accounts/one-time-links';
import { hashOf } from '../accounts/tokens';
import { noteInJournal } from '../backup/journal';
import { notFound, Problem } from '../http/problem';
import type { Transaction } from '../ledger/transaction';
import { removeAccount } from './remove-account';

async function activeUser(tx: Transaction, userId: string): Promise<User> {
  const user = await tx.read((rows) => rows.get('users', userId));
  if (!user || user.removed) throw notFound('This account');
  return user;
}

/** It runs under the program's lock, so of two admins who remove each other, one stays. */
async function requireAnotherAdmin(tx: Transaction, leavingId: string): Promise<void> {
  const users = await tx.read((rows) => rows.all('users'));
  if (!users.some(({ id, role, removed }) => id !== leavingId && role === 'admin' && !removed)) {
    throw new Problem(
      409,
      'lastAdmin',
      'This is the last admin. Make someone else an admin first.',
    );
  }
}

export async function endPassword(tx: Transaction, userId: string): Promise<void> {
  await activeUser(tx, userId);
  await replacePassword(tx, userId, null);
}

export async function setRole(tx: Transaction, userId: string, role: User['role']): Promise<void> {
  const user = await activeUser(tx, userId);
  if (role !== 'admin') await requireAnotherAdmin(tx, userId);
  tx.put({ table: 'users', row: { ...user, role } });
  noteInJournal(tx, { kind: 'roleChanged', userId, role });
}

export async function correctAccount(
  tx: Transaction,
  userId: string,
  { name, email }: AccountChange,
): Promise<void> {
  const user = await activeUser(tx, userId);
  if (name) tx.put({ table: 'users', row: { ...user, name } });
  if (!email) return;

  await freeAddress(tx, email);
  const holder = await findAccount(tx.db, 'email', email);
  if (holder?.userId === userId) return;
  if (holder) throw new Problem(409, 'emailTaken', 'An account already uses this e-mail address.');
  await tx.db.updateTable('accounts').set({ email }).where('userId', '=', userId).execute();
  noteInJournal(tx, { kind: 'emailChanged', userId, emailId: hashOf(userId + email) });
  // They may have been mailed to a stranger.
  await endLinksOf(tx.db, userId);
}

export async function dismiss(tx: Transaction, userId: string): Promise<void> {
  await activeUser(tx, userId);
  await requireAnotherAdmin(tx, userId);
  await removeAccount(tx, userId);
}
