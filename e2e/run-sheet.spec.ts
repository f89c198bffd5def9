import type { Page } from '@playwright/test';
import { expect, expectAccessible, goOffline, test } from './support/fixtures';
import { button } from './support/labelled';
import { restart } from './support/restart';
import { addEvent, addPlannedTraining } from './support/schedule';
import { doubleTap } from './support/tapping';

const plan = { 'Warm-up': { 'Passing lanes': 20 }, Attack: { 'Overlap game': 2 } };

/** Keeps hold of the locks that the browser really grants. */
function watchWakeLocks(): void {
  const locks: WakeLockSentinel[] = [];
  const request = navigator.wakeLock.request.bind(navigator.wakeLock);
  navigator.wakeLock.request = async (type) => {
    const lock = await request(type);
    locks.push(lock);
    return lock;
  };
  Object.assign(window, { locks });
}

type Watched = Window & typeof globalThis & { locks: WakeLockSentinel[] };
const heldLocks = (page: Page) =>
  page.evaluate(() => (window as Watched).locks.filter((lock) => !lock.released).length);

/** From here on the time stands still until the test moves it. */
async function stopTheClock(page: Page): Promise<(seconds: number) => Promise<void>> {
  let now = Date.now();
  await page.clock.setFixedTime(now);
  return (seconds) => page.clock.setFixedTime((now += seconds * 1000));
}

test('acceptance 3: the screen stays awake and the countdown runs through five idle minutes', async ({
  club,
  phoneOf,
}) => {
  const id = await addPlannedTraining(club, plan);
  const page = await phoneOf(club.admin, `/session/${id}`, { permissions: ['screen-wake-lock'] });
  await page.evaluate(watchWakeLocks);
  const wait = await stopTheClock(page);

  await button(page, 'Start run sheet').tap();
  await expect(page.getByRole('timer')).toHaveText('20:00');
  for (const left of ['19:00', '18:00', '17:00', '16:00', '15:00']) {
    await wait(60);
    await expect(page.getByRole('timer')).toHaveText(left);
    expect(await heldLocks(page)).toBe(1);
  }

  // A browser drops the lock while its tab is hidden.
  await page.evaluate(async () => {
    await Promise.all((window as Watched).locks.map((lock) => lock.release()));
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(() => heldLocks(page)).toBe(1);

  await button(page, 'Back').tap();
  await expect.poll(() => heldLocks(page)).toBe(0);
});

test('pause, +1 minute and next steer a countdown that outlasts a restart with no signal', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, `/run-sheet/${await addPlannedTraining(club, plan)}`);
  const timer = page.getByRole('timer');
  const wait = await stopTheClock(page);
  await expect(page.getByText('Talk early in Passing lanes')).toBeVisible();
  await expect(page.getByText('Overlap game')).toBeVisible();
  await expectAccessible(page);
  for (const control of await page.getByRole('button').all()) {
    const box = await control.boundingBox();
    expect(Math.min(box?.width ?? 0, box?.height ?? 0)).toBeGreaterThanOrEqual(64);
  }

  await button(page, 'Start').tap();
  await wait(30);
  await button(page, 'Pause').tap();
  await wait(600);
  await button(page, '+1 minute').tap();
  await expect(timer).toHaveText('20:30');
  await button(page, 'Resume').tap();

  await goOffline(page);
  await wait(90);
  await restart(page);
  await expect(timer).toHaveText('19:00');

  await button(page, 'Next').tap();
  await expect(timer).toHaveText('2:00');
  await wait(5);
  await button(page, 'Previous').tap();
  await expect(timer).toHaveText('19:00');
  await wait(5);
  await button(page, 'Next').tap();
  await wait(135);
  await expect(timer).toHaveText('+0:15');
  await expect(page.getByText('Time is up')).toBeVisible();
  await button(page, 'Finish').tap();
  await expect(page.getByText('Session complete')).toBeVisible();

  await button(page, 'Start again').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Start again' }).tap();
  await expect(timer).toHaveText('20:00');
});

test('a double tap on Start run sheet, Next or Finish counts once', async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin, `/session/${await addPlannedTraining(club, plan)}`);
  const bounce = (name: string) => doubleTap(button(page, name));
  await bounce('Start run sheet');
  await expect(page.getByText('Drill 1 of 2')).toBeVisible();
  await bounce('Next');
  await expect(page.getByText('Drill 2 of 2')).toBeVisible();
  await bounce('Finish');
  await expect(page.getByText('Session complete')).toBeVisible();
  await button(page, 'Done').tap();
  await expect(button(page, 'Add block')).toBeVisible();
});

test('a minute added before Start is kept, and an old try-out is forgotten', async ({
  club,
  phoneOf,
}) => {
  const id = await addPlannedTraining(club, plan);
  const page = await phoneOf(club.admin, `/run-sheet/${id}`);
  const wait = await stopTheClock(page);
  await button(page, '+1 minute').tap();
  await expect(page.getByRole('timer')).toHaveText('21:00');
  await page.goto(`/event/${id}`);
  await button(page, 'Start run sheet').tap();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('21:00');

  await wait(2 * 24 * 3600);
  await restart(page);
  await expect(page.getByRole('timer')).toHaveText('20:00');
  await expect(page.getByText('Ready')).toBeVisible();
});

test('a run sheet with no drills leads to the builder', async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin, `/run-sheet/${await addEvent(club)}`);
  await button(page, 'Plan session').tap();
  await expect(page.getByText('No blocks yet')).toBeVisible();
});
