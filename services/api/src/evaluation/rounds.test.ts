import { randomUUID } from 'node:crypto';
import { copyScoresInto } from '@gainline/shared/evaluation/copy-scores';
import { scoreOf, workingSheet } from '@gainline/shared/evaluation/my-score';
import { concernOf, reviewOf } from '@gainline/shared/evaluation/review';
import {
  allWindowsOfRound,
  idsOf,
  nextDeadline,
  roundInWords,
} from '@gainline/shared/evaluation/round';
import { editDraft, submitComplete } from '@gainline/shared/evaluation/score-commands';
import { publishEvaluations } from '@gainline/shared/evaluation/seal-commands';
import { markPillar } from '@gainline/shared/evaluation/sheet-edits';
import {
  cancelWindows,
  closeWindows,
  extendWindows,
  openRound,
  openWindow,
  revealScores,
  takeOverWindows,
} from '@gainline/shared/evaluation/window-commands';
import { workloadOf } from '@gainline/shared/evaluation/workload';
import { inOneTap } from '@gainline/shared/protocol/command';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { removeAccount } from '../admin/remove-account';
import { movePlayers, saveTeam, setAlsoPlaysFor } from '../admin/teams';
import { write } from '../ledger/ledger';
import { sealingAsSeen, submitting, termsFor } from '../testing/evaluation-steps';
import { openClub } from '../testing/open-club';
import { addAsks } from '../testing/player-record';

/** Ana, Bea and Cal, open for a day. Alex leads, and scores with Jo and Amir. */
async function openedRound() {
  const club = await openClub();
  const [alex, jo, amir] = [
    club.admin,
    await club.addCoach('Jo Marsh'),
    await club.addCoach('Amir Khan'),
  ];
  const playerIds = [];
  for (const name of ['Ana', 'Bea', 'Cal']) playerIds.push(await club.addPlayer(name));
  const [roundId, terms] = [randomUUID(), termsFor(club, [alex, jo, amir])];
  await club.run(alex, openRound({ ...terms, id: roundId, name: 'Winter round', playerIds }));
  const windows = () => club.read((rows) => allWindowsOfRound(rows, roundId));
  const ids = idsOf(await windows());
  return {
    ...{ club, alex, jo, amir, playerIds, windows, ids, id: ids[0], closesAt: terms.closesAt },
    phoneOf: (coach) => TestPhone.of(club, coach),
    asAdmin: (work) => write(club.services, club.programId, work),
    scoreOf: (coach, id = ids[0]) => club.read((rows) => scoreOf(rows, id, coach.userId)),
    newsFor: async ({ userId }) =>
      (await club.read((rows) => rows.where('notifications', 'recipientId', userId)))
        .map(({ title }) => title)
        .filter((title) => !/is open for|ready to seal/.test(title)),
  };
}

const drafting = (id, band) =>
  editDraft(id, (sheet) => ({
    ...sheet,
    pillars: Object.fromEntries(defaultPillars.map(({ key }) => [key, band])),
  }));

describe('a round whose windows differ', () => {
  test('keeps its earliest deadline, and an extension passes over whoever has longer', async () => {
    const { club, alex, jo, id, ids, windows, closesAt, newsFor } = await openedRound();
    await club.run(alex, extendWindows([id], closesAt + 3 * DAY));
    expect(nextDeadline(await windows(), club.clock.time)).toBe(closesAt);
    expect(await newsFor(jo)).toEqual(['Ana’s evaluation was extended']);

    await club.run(alex, extendWindows(ids, closesAt + DAY));
    expect((await windows()).map((it) => (it.closesAt - closesAt) / DAY)).toEqual([3, 1, 1]);
    expect(await newsFor(jo)).toContain('Winter round was extended');
    expect(await newsFor(jo)).toHaveLength(2);
    expect(await newsFor(alex)).toEqual([]);
  });

  test('counts as done only what a coach has submitted', async () => {
    const { club, alex, jo, id, ids, closesAt, phoneOf } = await openedRound();
    await club.run(alex, extendWindows([id], closesAt + DAY));
    await club.run(jo, submitting(ids[1], [3]));
    club.clock.time = closesAt;
    const [job] = workloadOf((await phoneOf(jo)).rows, jo.userId, closesAt);
    expect(job).toMatchObject({
      duty: 'score',
      mine: { submitted: 1, asked: 3 },
      closesAt: closesAt + DAY,
    });
  });
});

describe('a score that was made blind', () => {
  test('counts when its extension reaches the server too late, after one notice', async () => {
    const { club, alex, jo, ids, closesAt, phoneOf, scoreOf } = await openedRound();
    const phone = await phoneOf(alex);
    await club.run(jo, inOneTap(ids.map((id) => submitting(id, [5], { comment: 'From Jo' }))));
    await phone.tap(extendWindows(ids, closesAt + 2 * DAY));
    club.clock.time = closesAt + DAY;
    await phone.tap(inOneTap(ids.map((id) => drafting(id, 2))));
    await phone.sync();
    expect(phone.engine.status.notices).toMatchObject([{ code: 'outOfDate' }]);
    expect(JSON.stringify(phone.replies)).not.toContain('From Jo');

    await phone.tap(submitComplete(ids));
    await phone.sync();
    expect(await scoreOf(alex)).toMatchObject({ submission: { late: true }, setAside: null });
    expect(phone.rows.all('staffScores')).toHaveLength(6);
  });

  test('can be corrected by a coach who has not heard of the close', async () => {
    const { club, alex, jo, id, phoneOf, scoreOf } = await openedRound();
    const phone = await phoneOf(jo);
    await club.run(alex, submitting(id, [3]));
    await club.run(alex, closeWindows([id]));
    for (const band of [1, 4]) {
      club.clock.time += 60_000;
      await phone.tap(submitting(id, [band]));
    }
    await phone.sync();
    expect(await scoreOf(jo)).toMatchObject({
      submission: { sheet: { pillars: { skills: 4 } }, late: true },
      setAside: null,
    });
    await expect(phone.tap(submitting(id, [5]))).rejects.toThrow('shown the other scores');
  });

  test('stops counting once its author asks to see the others', async () => {
    const { club, alex, jo, id, phoneOf, scoreOf, newsFor } = await openedRound();
    await club.run(jo, submitting(id, [5]));
    await club.run(alex, editDraft(id, markPillar('skills', 2)));
    await club.run(alex, closeWindows([id]));
    const [phone, tablet] = [await phoneOf(alex), await phoneOf(alex)];
    expect(phone.rows.all('staffScores')).toHaveLength(1);

    await phone.tap(revealScores([id]));
    await phone.sync();
    expect(phone.rows.all('staffScores')).toHaveLength(2);
    await tablet.tap(submitting(id, [5]));
    await tablet.sync();
    expect(await scoreOf(alex)).toMatchObject({
      submission: null,
      setAside: { reason: 'afterReveal' },
    });
    expect(await newsFor(alex)).toEqual([expect.stringContaining('do not count')]);
  });

  test('is no agreement on its own, where others were asked', async () => {
    const { club, alex, jo, id } = await openedRound();
    const concern = () =>
      club.read((rows) => concernOf(reviewOf(rows, rows.get('windows', id), alex.userId)));
    await club.run(jo, submitting(id, [3]));
    expect(await concern()).toBe('Only Jo Marsh submitted');
    await club.run(alex, submitting(id, [4]));
    expect(await concern()).toBeUndefined();
  });

  test('can still be read by its author after the round is cancelled', async () => {
    const { club, alex, jo, amir, id, ids, phoneOf, newsFor } = await openedRound();
    const phone = await phoneOf(jo);
    await phone.tap(submitting(id, [4]));
    await club.run(alex, cancelWindows(ids));
    await phone.sync();
    expect(workingSheet(scoreOf(phone.rows, id, jo.userId)).pillars.skills).toBe(4);
    expect(await newsFor(amir)).toEqual(['Winter round was cancelled']);
  });
});

test('of two rounds opened at once both leads hear, scores copy across, and only one can go', async () => {
  const club = await openClub();
  const [alex, jo] = [club.admin, await club.addCoach('Jo Marsh')];
  const playerIds = [await club.addPlayer('Ana'), await club.addPlayer('Bea')];
  const [alexs, jos] = [await TestPhone.of(club, alex), await TestPhone.of(club, jo)];
  const open = async (phone, raters, name) => {
    const id = randomUUID();
    await phone.tap(openRound({ ...termsFor(club, raters), id, name, playerIds }));
    return idsOf(allWindowsOfRound(phone.rows, id));
  };
  const [kept, spare] = [
    await open(alexs, [alex, jo], 'Kept'),
    await open(jos, [jo, alex], 'Spare'),
  ];
  await jos.tap(submitting(spare[0], [4], { comment: 'Quick' }));
  await jos.tap(editDraft(spare[1], markPillar('skills', 2)));
  await alexs.tap(submitting(kept[0], [3]));
  for (const phone of [alexs, jos, alexs]) await phone.sync();
  const overlaps = ({ rows }) =>
    rows
      .all('notifications')
      .map(({ title }) => title)
      .filter((it) => it.includes('overlaps'));
  expect(overlaps(alexs)).toEqual([expect.stringMatching(/^Kept overlaps one that Jo Marsh/)]);
  expect(overlaps(jos)).toEqual([expect.stringMatching(/^Spare overlaps one that Alex Reid/)]);

  await jos.tap(editDraft(kept[1], markPillar('mindset', 5)));
  await jos.tap(cancelWindows(spare));
  await jos.tap(copyScoresInto(kept));
  expect(await jos.engine.record(copyScoresInto(kept))).toMatchObject({ changed: false });
  await alexs.tap(cancelWindows([kept[0]]));
  for (const phone of [jos, alexs]) await phone.sync();

  expect(alexs.engine.status.notices).toMatchObject([{ code: 'outOfDate' }]);
  const [ana, bea] = await club.read((rows) => kept.map((id) => scoreOf(rows, id, jo.userId)));
  expect(ana.submission.sheet).toMatchObject({ comment: 'Quick', pillars: { skills: 4 } });
  expect([bea.submission, bea.draft.sheet.pillars]).toEqual([null, { skills: 2, mindset: 5 }]);
});

describe('the lead', () => {
  test('hears once of a take-over, which a published evaluation refuses', async () => {
    const { club, alex, jo, amir, id, ids, phoneOf, newsFor, windows } = await openedRound();
    await club.run(jo, takeOverWindows(ids));
    expect(await newsFor(alex)).toEqual(['Winter round: Jo Marsh has taken over as lead']);

    const stale = await phoneOf(amir);
    for (const step of [
      submitting(id, [3]),
      closeWindows([id]),
      sealingAsSeen(id),
      publishEvaluations([id]),
    ]) {
      await club.run(jo, step);
    }
    await stale.tap(takeOverWindows([id]));
    await stale.sync();
    expect(stale.engine.status.notices).toMatchObject([{ code: 'outOfDate' }]);
    expect((await windows())[0].leadCoachId).toBe(jo.userId);
  });

  test.each([
    ['is removed', (tx, { userId }) => removeAccount(tx, userId)],
    ['leaves the team', (tx, { userId }, teamId) => saveTeam(tx, teamId, { remove: [userId] })],
  ])('who %s is replaced, and the new one told', async (_, leave) => {
    const { club, alex, jo, amir, id, ids, asAdmin, newsFor, windows } = await openedRound();
    await club.run(jo, takeOverWindows(ids));
    await club.run(jo, submitting(id, [3]));
    await asAdmin((tx) => leave(tx, jo, club.teamId));

    const [scored, unscored] = await windows();
    expect(scored).toMatchObject({ leadCoachId: alex.userId, submittedBy: [jo.userId] });
    expect([scored.raterIds.length, unscored.raterIds]).toEqual([3, [alex.userId, amir.userId]]);
    expect(await newsFor(alex)).toContain('Winter round: you now lead in place of Jo Marsh');
  });

  test("of a moved player's unpublished seal is their new coach, who sees no staff score", async () => {
    const { club, alex, id, playerIds, asAdmin, newsFor, phoneOf } = await openedRound();
    const teamId = await club.addTeam('Seniors');
    const sam = await club.addCoach('Sam Price', [teamId]);
    for (const step of [submitting(id, [3]), closeWindows([id]), sealingAsSeen(id)])
      await club.run(alex, step);
    await asAdmin((tx) => movePlayers(tx, { playerIds: [playerIds[0]], teamId }));

    expect(await newsFor(sam)).toEqual(['Ana’s evaluation: you now lead in place of Alex Reid']);
    const phone = await phoneOf(sam);
    await phone.tap(publishEvaluations([id]));
    await phone.sync();
    expect(phone.rows.get('windows', id)).toMatchObject({ status: 'published', teamName: 'U18' });
    expect(phone.rows.all('staffScores')).toEqual([]);
  });

  test('of a seal that no longer asks to be published is replaced without a word', async () => {
    const { club, alex, id, playerIds, asAdmin, newsFor, windows } = await openedRound();
    const teamId = await club.addTeam('Seniors');
    const sam = await club.addCoach('Sam Price', [teamId]);
    for (const step of [submitting(id, [3]), closeWindows([id]), sealingAsSeen(id)])
      await club.run(alex, step);
    club.clock.time += 200 * DAY;
    await asAdmin((tx) => movePlayers(tx, { playerIds: [playerIds[0]], teamId }));
    expect([(await windows())[0].leadCoachId, await newsFor(sam)]).toEqual([sam.userId, []]);
  });

  test('from a second team gives way to the home team when the player stops playing there', async () => {
    const club = await openClub();
    const teamId = await club.addTeam('Seniors');
    const [sam, playerId, id] = [
      await club.addCoach('Sam Price', [teamId]),
      await club.addPlayer('Ana'),
      randomUUID(),
    ];
    const plays = (plays) =>
      write(club.services, club.programId, (tx) =>
        setAlsoPlaysFor(tx, { playerIds: [playerId], teamId, plays }),
      );
    await plays(true);
    await club.run(sam, openWindow({ ...termsFor(club, [sam]), id, playerId }));
    await plays(false);
    expect(await club.read((rows) => rows.get('windows', id))).toMatchObject({
      leadCoachId: club.admin.userId,
      raterIds: [club.admin.userId],
    });
  });
});

test("any new evaluation answers the player's request, until it is cancelled", async () => {
  const club = await openClub();
  const [id, playerId] = [randomUUID(), await club.addPlayer('Ana')];
  const phone = await TestPhone.of(club, club.admin);
  await addAsks(club, playerId, [], 'Please');
  const status = () => club.read((rows) => rows.all('requests')[0]?.status);
  await phone.tap(openWindow({ ...termsFor(club, [club.admin]), id, playerId }));
  await phone.sync();
  expect(await status()).toBe('scheduled');
  await club.run(club.admin, cancelWindows([id]));
  expect(await status()).toBe('pending');
});

test('a round is named as one in a sentence', () => {
  expect(['Mid-season', 'Winter round', 'The big review'].map(roundInWords)).toEqual([
    'the Mid-season round',
    'the Winter round',
    'the big review',
  ]);
});
