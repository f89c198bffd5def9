import { randomUUID } from 'node:crypto';
import { saveTeamSheet } from '@gainline/shared/match/setup-commands';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import type { TestClub } from './test-club';

export interface TestMatch {
  id: string;
  slug: string;
}

interface Options {
  opponent?: string;
  /** In shirt order from 1. The first `starters` of them start. */
  playerIds?: string[];
  starters?: number;
  start?: number;
}

/** A two-hour fixture of the club's first team, which kicks off now unless told otherwise. */
export async function addTestMatch(club: TestClub, options: Options = {}): Promise<TestMatch> {
  const { opponent = 'Oakmere', playerIds = [], starters = 15 } = options;
  const { start = club.services.now() } = options;
  const id = randomUUID();
  const slot = { title: 'League match', start, end: start + 2 * 3_600_000, location: null };
  await club.run(
    club.admin,
    createEvent({ ...slot, id, teamId: club.teamId, type: 'match', opponent }),
  );
  const sheet = playerIds.map((playerId, n) => ({ playerId, shirt: n + 1, starts: n < starters }));
  await club.run(club.admin, saveTeamSheet(id, sheet));
  return { id, slug: await club.read((rows) => rows.get('matches', id)?.liveSlug ?? '') };
}
