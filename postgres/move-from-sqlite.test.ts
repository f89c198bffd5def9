import { existsSync } from 'node:fs';
import { connectSqlite, migrated, sqliteFileIn } from '@gainline/api/db/open-database';
import { newPlayerEntry, post, setUp, syncOver } from '@gainline/api/testing/api-client';
import { buildCommandFirst, Gainline } from '@gainline/api/testing/gainline-process';
import { stockClub } from '@gainline/api/testing/stock-club';
import { TestClub } from '@gainline/api/testing/test-club';
import { openTestDatabase } from '@gainline/api/testing/test-database';
import { recordScore } from '@gainline/shared/match/live-commands';
import { matchStateOf } from '@gainline/shared/match/match-state';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, onTestFinished, test } from 'vitest';

buildCommandFirst();

async function emptyPostgres() {
  const postgres = await openTestDatabase();
  onTestFinished(postgres.drop);
  return postgres;
}

async function everyRowIn({ db }) {
  const tables = (await db.introspection.getTables()).map(async ({ name }) => {
    const records = await db.selectFrom(name).selectAll().execute();
    return [name, records.map((record) => JSON.stringify(Object.entries(record).sort())).sort()];
  });
  return Object.fromEntries(await Promise.all(tables));
}

const constraintsIn = async ({ pool }) =>
  (await pool.query('select conname, pg_get_constraintdef(oid) from pg_constraint order by 1, 2'))
    .rows;

test('a club moves whole, and a phone with unsent work carries on from where it was', async () => {
  const [gainline, postgres] = [await Gainline.install(), await emptyPostgres()];
  const sqlite = await migrated(connectSqlite(sqliteFileIn(gainline.folder)));
  const club = await TestClub.on(
    { ...sqlite, drop: () => sqlite.db.destroy() },
    { startAt: Date.now(), environment: { GAINLINE_DATA: gainline.folder } },
  );
  Object.assign(club, await club.addProgram('Harbour RFC', 'Alex Reid'));
  await club.addProgram('Oakmere RFC', 'Jo Marsh');
  const { matchId } = await stockClub(club);
  const squad = Array.from({ length: 600 }, (_, n) => newPlayerEntry(club.teamId, `Player ${n}`));
  await syncOver(await club.listen(), club.admin, squad);
  const phone = await TestPhone.of(club, club.admin);
  await phone.tap(recordScore(matchId, 'penalty', 'them'));
  const [rows, constraints] = [await everyRowIn(sqlite), await constraintsIn(postgres)];
  await club.app.close();
  await sqlite.db.destroy();

  gainline.environment.DATABASE_URL = postgres.url;
  await expect(gainline.serve()).rejects.toThrow('Run `gainline move-to-postgres`');
  expect((await gainline.run('add-program')).output).not.toContain('token=');
  expect(await gainline.run('move-to-postgres')).toMatchObject({ status: 0 });

  expect(await everyRowIn(postgres)).toMatchObject(rows);
  expect(await constraintsIn(postgres)).toEqual(constraints);
  const server = await gainline.serve();
  const replies = [];
  phone.network = async (_, request) => {
    replies.push(await post(`${server.url}/api/sync`, request, club.admin.token));
    return replies.at(-1);
  };
  await phone.sync();
  expect(replies).toMatchObject([{ body: { fresh: false, verdicts: [{ status: 'applied' }] } }]);
  expect(matchStateOf(phone.rows, matchId).score).toEqual({ us: 5, them: 3 });

  gainline.environment.DATABASE_URL = '';
  await expect(gainline.serve()).rejects.toThrow('This club was moved to PostgreSQL');
});

test('a move is refused beside a running server or onto another club, and changes nothing', async () => {
  const [gainline, postgres] = [await Gainline.install(), await emptyPostgres()];
  const server = await gainline.serve();
  await setUp(server);
  gainline.environment.DATABASE_URL = postgres.url;
  expect((await gainline.run('move-to-postgres')).output).toContain('Stop it first');
  await server.stop();

  await setUp(await (await Gainline.install({ DATABASE_URL: postgres.url })).serve());
  const before = await everyRowIn(postgres);
  expect(await gainline.run('move-to-postgres')).toEqual({
    status: 1,
    output: expect.stringContaining('already holds a program'),
  });
  expect(await everyRowIn(postgres)).toEqual(before);
  expect(existsSync(sqliteFileIn(gainline.folder))).toBe(true);
});
