import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { openClub } from '../testing/open-club';
import { runDueWork } from '../timers';
import { mailFolder, sendMail } from './mailer';

test('mail that is written to the data folder goes after an hour', async () => {
  const club = await openClub({ startAt: Date.now() });
  const { settings } = club.services;
  await sendMail(settings, { to: 'noor@example.org', subject: 'Your code', text: '123456' });

  const mailAfter = async (minutes) => {
    await club.clock.advance(minutes * 60_000);
    await runDueWork(club.services);
    return readdir(mailFolder(settings));
  };
  expect(await mailAfter(30)).toHaveLength(1);
  expect(await mailAfter(35)).toEqual([]);
});
