import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { matchStateOf } from '@gainline/shared/match/match-state';
import { recordScore } from '@gainline/shared/match/live-commands';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { schemaOf, tableNames } from '@gainline/shared/protocol/tables';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { afterRestore } from '../backup/after-restore';
import { connectSqlite, migrated, type Database } from '../db/open-database';
import { PASSWORD } from '../testing/api-client';
import { TestClub } from '../testing/test-club';

const releases = fileURLToPath(new URL('.', import.meta.url));

/** Each synced table that the database has, as it is stored. */
async function recordsIn({ db }: Database): Promise<Record<string, object[]>> {
  const held = (await db.introspection.getTables()).map(({ name }) => name);
  const records = tableNames
    .filter((table) => held.includes(table))
    .map(async (table) => [table, await db.selectFrom(table).selectAll().orderBy('id').execute()]);
  return Object.fromEntries(await Promise.all(records));
}

/** The server and the phone of a release, as they open in this version. The phone has not synced. */
async function upgrade(version: string) {
  const fileOf = (name: string): string => join(releases, version, name);
  const database = connectSqlite(':memory:');
  database.sqlite.exec(readFileSync(fileOf('server.sql'), 'utf8'));
  const recorded = await recordsIn(database);
  const club = await TestClub.on({
    ...(await migrated(database)),
    drop: () => database.db.destroy(),
  });
  onTestFinished(() => club.close());
  copyFileSync(fileOf('journal.jsonl'), join(club.services.settings.dataFolder, 'journal.jsonl'));

  const { coach, deviceId, playerToken, storage } = JSON.parse(
    readFileSync(fileOf('phone.json'), 'utf8'),
  );
  club.admin = coach;
  const phone = Object.assign(new TestPhone(club, coach), { deviceId });
  for (const key in storage) phone.storage.values.set(key, storage[key]);
  await phone.restart();
  await vi.waitUntil(() => phone.engine.status.historyLoaded);
  return { club, phone, recorded, playerToken };
}

function workIn(rows: RowReader): object {
  const [{ id }] = rows.all('matches');
  return {
    score: matchStateOf(rows, id).score,
    actions: rows.all('matchActions').filter(({ type }) => type !== 'clock').length,
    players: rows
      .all('players')
      .map(({ name }) => name)
      .sort(),
    comments: rows.all('staffScores').flatMap(({ submission }) => submission.sheet.comment || []),
    summaries: rows.all('seals').map(({ summary }) => summary),
  };
}

const allTheWork = {
  score: { us: 8, them: 5 },
  actions: 3,
  players: ['Kit Rao', 'Noor Haddad'],
  comments: ['Scored with no signal'],
  summaries: ['Noor leads well.'],
};

describe.for(readdirSync(releases).filter((name) => /^\d/.test(name)))(
  'what %s stored',
  (version) => {
    test('opens whole on the server, with its passwords and sign-ins', async () => {
      const { club, recorded, playerToken } = await upgrade(version);

      // A format has gained fields, and keeps those that it had.
      const filledIn = (row) => ({
        ...row,
        format: row.format && expect.stringContaining(row.format.slice(1, -1)),
      });
      const teams = recorded.teams.map(filledIn);
      const matches = recorded.matches.map(({ sheetUpdatedAt, ...match }) => ({
        ...filledIn(match),
        ...(sheetUpdatedAt && { revisions: expect.stringContaining(`"at":${sheetUpdatedAt}`) }),
      }));
      expect(await recordsIn(club.database)).toMatchObject({ ...recorded, teams, matches });
      for (const table of Object.keys(recorded)) {
        const rows = await club.read((rows) => rows.all(table));
        expect(schemaOf(table).array().min(1).parse(rows)).toEqual(rows);
      }
      const credentials = { email: club.admin.email, password: PASSWORD, client: 'phone' };
      expect((await club.call('POST', '/api/sign-in', undefined, credentials)).status).toBe(200);
      expect((await club.call('GET', '/api/pathway', playerToken)).status).toBe(200);
    });

    test('opens whole on a phone with no signal', async () => {
      const { phone, recorded } = await upgrade(version);

      expect(workIn(phone.rows)).toEqual(allTheWork);
      expect(Object.keys(recorded).filter((table) => phone.rows.all(table).length === 0)).toEqual(
        [],
      );
      expect(phone.engine.status).toMatchObject({ pending: 4, unreadable: 0, notices: [{}] });
      expect(phone.engine.notes.get('comment')).toBe('Half typed');
    });

    test('syncs each unsent tap once, and takes new ones', async () => {
      const { club, phone } = await upgrade(version);

      await phone.sync();

      expect(phone.engine.status).toMatchObject({ pending: 0, notices: [{}] });
      expect([await club.read(workIn), workIn(phone.rows)]).toEqual([allTheWork, allTheWork]);
      await phone.tap(recordScore(phone.rows.all('matches')[0].id, 'dropGoal', 'us'));
      await phone.sync();
      expect(await club.read(workIn)).toMatchObject({ score: { us: 11, them: 5 } });
      expect(club.faults).toEqual([]);
    });

    test('serves as a backup, with its journal', async () => {
      const { club, phone } = await upgrade(version);

      await afterRestore(club.services);
      phone.coach = await club.signIn(phone.coach);
      await phone.sync();

      expect(await club.read(workIn)).toEqual(allTheWork);
    });
  },
);
