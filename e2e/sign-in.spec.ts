import { issueLink } from '@gainline/api/accounts/one-time-links';
import { removeAccount } from '@gainline/api/admin/remove-account';
import { write } from '@gainline/api/ledger/ledger';
import {
  expect,
  expectAccessible,
  givePassword,
  goOffline,
  PASSWORD,
  signIn,
  test,
} from './support/fixtures';
import { restart } from './support/restart';

const homeTab = (page) => page.getByRole('tab', { name: 'Home' });

test('the set-up link creates a program and signs its admin in, once', async ({
  club,
  newDevice,
}) => {
  const link = await issueLink(club.services, null);
  const setUp = async (email) => {
    const page = await newDevice();
    await page.goto(link);
    await page.getByRole('button', { name: 'Create program' }).tap();
    await expect(page.getByText('Enter the name of your program.')).toBeVisible();
    await expectAccessible(page);
    const answers = {
      'Program name': 'Valley RFC',
      'First team': 'Colts',
      'Your name': 'Bo Lane',
      'E-mail': email,
      Password: PASSWORD,
    };
    for (const [name, answer] of Object.entries(answers))
      await page.getByRole('textbox', { name }).fill(answer);
    await page.keyboard.press('Enter');
    return page;
  };

  await expect(homeTab(await setUp('bo@example.org'))).toBeVisible();
  const late = await newDevice();
  await late.goto(link);
  await expect(late.getByText(/It has been used or has expired/)).toBeVisible();
});

test('a new coach chooses a password through their link', async ({ club, newDevice }) => {
  const coach = await club.addCoach('Jo Marsh');
  const page = await newDevice();
  await page.goto(await issueLink(club.services, coach.userId));
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save and sign in' }).tap();
  await expect(homeTab(page)).toBeVisible();
});

test('sign-in tells wrong credentials, no program and offline apart', async ({
  club,
  newDevice,
}) => {
  const coach = await club.addCoach('Jo Marsh');
  await givePassword(club, coach);
  await write(club.services, club.programId, (tx) => removeAccount(tx, coach.userId));
  const page = await newDevice();
  await page.goto('/');

  await signIn(page, coach.email, 'not the password');
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await expectAccessible(page);
  await signIn(page, coach.email);
  await expect(page.getByText(/^No program/)).toBeVisible();
  await goOffline(page);
  await signIn(page, coach.email);
  await expect(page.getByText(/^Offline/)).toBeVisible();
});

test('a link opened while signed out leads on after signing in', async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin, '/standard');
  await expect(page).toHaveURL(/\/standard$/);
});

test('a cached session opens with no signal', async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin);
  await goOffline(page);
  await restart(page);
  await expect(page.getByText('Offline · you can keep working')).toBeVisible();
});
