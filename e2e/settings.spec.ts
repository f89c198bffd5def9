import { write } from '@gainline/api/ledger/ledger';
import type { TestClub } from '@gainline/api/testing/test-club';
import { addTestMatch } from '@gainline/api/testing/test-match';
import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  failSyncs,
  givePassword,
  goOffline,
  goOnline,
  PASSWORD,
  signIn,
  test,
} from './support/fixtures';
import { button, field } from './support/labelled';
import { restart } from './support/restart';

const actionsIn = (club: TestClub) => () => club.read((rows) => rows.all('matchActions'));

async function scoreTry(page: Page): Promise<void> {
  await button(page, 'Try for us').tap();
  await expect(page.getByTestId('queue-badge')).toContainText('1 queued');
}

async function signOut(page: Page): Promise<void> {
  await button(page, /Sign out/).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(button(page, 'Sign in')).toBeVisible();
}

test.describe('while the server cannot be reached', () => {
  test.use({ serviceWorkers: 'block' });

  test('waiting work is listed in plain words, and Retry sends it', async ({ club, phoneOf }) => {
    const match = await addTestMatch(club);
    const page = await phoneOf(club.admin, `/match/${match.id}`);
    const mendAndTap = await failSyncs(page);
    await scoreTry(page);
    await restart(page, '/settings');
    await expect(page.getByText('1 waiting to sync')).toBeVisible();
    await expect(page.getByText(/^Try, .+, v Oakmere$/)).toBeVisible();
    await expectAccessible(page);

    await mendAndTap(button(page, 'Retry now'));
    await expect(page.getByText('Nothing waiting to sync')).toBeVisible();
    expect(await actionsIn(club)()).toHaveLength(1);
  });
});

test("unsent work outlasts sign-out, and is never the next coach's to see or send", async ({
  club,
  phoneOf,
}) => {
  const [match, jo] = [await addTestMatch(club), await club.addCoach('Jo Marsh')];
  await givePassword(club, jo);
  const page = await phoneOf(club.admin, `/match/${match.id}`);
  await goOffline(page);
  await scoreTry(page);
  await restart(page, '/settings');
  await button(page, /Sign out/).tap();
  await expect(page.getByText('1 not sent yet')).toBeVisible();
  await button(page, 'Sign out anyway').tap();
  await expect(button(page, 'Sign in')).toBeVisible();

  await goOnline(page);
  await signIn(page, jo.email);
  await expect(page).not.toHaveURL(/sign-in/);
  await page.goto('/settings');
  await expect(page.getByText('Last synced just now')).toBeVisible();
  await expect(page.getByText('Nothing waiting to sync')).toBeVisible();
  expect(await actionsIn(club)()).toEqual([]);

  await signOut(page);
  await signIn(page, club.admin.email);
  await expect.poll(actionsIn(club)).toHaveLength(1);
});

test('two tabs that each record an action offline send exactly two', async ({ club, phoneOf }) => {
  const path = `/match/${(await addTestMatch(club)).id}`;
  const first = await phoneOf(club.admin, path);
  const second = await first.context().newPage();
  await second.goto(path);
  await expect(second.getByTestId('score-us')).toHaveText('0');
  await goOffline(first);
  await scoreTry(first);
  await button(second, 'Penalty for Oakmere').tap();
  await expect(second.getByTestId('queue-badge')).toContainText('2 queued');

  await goOnline(first);
  for (const tab of [first, second])
    await expect(tab.getByTestId('queue-badge')).toContainText('All synced');
  expect(await actionsIn(club)()).toHaveLength(2);
});

test('a refusal shows where the coach is, and can be resent once its cause is mended', async ({
  club,
  phoneOf,
}) => {
  const jo = await club.addCoach('Jo Marsh');
  const match = await addTestMatch(club);
  const page = await phoneOf(jo, `/match/${match.id}`);
  const staffTeam = (coachIds) =>
    write(club.services, club.programId, async (tx) => {
      const team = await tx.read((rows) => rows.get('teams', club.teamId));
      tx.put({ table: 'teams', row: { ...team, coachIds } });
    });
  await goOffline(page);
  await scoreTry(page);
  await button(page, 'Penalty for us').tap();
  await expect(page.getByTestId('queue-badge')).toContainText('2 queued');
  await staffTeam([club.admin.userId]);
  await goOnline(page);

  await expect(page.getByText(/^Not accepted: You do not coach/).last()).toBeVisible();
  await button(page, 'Review').tap();
  await staffTeam([club.admin.userId, jo.userId]);
  await button(page, /^Dismiss Penalty, .+, v Oakmere/).tap();
  await expectAccessible(page);
  await button(page, /^Resend Try/).tap();
  await expect.poll(actionsIn(club)).toMatchObject([{ type: 'try' }]);
  await expect(page.getByText(/^Not accepted/i).locator('visible=true')).toHaveCount(0);
});

test('a coach changes their password, and signs in with the new one', async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin);
  await button(page, 'Settings').tap();
  await button(page, /Change password/).tap();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('another long password');
  await button(page, 'Save password').tap();
  await expect(page.getByText('This is not your current password.')).toBeVisible();
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save password').tap();
  await expect(page.getByText(/^Password changed/)).toBeVisible();

  await signOut(page);
  await signIn(page, club.admin.email, 'another long password');
  await expect(page).not.toHaveURL(/sign-in/);
});
