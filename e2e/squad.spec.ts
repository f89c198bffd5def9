import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addSharedPlayer, noor, takeMailedCode } from '@gainline/api/pathway/testing/pathway-club';
import { addMatch } from '@gainline/api/testing/stock-club';
import type { TestClub } from '@gainline/api/testing/test-club';
import { addTestResult } from '@gainline/shared/fitness/test-commands';
import { recordClock, recordScore } from '@gainline/shared/match/live-commands';
import { pickPlayer } from '@gainline/shared/match/setup-commands';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';
import { button, field, press } from './support/labelled';

const DAY = 86_400_000;

const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name, exact: true });
const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

async function addSquad(club: TestClub): Promise<string[]> {
  const ids = [];
  for (let number = 1; number <= 30; number++) ids.push(await club.addPlayer(`Player ${number}`));
  return ids;
}

async function addEvent(club: TestClub, type: 'match' | 'training', days: number): Promise<string> {
  const [id, start] = [randomUUID(), Date.now() + days * DAY];
  const slot = { start, end: start + 3_600_000, location: null, opponent: 'Thornby' };
  await club.run(
    club.admin,
    createEvent({ ...slot, id, teamId: club.teamId, type, title: 'Ours' }),
  );
  return id;
}

/** Gives a function that reads how many taps the page has had since. */
async function countTaps(page: Page): Promise<() => Promise<unknown>> {
  await page.evaluate("window.taps = 0; addEventListener('touchend', () => window.taps++, true)");
  return () => page.evaluate('window.taps');
}

test('30 players with 4 missing take 6 taps offline, beside a colleague’s register', async ({
  club,
  phoneOf,
}) => {
  await addSquad(club);
  const id = await addEvent(club, 'training', 0);
  const page = await phoneOf(club.admin, `/event/${id}`);
  await goOffline(page);
  const jo = await phoneOf(await club.addCoach('Jo Marsh'), `/register/${id}`);
  await press(jo, 'Player 1');

  const taps = await countTaps(page);
  await press(page, /^Register/, 'All here', ...[2, 3, 5, 8].map((it) => `Player ${it} Here`));
  await expect(shown(page, '26 here · 4 absent')).toBeVisible();
  expect(await taps()).toBe(6);
  await expectAccessible(page);

  await goOnline(page);
  for (const phone of [page, jo]) await expect(shown(phone, '25 here · 5 absent')).toBeVisible();
});

test('30 players by 4 tests take 120 fields and 5 taps offline', async ({ club, phoneOf }) => {
  test.slow();
  const [first = ''] = await addSquad(club);
  const earlier = { name: 'bronco', unit: 'secs', value: 310, date: '2024-09-01' };
  await club.run(club.admin, addTestResult(first, earlier));
  const page = await phoneOf(club.admin, '/players');
  await goOffline(page);

  const taps = await countTaps(page);
  await press(page, 'Testing', /^Bronco/);
  await expect(shown(page, '5:10 on 1 Sep 2024')).toBeVisible();
  await page.keyboard.type('455\n');
  await expect(page.getByRole('alert')).toContainText('Not saved. Enter minutes and seconds');
  await field(page, 'Bronco, Player 1').clear();

  const typed = { Bronco: '4:55', 'Yo-Yo IR1': '16.4', '40 m sprint': '5,3', 'Broad jump': '210' };
  for (const [name, result] of Object.entries(typed)) {
    if (name !== 'Bronco') await tab(page, name).tap();
    await expect(field(page, `${name}, Player 1`)).toBeFocused();
    // The last is left in its field, and leaving the list must save it.
    await page.keyboard.type(Array(30).fill(result).join('\n'));
    await expect(shown(page, '29 of 30 entered')).toBeVisible();
  }
  expect(await taps()).toBe(5);
  await expectAccessible(page);

  await press(page, 'Back', /^Player 1 /);
  await tab(page, 'Tests').tap();
  await expect(page.getByRole('img', { name: 'Bronco over time: 5:10, 4:55' })).toBeVisible();
  await expect(button(page, /^4:55.*−15 s · better/)).toBeVisible();
  await press(page, /^16\.4 \(1240 m\)/, 'Remove result');
  await goOnline(page);
  await expect
    .poll(() => club.read((rows) => rows.all('testResults').filter((it) => !it.removed).length))
    .toBe(120);
});

test('a head injury and a red card keep both players out of the next team, offline', async ({
  club,
  phoneOf,
}) => {
  const [matchId, nextId] = [await addMatch(club), await addEvent(club, 'match', 6)];
  for (const [name, role] of [
    ['Kai Rees', 'starter'],
    ['Sam Stone', 'starter'],
    ['Tom Reilly', 'bench'],
  ] as const) {
    await club.run(club.admin, pickPlayer(matchId, await club.addPlayer(name), role));
  }
  await club.run(club.admin, recordClock(matchId, 'start'));
  const page = await phoneOf(club.admin, `/match/${matchId}`);
  await goOffline(page);

  await press(page, 'Sub');
  await press(page.getByRole('dialog'), /Kai Rees/, 'Head', /Tom Reilly/);
  await expect(page.getByTestId('toast')).toContainText('Kai Rees is stood down');
  await press(page, 'More', 'Red card');
  await press(page.getByRole('dialog'), /Sam Stone/);
  await press(page, 'Clock', 'End match');
  await press(page.getByRole('dialog', { name: 'End the match?' }), 'End match');
  await press(page, 'Suspend', 'Save status');
  await expect(button(page, 'Suspend')).toHaveCount(0);

  await page.goto(`/match/${nextId}/team-sheet`);
  await press(page, /^Copy last match/);
  await expect(
    shown(page, 'Left out: Kai Rees (stood down), Sam Stone (suspended).'),
  ).toBeVisible();
  await tab(page, 'Squad').tap();
  await press(page, 'Start Kai Rees');
  await expect(page.getByTestId('toast')).toContainText('cannot play until they have been cleared');
  await press(page, 'Start Sam Stone');
  await expect(page.getByRole('dialog')).toContainText('Sam Stone is suspended.');
  await press(page, 'Pick anyway');
  await expect(shown(page, '1 of 15 starting · 1 on the bench')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/players');
  await press(page, /^Kai Rees.*Stood down/, 'See dates');
  await expect(shown(page, 'Earliest return')).toBeVisible();
  await press(page, 'Update', 'Entered by mistake', 'Withdraw');
  await expect(button(page, /^Stood down.*Withdrawn by Alex Reid/)).toBeVisible();
});

test('a player answers from their Schedule, and the team sheet shows it', async ({
  club,
  phoneOf,
  newDevice,
}) => {
  await addSharedPlayer(club);
  const id = await addEvent(club, 'match', 3);
  const coach = await phoneOf(club.admin, `/match/${id}/team-sheet`);
  await tab(coach, 'Squad').tap();

  const page = await newDevice();
  await page.goto('/player-sign-in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(noor.email);
  await press(page, 'Send code');
  await field(page, '6-digit code').fill(await takeMailedCode(club));
  await press(page, 'Continue');
  await field(page, 'Date of birth').fill(noor.dob);
  await press(page, 'Open my pathway');
  await tab(page, 'Schedule').tap();
  await page.getByRole('radio', { name: 'Out' }).tap();
  await expect(shown(coach, 'Said out')).toBeVisible();

  await coach.goto(`/register/${id}?tab=availability`);
  await coach.getByRole('radio', { name: 'In' }).tap();
  await expect(page.getByRole('radio', { name: 'In' })).toBeChecked();
});

test('a season sorts and exports offline, and keeps its totals once the next has started', async ({
  club,
  phoneOf,
}) => {
  await club.addTeam('U19', [club.admin]);
  const matchId = await addEvent(club, 'match', -2);
  const [kai, sam] = [await club.addPlayer('Kai Rees'), await club.addPlayer('Sam Stone')];
  for (const command of [
    pickPlayer(matchId, kai, 'starter'),
    pickPlayer(matchId, sam, 'starter'),
    recordScore(matchId, 'try', 'us', sam),
    recordClock(matchId, 'end'),
  ]) {
    await club.run(club.admin, command);
  }
  const page = await phoneOf(club.admin, '/players');
  await goOffline(page);
  const topLine = async () => {
    const lines = await button(page, /: Appearances/).all();
    const tops = await Promise.all(lines.map(async (line) => (await line.boundingBox())!.y));
    return lines[tops.indexOf(Math.min(...tops))]?.getAttribute('aria-label');
  };

  await press(page, 'Season');
  await expect(page.getByRole('img', { name: 'won' }).first()).toBeVisible();
  await tab(page, 'Totals').tap();
  await press(page, /^Pts/);
  await expect.poll(topLine).toMatch(/^Sam Stone: Appearances 1, Minutes 0, Tries 1, Points 5/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Export as CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('"U18","Sam Stone",1,0,1,5');

  await goOnline(page);
  await page.goto('/admin?tab=program');
  await press(page, /^Colour/);
  await page.getByRole('radio', { name: 'Navy' }).tap();
  await press(page, 'Save colour', /^Start a new season/);
  await field(page, 'Ending').fill('Last');
  await field(page, 'Starting').fill('Next');
  await press(page, 'Preview');
  await expect(page.getByRole('dialog')).toContainText('2 players from U18');
  await press(page, 'Start season');
  await expect(button(page, /^U19 2 players/)).toBeVisible();

  await page.goto(`/players/${sam}?tab=season`);
  await expect(page.getByRole('img', { name: 'Points 0' })).toBeVisible();
  await expect(page.locator('path[fill="#1B2A5B"]').filter({ visible: true })).toBeVisible();
  await press(page, 'Season: Next');
  await page.getByRole('radio', { name: 'Last' }).tap();
  await expect(page.getByRole('img', { name: 'Points 5' })).toBeVisible();
  await page.setViewportSize({ width: 360, height: 640 });
  for (const name of ['Progress', 'Tests'])
    await expect(tab(page, name)).toBeInViewport({ ratio: 1 });
});
