import type { Row, TableName } from '@gainline/shared/protocol/rows';
import { tableNames } from '@gainline/shared/protocol/tables';
import { startSignIn } from '../accounts/sign-ins';
import { addSharedPlayer } from '../pathway/testing/pathway-club';
import { stockClub, type Stock } from './stock-club';
import { TestClub, type TestCoach } from './test-club';

export const outsiders = ['nobody', 'player', 'otherCoach', 'otherAdmin'] as const;

type Rows = Record<TableName, Row[]>;

export interface GuardedClub extends Stock {
  club: TestClub;
  /** Coaches another team of the same program. */
  otherCoach: TestCoach;
  /** Another program on the same server. */
  rival: { admin: TestCoach; teamId: string };
  /** A fresh sign-in. The player is a team-mate of the one whose records are guarded. */
  tokenOf(outsider: (typeof outsiders)[number]): Promise<string | undefined>;
  /** Matches anything that only the guarded team's coaches, or its one player, may learn. */
  secrets: RegExp;
  /** The program's rows as they were before any outsider tried anything. */
  rows: Rows;
  readRows(): Promise<Rows>;
}

/** A team with a row in every table, and everyone who must be kept away from them. */
export async function openGuardedClub(): Promise<GuardedClub> {
  const club = await TestClub.open();
  const stock = await stockClub(club);
  const mate = await addSharedPlayer(club, 'Sam Ito', {
    email: 'sam@example.org',
    dob: '2000-01-02',
  });
  const otherCoach = await club.addCoach('Jo Marsh', [await club.addTeam('U15')]);
  const rival = await club.addProgram('Valley RFC', 'Pat Lowe');

  const readRows = (): Promise<Rows> =>
    club.read((rows) => {
      const sorted = (table: TableName): Row[] =>
        [...rows.all(table)].sort((a, b) => a.id.localeCompare(b.id));
      return Object.fromEntries(tableNames.map((table) => [table, sorted(table)])) as Rows;
    });
  const slug = await club.read((rows) => rows.get('matches', stock.matchId)?.liveSlug);

  async function tokenOf(outsider: (typeof outsiders)[number]): Promise<string | undefined> {
    if (outsider === 'nobody') return undefined;
    if (outsider === 'player') {
      return startSignIn(club.services, {
        programId: club.programId,
        subjectId: mate.id,
        kind: 'player',
      });
    }
    return (await club.signIn(outsider === 'otherCoach' ? otherCoach : rival.admin)).token;
  }

  const secrets = new RegExp(
    ['noor', 'rucks', club.admin.email, stock.player.id, stock.sealId, slug].join('|'),
    'i',
  );
  return { ...stock, club, otherCoach, rival, tokenOf, secrets, rows: await readRows(), readRows };
}
