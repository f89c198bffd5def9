import type { Setup } from '@gainline/shared/people/account';
import { defaultMatchFormat } from '@gainline/shared/people/team';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { standardId } from '@gainline/shared/standard/standard';
import { write } from '../ledger/ledger';
import type { Services } from '../services';
import { addAccount } from './add-account';
import { redeemLink } from './one-time-links';
import type { Coach } from './sign-ins';

interface Founding extends Omit<Setup, 'password'> {
  passwordHash: string | null;
  /** The set-up link that this uses up, where it came through one. */
  linkToken?: string;
  demo?: boolean;
}

/** Creates a program with its standard, its first team and the admin who coaches that team. */
export async function foundProgram(
  services: Services,
  founding: Founding,
): Promise<Coach & { teamId: string }> {
  const {
    programName,
    timeZone,
    teamName,
    name,
    email,
    passwordHash,
    linkToken,
    demo = false,
  } = founding;
  const [programId, teamId, userId] = [services.newId(), services.newId(), services.newId()];

  await write(
    services,
    programId,
    async (tx) => {
      if (linkToken !== undefined) await redeemLink(tx.db, linkToken, 'setUp', tx.now);
      tx.put({
        table: 'programs',
        row: { id: programId, name: programName, timeZone, standardVersion: 1, demo },
      });
      tx.put({
        table: 'standards',
        row: { id: standardId(1), version: 1, pillars: defaultPillars, publishedAt: tx.now },
      });
      tx.put({
        table: 'teams',
        row: { id: teamId, name: teamName, coachIds: [], format: defaultMatchFormat },
      });
      await addAccount(tx, {
        id: userId,
        name,
        role: 'admin',
        email,
        passwordHash,
        teamIds: [teamId],
      });
    },
    { newProgram: true },
  );
  return { programId, teamId, userId };
}
