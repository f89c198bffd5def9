import { expect, expectAccessible, signIn, test } from './support/fixtures';
import { button, press } from './support/labelled';

test('the web version can be installed, and keeps clear of the notch and home bar', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin);
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  const appleIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...icons, { src: appleIcon, sizes: '180x180' }]) {
    const png = await (await page.request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }

  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  const top = async () => (await button(page, 'Settings').boundingBox()).y;
  await expect.poll(top).toBeGreaterThanOrEqual(59);
  const { y, height } = await page.getByRole('navigation').getByText('Calendar').boundingBox();
  expect(y + height).toBeLessThanOrEqual(844 - 34);
});

test('storage is asked for after sign-in, a refusal is explained, and an erasure reported', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin);
  const advice = button(page, /^Put Gainline on your Home Screen/);
  await advice.tap();
  await expect(page.getByText('Tap Share, then Add to Home Screen')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Hide this');
  await expect(advice).toBeHidden();
  await press(page, 'Settings');
  await expect(advice).toBeVisible();

  await page.goto('/health');
  const devTools = await page.context().newCDPSession(page);
  const origin = club.services.settings.publicUrl;
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  await page.addInitScript('navigator.storage.persist = async () => (window.asked = true)');
  await page.goto('/');
  await expect(page.getByText("This device's saved data was erased")).toBeVisible();
  expect(await page.evaluate('window.asked')).toBeUndefined();

  await signIn(page, club.admin.email);
  await press(page, 'Settings');
  await expect(button(page, 'Sign out')).toBeVisible();
  expect(await page.evaluate('window.asked')).toBe(true);
  await expect(advice).toBeHidden();
});

test("the invite page opens the phone app with this server's address", async ({ page, club }) => {
  await page.goto('/sign-in');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await press(page, 'Use the phone app');
  await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
  await expectAccessible(page);

  const opened = page.waitForRequest(/^gainline:/);
  await press(page, 'Open the app');
  const server = encodeURIComponent(club.services.settings.publicUrl);
  expect((await opened).url()).toBe(`gainline://sign-in?server=${server}`);
});
