import { endSignIn } from '@gainline/api/accounts/sign-ins';
import { recordClock, recordSub } from '@gainline/shared/match/live-commands';
import { writing } from '@gainline/shared/protocol/command';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MatchDay, MINUTE, SECOND } from '../testing/match-day';
import { goodSignal, losingReplies, noSignal, TestPhone } from '../testing/test-phone';

const runTimers = (phone, ms) => phone.club.clock.advance(ms, () => phone.idle());

test('taps whose reply was lost are duplicates when resent, the sub included', async () => {
  const day = await MatchDay.open();
  const { alex, shirts } = day;
  await day.score(alex, 'try');
  await day.score(alex, 'conversion');
  await day.tap(alex, recordSub(day.matchId, shirts[7], shirts[20]));
  alex.network = losingReplies;
  await alex.sync();
  alex.network = goodSignal;
  await alex.sync();

  expect(alex.replies.at(-1).verdicts).toMatchObject(Array(3).fill({ status: 'duplicate' }));
  expect(await day.stored()).toEqual({ points: 7, actions: 3 });
  expect(alex.engine.status).toMatchObject({ pending: 0, notices: [] });
});

test('full time is resent 5 s after a 503, with nobody touching the phone', async () => {
  const day = await MatchDay.open();
  await day.tap(day.alex, recordClock(day.matchId, 'end'));
  day.alex.network = async () => ({ status: 503, body: undefined });
  await day.alex.sync();
  day.alex.network = goodSignal;

  await runTimers(day.alex, 5 * SECOND - 1);
  expect((await day.stored()).actions).toBe(0);
  await runTimers(day.alex, 1);
  expect((await day.stored()).actions).toBe(1);
});

test('a whole match of failures is shown as failed, and then arrives in order', async () => {
  const day = await MatchDay.open();
  const { alex } = day;
  alex.network = noSignal;
  const tapped = [];
  while (tapped.length < 30) {
    tapped.push(await day.score(alex, 'penalty'));
    await runTimers(alex, 160 * SECOND);
  }
  expect(alex.engine.waiting()[0].status).toBe('failed');
  expect(alex.engine.waiting().at(-1).status).toBe('pending');

  alex.network = goodSignal;
  await runTimers(alex, 5 * MINUTE);
  await day.jo.sync();
  expect(day.on(day.jo).timeline.map(({ action }) => action.id)).toEqual(tapped);
});

test('an expired token pauses the queue, counts no attempt, and sign-in drains it', async () => {
  const day = await MatchDay.open();
  const { alex, club } = day;
  await day.score(alex, 'try');
  await endSignIn(club.services.db, alex.coach.token);
  await alex.sync();
  const sent = alex.requests.length;
  await runTimers(alex, 30 * MINUTE);
  expect(alex.requests).toHaveLength(sent);
  expect(alex.engine.waiting()).toMatchObject([{ attempts: 0 }]);

  alex.coach = await club.signIn(alex.coach);
  await alex.sync();
  expect(await day.stored()).toEqual({ points: 5, actions: 1 });
});

test('a request that hangs, and lands after its own retry, adds nothing', async () => {
  const day = await MatchDay.open();
  const { alex, club } = day;
  await day.score(alex, 'try');
  const hung = await new Promise((resolve) => {
    alex.network = (deliver) => new Promise(() => resolve(deliver));
    void alex.sync();
  });
  alex.network = goodSignal;
  await club.clock.advance(30 * SECOND);
  await alex.sync();
  expect(alex.engine.status.pending).toBe(0);

  await hung();
  expect(await day.stored()).toEqual({ points: 5, actions: 1 });
});

test.each([
  [200, '<html>Join the clubhouse Wi-Fi</html>'],
  [200, {}],
  [401, '<html>Log in to this hotspot</html>'],
])('a %i holding %j removes nothing and signs nobody out', async (status, body) => {
  const day = await MatchDay.open();
  await day.score(day.alex, 'try');
  day.alex.network = async () => ({ status, body });
  await day.alex.sync();

  expect(day.alex.engine.status).toMatchObject({ pending: 1, connection: { state: 'failing' } });
});

test('an entry that a reply does not name stays in the outbox', async () => {
  const day = await MatchDay.open();
  for (const type of ['try', 'penalty', 'dropGoal']) await day.score(day.alex, type);
  const unnamed = day.alex.engine.waiting()[2].id;
  day.alex.network = async (deliver) => {
    const { status, body } = await deliver();
    const verdicts = body.verdicts.filter(({ id }) => id !== unnamed);
    return { status, body: { ...body, verdicts } };
  };
  await day.alex.sync();

  expect(day.alex.engine.waiting()).toMatchObject([{ id: unnamed }]);
  expect(day.on(day.alex).score.us).toBe(11);
});

test('a phone that wrongly believes it has no coverage still sends on its timer', async () => {
  const day = await MatchDay.open();
  const { alex } = day;
  alex.engine.setCoverage(false);
  alex.network = noSignal;
  await day.score(alex, 'try');
  await alex.sync();
  expect(alex.engine.waiting()).toMatchObject([{ attempts: 0 }]);

  alex.network = goodSignal;
  await runTimers(alex, 5 * SECOND);
  expect((await day.stored()).points).toBe(5);
});

test('a long pull comes in pages, and misses nothing that changes between them', async () => {
  const day = await MatchDay.open();
  const phone = new TestPhone(day.club, day.jo.coach);
  await phone.restart();
  phone.network = async (deliver, request) => {
    request.pageSize = 2;
    if (phone.requests.length <= 4) await day.club.addPlayer(`Late ${phone.requests.length}`);
    return deliver();
  };
  await phone.sync();

  expect(phone.requests.length).toBeGreaterThan(4);
  expect(phone.rows.all('players')).toHaveLength(7);
  expect(phone.engine.status.progress).toBeNull();
});

test('a long pull shows as under way until its last page is stored', async () => {
  const day = await MatchDay.open();
  const phone = new TestPhone(day.club, day.jo.coach);
  await phone.restart();
  phone.network = (deliver, request) => {
    request.pageSize = 2;
    return deliver();
  };
  const remainingAtWrites = [];
  phone.storage.after = (call) => {
    if (call === 'set') remainingAtWrites.push(phone.engine.status.progress?.remaining);
  };
  await phone.sync();

  expect(remainingAtWrites.at(-1)).toBe(0);
  expect(phone.engine.status.progress).toBeNull();
});

test('a batch that times out is halved', async () => {
  const { alex, club } = await MatchDay.open();
  const details = { teamId: club.teamId, dob: '2010-03-04', email: null, position: null };
  await alex.tap((context) =>
    Array.from({ length: 600 }, (_, index) => {
      const payload = { ...details, id: randomUUID(), name: `Player ${index}` };
      return writing({ table: 'players', op: 'insert', payload })(context)[0];
    }),
  );
  await new Promise((resolve) => {
    alex.network = () => new Promise(() => resolve(null));
    void alex.sync();
  });
  alex.network = goodSignal;
  await club.clock.advance(30 * SECOND);
  await alex.sync();

  const [, whole, half] = alex.requests.map(({ groups }) => groups.length);
  expect(whole).toBe(600);
  expect(half).toBeLessThanOrEqual(301);
  expect(await club.read((rows) => rows.all('players').length)).toBe(603);
});

test('an app too old for the server is told to update, and keeps its outbox', async () => {
  const day = await MatchDay.open();
  await day.score(day.alex, 'try');
  day.alex.network = (deliver, request) => ((request.protocol = 0), deliver());
  await day.alex.sync();

  expect(day.alex.engine.status).toMatchObject({
    pending: 1,
    connection: { state: 'outdated', message: expect.stringContaining('Update the app') },
  });
});
