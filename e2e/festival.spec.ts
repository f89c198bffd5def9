import { join } from 'node:path';
import { recordClock, recordScore } from '@gainline/shared/match/live-commands';
import { HOUR, middayZone } from './support/coach-week';
import { misfitText } from './support/fit';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/labelled';
import { addEvent } from './support/schedule';

const { SCREENSHOTS } = process.env;
const DAY = 24 * HOUR;

const ages = ['U7', 'U8', 'U9', 'U10', 'U11', 'U12', 'U13', 'U14', 'U15', 'U16'];
const rivals = ['Oakmere', 'Old Wexfordians'];

test('a 13-team club’s festival day reads on a small phone and on a laptop', async ({
  club,
  phoneOf,
}) => {
  const noon = new Date().setMinutes(0, 0, 0);
  const games: string[] = [];
  for (const [index, name] of [...ages, 'Seniors', 'Women', 'U18'].entries()) {
    const teamId = name === 'U18' ? club.teamId : await club.addTeam(name, [club.admin]);
    for (const [game, opponent] of rivals.entries()) {
      const match = { teamId, type: 'match', title: `${name} v ${opponent}`, opponent } as const;
      games.push(await addEvent(club, { ...match, start: noon + (3 * game - 2) * HOUR }));
    }
    for (const week of [-1, 0, 1]) {
      const start = noon + (7 * week - 2 - (index % 4)) * DAY + 6 * HOUR;
      await addEvent(club, { teamId, title: `${name} training`, start });
    }
  }
  await addEvent(club, { type: 'event', title: 'Quiz night', start: noon + 6 * DAY });
  const [won, live] = [games[2]!, games[4]!];
  for (const id of [won, live]) await club.run(club.admin, recordScore(id, 'try', 'us'));
  await club.run(club.admin, recordClock(won, 'end'));

  const page = await phoneOf(club.admin, '/calendar', middayZone());
  const agenda = page.getByTestId('agenda').getByRole('button', { name: / v / });
  await expect(agenda).toHaveCount(26);
  await expect(button(page, /today, 26 events/)).toBeVisible();
  await expect(agenda.filter({ hasText: 'U8 v Oakmere' })).toContainText('Won 5–0');

  for (const view of ['Week', 'Month']) {
    await page.getByRole('tab', { name: view }).tap();
    for (const viewport of [
      { width: 1280, height: 800 },
      { width: 360, height: 640 },
    ]) {
      await page.setViewportSize(viewport);
      await expectAccessible(page);
      // Only a laptop's month cuts titles short, and its agenda shows them whole.
      const previews = view === 'Month' && viewport.width > 360 ? '[data-testid^="day-"]' : 'none';
      expect(await page.evaluate(misfitText, previews)).toEqual([]);
      if (!SCREENSHOTS) continue;
      await page.screenshot({ path: join(SCREENSHOTS, `festival-${view}-${viewport.width}.png`) });
    }
  }
  await expect(page.getByTestId(/^day-/).last()).toBeInViewport({ ratio: 1 });

  await button(page, 'Showing All teams').tap();
  await page.getByRole('radio', { name: 'U9' }).tap();
  await expect(agenda).toHaveText([/U9 v Oakmere.*Live/, /U9 v Old Wexfordians/]);

  await agenda.first().tap();
  await button(page, '+1 day').tap();
  await expect(page.getByRole('dialog')).toContainText('Move a match in play?');
  await button(page, 'Leave it').tap();
  expect(await club.read((rows) => rows.get('events', live)?.start)).toBe(noon - 2 * HOUR);

  await page.goto('/');
  await button(page, /^U8 v Oakmere.*Won 5–0/).tap();
  await expect(page).toHaveURL(`/match/${won}/summary`);
});
