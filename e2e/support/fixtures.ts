import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { hashPassword } from '@gainline/api/accounts/passwords';
import { TestClub, type TestCoach } from '@gainline/api/testing/test-club';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from '@playwright/test';
import { spaceTapsOut } from './tapping';

export { expect };

export const PASSWORD = 'a long enough password';

const webFolder = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
const passwordHash = hashPassword(PASSWORD);

interface Fixtures {
  /** The real server, listening, on the real clock. `club.run` seeds it with commands. */
  club: TestClub;
  /** A new browser profile, not signed in. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
  /** A new browser profile, signed in as the coach, synced, and showing `path`. */
  phoneOf(coach: TestCoach, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async club({}, use) {
    const club = await TestClub.open({ webFolder, startAt: Date.now() });
    club.services.now = () => Date.now();
    await club.listen();
    await use(club);
    await club.close();
    expect(club.faults).toEqual([]);
  },

  async baseURL({ club }, use) {
    await use(club.services.settings.publicUrl);
  },

  async newDevice({ browser, baseURL }, use) {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      context.on('weberror', (crash) => crashes.push(String(crash.error().stack)));
      await context.addInitScript(spaceTapsOut);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },

  async phoneOf({ club, newDevice }, use) {
    await use(async (coach, path = '/', options) => {
      await givePassword(club, coach);
      const page = await newDevice(options);
      await page.goto(path);
      const synced = page.waitForResponse(
        async (reply) => reply.url().endsWith('/api/sync') && (await reply.json()).remaining === 0,
      );
      await signIn(page, coach.email);
      await synced;
      return page;
    });
  },
});

export async function givePassword(club: TestClub, { userId }: TestCoach): Promise<void> {
  await club.services.db
    .updateTable('accounts')
    .set({ passwordHash: await passwordHash })
    .where('userId', '=', userId)
    .execute();
}

export async function signIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
}

/** Waits until the app can be reloaded without a network, and then takes the network away. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/**
 * Fails every sync until the tap on the returned function's button, so that no automatic retry can
 * take that button away first. The page's service worker must be blocked.
 */
export async function failSyncs(page: Page): Promise<(retry: Locator) => Promise<void>> {
  await page.route('**/api/sync', async (route) => {
    const wasTapped = await page.evaluate(() => 'wasTapped' in window).catch(() => false);
    await (wasTapped ? route.continue() : route.abort());
  });
  return async (retry) => {
    await page.evaluate("addEventListener('click', () => (window.wasTapped = true), true)");
    await retry.tap();
  };
}

export async function accessFaults(page: Page): Promise<string[]> {
  // A button stays dimmed for a moment after its tap.
  await expect(page.locator('button:active')).toHaveCount(0);
  // Unless told otherwise, each run sends the whole of axe again, and opens a page to join frames.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const axe = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' ')}`);
}

export async function expectAccessible(page: Page): Promise<void> {
  expect(await accessFaults(page)).toEqual([]);
}
