import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addAccount } from '@gainline/api/accounts/add-account';
import { foundProgram } from '@gainline/api/accounts/found-program';
import { saveTeam } from '@gainline/api/admin/teams';
import type { Journal } from '@gainline/api/backup/journal';
import { connectSqlite, migrated, type Database } from '@gainline/api/db/open-database';
import { write } from '@gainline/api/ledger/ledger';
import { servicesOn } from '@gainline/api/services';
import { readSettings } from '@gainline/api/settings';
import { runCommand } from '@gainline/api/sync/run-command';
import { sealingAsSeen, submitting } from '@gainline/api/testing/evaluation-steps';
import { publishEvaluations } from '@gainline/shared/evaluation/seal-commands';
import { closeWindows, openWindow } from '@gainline/shared/evaluation/window-commands';
import { saveTeamSheet } from '@gainline/shared/match/setup-commands';
import { addPlayer, setAlsoPlaysFor } from '@gainline/shared/people/player-commands';
import { writing, type Command } from '@gainline/shared/protocol/command';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { Dice } from './dice';

export const KICK_OFF = Date.UTC(2027, 0, 9, 14);
const STARTERS = 3;
export const pillarKeys = defaultPillars.map(({ key }) => key);

/** The journal is kept in memory, so nothing is ever written to this folder. */
export const settings = readSettings({ GAINLINE_DATA: join(tmpdir(), 'gainline-simulated') });

export class MemoryJournal implements Journal {
  constructor(public text = '') {}

  async append(text: string): Promise<void> {
    this.text += text;
  }

  async read(): Promise<string> {
    return this.text;
  }
}

/** The database from which every run starts: two teams, which share Ben and two players. */
export interface Club {
  bytes: Buffer;
  journal: string;
  programId: string;
  teamIds: [string, string];
  coachIds: [string, string, string];
  matchId: string;
}

export function bytesOf({ sqlite }: Database): Buffer {
  if (!sqlite) throw new Error('The simulator runs on SQLite.');
  return sqlite.serialize();
}

export async function foundClub(): Promise<Club> {
  const newId = new Dice(-1).uuid;
  const database = await migrated(connectSqlite(':memory:'));
  const journal = new MemoryJournal();
  const services = {
    ...servicesOn(database, settings),
    journal,
    newId,
    now: () => KICK_OFF - 3_600_000,
  };
  const account = (name: string) => ({ name, email: `${name}@example.org`, passwordHash: null });
  const founding = { programName: 'Harbour RFC', timeZone: 'UTC', teamName: 'U18' };
  const { programId, teamId, userId } = await foundProgram(services, {
    ...founding,
    ...account('ana'),
  });
  const coachIds: Club['coachIds'] = [userId, newId(), newId()];
  const playerIds = Array.from({ length: STARTERS + 2 }, newId);
  const [matchId, otherTeamId] = [newId(), newId()];

  const details = { teamId, dob: '2010-03-04', email: null, position: null };
  const slot = { teamId, start: KICK_OFF, end: KICK_OFF + 7_200_000, location: null };
  const commands: Command[] = [
    ...playerIds.map((id, index) =>
      writing({ table: 'players', op: 'insert', payload: { ...details, id, name: `P${index}` } }),
    ),
    createEvent({ ...slot, id: newId(), type: 'training', title: 'Training' }),
    createEvent({ ...slot, id: matchId, type: 'match', title: 'Match', opponent: 'Oakmere' }),
    addPlayer({ ...details, id: newId(), teamId: otherTeamId, name: 'Q' }),
    ...playerIds.slice(0, 2).map((id) => setAlsoPlaysFor(id, [otherTeamId])),
    saveTeamSheet(
      matchId,
      playerIds.map((playerId, index) => ({
        playerId,
        shirt: index + 1,
        starts: index < STARTERS,
      })),
    ),
  ];
  await write(services, programId, async (tx) => {
    await saveTeam(tx, otherTeamId, { name: 'U16' });
    const [, ben, cat] = coachIds;
    await addAccount(tx, {
      ...account('ben'),
      id: ben,
      role: 'coach',
      teamIds: [teamId, otherTeamId],
    });
    await addAccount(tx, { ...account('cat'), id: cat, role: 'coach', teamIds: [otherTeamId] });
    const [id, playerId = ''] = [newId(), playerIds[0]];
    const terms = { closesAt: KICK_OFF, leadCoachId: ben, raterIds: [ben] };
    const sealing = [submitting(id, [3]), closeWindows([id]), sealingAsSeen(id)];
    commands.push(openWindow({ id, playerId, ...terms }), ...sealing, publishEvaluations([id]));
    const tapper = { userId: ben, stamp: tx.now, newId };
    for (const command of commands) await runCommand(tx, tapper, command);
  });
  const bytes = bytesOf(database);
  await database.db.destroy();
  return {
    bytes,
    journal: journal.text,
    programId,
    teamIds: [teamId, otherTeamId],
    coachIds,
    matchId,
  };
}
