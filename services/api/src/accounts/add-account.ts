import { teamSchema } from '@gainline/shared/people/team';
import type { User } from '@gainline/shared/people/user';
import { derivedId } from '@gainline/shared/protocol/derived-id';
import { Problem } from '../http/problem';
import type { Transaction } from '../ledger/transaction';
import { whyAbsent } from '../sync/absent-rows';
import { findAccount, freeAddress } from './credentials';

export interface NewAccount extends Omit<User, 'id' | 'removed'> {
  id?: string;
  email: string;
  /** Null until the coach chooses a password through their link. */
  passwordHash: string | null;
  teamIds: string[];
}

/**
 * It follows from the address. An account that a restore lost, and an admin issues again, is then
 * the same user, with the work that waits on their phones.
 */
async function idForAccount(tx: Transaction, email: string): Promise<string> {
  for (let issue = 0; ; issue++) {
    const id = derivedId('user', tx.programId, email, String(issue));
    const isTaken =
      (await findAccount(tx.db, 'userId', id)) ?? (await whyAbsent(tx, { table: 'users', id }));
    if (!isTaken) return id;
  }
}

/** Returns the user's id. */
export async function addAccount(tx: Transaction, account: NewAccount): Promise<string> {
  const { email, passwordHash, teamIds, name, role } = account;
  const user = { id: account.id ?? (await idForAccount(tx, email)), name, role };
  const teams = await tx.read((rows) => rows.all('teams').filter(({ id }) => teamIds.includes(id)));
  if (teams.length === 0) throw new Problem(400, 'invalid', 'Choose at least one team.');

  await tx.preload([{ table: 'users', id: user.id }]);
  tx.put({ table: 'users', row: { ...user, removed: false } });
  for (const team of teams) {
    const coachIds = [...team.coachIds, user.id];
    if (!teamSchema.shape.coachIds.safeParse(coachIds).success) {
      throw new Problem(409, 'limitReached', `${team.name} cannot take more coaches.`);
    }
    tx.put({ table: 'teams', row: { ...team, coachIds } });
  }
  await tx.flush();

  await freeAddress(tx, email);
  const added = await tx.db
    .insertInto('accounts')
    .values({ userId: user.id, programId: tx.programId, email, passwordHash })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!added) throw new Problem(409, 'emailTaken', 'An account already uses this e-mail address.');
  return user.id;
}
