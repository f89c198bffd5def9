import { addSharedPlayer } from '@gainline/api/pathway/testing/pathway-club';
import { openClub } from '@gainline/api/testing/open-club';
import {
  addTestResult,
  defineTest,
  enterResult,
  setResultRemoved,
} from '@gainline/shared/fitness/test-commands';
import { joinedResultsOf, seriesOf, verdictOn } from '@gainline/shared/fitness/test-series';
import { expect, test } from 'vitest';
import { TestPhone } from './testing/test-phone';

const TODAY = '2027-01-09';
const squat = { name: 'Back squat', unit: 'kg' };

async function noorAndJo() {
  const club = await openClub();
  const noor = await addSharedPlayer(club);
  const jo = await TestPhone.of(club, await club.addCoach('Jo Marsh'));
  const add = (name: string, value: number, unit: string, date = TODAY) =>
    jo.tap(addTestResult(noor.id, { name, value, unit, date }));
  return { club, noor, jo, add, series: () => seriesOf(joinedResultsOf(jo.rows, noor.id)) };
}

test('results join the test of their name and unit, and the player sees the same series', async () => {
  const { club, noor, jo, add, series } = await noorAndJo();
  await add('40 m sprint', 5.3, 's', '2026-09-01');
  await add('40M Sprint', 5.1, 'secs', '2026-12-01');
  await add('40 m sprint', 31, 'km/h', '2026-10-01');
  await jo.tap(defineTest({ name: '40 M SPRINT', unit: 'km/h', better: 'higher' }));
  await jo.sync();

  expect(series()).toMatchObject([
    { name: '40 m sprint', better: 'lower', results: [{ change: -0.2 }, { change: null }] },
    { unit: 'km/h', better: 'higher', results: [{ change: null }] },
  ]);
  expect(verdictOn(series()[0], -0.2)).toBe('better');
  const { body } = await club.call('GET', '/api/pathway', noor.token);
  expect(seriesOf(body.tests)).toEqual(series());
});

test('results of one day are in the order in which they were entered', async () => {
  const { jo, add, series } = await noorAndJo();
  for (let kilos = 100; kilos <= 140; kilos += 5) await add(squat.name, kilos, squat.unit);
  await jo.sync();
  expect(series()[0].results.map(({ change }) => change)).toEqual([...Array(8).fill(5), null]);
});

test('a result is corrected in place, removed and brought back, and never dated ahead', async () => {
  const { club, noor, jo, add, series } = await noorAndJo();
  for (const value of [1000, 100, null]) {
    await jo.tap(enterResult(noor.id, squat, TODAY, value, jo.rows.all('testResults')[0]));
  }
  const [{ id }] = jo.rows.all('testResults');
  await jo.sync();
  expect((await club.call('GET', '/api/pathway', noor.token)).body.tests).toEqual([]);

  await jo.tap(setResultRemoved(id, false));
  expect(series()).toMatchObject([{ results: [{ value: 100 }] }]);
  await expect(add(squat.name, 100, squat.unit, '2027-01-10')).rejects.toThrow(/future/);
});

test('a value that is still being typed silently replaces none that arrives meanwhile', async () => {
  const { club, noor, jo, series } = await noorAndJo();
  const sam = await TestPhone.of(club, await club.addCoach('Sam Okoro'));
  const enter = async (phone, value, opened?) => {
    await phone.tap(enterResult(noor.id, squat, TODAY, value, opened));
    for (const each of [phone, jo, sam]) await each.sync();
  };
  const values = () => series()[0].results.map(({ value }) => value);

  await enter(sam, 100);
  const [opened] = jo.rows.all('testResults');
  await enter(jo, null);
  await enter(sam, 105, opened);
  await enter(jo, 100, opened);
  expect(values()).toEqual([105]);

  await enter(jo, 110, opened);
  expect(values()).toEqual([110]);
  expect(sam.rows.all('conflicts')).toMatchObject([{ lost: [{ part: 'value', json: '105' }] }]);

  await enter(jo, 120);
  expect(values()).toEqual([120, 110]);
});
