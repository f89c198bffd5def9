import { randomUUID } from 'node:crypto';
import {
  openWindowFor,
  sealingAsSeen,
  submitting,
  termsFor,
} from '@gainline/api/testing/evaluation-steps';
import { openClub } from '@gainline/api/testing/open-club';
import { progressOf, scoreOf, workingSheet } from '@gainline/shared/evaluation/my-score';
import { concernOf, reviewOf } from '@gainline/shared/evaluation/review';
import { ratingsOf, tallyByCoach, windowsOfRound } from '@gainline/shared/evaluation/round';
import {
  editDraft,
  submitComplete,
  submitScores,
} from '@gainline/shared/evaluation/score-commands';
import { NOT_OBSERVED } from '@gainline/shared/evaluation/score-sheet';
import { noChoices, publishEvaluations } from '@gainline/shared/evaluation/seal-commands';
import { markPillar, markSubAttribute } from '@gainline/shared/evaluation/sheet-edits';
import {
  cancelWindows,
  closeWindows,
  openRound,
  openWindow,
} from '@gainline/shared/evaluation/window-commands';
import { roundForm } from '@gainline/shared/evaluation/window-form';
import { workloadOf } from '@gainline/shared/evaluation/workload';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { expect, test } from 'vitest';
import { TestPhone } from './testing/test-phone';

async function twoCoaches() {
  const club = await openClub();
  const [alex, jo] = [club.admin, await club.addCoach('Jo Marsh')];
  const id = await openWindowFor(club, 'Noor Haddad', [alex, jo]);
  const phone = await TestPhone.of(club, alex);
  const window = () => phone.rows.get('windows', id)!;
  const review = () => reviewOf(phone.rows, window(), alex.userId);
  const stage = () => progressOf(phone.rows, window(), alex.userId).stage;
  return { club, alex, jo, id, phone, window, review, stage };
}

test('six taps made before any is stored all hold, and survive a restart', async () => {
  const { alex, id, phone, stage } = await twoCoaches();
  expect(stage()).toBe('untouched');
  await Promise.all(defaultPillars.map(({ key }) => phone.tap(editDraft(id, markPillar(key, 4)))));
  await phone.restart();

  const { pillars } = workingSheet(scoreOf(phone.rows, id, alex.userId));
  expect(Object.values(pillars)).toEqual([4, 4, 4, 4, 4, 4]);
  expect(stage()).toBe('complete');
});

test('a sub-attribute never sets its pillar, and an unfinished sheet cannot be submitted', async () => {
  const { id, phone, stage } = await twoCoaches();
  await phone.tap(editDraft(id, markSubAttribute('tackle', 5)));
  expect(stage()).toBe('started');
  await expect(phone.tap(submitScores(id))).rejects.toThrow('Pick a band for Skills');
});

test('an edit after submitting does not count until it is submitted too', async () => {
  const { id, phone, stage, review } = await twoCoaches();
  await phone.tap(submitting(id, [3]));
  await phone.tap(editDraft(id, markPillar('skills', 5)));
  expect([stage(), review().pillars[0]?.defaultBand]).toEqual(['edited', 3]);

  await phone.tap(submitScores(id));
  expect([stage(), review().pillars[0]?.defaultBand]).toEqual(['submitted', 5]);
  expect(await phone.engine.record(submitScores(id))).toEqual({ saved: true, changed: false });
});

test('a round leaves out a player who has an open window, and submits only what is complete', async () => {
  const { club, alex, jo, phone, window } = await twoCoaches();
  const { playerId } = window();
  const playerIds = [playerId, await club.addPlayer('Zac Rees'), await club.addPlayer('Ben Ashby')];
  const [roundId, terms] = [randomUUID(), termsFor(club, [alex, jo])];
  await phone.sync();
  await expect(phone.tap(openWindow({ id: randomUUID(), playerId, ...terms }))).rejects.toThrow(
    'already has an open evaluation',
  );
  await phone.tap(openRound({ id: roundId, name: 'Winter', playerIds, ...terms }));
  expect(phone.engine.status.pending).toBe(2);

  const round = () => windowsOfRound(phone.rows, roundId);
  expect(round().map((each) => each.playerId)).toEqual([playerIds[2], playerIds[1]]);
  const [ben = '', zac = ''] = round().map(({ id }) => id);
  for (const { key } of defaultPillars) {
    await phone.tap(editDraft(ben, markPillar(key, key === 'skills' ? NOT_OBSERVED : 3)));
  }
  await phone.tap(editDraft(zac, markPillar('skills', 3)));
  await phone.tap(submitComplete([ben, zac]));
  expect(tallyByCoach(round()).map(({ submitted }) => submitted)).toEqual([1, 0]);
  expect(ratingsOf(phone.rows, round())).toHaveLength(5);

  await expect(phone.tap(cancelWindows([ben]))).rejects.toThrow('cannot be cancelled');
  await phone.tap(cancelWindows([zac]));
  expect(round()).toHaveLength(1);
});

test('a review names scores that have not arrived, then gaps and pillars that nobody saw', async () => {
  const { club, jo, id, phone, review } = await twoCoaches();
  await phone.tap(submitting(id, [3, 2, NOT_OBSERVED, 3]));
  expect(review().unsubmittedIds).toEqual([jo.userId]);
  expect(concernOf(review())).toBe('Nobody observed Athleticism');

  await club.run(jo, submitting(id, [4, 4, NOT_OBSERVED, NOT_OBSERVED, 3]));
  await phone.sync();
  await phone.tap(closeWindows([id]));
  expect(review().awaitedIds).toEqual([jo.userId]);
  expect(concernOf(review())).toBe('Scores not on this device yet');

  await phone.sync();
  expect(review().pillars.map(({ defaultBand }) => defaultBand)).toEqual([4, 3, null, 3, 3, 3]);
  expect(concernOf(review())).toBe('Staff differ on Game sense');
  await expect(phone.tap(sealingAsSeen(id))).rejects.toThrow('final band for Athleticism');
  await phone.tap(sealingAsSeen(id, { ...noChoices, overrides: { athleticism: 2 } }));
  expect(Object.values(phone.rows.get('seals', id)!.finalBands)).toEqual([4, 3, 2, 3, 3, 3]);
});

test('an evaluation asks its lead to score, wait, seal and publish in turn', async () => {
  const { club, alex, jo, id, phone } = await twoCoaches();
  const duties = () =>
    [alex, jo].map(({ userId }) => workloadOf(phone.rows, userId, club.clock.now())[0]?.duty);
  const seen = [duties()];
  const steps = [submitting(id, [3]), closeWindows([id]), sealingAsSeen(id)];
  for (const step of [...steps, publishEvaluations([id])]) {
    await phone.tap(step);
    seen.push(duties());
  }
  expect(seen).toEqual([
    ['score', 'score'],
    ['wait', 'score'],
    ['seal', 'score'],
    ['publish', 'done'],
    ['done', 'done'],
  ]);
});

test('the form for a round puts a closing time in the past beside its day', () => {
  const someone = randomUUID();
  const staff = { leadCoachId: someone, raterIds: [someone], playerIds: [someone] };
  const form = { ...staff, name: 'Winter', day: '2027-01-05', time: '21:00' };
  expect(roundForm(Date.UTC(2027, 0, 9)).safeParse(form).error?.issues).toMatchObject([
    { path: ['day'], message: 'Choose a closing time in the future.' },
  ]);
});
