import { openRound, proposeGoal } from './support/coach-week';
import { expect, expectAccessible, test } from './support/fixtures';

const bell = (page) => page.getByRole('button', { name: /^Notifications/ });
const unread = (page) => page.getByRole('button', { name: /New$/ });

/** Headless Chromium refuses every notification, so this takes the place of its API. */
async function standInForAlerts(page) {
  await page.addInitScript(() => {
    window.alerts = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = 'granted');
      constructor(_, { body }) {
        window.alerts.push(Object.assign(this, { body }));
      }
      close() {}
    };
  });
  await page.reload();
}

test('the list fills without permission, opens its targets and keeps what was read', async ({
  club,
  phoneOf,
}) => {
  const players = [await club.addPlayer('Noor Haddad'), await club.addPlayer('Tom Reilly')];
  const page = await phoneOf(await club.addCoach('Jo Marsh'), '/notifications');
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await expectAccessible(page);

  await openRound(club, players);
  await proposeGoal(club, players[1]);
  await expect(unread(page)).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: /Tom Reilly proposed a goal/ }).tap();
  await expect(page).toHaveURL(`/players/${players[1]}?tab=goals`);

  await page.getByRole('tab', { name: 'Home' }).tap();
  await expect(bell(page)).toHaveAccessibleName(/1 unread/);
  await bell(page).tap();
  await page.getByRole('button', { name: 'Mark all as read' }).tap();
  await expect(unread(page)).toHaveCount(0);
  await page.goto('/');
  await expect(bell(page)).toHaveAccessibleName('Notifications');
});

test('an alert is raised for the topics left on, and a click on it opens its target', async ({
  club,
  phoneOf,
}) => {
  const tom = await club.addPlayer('Tom Reilly');
  const page = await phoneOf(await club.addCoach('Jo Marsh'));
  await standInForAlerts(page);
  await page.goto('/settings');
  await page.getByRole('switch', { name: /Evaluations/ }).tap();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Turn on alerts' }).tap();
  await expect(page.getByRole('button', { name: 'Turn on alerts' })).toBeHidden();

  await openRound(club, [tom]);
  await proposeGoal(club, tom);
  await expect
    .poll(() => page.evaluate(() => window.alerts.map(({ body }) => body)))
    .toEqual(['Tom Reilly proposed a goal']);
  await page.evaluate(() => window.alerts[0].onclick());
  await expect(page).toHaveURL(`/players/${tom}?tab=goals`);
});
