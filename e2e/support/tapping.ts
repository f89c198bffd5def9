import type { Locator } from '@playwright/test';
import { centreOf } from './dragging';

const QUICK_TAP_MS = 200;
const FINGER_DOWN_MS = 50;

/**
 * Runs in the page. A test taps faster than any coach, and the app would take two taps on one spot
 * for a double tap. So each is stamped a second later than the last, except within `tapQuickly`.
 */
export function spaceTapsOut(): void {
  let addedMs = 0;
  const stamp = (click: Event) => {
    if (!Reflect.get(window, 'isHurried')) addedMs += 1000;
    Object.defineProperty(click, 'timeStamp', { value: click.timeStamp + addedMs });
  };
  addEventListener('click', stamp, true);
}

/** Real touches, a fifth of a second apart, on the spots where these controls lie at the start. */
export async function tapQuickly(first: Locator, ...others: Locator[]): Promise<void> {
  const page = first.page();
  await first.tap({ trial: true });
  const spots = await Promise.all([first, ...others].map(centreOf));
  const browser = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const [turn, spot] of spots.entries()) {
    // A touch carries its own time, so a busy machine cannot spread the taps out.
    const at = (ms: number) => (start + turn * QUICK_TAP_MS + ms) / 1000;
    await Promise.all([
      browser.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [spot],
        timestamp: at(0),
      }),
      browser.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: at(FINGER_DOWN_MS),
      }),
    ]);
    await page.waitForTimeout(QUICK_TAP_MS);
    await page.evaluate(`window.isHurried = ${turn < others.length}`);
  }
}

export function doubleTap(control: Locator): Promise<void> {
  return tapQuickly(control, control);
}
