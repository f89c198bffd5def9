import { randomUUID } from 'node:crypto';
import { copyScoresInto } from '@gainline/shared/evaluation/copy-scores';
import { scoreOf } from '@gainline/shared/evaluation/my-score';
import {
  cancelWindows,
  closeWindows,
  revealScores,
} from '@gainline/shared/evaluation/window-commands';
import { writing } from '@gainline/shared/protocol/command';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, test } from 'vitest';
import { openWindowFor, submitting } from '../testing/evaluation-steps';
import { openClub } from '../testing/open-club';

/** Alex leads two windows on one player. Both coaches submitted in the first, which has closed. */
async function oneOfTwoClosed() {
  const club = await openClub();
  const [alex, jo] = [club.admin, await club.addCoach('Jo Marsh')];
  const [first, second] = [await openWindowFor(club, 'Noor Haddad', [alex, jo]), randomUUID()];
  const payload = { ...(await club.read((rows) => rows.get('windows', first))), id: second };
  await club.run(alex, writing({ table: 'windows', op: 'insert', payload }));
  await club.run(jo, submitting(first, [5], { comment: 'From Jo' }));
  await club.run(alex, submitting(first, [2]));
  club.clock.time += 60_000;
  await club.run(alex, closeWindows([first]));
  const [phone, tablet] = [await TestPhone.of(club, alex), await TestPhone.of(club, alex)];
  return {
    ...{ first, second, phone, tablet },
    heard: () => JSON.stringify(phone.replies),
    stored: () => club.read((rows) => scoreOf(rows, second, alex.userId)),
  };
}

test.each([
  ['has submitted there', (id) => submitting(id, [3])],
  ['has cancelled it', (id) => cancelWindows([id])],
])('a rater of an open duplicate gets no score until he %s', async (_, finish) => {
  const { second, phone, heard } = await oneOfTwoClosed();
  expect(heard()).not.toContain('From Jo');
  await phone.tap(finish(second));
  await phone.sync();
  expect(heard()).toContain('From Jo');
});

test('once shown the scores of one, a rater can bring to the other only what he submitted blind', async () => {
  const { first, second, phone, tablet, heard, stored } = await oneOfTwoClosed();
  await phone.tap(revealScores([first]));
  await phone.sync();
  expect(heard()).toContain('From Jo');
  await expect(phone.tap(submitting(second, [5]))).rejects.toThrow('shown the other scores');
  await tablet.tap(submitting(second, [5]));
  await tablet.sync();
  expect(await stored()).toMatchObject({ submission: null, setAside: { reason: 'afterReveal' } });

  await phone.sync();
  await phone.tap(cancelWindows([first]));
  await phone.tap(copyScoresInto([second]));
  await phone.sync();
  expect((await stored()).submission.sheet.pillars.skills).toBe(2);
});
