import { programOf } from '@gainline/shared/people/program';
import { defaultMatchFormat } from '@gainline/shared/people/team';
import { findAccount, setPasswordHash } from '../accounts/credentials';
import { hashOf } from '../accounts/tokens';
import type { Transaction } from '../ledger/transaction';
import { erasedFrom } from '../sync/absent-rows';
import type { Fact } from './journal';
import { reapplyEdit } from './lasting-edits';

type FactOf<Kind extends Fact['kind']> = Extract<Fact, { kind: Kind }>;

/** The last fact of this kind about each subject. */
function latest<Kind extends Fact['kind']>(
  facts: Fact[],
  kind: Kind,
  subjectOf: (fact: FactOf<Kind>) => string,
): FactOf<Kind>[] {
  const ofKind = facts.filter((fact): fact is FactOf<Kind> => fact.kind === kind);
  return [...new Map(ofKind.map((fact) => [subjectOf(fact), fact])).values()];
}

async function takeOffTeams(tx: Transaction, facts: Fact[]): Promise<void> {
  const places = latest(facts, 'staffChanged', ({ teamId, userId }) => teamId + userId);
  for (const { teamId, userId } of places.filter(({ joined }) => !joined)) {
    const team = await tx.read((rows) => rows.get('teams', teamId));
    if (!team?.coachIds.includes(userId)) continue;
    const coachIds = team.coachIds.filter((id) => id !== userId);
    tx.put({ table: 'teams', row: { ...team, coachIds } });
  }
}

/** A player must have a team, also one that was made after the backup. */
async function standInFor(tx: Transaction, id: string): Promise<string[]> {
  if (await tx.read((rows) => rows.get('teams', id))) return [];
  const name = `Team ${id.slice(0, 8)}`;
  tx.put({ table: 'teams', row: { id, name, coachIds: [], format: defaultMatchFormat } });
  return [`"${name}" stands in for a team made after the backup. Name it and staff it.`];
}

async function reapplyEdits(tx: Transaction, facts: Fact[]): Promise<string[]> {
  const advice: string[] = [];
  for (const edit of latest(facts, 'edited', ({ table, id, part }) => table + id + part)) {
    if ((await erasedFrom(tx, edit.table)).has(edit.id)) continue;
    if (edit.part === 'teamId') advice.push(...(await standInFor(tx, String(edit.value))));
    await reapplyEdit(tx, edit);
  }
  return advice;
}

async function demoteAdmins(tx: Transaction, facts: Fact[]): Promise<string[]> {
  for (const { userId, role } of latest(facts, 'roleChanged', (fact) => fact.userId)) {
    const user = await tx.read((rows) => rows.get('users', userId));
    if (user?.role === 'admin' && role !== 'admin')
      tx.put({ table: 'users', row: { ...user, role } });
  }
  return tx.read((rows) =>
    rows.all('users').some(({ role, removed }) => role === 'admin' && !removed)
      ? []
      : [`${programOf(rows)?.name} has no admin. Run: gainline add-coach --admin`],
  );
}

async function endPasswords(tx: Transaction, facts: Fact[]): Promise<string[]> {
  const advice: string[] = [];
  for (const { userId, passwordId } of latest(facts, 'passwordEnded', (end) => end.passwordId)) {
    const account = await findAccount(tx.db, 'userId', userId);
    if (!account?.passwordHash || hashOf(account.passwordHash) !== passwordId) continue;
    await setPasswordHash(tx.db, account, null);
    if (account.removed) continue;
    advice.push(
      `${account.name} needs a new password. Run: gainline reset-password ${account.email}`,
    );
  }
  return advice;
}

/** Whoever reads mail at an address that was corrected could ask for a new password there. */
async function endAddresses(tx: Transaction, facts: Fact[]): Promise<string[]> {
  const advice: string[] = [];
  for (const { userId, emailId } of latest(facts, 'emailChanged', (change) => change.userId)) {
    const account = await findAccount(tx.db, 'userId', userId);
    if (!account || account.removed || hashOf(userId + account.email) === emailId) continue;
    const email = `${userId}@changed.invalid`;
    await tx.db.updateTable('accounts').set({ email }).where('userId', '=', userId).execute();
    advice.push(`${account.name} signs in as ${email} until an admin corrects their e-mail again.`);
  }
  return advice;
}

/**
 * Leaves each coach what they had both in the backup and at the journal's end, and returns what
 * the operator must put right. It adds nobody to a staff, as the journal may hold a change that failed.
 */
export async function withdrawLostAccess(tx: Transaction, facts: Fact[]): Promise<string[]> {
  await takeOffTeams(tx, facts);
  const advice = [...(await reapplyEdits(tx, facts)), ...(await demoteAdmins(tx, facts))];
  return [...advice, ...(await endAddresses(tx, facts)), ...(await endPasswords(tx, facts))];
}
