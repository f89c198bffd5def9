import { recordScore } from '@gainline/shared/match/live-commands';
import { expect, test } from 'vitest';
import { NewerStoreError } from '../store-format';
import { MatchDay, syncAll } from '../testing/match-day';
import { MemoryStorage } from '../testing/memory-storage';
import { scoringDay, storedScore, submit } from '../testing/scoring-day';
import { goodSignal, noSignal, TestPhone } from '../testing/test-phone';

const keyWith = ({ storage }, part) => [...storage.values.keys()].find((key) => key.includes(part));

/** The phone as it would start if it were killed this instant. */
function killedNow({ club, coach, storage }) {
  const copy = new MemoryStorage();
  for (const [key, value] of storage.values) copy.values.set(key, value);
  return new TestPhone(club, coach, copy);
}

test('killed at any storage call or mid-request, a phone loses and skips nothing', async () => {
  const day = await MatchDay.open();
  const { alex, jo } = day;
  await day.score(jo, 'penalty');
  await jo.sync();
  const deaths = [];
  let confirmed = false;
  const die = () => void deaths.push({ phone: killedNow(alex), confirmed });
  Object.assign(alex.storage, { before: die, after: die });
  alex.network = (deliver) => (die(), deliver().finally(die));
  const tryId = await day.score(alex, 'try');
  confirmed = true;
  await alex.sync();

  expect(deaths.length).toBeGreaterThan(10);
  for (const { phone, confirmed } of deaths) {
    await phone.restart();
    if (confirmed) expect(phone.rows.get('matchActions', tryId)).toBeDefined();
    await phone.sync();
    expect(day.on(phone).score.us).toBe(8);
    expect(phone.engine.status.pending).toBe(0);
  }
  expect(await day.stored()).toEqual({ points: 8, actions: 2 });
});

test('two quick taps keep their order while an acknowledgement is slow to store', async () => {
  const day = await MatchDay.open();
  const { alex, matchId } = day;
  await day.score(alex, 'penalty');
  const finishRemoval = await new Promise((resolve) => {
    alex.storage.before = (call) => (call === 'remove' ? new Promise(resolve) : undefined);
    void alex.sync();
  });
  alex.network = noSignal;
  const first = alex.tap(recordScore(matchId, 'try', 'us'));
  day.wait(50);
  await Promise.all([first, alex.tap(recordScore(matchId, 'conversion', 'us'))]);
  finishRemoval();
  await alex.idle();
  await alex.restart();

  const queued = alex.engine.waiting().map(({ entries }) => entries[0].payload.type);
  expect(queued).toEqual(['try', 'conversion']);
});

test('a cache key that cannot be read is fetched again, and unsent work survives', async () => {
  const day = await MatchDay.open();
  const { alex } = day;
  for (let taps = 0; taps < 5; taps++) await day.score(alex, 'penalty');
  const broken = keyWith(alex, '/cache/matches/');
  alex.storage.before = (call, keys) => {
    if (call === 'get' && keys.includes(broken)) throw new Error('Row too big');
  };
  await alex.restart();
  expect(alex.engine.status.pending).toBe(5);

  await alex.sync();
  expect(day.on(alex).score.us).toBe(15);
  expect(await day.stored()).toEqual({ points: 15, actions: 5 });
});

test('a tap that cannot be read at the start is reported, and sent once it can be', async () => {
  const day = await MatchDay.open();
  const { alex } = day;
  await day.score(alex, 'try');
  alex.storage.before = (call, keys) => {
    if (call === 'get' && keys[0].includes('/outbox/')) throw new Error('Locked');
  };
  await alex.restart();
  expect(alex.engine.status).toMatchObject({ pending: 0, unreadable: 1 });

  alex.storage.before = () => {};
  await alex.sync();
  expect((await day.stored()).points).toBe(5);
});

test('on a full disk the cache makes room, and failing that the tap is not saved', async () => {
  const day = await MatchDay.open();
  const { alex } = day;
  const fullWhile = (isFull) => (call) => {
    if (call === 'set' && isFull()) throw new Error('Full');
  };
  alex.storage.before = fullWhile(() => keyWith(alex, '/cache/'));
  await day.score(alex, 'try');

  alex.storage.before = fullWhile(() => true);
  await expect(day.score(alex, 'penalty')).rejects.toThrow(/^Not saved/);
  expect(day.on(alex).score.us).toBe(5);

  alex.storage.before = () => {};
  await alex.restart();
  await alex.sync();
  expect(await day.stored()).toEqual({ points: 5, actions: 1 });
});

test("one coach's unsent score waits for them while another uses the phone", async () => {
  const { club, lead, jo, id } = await scoringDay();
  let reply;
  await new Promise((resolve) => {
    jo.network = (deliver) => new Promise((answer) => resolve((reply = () => answer(deliver()))));
    void jo.sync();
  });
  await jo.tap(submit(id, 4));
  expect(jo.engine.status.pending).toBe(1);
  await jo.engine.signOut();
  reply();

  const borrowed = new TestPhone(club, lead.coach, jo.storage);
  await borrowed.restart();
  await borrowed.sync();
  expect(borrowed.rows.all('staffScores')).toEqual([]);
  expect(await storedScore(jo, id)).toBeUndefined();
  expect(keyWith(jo, `${jo.coach.userId}/cache/`)).toBeUndefined();

  jo.network = goodSignal;
  await jo.restart();
  await jo.sync();
  expect((await storedScore(jo, id)).submission.sheet.comment).toBe('A 4 all round');
});

test('two tabs on one storage each record an action offline, and exactly two arrive', async () => {
  const day = await MatchDay.open();
  const tab = new TestPhone(day.club, day.alex.coach, day.alex.storage);
  await tab.restart();
  await day.score(day.alex, 'try');
  await day.score(tab, 'penalty');
  await tab.engine.reloadOutbox();
  await syncAll(tab, day.alex);

  expect(await day.stored()).toEqual({ points: 8, actions: 2 });
  expect(keyWith(tab, '/outbox/')).toBeUndefined();
});

test('a store in a newer format is refused untouched', async () => {
  const day = await MatchDay.open();
  const { alex } = day;
  await day.score(alex, 'try');
  alex.storage.values.set(keyWith(alex, '/format'), '4');
  const before = new Map(alex.storage.values);

  await expect(alex.restart()).rejects.toThrow(NewerStoreError);
  expect(alex.storage.values).toEqual(before);
});

test('a store in an older format is raised, so that an older app leaves it alone', async () => {
  const { alex } = await MatchDay.open();
  const format = keyWith(alex, '/format');
  alex.storage.values.set(format, '1');

  await alex.restart();

  expect(alex.storage.values.get(format)).toBe('3');
});
