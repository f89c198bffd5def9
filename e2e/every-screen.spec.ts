import { join } from 'node:path';
import { issueLink } from '@gainline/api/accounts/one-time-links';
import { takeMailedCode } from '@gainline/api/pathway/testing/pathway-club';
import type { Page } from '@playwright/test';
import { addDemoClub, type Demo } from './support/demo';
import { misfitText } from './support/fit';
import { accessFaults, expect, test } from './support/fixtures';
import { button, field } from './support/labelled';

/** A folder for a picture of each screen at each size. Without it none is taken. */
const { SCREENSHOTS } = process.env;

const sizes = [
  { width: 1280, height: 800 },
  ...(SCREENSHOTS ? [{ width: 390, height: 844 }] : []),
  { width: 360, height: 640 },
];

/** A day of the month has room for only the start of each title. The week shows them whole. */
const PREVIEWS = '[data-testid^="day-"]';

/** An address, and then the buttons and pills to tap. Whatever each step shows is inspected. */
type Visit = [path: string, ...taps: (string | RegExp)[]];

let pictures = 0;

async function inspect(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByText(/^Loading/)).toHaveCount(0);
  for (const size of sizes) {
    await page.setViewportSize(size);
    await page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    });
    const faults = [...(await accessFaults(page)), ...(await page.evaluate(misfitText, PREVIEWS))];
    expect.soft(faults, `${name} at ${size.width} wide`).toEqual([]);
    if (!SCREENSHOTS) continue;
    const file = `${test.info().title.split(' ')[0]}-${String(pictures).padStart(3, '0')}.png`;
    await page.screenshot({ path: join(SCREENSHOTS, String(size.width), file) });
  }
  pictures++;
}

async function tour(page: Page, visits: Visit[]): Promise<void> {
  for (const [index, [path, ...taps]] of visits.entries()) {
    await page.goto(path);
    if (path !== visits[index - 1]?.[0]) await inspect(page, path);
    for (const name of taps) {
      const scope = page.getByRole('dialog').or(page.locator('body')).last();
      const named = (role: 'button' | 'tab') => scope.getByRole(role, { name, exact: true });
      await named('button').or(named('tab')).first().tap();
      if (name !== 'Close') await inspect(page, `${path}, after ${name}`);
    }
  }
}

const coachTours: Record<string, (demo: Demo) => Visit[]> = {
  planning: ({ trainingId, playedMatchId }) => [
    ['/', /^Notifications/, 'Settings', 'Change password', 'Close', 'Sign out'],
    ['/calendar', 'Week', 'New event'],
    [`/event/${playedMatchId}`, 'Edit'],
    [`/event/${trainingId}`, 'Pick a date', 'Cancel event', 'Close', 'Edit'],
    [`/event/${trainingId}`, 'Edit session', /^Edit block/, 'Close', /^Edit drill/],
    [`/session/${trainingId}`, 'Copy a previous session', 'Close', 'Use for later trainings'],
    [`/run-sheet/${trainingId}`, 'Note on a player', 'Close', 'Start again'],
    ['/no-such-page'],
  ],
  match: ({ liveMatch: { id }, playedMatchId }) => [
    [`/match/${id}`, 'Sub'],
    [`/match/${id}`, 'Clock', 'Correct the clock', 'Close', 'Clock', 'Fix a period'],
    [`/match/${id}`, 'More', 'Yellow card'],
    [`/match/${id}`, 'Share live link', 'Replace'],
    [`/match/${id}/timeline`, 'Add what was missed', 'Close', /^Sub/],
    [
      `/match/${id}/team-sheet`,
      /^1 Loosehead/,
      'Change shirt',
      'Close',
      'Share or print',
      'Close',
      'Squad',
      /^Match format/,
    ],
    [`/match/${playedMatchId}`, 'Match summary', 'Line-up'],
  ],
  players: ({ player, request, sealId }) => [
    ['/players', 'Add player', 'Close', 'Squad grid'],
    [
      `/players/${player.id}`,
      'Add note',
      'Close',
      'History',
      'Goals',
      'Add goal',
      'Close',
      'Tests',
      'Add test result',
    ],
    [`/players/${player.id}?tab=details`, 'Archive player'],
    [`/players/${request.playerId}?tab=goals`],
    [`/report/${sealId}`],
    ['/standard', 'Game sense'],
  ],
  evaluation: ({ open, closed, request, sealId, sealedRoundId }) => [
    ['/evaluate', 'New round'],
    ['/evaluation/new'],
    [`/evaluation/new?playerId=${request.playerId}`],
    [
      `/evaluation/${open.id}`,
      /^Details and comment/,
      /^Compare bands/,
      'Close',
      /^Evidence/,
      /^Show the last/,
    ],
    [`/round/${open.roundId}`, 'By player', 'Staff and options', /^Extend/],
    [`/round/${closed.roundId}`, 'Staff agreement', 'Players', /^Seal \d+ agreed/, 'Write'],
    [`/round/${sealedRoundId}`, /^Make goals/, /^Choose another step/],
    [`/round/${sealedRoundId}/reports`],
    [`/evaluation/${closed.id}`, /final band/, 'Close', 'Seal evaluation'],
    [`/evaluation/${sealId}`, /^Reply/],
  ],
  squad: ({ registerId, stoodDownId, player }) => [
    [`/register/${registerId}`, 'Availability'],
    [`/players/${stoodDownId}?tab=season`, 'Update', 'Close', 'Set status'],
    [`/players/season?team=${player.teamId}`, 'Totals'],
    [`/testing?team=${player.teamId}`, /^Yo-Yo/],
    ['/admin/season'],
  ],
  admin: () => [
    ['/admin', 'Issue account', 'Close', /^Jo Marsh/, 'Remove account'],
    ['/admin?tab=teams', 'Add team', 'Close', 'Program', /^Import squad/],
    ['/admin?tab=players', /^Export or erase/, /^Erase player/],
    ['/admin/standard', 'Band labels'],
  ],
};

test.slow();

for (const [topic, visitsIn] of Object.entries(coachTours)) {
  test(`${topic} screens are accessible and fit`, async ({ club, phoneOf }) => {
    const demo = await addDemoClub(club);
    const page = await phoneOf(demo.admin);
    await expect(button(page, 'Open match command')).toBeVisible();
    await tour(page, visitsIn(demo));
  });
}

test('guest and player screens are accessible and fit', async ({ club, newDevice }) => {
  const { liveMatch, player, sealId } = await addDemoClub(club);
  const page = await newDevice();
  await tour(page, [
    [`/live/${liveMatch.liveSlug}`],
    [await issueLink(club.services, null), 'Create program'],
    [await issueLink(club.services, club.admin.userId)],
    ['/choose-password?token=used'],
    ['/invite'],
    ['/sign-in', 'Are you a player?'],
  ]);

  await page.getByRole('textbox', { name: 'E-mail' }).fill(player.email!);
  await button(page, 'Send code').tap();
  await field(page, '6-digit code').fill(await takeMailedCode(club));
  await inspect(page, 'the code');
  await button(page, 'Continue').tap();
  await field(page, 'Date of birth').fill(player.dob);
  await inspect(page, 'the date of birth');
  await button(page, 'Open my pathway').tap();
  await expect(page.getByRole('heading', { name: player.name })).toBeVisible();

  await tour(page, [
    ['/pathway', 'Ask for evaluation', 'Close', 'Schedule', 'Matches', 'Tests'],
    ['/pathway?tab=goals', 'Propose goal', 'Close', /^Notifications/, 'Settings'],
    [`/pathway/evaluation/${sealId}`, 'Add my take'],
  ]);
});
