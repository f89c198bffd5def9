import { readFile } from 'node:fs/promises';
import { evaluate } from '@gainline/api/pathway/testing/pathway-club';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, PASSWORD, signIn, test } from './support/fixtures';
import { button } from './support/labelled';

// Admins work at a desk, so these flows click.
const laptop = { viewport: { width: 1280, height: 800 } };

async function takeLink(admin: Page): Promise<string> {
  const link = await admin.getByText(/choose-password/).innerText();
  await button(admin, 'Done').click();
  return link;
}

async function choosePassword(page: Page, link: string): Promise<void> {
  await page.goto(link);
  await page.getByRole('textbox', { name: /password/i }).fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Settings')).toBeVisible();
}

/** Picks an action on an account's sheet, and confirms it. */
async function actOn(admin: Page, name: string, action: string): Promise<void> {
  await admin.getByRole('button', { name }).click();
  await button(admin, action).click();
  await expect(button(admin, 'Cancel')).toBeVisible();
  await button(admin, action).click();
}

async function downloadBy(control: Locator): Promise<string> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return readFile(await download.path(), 'utf8');
}

test('an admin issues an account, resets its password and removes it', async ({
  club,
  phoneOf,
  newDevice,
}) => {
  const admin = await phoneOf(club.admin, '/', laptop);
  await button(admin, 'Settings').click();
  await button(admin, /^Program admin/).click();
  await expect(button(admin, 'Issue account')).toBeVisible();
  await expectAccessible(admin);
  await button(admin, 'Issue account').click();
  await admin.getByRole('textbox', { name: 'Name' }).fill('Jo Marsh');
  await admin.getByRole('textbox', { name: 'E-mail' }).fill('jo@example.org');
  await button(admin, 'Create link').click();
  await expect(admin.getByText('Choose at least one team.')).toBeVisible();
  await expectAccessible(admin);
  await admin.getByRole('checkbox', { name: 'U18' }).click();
  await button(admin, 'Create link').click();

  const jo = await newDevice();
  await choosePassword(jo, await takeLink(admin));
  await jo.goto('/admin');
  await expect(jo.getByText('For admins only')).toBeVisible();

  await admin.reload();
  await actOn(admin, 'Jo Marsh', 'Reset password');
  await choosePassword(jo, await takeLink(admin));

  await actOn(admin, 'Jo Marsh', 'Remove account');
  await expect(button(admin, /^Jo Marsh/)).toHaveCount(0);
  await signIn(jo, 'jo@example.org');
  await expect(jo.getByText(/No program/)).toBeVisible();

  await actOn(admin, 'Alex Reid', 'Remove account');
  await expect(admin.getByText(/This is the last admin/)).toBeVisible();
});

test("a player moved to a new team appears on its coach's phone", async ({ club, phoneOf }) => {
  const coach = await club.addCoach('Jo Marsh', [await club.addTeam('U15')]);
  await club.addPlayer('Noor Haddad');
  const jo = await phoneOf(coach, '/players');
  const admin = await phoneOf(club.admin, '/admin?tab=teams', laptop);

  await button(admin, 'Add team').click();
  await admin.getByRole('textbox', { name: 'Name' }).fill('Seniors');
  await admin.getByRole('checkbox', { name: 'Jo Marsh' }).click();
  await button(admin, 'Save team').click();
  await expect(button(admin, /^Seniors/)).toContainText('0 players · Jo Marsh');
  await expectAccessible(admin);

  await admin.getByRole('tab', { name: 'Players' }).click();
  await admin.getByRole('checkbox', { name: 'Noor Haddad' }).click();
  await expectAccessible(admin);
  await button(admin, 'Move 1 player').click();
  await admin.getByRole('radio', { name: 'Seniors' }).click();
  await button(admin, 'Move').click();
  await expect(admin.getByRole('heading', { name: 'Seniors' })).toBeVisible();
  await expect(jo.getByText('Noor Haddad')).toBeVisible();
});

test('an admin downloads evaluations and one record, and erases the player from phones', async ({
  club,
  phoneOf,
}) => {
  await evaluate(club, await club.addPlayer('Noor Haddad'), '=1+1');
  const jo = await phoneOf(await club.addCoach('Jo Marsh'), '/players');
  await expect(jo.getByText('Noor Haddad')).toBeVisible();
  const admin = await phoneOf(club.admin, '/admin?tab=program', laptop);

  expect(await downloadBy(button(admin, /^Download sealed evaluations/))).toContain(`"'=1+1"`);
  await expectAccessible(admin);
  await button(admin, /^Export or erase one player/).click();
  await button(admin, 'Export or erase Noor Haddad').click();
  expect(JSON.parse(await downloadBy(button(admin, /^Download their data/)))).toMatchObject({
    player: { name: 'Noor Haddad' },
    evaluations: [{ seal: { summary: '=1+1' } }],
  });

  await button(admin, /^Erase player/).click();
  await button(admin, 'Erase for good').click();
  await expect(admin.getByText('Type the word ERASE.')).toBeVisible();
  await admin.getByRole('textbox', { name: 'Type ERASE' }).fill('ERASE');
  await button(admin, 'Erase for good').click();
  await expect(admin.getByText('No players yet')).toBeVisible();
  await expect(jo.getByText('Noor Haddad')).toHaveCount(0);
  const stored = async () => JSON.stringify(await jo.context().storageState({ indexedDB: true }));
  await expect.poll(stored).not.toContain('Haddad');
  expect(await stored()).toContain('Jo Marsh');
});
