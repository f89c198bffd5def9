import type { TestClub, TestCoach } from '@gainline/api/testing/test-club';
import { recordScore } from '@gainline/shared/match/live-commands';
import type { Page } from '@playwright/test';
import { middayZone } from './support/coach-week';
import { centreOf, fingerOn, mouseOn, slide, swipe } from './support/dragging';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';
import { button, errorBeside, field } from './support/labelled';
import { restart } from './support/restart';
import { addEvent } from './support/schedule';

const midday = middayZone();
const london = { timezoneId: 'Europe/London' };
test.use(midday);

const localTime = (instant: number, zone = midday) =>
  new Date(instant).toLocaleString('sv', { timeZone: zone.timezoneId }).slice(0, 16);

/** Next month, whose middle is always on one page. */
const today = new Date();
const inNextMonth = (date: number) => new Date(today).setUTCMonth(today.getUTCMonth() + 1, date);
const nextMonth = (date: number) => localTime(inNextMonth(date)).slice(0, 10);

const training = (page: Page) => button(page, /^U18 training/);
const shownDays = (page: Page) => page.getByTestId(/^day-/);
const starts = (club: TestClub, zone = midday) =>
  club.read((rows) =>
    rows
      .all('events')
      .map(({ start }) => localTime(start, zone))
      .sort(),
  );

async function openView(
  phoneOf: (coach: TestCoach, path: string) => Promise<Page>,
  club: TestClub,
  view: string,
) {
  const page = await phoneOf(club.admin, '/calendar');
  await page.getByRole('tab', { name: view }).tap();
  return page;
}

for (const view of ['Month', 'Week']) {
  test(`a tap on empty space in the ${view} view creates an event on that day`, async ({
    club,
    phoneOf,
  }) => {
    const page = await openView(phoneOf, club, view);
    await expect(page.getByText('No events yet')).toBeVisible();
    await button(page, `Next ${view.toLowerCase()}`).tap();
    const day = shownDays(page).last();
    const date = (await day.getAttribute('data-testid'))?.slice(4);

    await day.tap();
    await expectAccessible(page);
    await button(page, 'Save event').tap();

    await expect(training(page)).toBeVisible();
    await expect.poll(() => starts(club)).toEqual([`${date} 18:00`]);
    await expectAccessible(page);
  });

  for (const [by, pointerOn] of Object.entries({ touch: fingerOn, mouse: mouseOn })) {
    test(`a long-press drag by ${by} moves an event in the ${view} view`, async ({
      club,
      phoneOf,
    }) => {
      const start = Date.now();
      await addEvent(club, { start });
      const page = await openView(phoneOf, club, view);
      // The drag must still work after another screen has covered this one.
      await training(page).tap();
      await button(page, 'Back').tap();
      const target = shownDays(page)
        .filter({ hasNot: button(page, /, today/) })
        .nth(4);
      const date = (await target.getAttribute('data-testid'))?.slice(4);
      const [from, to] = [await centreOf(training(page)), await centreOf(target)];

      const pointer = await pointerOn(page);
      await pointer.down(from);
      await expect(page.getByText('U18 training').locator('visible=true')).toHaveCount(2);
      await slide(pointer, from, to);
      await pointer.up();

      await expect.poll(() => starts(club)).toEqual([`${date} ${localTime(start).slice(11)}`]);
      await expect(page).toHaveURL('/calendar');
      await button(page, 'Undo').tap();
      await expect.poll(() => starts(club)).toEqual([localTime(start)]);
    });
  }
}

test('a full week scrolls under a swipe, and under an event held at its edge', async ({
  club,
  phoneOf,
}) => {
  const start = Date.now();
  await addEvent(club, { start });
  for (let n = 0; n < 10; n++) await addEvent(club, { start: start + 1, title: `Clinic ${n}` });
  const page = await openView(phoneOf, club, 'Week');
  const finger = await fingerOn(page);
  const before = await starts(club);

  await training(page).scrollIntoViewIfNeeded();
  const from = await centreOf(training(page));
  await finger.down(from);
  await expect(page.getByText('U18 training')).toHaveCount(2);
  const bottom = (await page.getByRole('main').boundingBox()) ?? { y: 0, height: 0 };
  await slide(finger, from, { x: from.x, y: bottom.y + bottom.height - 10 });
  await expect(button(page, /^Clinic 9/)).toBeInViewport({ ratio: 1 });
  await slide(finger, from, { x: from.x, y: 20 });
  await finger.up();

  await button(page, /^Clinic 9/).scrollIntoViewIfNeeded();
  const clinic = await centreOf(button(page, /^Clinic 5/));
  await swipe(finger, clinic, 250);
  await expect
    .poll(async () => (await centreOf(button(page, /^Clinic 5/))).y)
    .toBeGreaterThan(clinic.y);
  expect(await starts(club)).toEqual(before);
});

test('quick moves work from a long press and from the event, and wait out a lost signal', async ({
  club,
  phoneOf,
}) => {
  const start = inNextMonth(10);
  const time = localTime(start).slice(11);
  await addEvent(club, { start });
  const page = await phoneOf(club.admin, '/calendar');
  await button(page, 'Next month').tap();
  await page.getByTestId(`day-${nextMonth(10)}`).tap();

  const finger = await fingerOn(page);
  await finger.down(await centreOf(training(page)));
  await expect(page.getByText('U18 training')).toHaveCount(2);
  await finger.up();
  await button(page, '+1 day').tap();
  await expect.poll(() => starts(club)).toEqual([`${nextMonth(11)} ${time}`]);

  await page.getByTestId(`day-${nextMonth(11)}`).tap();
  await training(page).tap();
  await button(page, '+1 week').tap();
  await expect.poll(() => starts(club)).toEqual([`${nextMonth(18)} ${time}`]);
  await expectAccessible(page);

  await goOffline(page);
  await button(page, 'Pick a date').tap();
  await field(page, 'New date').fill('2040-07-04');
  await button(page, 'Move to this date').tap();
  await expect(page.getByTestId('toast')).toContainText('Moved to Wed 4 Jul');
  await restart(page);
  await expect(page.getByText(`Wed 4 Jul 2040, ${time}`)).toBeVisible();
  await goOnline(page);
  await expect.poll(() => starts(club)).toEqual([`2040-07-04 ${time}`]);
});

test('bad input is explained beside its field, and what was typed stays', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, '/event/new?day=2040-03-13');
  await page.getByRole('radio', { name: 'Match' }).tap();
  await field(page, 'Location').fill('Main pitch');
  await field(page, 'End').fill('17:00');
  await page.getByRole('checkbox', { name: 'Repeat weekly' }).tap();
  await field(page, 'Repeat weekly until').fill('2042-01-01');
  await button(page, 'Save event').tap();

  await expect(errorBeside(page, 'Opponent')).toHaveText('Enter the opponent.');
  await expect(errorBeside(page, 'End')).toHaveText('The end must be after the start.');
  await expect(errorBeside(page, 'Repeat weekly until')).toHaveText('Repeat for at most 52 weeks.');
  await expectAccessible(page);

  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await expect(field(page, 'Location')).toHaveValue('Main pitch');
  await button(page, 'Back').tap();
  await button(page, 'Discard').tap();
  await expect(page).not.toHaveURL(/event/);
  expect(await starts(club)).toEqual([]);
});

test("the browser's Back does not lose a half-typed event", async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin, '/calendar');
  await button(page, 'New event').tap();
  await field(page, 'Title').fill('Kit day');
  await page.goBack();
  await button(page, 'New event').tap();
  await button(page, 'Continue').tap();
  await button(page, 'Save event').tap();
  await expect(button(page, /^Kit day/)).toBeVisible();
});

test('a weekly repeat keeps its local time over a clock change, and changes from one event onward', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, '/event/new?day=2040-03-13', london);
  await page.getByRole('checkbox', { name: 'Repeat weekly' }).tap();
  await field(page, 'Repeat weekly until').fill('2040-03-27');
  await expect(page.getByText('Adds 3 events.')).toBeVisible();
  await button(page, 'Save event').tap();

  await expect
    .poll(() => starts(club, london))
    .toEqual(['2040-03-13 18:00', '2040-03-20 18:00', '2040-03-27 18:00']);

  const inOrder = () =>
    club.read((rows) => [...rows.all('events')].sort((a, b) => a.start - b.start));
  const onward = page.getByRole('radio', { name: 'This and 1 later' });
  await page.goto(`/event/${(await inOrder())[1]?.id}`);
  await button(page, 'Edit').tap();
  await onward.tap();
  await field(page, 'Start').fill('18:30');
  await button(page, 'Save changes').tap();
  await expect
    .poll(() => starts(club, london))
    .toEqual(['2040-03-13 18:00', '2040-03-20 18:30', '2040-03-27 18:30']);

  const deleted = async () => (await inOrder()).map((event) => event.deleted);
  await button(page, 'Delete event').tap();
  await onward.tap();
  await expectAccessible(page);
  await button(page, 'Yes, delete 2').tap();
  await expect.poll(deleted).toEqual([false, true, true]);
  await button(page, 'Undo').tap();
  await expect.poll(deleted).toEqual([false, false, false]);
});

test('a match is created, edited, cancelled and reinstated, and leads to Match Command', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, '/calendar');
  await button(page, 'New event').tap();
  await page.getByRole('radio', { name: 'Match' }).tap();
  await field(page, 'Opponent').fill('Oakmere');
  await page.getByRole('radio', { name: 'Away' }).tap();
  await field(page, 'Start').fill('14:00');
  await expect(field(page, 'End')).toHaveValue('15:00');
  await field(page, 'Meet at').fill('12:45');
  await field(page, 'Notes').fill('Bus from the clubhouse');
  await button(page, 'Save event').tap();
  await expect(button(page, /^U18 v Oakmere/)).toContainText('Away · Meet 12:45');

  await button(page, 'New event').tap();
  await expect(page.getByRole('radio', { name: 'Match' })).toBeChecked();
  await button(page, 'Back').tap();
  await button(page, /^U18 v Oakmere/).tap();

  await button(page, 'Edit').tap();
  await field(page, 'Opponent').fill('Saltcote');
  await button(page, 'Save changes').tap();
  await expect(page.getByRole('heading', { name: 'U18 v Saltcote' })).toBeVisible();
  await expect(page.getByText('Bus from the clubhouse')).toBeVisible();

  await button(page, 'Cancel event').tap();
  await button(page, 'Yes, cancel it').tap();
  await expect
    .poll(() => club.read((rows) => [...rows.all('events'), ...rows.all('matches')]))
    .toMatchObject([{ cancelled: true }, { opponent: 'Saltcote' }]);

  await button(page, 'Reinstate').tap();
  await button(page, 'Yes, reinstate it').tap();
  await button(page, 'Open match command').tap();
  await expect(page).toHaveURL(/\/match\//);
});

test('a match in play is moved or cancelled only after a question, and keeps its score', async ({
  club,
  phoneOf,
}) => {
  const id = await addEvent(club, { type: 'match', opponent: 'Oakmere', start: Date.now() });
  await club.run(club.admin, recordScore(id, 'try', 'us'));
  const page = await phoneOf(club.admin, `/event/${id}`);

  await button(page, 'Edit').tap();
  await field(page, 'Date').fill('2040-07-04');
  await expect(page.getByText('This match has kicked off')).toBeVisible();
  await button(page, 'Move it anyway').tap();
  await button(page, 'Cancel event').tap();
  await expect(page.getByRole('dialog')).toContainText('Cancel a match in play?');
  await button(page, 'Yes, cancel it').tap();
  await expect(button(page, 'Reinstate')).toBeVisible();
  await expect(button(page, 'Delete event')).toHaveCount(0);

  await page.goto('/');
  await button(page, /Open match command/).tap();
  await expect(page.getByTestId('score-us')).toHaveText('5');
});
