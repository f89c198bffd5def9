import { recordClock, recordScore } from '@gainline/shared/match/live-commands';
import { HOUR, middayZone, openRound, openWindow, proposeGoal } from './support/coach-week';
import {
  expect,
  expectAccessible,
  failSyncs,
  givePassword,
  signIn,
  test,
} from './support/fixtures';
import { addEvent } from './support/schedule';

const agenda = (page) => page.getByTestId(/^agenda-/);

test('acceptance 1: a training made from an empty Home ranks 60 within three hours', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, '/', middayZone());
  await expect(page.getByText('Nothing needs you today')).toBeVisible();
  await page.getByRole('button', { name: 'Create an event' }).tap();
  await page.getByRole('radio', { name: 'Training' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Lineout practice');
  await page.getByLabel('Start', { exact: true }).fill('14:30');
  await page.getByLabel('End', { exact: true }).fill('15:30');
  await page.getByRole('button', { name: 'Save event' }).tap();

  await expect(page.getByTestId('agenda-60')).toContainText('Lineout practice');
  await expect(page.getByTestId('agenda-60')).toContainText('14:30');
  await expect(page.getByText('Nothing needs you today')).toBeHidden();
});

test('a new club is told that nothing needs it, and what to do first', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin);
  await expect(page.getByText('Nothing needs you today')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Add your players/ }).tap();
  await expect(page).toHaveURL('/players');
});

test('Home ranks a full day, and each item opens its target', async ({ club, phoneOf }) => {
  const noor = await club.addPlayer('Noor Haddad');
  const tom = await club.addPlayer('Tom Reilly');
  await addEvent(club, { type: 'event', title: 'Parents’ evening', start: Date.now() + 7 * HOUR });
  await addEvent(club, {
    title: 'Senior training',
    location: 'Pitch 2',
    start: Date.now() + 2 * HOUR,
  });
  await proposeGoal(club, tom);
  const id = await openWindow(club, { playerId: noor });
  await club.run(club.admin, () => [
    [{ table: 'windows', op: 'update', payload: { id, change: 'close' } }],
  ]);
  await openRound(club, [noor, tom]);
  const match = await addEvent(club, {
    type: 'match',
    title: 'U18 v Oakmere',
    opponent: 'Oakmere',
    start: Date.now(),
  });
  await club.run(club.admin, recordScore(match, 'try', 'us'));

  const page = await phoneOf(club.admin, '/', middayZone());
  await expect(agenda(page)).toHaveText([
    /Score the Winter round0 of 2 done · closes today/,
    /Seal Noor Haddad/,
    /Goal from Tom ReillyProposed today/,
    /Senior trainingStarts in 2 hours · Pitch 2/,
    /Parents’ evening/,
  ]);
  await expect(page.getByTestId('live-match-card')).toBeVisible();
  await expectAccessible(page);

  await club.run(club.admin, recordClock(match, 'end'));
  await expect(page.getByTestId('live-match-card')).toBeHidden();
  for (const name of ['Players', 'Home']) await page.getByRole('tab', { name }).tap();
  await page.getByTestId('agenda-70').tap();
  await expect(page).toHaveURL(`/player/${tom}?tab=goals`);
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page).toHaveURL('/');
});

test('the ranking moves on with the clock', async ({ club, phoneOf }) => {
  await addEvent(club, { title: 'Training', start: Date.now() + 4 * HOUR });
  const page = await phoneOf(club.admin, '/', middayZone());
  await page.clock.install();
  await page.reload();
  await expect(page.getByTestId('agenda-40')).toBeVisible();

  club.services.now = () => Date.now() + 1.5 * HOUR;
  await page.clock.fastForward(1.5 * HOUR);
  await expect(page.getByTestId('agenda-60')).toContainText('Training');
});

test('a first sync that stalls shows its progress, and never an empty day', async ({
  club,
  newDevice,
}) => {
  await addEvent(club, { title: 'Training', start: Date.now() + HOUR });
  await givePassword(club, club.admin);
  const page = await newDevice({ serviceWorkers: 'block' });
  const mendAndTap = await failSyncs(page);
  await page.goto('/');
  await signIn(page, club.admin.email);
  await expect(page.getByText(/The download has paused/)).toBeVisible();
  await expect(page.getByText('Nothing needs you today')).toBeHidden();
  await expectAccessible(page);

  await mendAndTap(page.getByRole('button', { name: 'Try now' }));
  await expect(agenda(page)).toHaveCount(1);
  await expect(page.getByRole('progressbar', { name: 'Download' })).toBeHidden();
});

test('the tab bar stays at the bottom while a tab is on its way', async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin, '/', { serviceWorkers: 'block' });
  const tabBar = page.getByRole('tablist', { name: 'Sections' });
  const place = await tabBar.boundingBox();

  await page.route('**/later-routes-*.js', () => {});
  await page.goto('/calendar', { waitUntil: 'commit' });
  expect(await tabBar.boundingBox()).toEqual(place);
});
