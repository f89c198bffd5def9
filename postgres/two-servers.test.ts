import { openDatabase } from '@gainline/api/db/open-database';
import { createServer } from '@gainline/api/http/server';
import { write } from '@gainline/api/ledger/ledger';
import { runCommand } from '@gainline/api/sync/run-command';
import { openWindow, score } from '@gainline/api/pathway/testing/pathway-club';
import { post } from '@gainline/api/testing/api-client';
import { openClub } from '@gainline/api/testing/open-club';
import { openSocket } from '@gainline/api/testing/sockets';
import { addMatch } from '@gainline/api/testing/stock-club';
import { noChoices, sealEvaluation } from '@gainline/shared/evaluation/seal-commands';
import { closeWindows } from '@gainline/shared/evaluation/window-commands';
import { recordScore } from '@gainline/shared/match/live-commands';
import { matchStateOf } from '@gainline/shared/match/match-state';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, onTestFinished, test, vi } from 'vitest';

const eventually = (check: () => unknown) => vi.waitFor(check, 30_000);

/** A club, and a second server that shares nothing with it but the database. */
async function twoServers() {
  const club = await openClub();
  const settings = { ...club.services.settings, databaseUrl: club.database.url };
  const database = await openDatabase(settings);
  const second = await createServer({ ...club.services, ...database, commitListeners: new Set() });
  onTestFinished(() => second.close().then(() => database.db.destroy()));
  const secondUrl = await second.listen({ port: 0, host: '127.0.0.1' });

  const sessionsWhere = async (condition: string) => {
    const sessions = 'select pid from pg_stat_activity where datname = current_database()';
    return (await club.services.pool.query(`${sessions} and ${condition}`)).rows;
  };
  const bothListening = () =>
    eventually(async () =>
      expect(
        await sessionsWhere(`query like 'LISTEN%' and state_change < now() - interval '0.5 s'`),
      ).toHaveLength(2),
    );
  async function phoneOnSecond(coach) {
    const phone = await TestPhone.of(club, coach);
    phone.network = (_, request) => post(`${secondUrl}/api/sync`, request, coach.token);
    return phone;
  }
  return { club, secondUrl, sessionsWhere, bothListening, phoneOnSecond };
}

async function follow(club, url: string, matchId: string) {
  const slug = await club.read((rows) => rows.get('matches', matchId).liveSlug);
  const { heard } = await openSocket(`${url}/live`, { slug });
  const expectScore = (us: number) =>
    eventually(() => expect(heard.at(-1)).toMatchObject(['report', { score: { us } }]));
  await expectScore(0);
  return expectScore;
}

test('a try sent to one server reaches a follower and a colleague on the other', async () => {
  const { club, secondUrl } = await twoServers();
  const matchId = await addMatch(club);
  const phone = await TestPhone.of(club, await club.addCoach('Jo Marsh'));
  const expectScore = await follow(club, secondUrl, matchId);
  const colleague = await openSocket(secondUrl, { token: club.admin.token });
  const { counter } = await club.services.db.selectFrom('ledgers').selectAll().executeTakeFirst();

  await phone.tap(recordScore(matchId, 'try', 'us'));
  await phone.sync();

  await expectScore(5);
  await eventually(() => expect(colleague.heard.at(-1)?.[1]).toBeGreaterThan(counter));
  expect(club.faults).toEqual([]);
});

test('both servers carry on after PostgreSQL drops every connection', async () => {
  const { club, secondUrl, sessionsWhere, bothListening } = await twoServers();
  const matchId = await addMatch(club);
  const expectScore = await follow(club, secondUrl, matchId);
  vi.spyOn(console, 'error').mockImplementation(() => {});

  await sessionsWhere(
    'case when datname = current_database() and pid <> pg_backend_pid() then pg_terminate_backend(pid, 10000) end',
  );
  await bothListening();
  await club.run(club.admin, recordScore(matchId, 'try', 'us'));

  await expectScore(5);
});

test('racing seals on two servers give one seal', async () => {
  const { club, phoneOnSecond } = await twoServers();
  const windowIds = [];
  for (const name of ['Kit', 'Noor', 'Sam', 'Ade', 'Lou']) {
    windowIds.push(await openWindow(club, await club.addPlayer(name)));
    await score(club, club.admin, windowIds.at(-1));
  }
  await club.run(club.admin, closeWindows(windowIds));
  const phones = [await TestPhone.of(club, club.admin), await phoneOnSecond(club.admin)];

  for (const windowId of windowIds) {
    for (const [index, phone] of phones.entries()) {
      club.clock.time += 1000;
      const basedOn = [phone.rows.where('staffScores', 'windowId', windowId)[0].submission.id];
      await phone.tap(
        sealEvaluation({ windowId, basedOn, choices: { ...noChoices, summary: `By ${index}` } }),
      );
    }
    await Promise.all(phones.map((phone) => phone.sync()));

    const seal = await club.read((rows) => rows.get('seals', windowId));
    for (const phone of phones)
      expect(phone.rows.get('seals', windowId)).toEqual({ ...seal, signature: expect.any(String) });
  }
  const refused = club.services.db
    .selectFrom('receipts')
    .select('code')
    .where('status', '=', 'refused');
  expect(await refused.execute()).toEqual(windowIds.map(() => ({ code: 'sealed' })));
  expect(club.faults).toEqual([]);
});

test('a pull between a slow commit and a later one skips neither', async () => {
  const { club, sessionsWhere, phoneOnSecond } = await twoServers();
  const matchId = await addMatch(club);
  const b = await phoneOnSecond(await club.addCoach('Jo Marsh'));
  const c = await phoneOnSecond(await club.addCoach('Pat Lowe'));
  let finishCommit: () => void;
  const slowCommit = write(club.services, club.programId, async (tx) => {
    const tapper = { userId: club.admin.userId, stamp: tx.now, newId: club.services.newId };
    await runCommand(tx, tapper, recordScore(matchId, 'try', 'us'));
    await tx.flush();
    await new Promise<void>((resolve) => (finishCommit = resolve));
  });
  await eventually(() => expect(finishCommit).toBeDefined());

  await b.tap(recordScore(matchId, 'penalty', 'us'));
  const penalty = b.sync();
  await eventually(async () =>
    expect(await sessionsWhere("wait_event_type = 'Lock'")).toHaveLength(1),
  );
  await c.sync();
  finishCommit();
  await Promise.all([slowCommit, penalty]);
  await c.sync();

  expect(matchStateOf(c.rows, matchId).score).toEqual({ us: 8, them: 0 });
});
