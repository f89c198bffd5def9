import { addTestMatch } from '@gainline/api/testing/test-match';
import { recordClock } from '@gainline/shared/match/live-commands';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';
import { button, press } from './support/labelled';
import { restart } from './support/restart';
import { doubleTap } from './support/tapping';

const NAMES =
  'Ellis Morgan,Kofi Boateng,Rory Quinn,Sione Taufa,Tom Reilly,Idris Pryce,Finn Walsh,Noor Haddad'.split(
    ',',
  );

const badge = (page) => page.getByTestId('queue-badge');

async function expectScore(page, us, them) {
  await expect(page.getByTestId('score-us')).toHaveText(String(us));
  await expect(page.getByTestId('score-them')).toHaveText(String(them));
}

/** Five start and three are on the bench. */
async function matchWithSheet(club, options = {}) {
  const playerIds = [];
  for (const name of NAMES) playerIds.push(await club.addPlayer(name));
  return addTestMatch(club, { playerIds, starters: 5, ...options });
}

test('acceptance 4: a try and a conversion make 7–0, and undoing the conversion 5–0', async ({
  club,
  phoneOf,
}) => {
  const match = await addTestMatch(club);
  const page = await phoneOf(club.admin, `/match/${match.id}`);
  await press(page, 'Start');
  await expectScore(page, 0, 0);
  await expect(button(page, 'Conversion for us')).toBeDisabled();

  await doubleTap(button(page, 'Try for us'));
  await expect(page.getByText('Conversion open for')).toBeVisible();
  await expect(button(page, 'Conversion for Oakmere')).toBeDisabled();
  await expectAccessible(page);
  await press(page, 'Conversion for us');
  await expectScore(page, 7, 0);
  await doubleTap(button(page, /^Undo Conversion/));
  await expectScore(page, 5, 0);
});

test('acceptance 5: three offline actions show as queued, and a resend leaves exactly three', async ({
  club,
  phoneOf,
}) => {
  const match = await addTestMatch(club);
  const page = await phoneOf(club.admin, `/match/${match.id}`);
  await expectScore(page, 0, 0);
  await goOffline(page);
  await press(page, 'Try for us', 'Conversion for us', 'Penalty for Oakmere');
  await expect(badge(page)).toContainText('3 queued');
  const stored = () => club.read((rows) => rows.where('matchActions', 'matchId', match.id));
  expect(await stored()).toHaveLength(0);

  const pushed = page.waitForResponse(
    async (reply) =>
      reply.url().endsWith('/api/sync') && (await reply.json()).verdicts.length === 3,
  );
  await goOnline(page);
  const request = (await pushed).request();
  await expect(badge(page)).toContainText('All synced');

  const { verdicts } = await (await page.request.fetch(request)).json();
  expect(verdicts.map(({ status }) => status)).toEqual(['duplicate', 'duplicate', 'duplicate']);
  expect(await stored()).toHaveLength(3);
  await expectScore(page, 7, 3);
});

test('every button is at least 64 pt, and scoring needs no scrolling at 360×640', async ({
  club,
  phoneOf,
}) => {
  const match = await matchWithSheet(club, { opponent: 'Old Wimbledonians Development XV' });
  await club.run(club.admin, recordClock(match.id, 'start'));
  const viewport = { width: 360, height: 640 };
  const page = await phoneOf(club.admin, `/match/${match.id}`, { viewport });
  await press(page, 'Try for us');

  const measure = async (scope) => {
    await expect(scope.getByRole('button').first()).toBeVisible();
    const boxes = await scope.getByRole('button').evaluateAll((buttons) =>
      buttons.map((each) => ({
        name: each.ariaLabel ?? each.textContent,
        ...each.getBoundingClientRect().toJSON(),
      })),
    );
    expect(boxes.filter(({ width, height }) => Math.min(width, height) < 64)).toEqual([]);
    return boxes;
  };
  const boxes = await measure(page);
  expect(boxes).toHaveLength(15);
  expect(boxes.filter(({ top, bottom }) => top < 0 || bottom > viewport.height)).toEqual([]);

  for (const path of [
    ['Sub'],
    ['Share live link'],
    ['Clock', 'Correct the clock'],
    ['More', 'Red card'],
  ]) {
    for (const name of path) {
      await press(page, name);
      await measure(page.getByRole('dialog'));
    }
    await press(page, 'Close');
  }
});

test('two offline phones, one reloaded midway, end with the same timeline', async ({
  club,
  phoneOf,
}) => {
  const match = await matchWithSheet(club);
  const a = await phoneOf(club.admin, `/match/${match.id}`);
  const b = await phoneOf(await club.addCoach('Jo Marsh'), `/match/${match.id}`);
  for (const page of [a, b]) {
    await expectScore(page, 0, 0);
    await goOffline(page);
  }
  const sub = async (page, on) => {
    await press(page, 'Sub', /^1 Ellis/, on);
    await expect(page.getByTestId('latest-play')).toContainText('for No. 1');
  };

  await press(a, 'Start');
  await Promise.all([press(a, 'Try for us'), press(b, 'Try for us')]);
  await press(b, 'Conversion for us');
  await sub(a, /^6 Idris/);
  await restart(a);
  await expect(badge(a)).toContainText('3 queued');
  await expect(a.getByTestId('match-phase').filter({ visible: true })).toHaveText('1st half');
  await expect(a.getByTestId('match-clock')).not.toHaveText('0:00');
  await sub(b, /^7 Finn/);
  await press(a, 'Penalty for Oakmere');
  await press(a, 'Clock', 'End match');
  await expect(a.getByRole('dialog', { name: 'End the match?' })).toBeVisible();
  await press(a, 'End match');

  for (const page of [a, b]) await goOnline(page);
  for (const page of [a, b]) {
    await expectScore(page, 7, 3);
    await press(page, 'Timeline');
    await expect(page.getByTestId('play')).toHaveCount(7);
  }
  expect(await b.getByTestId('play').allTextContents()).toEqual(
    await a.getByTestId('play').allTextContents(),
  );
  await expect(b.getByText('Does not count. The player coming off is not')).toBeVisible();
  await expectAccessible(b);
  await press(b, /^Count both/);
  await expect(a.getByRole('img', { name: 'U18 12' })).toBeVisible();
});

test('a copied team sheet, a card, a refused sub and a missed try reach the summary', async ({
  club,
  phoneOf,
}) => {
  await matchWithSheet(club, { opponent: 'Fenwick', start: Date.now() - 7 * 24 * 3_600_000 });
  const match = await addTestMatch(club);
  const page = await phoneOf(club.admin, `/match/${match.id}`);
  await press(page, 'Pick the team', 'Copy last match (Fenwick)', 'Start Noor Haddad');
  await expect(page.getByText('6 of 15 starting · 2 on the bench')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Done', 'Start', 'More', 'Yellow card', /^2 Kofi/);
  await expect(page.getByText(/No\. 2 · (10:00|9:\d\d)/)).toBeVisible();

  await press(page, 'More');
  await doubleTap(button(page, 'Red card'));
  await expect(page.getByTestId('latest-play')).toContainText('Yellow card');
  await press(page, /^7 Finn/);
  await press(page, 'Sub', /^1 Ellis/, /^7 Finn/);
  await expect(page.getByTestId('toast')).toContainText('sent off cannot come on again');
  await press(page, 'Close', 'Timeline', 'Add what was missed');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('30');
  await press(page, 'Add');
  await expect(page.getByText('The clock has only reached')).toBeVisible();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('0');
  await press(page, 'Add', /^Add conversion/, 'Back');
  await expectScore(page, 7, 0);

  await press(page, 'More', 'Minutes played');
  await expect(page.getByTestId('minutes-row').nth(1)).toContainText('Started · Yellow card');
});
