import { randomUUID } from 'node:crypto';
import { write } from '@gainline/api/ledger/ledger';
import { runCommand } from '@gainline/api/sync/run-command';
import { addTestMatch } from '@gainline/api/testing/test-match';
import { formatPresets } from '@gainline/shared/match/format';
import { recordCard, recordClock } from '@gainline/shared/match/live-commands';
import { setMatchFormat } from '@gainline/shared/match/setup-commands';
import { writing } from '@gainline/shared/protocol/command';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';
import { button, field, press } from './support/labelled';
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

/** A festival is one day, so its test must not run across the phone's midnight. */
function zoneAtMidday() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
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
  await expect(page.getByText('Conversion open')).toBeVisible();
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

test('every button is at least 64 pt, and neither four cards nor naming a scorer needs scrolling at 360×640', async ({
  club,
  phoneOf,
}) => {
  const playerIds = [];
  for (let shirt = 1; shirt <= 17; shirt++)
    playerIds.push(await club.addPlayer(`Sam Shirt${shirt}`));
  const match = await addTestMatch(club, {
    playerIds,
    opponent: 'Old Wimbledonians Development XV',
  });
  await club.run(club.admin, recordClock(match.id, 'start'));
  for (const [index, type] of (
    ['yellowCard', 'yellowCard', 'redCard', 'redCard'] as const
  ).entries())
    await club.run(club.admin, recordCard(match.id, type, 'us', playerIds[index]));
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
  const expectAllInView = async (count) => {
    await expect(page.getByRole('button')).toHaveCount(count);
    const boxes = await measure(page);
    expect(boxes.filter(({ top, bottom }) => top < 0 || bottom > viewport.height)).toEqual([]);
  };
  await expectAllInView(27);
  await expectAccessible(page);
  await press(page, 'Skip');
  await expectAllInView(16);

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
  await press(b, 'Conversion for us', 'Skip');
  await press(a, 'Skip');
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
  await expectAccessible(b);
  await press(b, /Does not count$/);
  await expect(b.getByText('The player coming off is not in the lineup')).toBeVisible();
  await press(b, 'Close', /counted once$/, 'Count both');
  await expect(a.getByRole('img', { name: 'U18 12' })).toBeVisible();

  await press(a, /^Full time at/, 'Undo');
  await expect(a.getByRole('dialog')).toContainText('The match will be live');
  await press(a, 'Undo it', /^Full time at.*Undone$/, 'Redo');
  await expect(b.getByTestId('match-phase').last()).toHaveText('Full time');
});

test('a copied team sheet, a card, a refused sub and a missed try reach the summary', async ({
  club,
  phoneOf,
}) => {
  await matchWithSheet(club, { opponent: 'Fenwick', start: Date.now() - 7 * 24 * 3_600_000 });
  const match = await addTestMatch(club);
  const page = await phoneOf(club.admin, `/match/${match.id}`);
  await press(page, 'Pick the team', 'Copy last match (Fenwick)', /^6 Blindside flanker/);
  await press(page.getByRole('dialog'), /^Noor Haddad/);
  await expect(page.getByRole('dialog', { name: '7 Openside flanker' })).toBeVisible();
  await press(page, 'Close', 'Share or print');
  await expect(page.getByTestId('team-sheet-text')).toContainText('5 Tom');
  await press(page, 'Close');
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
  await press(page, 'Close', 'Sub', /^2 Kofi/, /^6 Idris/);
  await expect(page.getByRole('dialog', { name: 'Replace No. 2?' })).toBeVisible();
  await press(page, 'Replace', 'Timeline', 'Add what was missed');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('30');
  await press(page, 'Add');
  await expect(page.getByText('The clock has only reached')).toBeVisible();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('0');
  await press(page, 'Add', /^Try · Us/, /^3 Rory/, /^Try · 3/, 'Add conversion');
  await page.getByRole('tab', { name: 'Overview' }).tap();
  await expect(page.getByTestId('scorer')).toContainText('Rory Quinn1 try5 pts');
  await press(page, 'Back');
  await expectScore(page, 7, 0);

  await press(page, 'More', 'Minutes played');
  await expect(page.getByTestId('minutes-row').nth(1)).toContainText('Hooker · Yellow card');
});

test('five festival games with rolling subs take three taps between games', async ({
  club,
  phoneOf,
}) => {
  const match = await matchWithSheet(club, { starters: 6 });
  await club.run(club.admin, setMatchFormat(match.id, formatPresets.U8));
  const page = await phoneOf(club.admin, `/match/${match.id}`, { timezoneId: zoneAtMidday() });
  await press(page, 'Start');
  await expect(button(page, 'Penalty for us')).toHaveCount(0);

  for (const opponent of ['Fenwick', 'Ashdown', 'Redcliffe', 'Elmstead']) {
    await press(page, 'Try for us', /^3 Rory/, 'Sub');
    await expect(button(page, /^7 Finn Walsh, needs \d+ more min/)).toBeVisible();
    await press(page, /^1 Ellis/, /^2 Kofi/, /^7 Finn/, /^8 Noor/);
    await expect(page.getByTestId('latest-play')).toContainText('2 subs');
    await press(page, 'Clock', 'End match');
    await press(page.getByRole('dialog', { name: 'End the match?' }), 'End match');

    await press(page, 'Next game');
    await field(page, 'Opponent').fill(opponent);
    await press(page, 'Open the game', 'Start');
    await expect(page.getByRole('heading', { name: `U18 v ${opponent}` })).toBeVisible();
    await expectScore(page, 0, 0);
  }
});

test('a coach answers “Same try?” on Home, and enters a walkover with no signal', async ({
  club,
  phoneOf,
}) => {
  const kickOff = Date.now() - 600_000;
  const played = await addTestMatch(club, { start: kickOff });
  const colleague = await club.addCoach('Jo Marsh');
  for (const [index, coach] of [club.admin, colleague].entries()) {
    const payload = {
      id: randomUUID(),
      matchId: played.id,
      type: 'try',
      side: 'us',
      atSec: 0,
      deviceId: coach.userId,
      seenIds: [],
    };
    const tapper = { userId: coach.userId, stamp: kickOff + index * 180_000, newId: randomUUID };
    const command = writing({ table: 'matchActions', op: 'insert', payload });
    await write(club.services, club.programId, (tx) => runCommand(tx, tapper, command));
  }
  const unplayed = await addTestMatch(club, { opponent: 'Fenwick', start: kickOff - 86_400_000 });

  const page = await phoneOf(club.admin);
  await expect(page.getByRole('img', { name: 'U18 10' })).toBeVisible();
  await press(page, 'Answer');
  await expectAccessible(page);
  await press(page, 'Count once');
  await expect(page.getByRole('img', { name: 'U18 5' })).toBeVisible();
  await expect(page.getByText('Same try?')).toHaveCount(0);

  await page.goto(`/match/${unplayed.id}`);
  await goOffline(page);
  await press(page, 'More', 'Team sheet', /^Match format/);
  await field(page, 'Players a side').fill('7');
  await press(page, 'Save', 'Done');
  await expect(badge(page)).toContainText('Match details queued');
  await press(page, 'More', 'Enter the result');
  await field(page, 'Our points').fill('28');
  await field(page, 'Their points').fill('0');
  await page.getByRole('switch', { name: /^Walkover/ }).tap();
  await press(page, 'Save result');
  await expectScore(page, 28, 0);
});
