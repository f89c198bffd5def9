import { randomUUID } from 'node:crypto';
import { observationsOf, recentMinutes } from '@gainline/shared/evaluation/evidence';
import {
  addObservation,
  setObservationRemoved,
} from '@gainline/shared/evaluation/observation-commands';
import { pathToNews } from '@gainline/shared/pathway/news';
import { replyToTake, setReplyRemoved } from '@gainline/shared/pathway/reply-commands';
import { setGoalsRemoved, setGoalStatus } from '@gainline/shared/progress/development-commands';
import { dueDateProblem, goalsOf, goalsWorkedOn } from '@gainline/shared/progress/goals';
import { makeGoals, nextStepsOf } from '@gainline/shared/progress/next-step';
import { progressAt } from '@gainline/shared/progress/record';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, test } from 'vitest';
import { addSharedPlayer, publish } from '../pathway/testing/pathway-club';
import { openClub } from '../testing/open-club';
import { addSeal } from '../testing/player-record';
import { stockClub } from '../testing/stock-club';

test("a note reaches its author's other device and the player's export, and is theirs to remove", async () => {
  const club = await openClub();
  const [jo, playerId, id] = [
    await club.addCoach('Jo Marsh'),
    await club.addPlayer('Ana'),
    randomUUID(),
  ];
  const [phone, tablet] = [await TestPhone.of(club, jo), await TestPhone.of(club, jo)];
  const notes = () => observationsOf(tablet.rows, playerId, jo.userId);
  await phone.tap(addObservation({ id, playerId, pillarKey: 'skills', text: 'Low and square' }));
  for (const device of [phone, tablet]) await device.sync();
  expect(notes()).toMatchObject([{ text: 'Low and square' }]);
  const record = await club.call('GET', `/api/admin/players/${playerId}/record`, club.admin.token);
  expect(JSON.stringify(record.body)).toContain('Low and square');

  await expect(club.run(club.admin, setObservationRemoved(id, true))).rejects.toThrow();
  await tablet.tap(setObservationRemoved(id, true));
  expect(notes()).toEqual([]);
});

test('recent minutes are those of matches that have kicked off', async () => {
  const club = await openClub();
  const { player, matchId } = await stockClub(club);
  expect(await club.read((rows) => recentMinutes(rows, player.id))).toMatchObject([
    { id: matchId, opponent: 'Oakmere' },
  ]);
});

test('two coaches who make the same next step a goal make one, which can be removed and made again', async () => {
  const club = await openClub();
  const [jo, player] = [await club.addCoach('Jo Marsh'), await addSharedPlayer(club)];
  const sealId = await addSeal(club, player.id, [5, 3, 2, 4, 4, 4]);
  const phones = [await TestPhone.of(club, club.admin), await TestPhone.of(club, jo)];
  const steps = await club.read((rows) => nextStepsOf(progressAt(rows, rows.get('seals', sealId))));
  expect(steps.map(({ title }) => title).slice(0, 2)).toEqual([
    'Athleticism 2 to 3',
    'Game sense 3 to 4',
  ]);
  expect(steps).toHaveLength(5);
  const goals = () => club.read((rows) => goalsOf(rows, player.id));
  const pathwayGoals = async () =>
    (await club.call('GET', '/api/pathway', player.token)).body.goals;

  for (const phone of phones) await phone.tap(makeGoals([steps[0]]));
  for (const phone of phones) await phone.sync();
  expect(await goals()).toMatchObject([
    { pillarKey: 'athleticism', text: defaultPillars[2].bands[2].descriptor },
  ]);

  await club.run(jo, setGoalsRemoved([steps[0].goalId], true));
  expect([await goals(), await pathwayGoals()]).toEqual([[], []]);
  await club.run(jo, makeGoals([steps[0]], '2027-03-01'));
  expect(await pathwayGoals()).toMatchObject([{ dueDate: '2027-03-01', status: 'active' }]);

  const since = (club.clock.time += 60_000);
  await club.run(jo, setGoalStatus(steps[0].goalId, 'achieved'));
  const workedOn = (from) => club.read((rows) => goalsWorkedOn(rows, player.id, from).length);
  expect([await workedOn(since), await workedOn(since + 60_000)]).toEqual([1, 0]);
});

test('a goal cannot fall due in the past, or decades ahead', async () => {
  const problems = ['2027-01-08', '2027-01-09', '2072-01-09', null].map((day) =>
    dueDateProblem(day, '2027-01-09'),
  );
  expect(problems.map(Boolean)).toEqual([true, false, true, false]);

  const club = await openClub();
  const { token } = await addSharedPlayer(club);
  const goal = { id: randomUUID(), text: 'Sleep more', dueDate: '2020-01-01' };
  expect(await club.call('POST', '/api/pathway/goals', token, goal)).toMatchObject({ status: 400 });
});

test('a player is told of a reply to their take, which only its author can take back', async () => {
  const club = await openClub();
  const [jo, player, takeId] = [
    await club.addCoach('Jo Marsh'),
    await addSharedPlayer(club),
    randomUUID(),
  ];
  const evaluationId = await addSeal(club, player.id, [3, 3, 3, 3, 3, 3]);
  await publish(club, evaluationId);
  await club.call('POST', '/api/pathway/takes', player.token, {
    id: takeId,
    evaluationId,
    text: 'Fair.',
  });
  const read = async () => (await club.call('GET', '/api/pathway', player.token)).body;

  const phone = await TestPhone.of(club, jo);
  await phone.tap(replyToTake(takeId, 'See me on Tuesday.'));
  await phone.sync();
  const pathway = await read();
  const [reply] = pathway.evaluations[0].takes[0].replies;
  expect(reply).toMatchObject({ coachName: 'Jo Marsh', text: 'See me on Tuesday.' });
  const news = pathway.notifications.find(
    ({ title }) => title === 'Your coach replied to your take',
  );
  expect(pathToNews(pathway, news)).toBe(`/pathway/evaluation/${evaluationId}`);

  await expect(club.run(club.admin, setReplyRemoved(reply.id, true))).rejects.toThrow(
    'not your reply',
  );
  await club.run(jo, setReplyRemoved(reply.id, true));
  expect((await read()).evaluations[0].takes[0].replies).toEqual([]);
});
