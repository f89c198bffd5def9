import { recordClock, recordScore } from '@gainline/shared/match/live-commands';
import { matchStateOf } from '@gainline/shared/match/match-state';
import { expect, test } from 'vitest';
import { MatchDay, MINUTE, syncAll } from '../testing/match-day';
import { goodSignal, noSignal, TestPhone } from '../testing/test-phone';

const HOUR = 60 * MINUTE;
const MONTH = 30 * 24 * HOUR;

async function open() {
  const day = await MatchDay.open();
  const { club, matchId } = day;
  const setServerAhead = (ms) => (club.services.now = () => club.clock.now() + ms);
  const start = async (phone) => {
    await phone.tap(recordClock(matchId, 'start'));
    await syncAll(phone, day.alex, day.jo);
  };
  const tryAfter = async (minutes, phone) => {
    day.wait(minutes * MINUTE);
    await phone.tap(recordScore(matchId, 'try', 'us'));
    await syncAll(phone, day.alex, day.jo);
  };
  const minutesOfTries = async () => {
    const { timeline } = await club.read((rows) => matchStateOf(rows, matchId));
    const [kickOff] = timeline;
    const tries = timeline.filter(({ action, fault }) => action.type === 'try' && !fault);
    return tries.map(({ at }) => Math.round((at - kickOff.at) / MINUTE));
  };
  return { day, alex: day.alex, jo: day.jo, setServerAhead, start, tryAfter, minutesOfTries };
}

test('a server clock that was briefly an hour fast does no harm afterwards', async () => {
  const { day, alex, jo, setServerAhead, start, tryAfter, minutesOfTries } = await open();
  setServerAhead(HOUR);
  await day.club.addPlayer('Noor Haddad');
  await syncAll(alex, jo);
  setServerAhead(0);
  await syncAll(alex, jo);

  await start(alex);
  for (let tries = 0; tries < 3; tries++) await tryAfter(10, alex);

  expect(await minutesOfTries()).toEqual([10, 20, 30]);
  expect((await day.stored()).points).toBe(15);
  expect(alex.engine.now()).toBe(day.club.clock.time);
});

test.each([
  ['jumps ahead and back', [0, HOUR, 0]],
  ['jumps back and ahead', [0, -HOUR, 0]],
  ['jumps a month and stays', [0, MONTH, MONTH]],
  ['was fast at kick-off', [HOUR, 0, 0]],
  ['was slow at kick-off', [-HOUR, 0, 0]],
])('two phones keep the match clock while the server’s %s', async (_, [first, second, third]) => {
  const { day, alex, jo, setServerAhead, start, tryAfter, minutesOfTries } = await open();
  setServerAhead(first);
  await syncAll(alex, jo);
  await start(alex);
  await tryAfter(10, jo);
  setServerAhead(second);
  await tryAfter(10, alex);
  await jo.restart();
  await tryAfter(10, jo);
  setServerAhead(third);
  await tryAfter(5, alex);
  await tryAfter(5, jo);
  expect(await minutesOfTries()).toEqual([10, 20, 30, 35, 40]);

  await day.tap(alex, recordClock(day.matchId, 'end'));
  await syncAll(alex, jo);
  for (const { engine } of [alex, jo]) expect(engine.now()).toBe(day.club.services.now());
});

test('a match without signal keeps its times, though the phone last heard a fast server', async () => {
  const { day, alex, setServerAhead, start, tryAfter, minutesOfTries } = await open();
  setServerAhead(HOUR);
  await alex.sync();
  alex.network = noSignal;
  setServerAhead(0);
  day.wait(12 * HOUR);

  await start(alex);
  for (let tries = 0; tries < 4; tries++) await tryAfter(20, alex);
  alex.network = goodSignal;
  await tryAfter(1, alex);
  await tryAfter(1, alex);

  expect(await minutesOfTries()).toEqual([20, 40, 60, 80, 81, 82]);
  expect(alex.engine.now()).toBe(day.club.clock.time);
});

test('a phone that joins after the server was put right taps after what it has seen', async () => {
  const { day, alex, jo, setServerAhead, start, tryAfter, minutesOfTries } = await open();
  setServerAhead(HOUR);
  await syncAll(alex, jo);
  await start(alex);
  setServerAhead(0);
  await tryAfter(10, alex);

  const late = await TestPhone.of(day.club, jo.coach);
  await tryAfter(10, late);
  await tryAfter(10, alex);
  expect(await minutesOfTries()).toEqual([10, 20, 30]);
});

test('a phone whose own clock was reset times a match, and keeps it when the signal returns', async () => {
  const { day, alex, start, tryAfter, minutesOfTries } = await open();
  alex.network = noSignal;
  day.wait(12 * HOUR);
  alex.skewMs = -240 * MONTH;
  await alex.restart();

  await start(alex);
  await tryAfter(10, alex);
  alex.network = goodSignal;
  await tryAfter(10, alex);
  await tryAfter(10, alex);
  expect(await minutesOfTries()).toEqual([10, 20, 30]);
});
