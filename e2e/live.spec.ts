import { addTestMatch } from '@gainline/api/testing/test-match';
import { recordScore } from '@gainline/shared/match/live-commands';
import { writing } from '@gainline/shared/protocol/command';
import { expect, expectAccessible, test } from './support/fixtures';
import { press } from './support/labelled';

test('acceptance 12: a family sees a synced score within 5 s, until the link is replaced', async ({
  club,
  phoneOf,
  newDevice,
}) => {
  const match = await addTestMatch(club);
  const coach = await phoneOf(club.admin, `/match/${match.id}`);
  await press(coach, 'Share live link');
  await expect(coach.getByRole('img', { name: 'QR code of the live link' })).toBeVisible();
  const family = await newDevice();
  await family.goto(await coach.getByTestId('live-link').innerText());
  await expect(family.getByText('Not started')).toBeVisible();

  await press(coach, 'Close');
  await press(coach, 'Try for us');
  await expect(coach.getByTestId('score-us')).toHaveText('5');
  await expect(coach.getByTestId('queue-badge')).toContainText('All synced');
  await expect(family.locator('#us')).toHaveText('5', { timeout: 5000 });
  await expect(family.getByRole('timer')).not.toHaveText(
    await family.getByRole('timer').innerText(),
  );
  await expect(family.getByRole('listitem')).toContainText('Try · U18');
  expect(await family.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual([
    'loaded',
    'loaded',
  ]);
  await expectAccessible(family);

  await press(coach, 'Share live link', 'Replace', 'Replace link');
  await expect(family.getByRole('heading', { name: 'This link is not live' })).toBeVisible();
});

test('a page whose socket drops during a try rejoins, and an older broadcast changes nothing', async ({
  club,
  newDevice,
}) => {
  const match = await addTestMatch(club);
  const family = await newDevice();
  const reports = [];
  let line;
  let cut = false;
  await family.routeWebSocket(/socket\.io/, (socket) => {
    if (cut) return socket.close();
    line = socket;
    socket.connectToServer().onMessage((message) => {
      if (message.includes('"report"')) reports.push(message);
      socket.send(message);
    });
  });
  await family.goto(`/live/${match.slug}`);
  await expect.poll(() => reports.length).toBe(1);

  cut = true;
  await line.close();
  await expect(family.getByText('Reconnecting')).toBeVisible();
  await club.run(club.admin, recordScore(match.id, 'try', 'us'));
  cut = false;
  await expect(family.locator('#us')).toHaveText('5');

  line.send(reports[0]);
  await expect(family.getByRole('timer')).not.toHaveText(
    await family.getByRole('timer').innerText(),
  );
  await expect(family.locator('#us')).toHaveText('5');
  await expect(family.getByText('Reconnecting')).toBeHidden();
});

test('a page opened before the link has synced shows the match by itself', async ({
  club,
  newDevice,
}) => {
  const liveSlug = 'ab'.repeat(16);
  const family = await newDevice();
  await family.goto(`/live/${liveSlug}`);
  await expect(family.getByRole('heading', { name: 'This link is not live' })).toBeVisible();
  const { id } = await addTestMatch(club);
  await club.run(
    club.admin,
    writing({ table: 'matches', op: 'update', payload: { id, liveSlug } }),
  );
  await expect(family.getByRole('heading', { name: 'U18 v Oakmere' })).toBeVisible();
});
