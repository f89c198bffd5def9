// For the web only. Between a lifted finger and its click, a browser acts out a mouse, which takes
// a slow phone as long as saving the tap does. A touch that can only be a tap need not wait for that.
// Every other touch is left to the browser.
import type { TouchEvent } from 'react';

const LONGEST_TAP_MS = 300;
/** A finger that lands sooner after a scroll may only mean to stop it. */
const SCROLL_REST_MS = 150;

let landedAt = -Infinity;
let movedAt = -Infinity;

const early = { capture: true, passive: true };
addEventListener('touchmove', ({ timeStamp }) => (movedAt = timeStamp), early);
addEventListener('scroll', ({ timeStamp }) => (movedAt = timeStamp), early);
addEventListener(
  'touchstart',
  ({ touches, timeStamp }) => (landedAt = touches.length === 1 ? timeStamp : -Infinity),
  early,
);

/** A handler for `touchend`. Where it calls `press`, no click follows. */
export function onPlainTap(press: () => void): (end: TouchEvent) => void {
  return (end) => {
    const focused = document.activeElement as HTMLElement | null;
    const isPlain =
      end.cancelable &&
      end.timeStamp - landedAt < LONGEST_TAP_MS &&
      landedAt - movedAt > SCROLL_REST_MS &&
      // Only a click takes the focus from a field, and closes its keyboard.
      !focused?.matches('input, textarea');
    if (!isPlain) return;
    end.preventDefault();
    // A sheet that closes would scroll back to a button that had kept the focus.
    focused?.blur();
    press();
  };
}
