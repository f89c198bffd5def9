import { openWindowFor } from '@gainline/api/testing/evaluation-steps';
import { openClub } from '@gainline/api/testing/open-club';
import { editDraft } from '@gainline/shared/evaluation/score-commands';
import { OVERALL, writeComments } from '@gainline/shared/evaluation/sheet-edits';
import { TestPhone } from './testing/test-phone';
import { expect, test } from 'vitest';
import { foldComments, typeComment } from './typed-comments';

async function twoDevices() {
  const club = await openClub();
  const id = await openWindowFor(club, 'Noor Haddad', [club.admin]);
  const phone = await TestPhone.of(club, club.admin);
  const tablet = await TestPhone.of(club, club.admin);
  const syncBoth = async () => {
    for (const device of [tablet, phone, tablet]) await device.sync();
    club.clock.time += 1000;
  };
  return {
    phone,
    syncBoth,
    type: (text: string) => typeComment(phone.engine, id, OVERALL, text),
    fold: (meanwhile?: () => Promise<void>) =>
      foldComments(phone.engine, id, (command) => phone.tap(command).then(meanwhile)),
    writeOnTablet: async (text: string) => {
      await tablet.tap(editDraft(id, writeComments({ [OVERALL]: text })));
      await syncBoth();
    },
    told: () =>
      JSON.stringify(
        [phone, tablet].map(({ engine, rows }) => [engine.status.notices, rows.all('conflicts')]),
      ),
    comment: () => tablet.rows.all('staffScores')[0]?.draft?.sheet.comment,
  };
}

test('a comment that arrives during typing is not replaced in silence, even across a restart', async () => {
  const { phone, type, fold, writeOnTablet, syncBoth, told, comment } = await twoDevices();
  await type('Quick');
  await writeOnTablet('From the tablet');
  await type('Quick hands');
  await phone.restart();
  await fold();
  await syncBoth();
  expect(comment()).toBe('Quick hands');
  expect(told()).toContain('From the tablet');
});

test('editing a comment that is on screen, and typing on through a pause, loses nothing', async () => {
  const { type, fold, writeOnTablet, syncBoth, told, comment } = await twoDevices();
  await writeOnTablet('Quick');
  await type('Quick hands');
  await fold(() => type('Quick hands and feet'));
  await fold();
  await syncBoth();
  expect(comment()).toBe('Quick hands and feet');
  expect(told()).not.toContain('Quick');
});
