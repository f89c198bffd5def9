import { randomUUID } from 'node:crypto';
import { cancelWindows } from '@gainline/shared/evaluation/window-commands';
import { recordScore } from '@gainline/shared/match/live-commands';
import { matchStateOf } from '@gainline/shared/match/match-state';
import { writing } from '@gainline/shared/protocol/command';
import { moveEventBy } from '@gainline/shared/schedule/event-commands';
import { expect, test } from 'vitest';
import { addEvent, MatchDay, MINUTE } from '../testing/match-day';
import { draft, scoringDay } from '../testing/scoring-day';
import { TestPhone } from '../testing/test-phone';

const MONTH = 30 * 24 * 60 * MINUTE;

const idInFirstShard = () => `${randomUUID().slice(0, -1)}0`;

const putOff = (id, days) => (tap) => moveEventBy(tap.rows.get('events', id), days)(tap);

/** Restarts, and gives what `read` finds at the moment when Home would be drawn. */
async function atFirstScreen(phone, read) {
  await phone.restart();
  const found = read(phone.rows);
  expect(phone.engine.status.historyLoaded).toBe(false);
  await phone.tap(() => []);
  return found;
}

test('a start reads this fortnight first, and earlier seasons after it', async () => {
  const day = await MatchDay.open();
  const { alex, club } = day;
  await day.score(alex, 'try');
  await alex.sync();
  day.wait(2 * MONTH);
  const today = randomUUID();
  await alex.tap(addEvent(club, today, 'match'));
  await alex.sync();

  const held = (rows) => ['events', 'matches'].map((table) => rows.all(table).map(({ id }) => id));
  expect(await atFirstScreen(alex, held)).toEqual([[today], [today]]);
  expect(day.on(alex).score.us).toBe(5);
});

test('a window that was never sealed is read first, however old it is', async () => {
  const { club, lead, id } = await scoringDay();
  await lead.tap(addEvent(club, randomUUID(), 'training'));
  await lead.sync();
  club.clock.time += 2 * MONTH;

  expect(await atFirstScreen(lead, (rows) => rows.get('windows', id))).toBeDefined();
});

test('an old event that is moved to next week is read first, and held once', async () => {
  const day = await MatchDay.open();
  const { alex, matchId } = day;
  await day.score(alex, 'try');
  day.wait(2 * MONTH);
  await alex.tap(putOff(matchId, 67));
  await alex.sync();
  const moved = alex.rows.get('events', matchId);

  expect(await atFirstScreen(alex, (rows) => rows.all('events'))).toEqual([moved]);
  await alex.sync();
  expect(alex.requests.at(-1).cursor).not.toBeNull();
});

test.for([
  ['match', 'matches'],
  ['training', 'sessions'],
])('a %s that was put off is read first on its new day', async ([type, table]) => {
  const day = await MatchDay.open();
  const { alex, club } = day;
  const id = randomUUID();
  const payload = { id, eventId: id, title: 'Plan', blocks: [], basedOn: 0 };
  await day.score(alex, 'try');
  await alex.tap(addEvent(club, id, type));
  if (table === 'sessions') await alex.tap(writing({ table, op: 'insert', payload }));
  await alex.sync();
  await alex.tap(putOff(id, 30));
  await alex.sync();
  day.wait(MONTH);

  expect(await atFirstScreen(alex, (rows) => rows.get(table, id))).toBeDefined();
});

test('an old draft is read first for as long as its window is under way', async () => {
  const { club, lead, id } = await scoringDay();
  const scores = (rows) => rows.all('staffScores');
  await lead.tap(addEvent(club, randomUUID(), 'training'));
  await lead.tap(draft(id, 3));
  await lead.sync();
  club.clock.time += MONTH;
  expect(await atFirstScreen(lead, scores)).toHaveLength(1);

  await lead.tap(cancelWindows([id]));
  await lead.sync();
  expect(await atFirstScreen(lead, scores)).toHaveLength(0);
});

test('two tabs that first see an event at different dates end with the later one', async () => {
  const { alex, jo, club } = await MatchDay.open();
  const otherTab = new TestPhone(club, alex.coach, alex.storage);
  await otherTab.restart();
  const id = randomUUID();
  const steps = [addEvent(club, id, 'training'), putOff(id, 70), putOff(id, 70)];
  for (const [turn, tab] of [alex, otherTab, alex].entries()) {
    await jo.tap(steps[turn]);
    await jo.sync();
    await tab.sync();
  }

  for (let starts = 0; starts < 2; starts++) {
    await alex.restart();
    await alex.sync();
    expect(alex.rows.get('events', id)).toEqual(jo.rows.get('events', id));
  }
});

test("an event that two tabs each write out of the other's shard is fetched again", async () => {
  const { alex, club } = await MatchDay.open();
  const sleepingTab = new TestPhone(club, alex.coach, alex.storage);
  await sleepingTab.restart();
  const [moved, left, added] = [idInFirstShard(), idInFirstShard(), idInFirstShard()];
  for (const id of [moved, left]) await club.run(club.admin, addEvent(club, id, 'training'));
  await alex.sync();
  await club.run(club.admin, putOff(moved, 14));
  await alex.sync();
  await sleepingTab.sync();
  await club.run(club.admin, addEvent(club, added, 'training'));
  await club.run(club.admin, putOff(added, 14));
  await alex.sync();

  await alex.restart();
  await alex.sync();
  expect(alex.rows.get('events', moved)).toBeDefined();

  await alex.restart();
  await alex.sync();
  expect(alex.requests.at(-1).cursor).not.toBeNull();
});

test("no shard passes Android's 2 MB, though its rows grow after they are stored", async () => {
  const { alex, club } = await MatchDay.open();
  const ids = Array.from({ length: 8 }, idInFirstShard);
  for (const id of ids) await alex.tap(addEvent(club, id, 'training'));
  for (const points of ['Low', '球'.repeat(1000)]) {
    for (const id of ids) {
      const drill = { id, name: 'Ruck', minutes: 5, points, equipment: null };
      const blocks = Array(12).fill({ id, name: 'Contact', drills: Array(12).fill(drill) });
      const payload = { id, eventId: id, title: 'Plan', blocks, basedOn: 0 };
      await alex.tap(writing({ table: 'sessions', op: 'insert', payload }));
    }
    await alex.sync();
  }
  const sizes = [...alex.storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(3e6);
  expect(Math.max(...sizes)).toBeLessThan(2e6);

  await alex.restart();
  expect(alex.rows.all('sessions')).toHaveLength(ids.length);
  await alex.sync();
  expect(alex.requests.at(-1).cursor).not.toBeNull();
});

test('taps that wait for history to be read keep the times at which they were made', async () => {
  const day = await MatchDay.open();
  const { alex, matchId } = day;
  day.wait(MONTH);
  let finishReading;
  const reading = new Promise((resolve) => (finishReading = resolve));
  alex.storage.before = (call, keys) =>
    call === 'get' && keys.some((key) => key.includes('/cache/events/')) ? reading : undefined;
  await alex.restart();

  const [times, taps] = [[], []];
  while (taps.length < 2) {
    times.push(alex.engine.now());
    taps.push(alex.tap(recordScore(matchId, 'penalty', 'us')));
    day.wait(2000);
  }
  finishReading();
  await Promise.all(taps);

  expect(alex.engine.waiting().map(({ entries }) => entries[0].stamp)).toEqual(times);
});

test("a try in today's match is saved while earlier seasons are still being read", async () => {
  const day = await MatchDay.open();
  const { alex, club } = day;
  await day.score(alex, 'try');
  await alex.sync();
  day.wait(2 * MONTH);
  const today = randomUUID();
  await alex.tap(addEvent(club, today, 'match'));
  await alex.sync();
  let finishReading;
  const reading = new Promise((resolve) => (finishReading = resolve));
  alex.storage.before = (call, keys) =>
    call === 'get' && keys.some((key) => key.includes(day.matchId)) ? reading : undefined;
  await alex.restart();

  await alex.tap(recordScore(today, 'try', 'us'));

  expect(alex.engine.status).toMatchObject({ pending: 1, historyLoaded: false });
  finishReading();
  await alex.sync();
  expect(alex.engine.status.pending).toBe(0);
  expect([matchStateOf(alex.rows, today).score.us, day.on(alex).score.us]).toEqual([5, 5]);
});
