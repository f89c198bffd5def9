import { openWindowFor } from '@gainline/api/testing/evaluation-steps';
import { centreOf, fingerOn, swipe } from './support/dragging';
import { expect, test } from './support/fixtures';
import { button } from './support/labelled';
import { band } from './support/scoring';

test('a finger acts once however long it rests, and not at all when it scrolls', async ({
  club,
  phoneOf,
}) => {
  const windowId = await openWindowFor(club, 'Noor Haddad', [club.admin]);
  const page = await phoneOf(club.admin, `/evaluation/${windowId}`);
  const finger = await fingerOn(page);

  // Acting on both the touch and its click would open the details and close them again.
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

test('a button dims from the moment that a finger lands until it lifts', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, '/standard');
  const pill = page.getByRole('tab', { name: 'Skills' });
  await pill.evaluate((element) =>
    element.addEventListener('touchstart', () => {
      element.dataset.opacityAtTouch = getComputedStyle(element).opacity;
    }),
  );
  await pill.tap();
  await expect(pill).toHaveAttribute('data-opacity-at-touch', '0.65');
  await expect(pill).toHaveCSS('opacity', '1');
});

test('closing a sheet leaves the page where it was', async ({ club, phoneOf }) => {
  const windowId = await openWindowFor(club, 'Noor Haddad', [club.admin]);
  const page = await phoneOf(club.admin, `/evaluation/${windowId}`);
  await band(page, 'Skills', 3).focus();

  const compare = page.getByRole('button', { name: /^Compare the five bands/ }).last();
  await compare.scrollIntoViewIfNeeded();
  // A touch that follows a scroll closely is left to the browser.
  await page.waitForTimeout(300);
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
