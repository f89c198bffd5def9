import {
  addSharedPlayer,
  evaluate,
  noor,
  publish,
  setSharing,
  takeMailedCode,
} from '@gainline/api/pathway/testing/pathway-club';
import type { TestClub } from '@gainline/api/testing/test-club';
import { editPlayer } from '@gainline/shared/people/player-commands';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/labelled';

const heading = (page: Page, name: string): Locator => page.getByRole('heading', { name });

async function enterEmailAndCode(page: Page, club: TestClub): Promise<void> {
  await page.goto('/');
  await button(page, 'Are you a player?').tap();
  await expect(heading(page, 'Player sign-in')).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(noor.email);
  await button(page, 'Send code').tap();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await takeMailedCode(club));
  await button(page, 'Continue').tap();
}

async function enterDob(page: Page, dob: string): Promise<void> {
  await page.getByLabel('Date of birth').fill(dob);
  await button(page, 'Open my pathway').tap();
}

async function signInAsNoor(page: Page, club: TestClub): Promise<Page> {
  await enterEmailAndCode(page, club);
  await enterDob(page, noor.dob);
  await expect(heading(page, 'Noor Haddad')).toBeVisible();
  return page;
}

test('acceptance 9: e-mail, code and date of birth open the published evaluations only', async ({
  club,
  newDevice,
}) => {
  const { id } = await addSharedPlayer(club);
  await publish(club, await evaluate(club, id, 'You run the line with calm.'));
  await evaluate(club, id, 'Not for your eyes yet.');
  const page = await newDevice();

  await enterEmailAndCode(page, club);
  await enterDob(page, '2001-05-18');
  await expect(page.getByRole('alert')).toContainText('Those details did not match');
  await expectAccessible(page);

  await enterDob(page, noor.dob);
  await expect(heading(page, 'My Pathway')).toBeVisible();
  await expect(page.getByText('You run the line with calm.')).toBeVisible();
  await expect(page.getByText('Not for your eyes yet.')).toHaveCount(0);
  for (const name of ['Evaluations', 'Schedule', 'Goals', 'Matches', 'Tests']) {
    await page.getByRole('tab', { name }).tap();
    await expectAccessible(page);
  }
  const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect(stored).toContain('player');
  expect(stored).not.toMatch(/Noor|calm/i);
});

test("acceptance 10: a proposed goal reaches the coach's open app unprompted", async ({
  club,
  newDevice,
  phoneOf,
}) => {
  await addSharedPlayer(club);
  const coach = await phoneOf(club.admin);
  await expect(coach.getByText('Nothing needs you today')).toBeVisible();

  const player = await signInAsNoor(await newDevice(), club);
  await player.getByRole('tab', { name: 'Goals' }).tap();
  await button(player, 'Propose goal').tap();
  await player.getByRole('textbox', { name: 'Your goal' }).fill('Kick off both feet');
  await expectAccessible(player);
  await button(player, 'Send').tap();
  await expect(heading(player, 'Waiting for your coach')).toBeVisible();

  await expect(coach.getByTestId('agenda-70')).toContainText('Noor Haddad');
  await button(coach, 'Notifications, 1 unread').tap();
  await expect(coach.getByRole('button', { name: /Noor Haddad/ })).toBeVisible();
});

test('acceptance 11: with sharing turned off, My Pathway shows "Not shared"', async ({
  club,
  newDevice,
  phoneOf,
}) => {
  const { id } = await addSharedPlayer(club);
  await publish(club, await evaluate(club, id, 'You run the line with calm.'));
  const player = await signInAsNoor(await newDevice(), club);

  const coach = await phoneOf(club.admin, `/players/${id}?tab=details`);
  await coach.getByRole('switch', { name: /pathway/i }).tap();
  await expect(heading(player, 'Not shared')).toBeVisible();
  await expect(player.getByText(/Noor|with calm/)).toHaveCount(0);
  await player.goto('/pathway/notifications');
  await expect(heading(player, 'Not shared')).toBeVisible();
  await expectAccessible(player);

  await setSharing(club, id, noor.email);
  await expect(player.getByRole('button', { name: /published a new evaluation/ })).toBeVisible();
});

test('a player is told of a publication, and their take survives a lost reply', async ({
  club,
  newDevice,
}) => {
  const { id } = await addSharedPlayer(club);
  const page = await signInAsNoor(await newDevice(), club);
  await expect(heading(page, 'No evaluations yet')).toBeVisible();
  await publish(club, await evaluate(club, id, 'You run the line with calm.'));
  await button(page, 'Notifications, 1 unread').tap();
  await expectAccessible(page);
  await page.getByRole('button', { name: /published a new evaluation/ }).tap();

  await button(page, 'Add my take').tap();
  const field = page.getByRole('textbox', { name: 'Your take' });
  await field.fill('a'.repeat(1001));
  await button(page, 'Send').tap();
  await expect(page.getByText('Use at most 1000 characters.')).toBeVisible();

  await field.fill('That is fair.');
  await page.route('**/takes', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Send').tap();
  await expect(page.getByText(/is not answering/)).toBeVisible();
  await expect(field).toHaveValue('That is fair.');
  await button(page, 'Send').tap();
  await expect(field).toBeHidden();
  expect(await club.read((rows) => rows.all('takes'))).toMatchObject([{ text: 'That is fair.' }]);
  await page.goto('/pathway');
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('a request keeps its note while offline, and a player can sign out', async ({
  club,
  newDevice,
}) => {
  await addSharedPlayer(club);
  const page = await signInAsNoor(await newDevice(), club);
  await button(page, 'Ask for evaluation').tap();
  await page.getByRole('textbox', { name: 'Note' }).fill('My kicking, please');
  await page.context().setOffline(true);
  await button(page, 'Send').tap();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Send').tap();
  await expect(button(page, 'Evaluation requested')).toBeDisabled();
  expect(await club.read((rows) => rows.all('requests'))).toMatchObject([
    { note: 'My kicking, please' },
  ]);

  await button(page, 'Settings').tap();
  await expectAccessible(page);
  await button(page, 'Sign out').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(heading(page, 'Player sign-in')).toBeVisible();
  await expect.poll(async () => (await page.request.get('/api/pathway')).status()).toBe(401);
});

test('a change of e-mail signs the player out at once', async ({ club, newDevice }) => {
  const { id } = await addSharedPlayer(club);
  const page = await signInAsNoor(await newDevice(), club);
  await club.run(club.admin, (context) => {
    const player = context.rows.get('players', id)!;
    return editPlayer(player, { ...player, email: 'other@example.org' })(context);
  });
  await expect(heading(page, 'Player sign-in')).toBeVisible();
});
