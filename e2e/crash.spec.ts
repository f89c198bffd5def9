import { createRequire } from 'node:module';
import { proposeGoal } from './support/coach-week';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';

const glyphs = createRequire(import.meta.url)('../mobile/assets/ionicons.json');

/** Runs in the page. Makes Settings fail to draw, by way of an icon that only it has. */
function breakSettings(glyph) {
  const draw = String.fromCodePoint;
  String.fromCodePoint = (...points) => {
    if (points[0] === glyph) throw new Error('A fault in Settings');
    return draw(...points);
  };
}

test('after a crash the coach goes back to Home, and unsent work still arrives', async ({
  club,
  phoneOf,
}) => {
  await proposeGoal(club, await club.addPlayer('Tom Reilly'));
  const page = await phoneOf(club.admin);
  await goOffline(page);
  await page.getByRole('button', { name: /^Notifications/ }).tap();
  await page.getByRole('button', { name: 'Mark all as read' }).tap();
  await page.goBack();

  await page.evaluate(breakSettings, glyphs['key-outline']);
  await page.getByRole('button', { name: 'Settings' }).tap();
  await expect(page.getByText('This screen hit a problem')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Carry on from Home' }).tap();
  await expect(page.getByText('Goal from Tom Reilly')).toBeVisible();

  await goOnline(page);
  await expect.poll(() => club.read((rows) => rows.all('notifications')[0].read)).toBe(true);
});

test('a link straight to a screen that crashes is no trap', async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin);
  await page.addInitScript(breakSettings, glyphs['key-outline']);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Carry on from Home' }).tap();
  await expect(page.getByText('Nothing needs you today')).toBeVisible();
});
