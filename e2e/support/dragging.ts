import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

export interface Pointer {
  down(at: Point): Promise<void>;
  move(to: Point): Promise<void>;
  up(): Promise<void>;
}

const STEPS = 12;

/** Real touches, which the browser may turn into a scroll as it would on a phone. */
export async function fingerOn(page: Page): Promise<Pointer> {
  const browser = await page.context().newCDPSession(page);
  const touch = async (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    void (await browser.send('Input.dispatchTouchEvent', { type, touchPoints }));
  return {
    down: (at) => touch('touchStart', at),
    move: (to) => touch('touchMove', to),
    up: () => touch('touchEnd'),
  };
}

export async function mouseOn({ mouse }: Page): Promise<Pointer> {
  return {
    down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    up: () => mouse.up(),
  };
}

export async function centreOf(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not on the screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function slide(pointer: Pointer, from: Point, to: Point): Promise<void> {
  for (let step = 1; step <= STEPS; step++) {
    const along = (start: number, end: number) => start + ((end - start) * step) / STEPS;
    await pointer.move({ x: along(from.x, to.x), y: along(from.y, to.y) });
  }
}

/** The first move is sent with the touch, so that a busy machine cannot make a long press of it. */
export async function swipe(finger: Pointer, from: Point, distance: number): Promise<void> {
  const begun = { x: from.x, y: from.y + Math.sign(distance) * 30 };
  await Promise.all([finger.down(from), finger.move(begun)]);
  await slide(finger, begun, { x: from.x, y: from.y + distance });
  await finger.up();
}
