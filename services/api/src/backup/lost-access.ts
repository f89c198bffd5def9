import { programOf } from '@gainline/shared/people/program';
import { defaultMatchFormat } from '@gainline/shared/people/team';
import { findAccount, setPasswordHash } from '../accounts/credentials';
import { hashOf } from '../accounts/tokens';
import { relocate } from '../admin/teams';
import type { Transaction } from '../ledger/transaction';
import { withdrawNewsOfLostPlayers } from '../notifications/withdraw';
import type { AccessChange } from './journal';

type ChangeOf<Kind extends AccessChange['kind']> = Extract<AccessChange, { kind: Kind }>;

/** The last change of this kind to each subject. */
function latest<Kind extends AccessChange['kind']>(
  changes: AccessChange[],
  kind: Kind,
  subjectOf: (change: ChangeOf<Kind>) => string,
): ChangeOf<Kind>[] {
  const ofKind = changes.filter((change): change is ChangeOf<Kind> => change.kind === kind);
  return [...new Map(ofKind.map((change) => [subjectOf(change), change])).values()];
}

async function takeOffTeams(tx: Transaction, changes: AccessChange[]): Promise<void> {
  const places = latest(changes, 'staffChanged', ({ teamId, userId }) => teamId + userId);
  for (const { teamId, userId } of places.filter(({ joined }) => !joined)) {
    const team = await tx.read((rows) => rows.get('teams', teamId));
    if (!team?.coachIds.includes(userId)) continue;
    const coachIds = team.coachIds.filter((id) => id !== userId);
    tx.put({ table: 'teams', row: { ...team, coachIds } });
  }
}

async function movePlayers(tx: Transaction, changes: AccessChange[]): Promise<string[]> {
  const advice: string[] = [];
  for (const { playerId, teamId } of latest(changes, 'playerMoved', (move) => move.playerId)) {
    const player = await tx.read((rows) => rows.get('players', playerId));
    if (!player) continue;
    let team = await tx.read((rows) => rows.get('teams', teamId));
    if (!team) {
      const name = `Team ${teamId.slice(0, 8)}`;
      team = { id: teamId, name, coachIds: [], format: defaultMatchFormat };
      tx.put({ table: 'teams', row: team });
      advice.push(`"${name}" stands in for a team made after the backup. Name it and staff it.`);
    }
    await relocate(tx, player, team);
  }
  return advice;
}

async function demoteAdmins(tx: Transaction, changes: AccessChange[]): Promise<string[]> {
  for (const { userId, role } of latest(changes, 'roleChanged', (change) => change.userId)) {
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

async function endPasswords(tx: Transaction, changes: AccessChange[]): Promise<string[]> {
  const advice: string[] = [];
  for (const { userId, passwordId } of latest(changes, 'passwordEnded', (end) => end.passwordId)) {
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

/**
 * Leaves each coach what they had both in the backup and at the journal's end, and returns what
 * the operator must put right. It grants nothing, as the journal may hold a change that failed.
 */
export async function withdrawLostAccess(
  tx: Transaction,
  changes: AccessChange[],
): Promise<string[]> {
  await takeOffTeams(tx, changes);
  const advice = [...(await movePlayers(tx, changes)), ...(await demoteAdmins(tx, changes))];
  await withdrawNewsOfLostPlayers(tx);
  return [...advice, ...(await endPasswords(tx, changes))];
}
