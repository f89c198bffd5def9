import { randomUUID } from 'node:crypto';
import { write } from '@gainline/api/ledger/ledger';
import type { TestClub } from '@gainline/api/testing/test-club';
import { writing } from '@gainline/shared/protocol/command';

export const HOUR = 3_600_000;

/** A time zone where it is about midday, so that "today" means the same whenever a test runs. */
export function middayZone(): { timezoneId: string } {
  const hoursBehind = new Date().getUTCHours() - 12;
  return { timezoneId: `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}` };
}

/** Opened and led by the admin, for all of the team's coaches, and closing in eight hours. */
export async function openWindow(
  club: TestClub,
  window: { playerId: string; roundId?: string; roundName?: string },
): Promise<string> {
  const payload = {
    id: randomUUID(),
    roundId: null,
    roundName: null,
    requestId: null,
    closesAt: Date.now() + 8 * HOUR,
    leadCoachId: club.admin.userId,
    raterIds: await club.read((rows) => rows.get('teams', club.teamId)?.coachIds ?? []),
    standardVersion: 1,
    ...window,
  };
  await club.run(club.admin, writing({ table: 'windows', op: 'insert', payload }));
  return payload.id;
}

export async function openRound(club: TestClub, playerIds: string[]): Promise<void> {
  const round = { roundId: randomUUID(), roundName: 'Winter round' };
  for (const playerId of playerIds) await openWindow(club, { ...round, playerId });
}

export async function proposeGoal(club: TestClub, playerId: string): Promise<void> {
  const goal = { id: randomUUID(), playerId, text: 'Kick off both feet', dueDate: null };
  await write(club.services, club.programId, async (tx) => {
    const row = { ...goal, status: 'proposed', proposedBy: 'player', createdAt: tx.now } as const;
    tx.put({ table: 'goals', row: { ...row, pillarKey: null, removed: false } });
  });
}
