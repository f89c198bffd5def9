import { gamesOfDay } from '@gainline/shared/match/festival';
import { addNextGame, nextGameId } from '@gainline/shared/match/festival-commands';
import { recordClock, recordScore, recordSub } from '@gainline/shared/match/live-commands';
import { undoPlay } from '@gainline/shared/match/timeline-commands';
import { expect, test } from 'vitest';
import { MatchDay, MINUTE, SECOND, syncAll } from '../testing/match-day';
import { TestPhone } from '../testing/test-phone';

const eitherOrder = [
  ['alex', 'jo'],
  ['jo', 'alex'],
];
const faultsOn = (day, phone) => day.on(phone).timeline.map(({ fault }) => fault);

test('one try on two offline phones counts once, with the conversion from one', async () => {
  const day = await MatchDay.open();
  await day.score(day.alex, 'try');
  day.wait(5 * SECOND);
  await day.score(day.jo, 'try');
  await day.score(day.jo, 'conversion');
  await syncAll(day.alex, day.jo);

  expect(await day.stored()).toEqual({ points: 7, actions: 3 });
  expect(day.on(day.alex).score.us).toBe(7);
});

test.each([2, 3])('one try on %i phones counts once though a clock began late', async (count) => {
  const day = await MatchDay.open();
  const { alex, jo, club, matchId } = day;
  const sam = await TestPhone.of(club, await club.addCoach('Sam Oduya'));
  const phones = [alex, jo, sam].slice(0, count);
  await day.tap(alex, recordClock(matchId, 'start'));
  day.wait(20 * MINUTE);
  await day.tap(jo, recordClock(matchId, 'start'));
  day.wait(MINUTE);
  for (const phone of phones) await day.score(phone, 'try');
  await day.score(jo, 'conversion');
  await syncAll(...phones);

  for (const phone of phones) expect(day.on(phone).score).toEqual({ us: 7, them: 0 });
});

test('two offline phones that both add the next game record one match', async () => {
  const day = await MatchDay.open();
  const { alex, jo, matchId } = day;
  for (const phone of [alex, jo]) {
    await day.tap(phone, addNextGame(matchId, 'Fenwick'));
    await day.tap(phone, recordScore(nextGameId(phone.rows, matchId, 'Fenwick'), 'try', 'us'));
  }
  await syncAll(alex, jo);

  const [games, josGames] = [alex, jo].map(({ rows }) => gamesOfDay(rows, matchId));
  expect(games.map(({ state }) => [state.score.us, state.sheet.length])).toEqual([
    [0, 3],
    [5, 3],
  ]);
  expect(josGames).toEqual(games);
  expect(jo.rows.all('matches')).toEqual(alex.rows.all('matches'));
  expect([...alex.rows.all('conflicts'), ...jo.rows.all('conflicts')]).toEqual([]);
});

test('a try stands when the second coach to record it undoes their own', async () => {
  const day = await MatchDay.open();
  await day.score(day.alex, 'try');
  await day.tap(day.jo, undoPlay(day.matchId, await day.score(day.jo, 'try')));
  await syncAll(day.alex, day.jo);

  expect(await day.stored()).toEqual({ points: 5, actions: 3 });
});

test('a sub at 42:00 of the first half comes before one at 41:00 of the second', async () => {
  const day = await MatchDay.open();
  const { alex, jo, matchId, shirts } = day;
  await day.tap(alex, recordClock(matchId, 'start'));
  day.wait(42 * MINUTE - SECOND);
  await day.tap(alex, recordSub(matchId, shirts[7], shirts[20]));
  await day.tap(alex, recordClock(matchId, 'halfTime'));
  await day.tap(alex, recordClock(matchId, 'resume'));
  day.wait(MINUTE - SECOND);
  await day.tap(alex, recordSub(matchId, shirts[20], shirts[21]));
  await syncAll(alex, jo);

  const subs = day.on(jo).timeline.filter(({ action }) => action.type === 'sub');
  expect(subs.map(({ action }) => action.atSec / 60)).toEqual([42, 41]);
  expect(day.on(jo).lineup).toEqual([shirts[21]]);
});

test.each(eitherOrder)('the earlier of two subs for 7 counts, %s first', async (first, second) => {
  const day = await MatchDay.open();
  const { matchId, shirts } = day;
  await day.tap(day.alex, recordSub(matchId, shirts[7], shirts[20]));
  await day.tap(day.jo, recordSub(matchId, shirts[7], shirts[21]));
  await syncAll(day[first], day[second]);

  expect(day.on(day.jo).lineup).toEqual([shirts[20]]);
  expect(faultsOn(day, day.jo)).toEqual([undefined, 'notInLineup']);
});

test.each(eitherOrder)(
  'converting an undone try scores nothing, %s first',
  async (first, second) => {
    const day = await MatchDay.open();
    const tryId = await day.score(day.alex, 'try');
    await syncAll(day.alex, day.jo);
    await day.tap(day.alex, undoPlay(day.matchId, tryId));
    await day.score(day.jo, 'conversion');
    await syncAll(day[first], day[second]);

    expect(await day.stored()).toEqual({ points: 0, actions: 3 });
    expect(faultsOn(day, day.jo)).toEqual(['undone', 'tryUndone']);
  },
);

test('two starts make one clock, and two undos take a penalty off once', async () => {
  const day = await MatchDay.open();
  const { alex, jo, matchId } = day;
  for (const phone of [alex, jo]) await day.tap(phone, recordClock(matchId, 'start'));
  await day.score(alex, 'try');
  const penaltyId = await day.score(alex, 'penalty');
  await syncAll(alex, jo);
  for (const phone of [alex, jo]) await day.tap(phone, undoPlay(matchId, penaltyId));
  await syncAll(alex, jo);

  expect(await day.stored()).toEqual({ points: 5, actions: 6 });
  expect(day.on(alex).periods).toHaveLength(1);
});

test('a try uploaded after another phone ended the match counts', async () => {
  const day = await MatchDay.open();
  await day.score(day.jo, 'try');
  await day.tap(day.alex, recordClock(day.matchId, 'end'));
  await syncAll(day.alex, day.jo);

  expect(day.on(day.alex)).toMatchObject({ status: 'finished', score: { us: 5 } });
});
