import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addAccount } from '@gainline/api/accounts/add-account';
import { foundProgram } from '@gainline/api/accounts/found-program';
import type { Journal } from '@gainline/api/backup/journal';
import { connectSqlite, migrated, type Database } from '@gainline/api/db/open-database';
import { write } from '@gainline/api/ledger/ledger';
import { servicesOn } from '@gainline/api/services';
import { readSettings } from '@gainline/api/settings';
import { runCommand } from '@gainline/api/sync/run-command';
import { saveTeamSheet } from '@gainline/shared/match/setup-commands';
import { writing, type Command } from '@gainline/shared/protocol/command';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { Dice } from './dice';

export const KICK_OFF = Date.UTC(2027, 0, 9, 14);
export const STARTERS = 3;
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

/** The database from which every run starts: three coaches, five players, a match, a training. */
export interface Club {
  bytes: Buffer;
  journal: string;
  programId: string;
  teamId: string;
  coachIds: [string, string, string];
  playerIds: string[];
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
  const matchId = newId();

  const details = { teamId, dob: '2010-03-04', email: null, position: null };
  const slot = { teamId, start: KICK_OFF, end: KICK_OFF + 7_200_000, location: null };
  const commands: Command[] = [
    ...playerIds.map((id, index) =>
      writing({ table: 'players', op: 'insert', payload: { ...details, id, name: `P${index}` } }),
    ),
    createEvent({ ...slot, id: newId(), type: 'training', title: 'Training' }),
    createEvent({ ...slot, id: matchId, type: 'match', title: 'Match', opponent: 'Oakmere' }),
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
    await addAccount(tx, { ...account('ben'), id: coachIds[1], role: 'coach', teamIds: [teamId] });
    await addAccount(tx, { ...account('cat'), id: coachIds[2], role: 'coach', teamIds: [teamId] });
    for (const command of commands) await runCommand(tx, { userId, stamp: tx.now, newId }, command);
  });
  const bytes = bytesOf(database);
  await database.db.destroy();
  return { bytes, journal: journal.text, programId, teamId, coachIds, playerIds, matchId };
}
