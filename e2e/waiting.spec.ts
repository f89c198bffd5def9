import { addTestMatch } from '@gainline/api/testing/test-match';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, press } from './support/labelled';

/** Keeps a write open in another tab, which holds up every other use of the store. */
async function lockStorage(page: Page): Promise<Page> {
  const other = await page.context().newPage();
  await other.goto('/health');
  await other.evaluate(async () => {
    const opening = indexedDB.open('gainline');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const values = opening.result.transaction('values', 'readwrite').objectStore('values');
    const keepBusy = () => (values.get('nothing').onsuccess = () => void keepBusy());
    keepBusy();
  });
  return other;
}

test('a screen whose code has not arrived says so, and offers a retry', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, '/', { serviceWorkers: 'block' });
  let failDownloads = () => {};
  const signalLost = new Promise<void>((resolve) => (failDownloads = resolve));
  await page.route('**/later-routes-*', (route) => signalLost.then(() => route.abort()));
  await page.goto('/standard', { waitUntil: 'commit' });
  await expect(page.getByRole('main').getByText('Loading')).toBeVisible();

  failDownloads();
  await expect(page.getByText('has not been downloaded')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(page.getByRole('tab', { name: 'Skills' })).toBeVisible();
});

test('storage that does not answer ends in a message with a retry, and loses nothing', async ({
  club,
  phoneOf,
}) => {
  const match = await addTestMatch(club);
  const page = await phoneOf(club.admin, `/match/${match.id}`);
  const [score, message] = [
    page.getByTestId('score-us').filter({ visible: true }),
    page.getByText('storage is not answering'),
  ];
  await expect(button(page, 'Try for us')).toBeVisible();

  let lock = await lockStorage(page);
  await press(page, 'Try for us');
  await expect(message).toBeVisible({ timeout: 30_000 });
  await expectAccessible(page);
  await lock.close();
  await expect(score).toHaveText('5');

  lock = await lockStorage(page);
  await page.reload();
  await expect(page.getByRole('main').getByText('Loading')).toBeVisible();
  await expect(message).toBeVisible({ timeout: 30_000 });
  await Promise.all([page.waitForEvent('load'), press(page, 'Try again')]);
  await lock.close();
  await expect(score).toHaveText('5');
});
