/** Where and when a finger lifted. The time is the touch's own, which a busy app cannot delay. */
interface Tap {
  x: number;
  y: number;
  at: number;
}

const DOUBLE_TAP_MS = 450;
/** Less than the distance between the middles of two neighbouring controls. */
const DOUBLE_TAP_REACH = 32;

let acted: Tap = { x: 0, y: 0, at: -Infinity };

/**
 * Calls `press`, unless this is the second half of a double tap. It goes by the spot and not by the
 * control, since the first half may have put another screen, sheet or row under the finger.
 */
export function pressOnce(tap: Tap, press: () => void): void {
  // A key or a screen reader presses at no spot.
  if (tap.x || tap.y) {
    const isNear = Math.hypot(tap.x - acted.x, tap.y - acted.y) < DOUBLE_TAP_REACH;
    if (isNear && Math.abs(tap.at - acted.at) < DOUBLE_TAP_MS) return;
    acted = tap;
  }
  press();
}
