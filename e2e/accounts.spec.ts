import { addSharedPlayer, noor, takeMailedCode } from '@gainline/api/pathway/testing/pathway-club';
import { startMailServer } from '@gainline/api/testing/mail-server';
import { writing } from '@gainline/shared/protocol/command';
import { cancelEvent, createEvent } from '@gainline/shared/schedule/event-commands';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, PASSWORD, test } from './support/fixtures';
import { button } from './support/labelled';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });

test('a coach is invited by mail at a corrected address, and later resets their own password', async ({
  club,
  phoneOf,
  newDevice,
}) => {
  const { SMTP_URL, inbox, close } = await startMailServer();
  club.services.settings.smtpUrl = SMTP_URL;
  const linkIn = async (index: number) => {
    await expect.poll(() => inbox.length).toBeGreaterThan(index);
    return /http\S+/.exec(inbox[index]!.raw)![0];
  };
  const choose = async (page: Page, link: string, password: string) => {
    await page.goto(link);
    await field(page, 'Password').fill(password);
    await button(page, 'Save and sign in').tap();
    await expect(button(page, 'Settings')).toBeVisible();
  };

  const admin = await phoneOf(club.admin, '/admin');
  await button(admin, 'Issue account').tap();
  await field(admin, 'Name').fill('Jo Mash');
  await field(admin, 'E-mail').fill('oj@example.org');
  await admin.getByRole('checkbox', { name: 'U18' }).tap();
  await button(admin, 'Create link').tap();
  await expect(admin.getByText('Mailed to Jo Mash.')).toBeVisible();
  await button(admin, 'Done').tap();
  await button(admin, /^Jo Mash/).tap();
  await button(admin, 'Edit name or e-mail').tap();
  await field(admin, 'Name').fill('Jo Marsh');
  await field(admin, 'E-mail').fill('jo@example.org');
  await expectAccessible(admin);
  await button(admin, 'Save account').tap();
  await expect(admin.getByText('Mailed to Jo Marsh.')).toBeVisible();

  const jo = await newDevice();
  await jo.goto(await linkIn(0));
  await expect(jo.getByRole('heading', { name: 'Link no longer works' })).toBeVisible();
  await expectAccessible(jo);
  await choose(jo, await linkIn(1), PASSWORD);

  const laptop = await newDevice();
  await laptop.goto('/');
  await field(laptop, 'E-mail').fill('jo@example.org');
  await button(laptop, 'Forgot password').tap();
  await button(laptop, 'Send link').tap();
  await expect(laptop.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await choose(laptop, await linkIn(2), 'another long password');
  expect(inbox.flatMap(({ to }) => to)).toEqual([
    'oj@example.org',
    'jo@example.org',
    'jo@example.org',
  ]);
  await close();
});

test('an admin renames the program and moves a whole team, until they are an admin no more', async ({
  club,
  phoneOf,
}) => {
  const teamId = await club.addTeam('U10', [club.admin]);
  await club.addTeam('U9');
  for (const name of ['Kit Rao', 'Mere Hall']) await club.addPlayer(name, { teamId });
  await club.addPlayer('Noor Haddad');
  const jo = await club.addCoach('Jo Marsh');
  const setRole = (role: string) =>
    club.call('PUT', `/api/admin/accounts/${jo.userId}/role`, club.admin.token, { role });
  await setRole('admin');

  const page = await phoneOf(jo, '/admin?tab=program');
  await button(page, /^Name and time zone/).tap();
  await field(page, 'Program name').fill('Kilbride RFC');
  await club.call('PATCH', '/api/admin/program', club.admin.token, { timeZone: 'Europe/Dublin' });
  await button(page, 'Save program').tap();
  await expect(page.getByText('Kilbride RFC · Europe/Dublin')).toBeVisible();

  await page.getByRole('tab', { name: 'Players' }).tap();
  await page.getByLabel('Search players').fill('u10');
  await button(page, 'Select all 2').tap();
  await button(page, 'Move 2 players').tap();
  await expect(page.getByRole('radio', { name: /^U\d/ })).toHaveText(['U9', 'U10', 'U18']);

  await setRole('coach');
  await expect(page.getByText('For admins only')).toBeVisible();
});

test("a player's code step outlasts the app, and their open pathway keeps up", async ({
  club,
  newDevice,
}) => {
  const { id: playerId } = await addSharedPlayer(club);
  const [eventId, goalId, start] = [crypto.randomUUID(), crypto.randomUUID(), Date.now() + 9e8];
  const slot = { id: eventId, teamId: club.teamId, start, end: start + 3_600_000, location: null };
  await club.run(club.admin, createEvent({ ...slot, type: 'training', title: 'Rucks' }));
  const goal = { id: goalId, playerId, text: 'Kick off both feet', dueDate: null };
  await club.run(club.admin, writing({ table: 'goals', op: 'insert', payload: goal }));

  const page = await newDevice();
  await page.goto('/player-sign-in');
  await field(page, 'E-mail').fill(noor.email);
  await button(page, 'Send code').tap();
  await expect(field(page, '6-digit code')).toBeVisible();
  await page.goto('/');
  await field(page, '6-digit code').fill(await takeMailedCode(club));
  await button(page, 'Continue').tap();
  await page.getByLabel('Date of birth').fill(noor.dob);
  await button(page, 'Open my pathway').tap();

  await page.getByRole('tab', { name: 'Schedule' }).tap();
  await expect(page.getByText('Rucks')).toBeVisible();
  await club.run(
    club.admin,
    cancelEvent((await club.read((rows) => rows.get('events', eventId)))!),
  );
  await expect(page.getByText('Cancelled')).toBeVisible();

  await page.getByRole('tab', { name: 'Goals' }).tap();
  const achieved = { id: goalId, status: 'achieved' } as const;
  await club.run(club.admin, writing({ table: 'goals', op: 'update', payload: achieved }));
  await expect(page.getByText('Achieved')).toBeVisible();

  await page.getByRole('tab', { name: 'Tests' }).tap();
  const result = { id: crypto.randomUUID(), playerId, name: 'Broad jump', value: 210, unit: 'cm' };
  const payload = { ...result, date: new Date().toISOString().slice(0, 10) };
  await club.run(club.admin, writing({ table: 'testResults', op: 'insert', payload }));
  await expect(page.getByText('Broad jump').first()).toBeVisible();
});
