import { endSignInsOf } from '../accounts/sign-ins';
import { noteInJournal } from '../backup/journal';
import type { Transaction } from '../ledger/transaction';
import { markAbsent } from '../sync/absent-rows';

/** A removal without its entry in the journal. */
export async function closeAccount(tx: Transaction, userId: string): Promise<void> {
  // Its id is never issued again, even where a restored backup lacks the account.
  await markAbsent(tx, { table: 'users', id: userId }, 'forbidden');
  const { user, teams } = await tx.read((rows) => ({
    user: rows.get('users', userId),
    teams: rows.all('teams').filter(({ coachIds }) => coachIds.includes(userId)),
  }));
  if (!user) return;

  tx.put({ table: 'users', row: { ...user, removed: true } });
  for (const team of teams) {
    const coachIds = team.coachIds.filter((id) => id !== userId);
    tx.put({ table: 'teams', row: { ...team, coachIds } });
  }
  await endSignInsOf(tx.db, { programId: tx.programId, subjectId: userId, kind: 'coach' });
  await tx.db.deleteFrom('oneTimeLinks').where('userId', '=', userId).execute();
}

/** The user's row stays, so old scores keep their author. Signing in then gives "no program". */
export async function removeAccount(tx: Transaction, userId: string): Promise<void> {
  await closeAccount(tx, userId);
  noteInJournal(tx, { kind: 'accountRemoved', userId });
}
