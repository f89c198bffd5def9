import type { ProgramOverview } from '@gainline/shared/admin/program-overview';
import { byName } from '@gainline/shared/people/player-search';
import { programOf } from '@gainline/shared/people/program';
import type { Workspace } from '../ledger/workspace';

function sorted<Named extends { name: string }>(rows: readonly Named[]): Named[] {
  return [...rows].sort(byName);
}

export async function readOverview(workspace: Workspace): Promise<ProgramOverview> {
  const logins = await workspace.db
    .selectFrom('accounts')
    .select(['userId', 'email', 'passwordHash'])
    .where('programId', '=', workspace.programId)
    .execute();

  return workspace.read((rows) => ({
    name: programOf(rows)?.name ?? '',
    accounts: sorted(rows.all('users')).flatMap((user) => {
      const login = logins.find(({ userId }) => userId === user.id);
      if (user.removed || !login) return [];
      return { ...user, email: login.email, hasPassword: login.passwordHash !== null };
    }),
    teams: sorted(rows.all('teams')),
    players: sorted(rows.all('players')),
  }));
}
