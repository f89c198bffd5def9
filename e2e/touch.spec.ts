import { openWindowFor } from '@gainline/api/testing/evaluation-steps';
import { middayZone } from './support/coach-week';
import { centreOf, fingerOn, swipe } from './support/dragging';
import { expect, test } from './support/fixtures';
import { button } from './support/labelled';
import { addEvent } from './support/schedule';
import { band } from './support/scoring';
import { doubleTap, tapQuickly } from './support/tapping';

test('a finger acts once however long it rests, and not at all when it scrolls', async ({
  club,
  phoneOf,
}) => {
  const windowId = await openWindowFor(club, 'Noor Haddad', [club.admin]);
  const page = await phoneOf(club.admin, `/evaluation/${windowId}`);
  const finger = await fingerOn(page);

  const details = button(page, 'Details and comment: Skills');
  await details.tap();
  await expect(details).toHaveAttribute('aria-expanded', 'true');

  await finger.down(await centreOf(details));
  await page.waitForTimeout(400);
  await finger.up();
  await expect(details).toHaveAttribute('aria-expanded', 'false');

  await swipe(finger, await centreOf(band(page, 'Athleticism', 2)), -100);
  await band(page, 'Athleticism', 4).tap({ trial: true });
  await band(page, 'Game sense', 4).tap();
  await expect(band(page, 'Game sense', 4)).toBeChecked();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(1);
});

test('a tapped button dims for a moment', async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin, '/standard');
  const pill = page.getByRole('tab', { name: 'Skills' });
  await pill.evaluate((element) =>
    element.addEventListener('click', () => {
      element.dataset.opacityAtTap = getComputedStyle(element).opacity;
    }),
  );
  await pill.tap();
  await expect(pill).toHaveAttribute('data-opacity-at-tap', '0.65');
  await expect(pill).toHaveCSS('opacity', '1');
});

test('a double tap acts once, and not on the screen or sheet that it opens', async ({
  club,
  phoneOf,
}) => {
  const start = Date.now() + 600_000;
  const id = await addEvent(club, { start });
  const page = await phoneOf(club.admin, '/calendar', middayZone());
  const daysMoved = async () => {
    const event = await club.services.db
      .selectFrom('events')
      .select('start')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return Math.round((event.start - start) / 86_400_000);
  };

  await doubleTap(button(page, /U18 training/));
  await doubleTap(button(page, '+1 week'));
  await expect.poll(daysMoved).toBe(7);

  await page.goto('/calendar');
  await doubleTap(button(page, /^Add an event on .*today/).first());
  await page.getByRole('textbox', { name: 'Title' }).fill('Lineouts');
  await doubleTap(button(page, 'Save event'));
  await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
  await expect(button(page, /Lineouts/)).toHaveCount(1);
  expect(await daysMoved()).toBe(7);
});

test('quick taps on different controls all count', async ({ club, phoneOf }) => {
  const windowId = await openWindowFor(club, 'Noor Haddad', [club.admin]);
  const page = await phoneOf(club.admin, `/evaluation/${windowId}`);
  await tapQuickly(band(page, 'Game sense', 4), band(page, 'Skills', 3), band(page, 'Skills', 4));
  await expect(band(page, 'Skills', 4)).toBeChecked();
  await expect(band(page, 'Game sense', 4)).toBeChecked();
});

test('a long list draws only the rows in view, and keeps its place while it is covered', async ({
  club,
  phoneOf,
}) => {
  for (let number = 100; number < 220; number++) await club.addPlayer(`Player ${number}`);
  const page = await phoneOf(club.admin, '/players');
  const rows = page.getByRole('button', { name: /Player \d+/ });
  const row = page.getByRole('button', { name: /Player 160/ });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  expect(await rows.count()).toBeLessThan(50);

  // A finger that lands sooner would only stop the scroll.
  await page.waitForTimeout(500);
  await row.tap();
  await expect(page.getByRole('heading', { name: 'Player 160' }).first()).toBeVisible();
  await button(page, 'Back').tap();
  await expect(row).toBeInViewport();
  await page.getByRole('tab', { name: 'Home' }).tap();
  await page.getByRole('tab', { name: 'Players' }).tap();
  await expect(row).toBeInViewport();
  expect(await rows.count()).toBeLessThan(50);
});

test('closing a sheet leaves the page where it was', async ({ club, phoneOf }) => {
  const windowId = await openWindowFor(club, 'Noor Haddad', [club.admin]);
  const page = await phoneOf(club.admin, `/evaluation/${windowId}`);
  await band(page, 'Skills', 3).focus();

  const compare = page.getByRole('button', { name: /^Compare bands/ }).last();
  await compare.scrollIntoViewIfNeeded();
  await compare.tap();
  await button(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(compare).toBeInViewport();
});

test('a tap on a button takes the focus from a field', async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin, '/standard');
  await page.getByRole('searchbox').tap();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.getByRole('tab', { name: 'Skills' }).tap();
  await expect(page.getByRole('tab', { name: 'Skills', selected: true })).toBeVisible();
  await expect(page.getByRole('searchbox')).not.toBeFocused();
});

test('the chosen pill stays in view when the phone is turned', async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin, '/standard');
  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByRole('tab', { name: 'Self-care' }).tap();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByRole('tab', { name: 'Self-care', selected: true })).toBeInViewport();
});
