import { sendReminders } from '@gainline/api/notifications/reminders';
import { openRound, proposeGoal } from './support/coach-week';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/labelled';
import { addEvent } from './support/schedule';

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

test('a cancellation replaces its reminder, and a goal that is answered counts as read', async ({
  club,
  phoneOf,
}) => {
  const tom = await club.addPlayer('Tom Reilly');
  const page = await phoneOf(await club.addCoach('Jo Marsh'), '/notifications');
  const id = await addEvent(club, { start: Date.now() + 30 * 60_000 });
  await sendReminders(club.services, club.programId);
  await proposeGoal(club, tom);
  await expect(button(page, /starts within the hour/)).toBeVisible();
  await expect(unread(page)).toHaveCount(2);

  const colleague = await phoneOf(club.admin, `/event/${id}`);
  await button(colleague, 'Cancel event').tap();
  await button(colleague, 'Yes, cancel it').tap();
  await expect(button(page, /U18 training on .* is cancelled/)).toBeVisible();
  await expect(button(page, /starts within the hour/)).toHaveCount(0);

  await colleague.goto(`/players/${tom}?tab=goals`);
  await button(colleague, /^Accept/).tap();
  await expect(unread(page)).toHaveText([/is cancelled/]);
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
