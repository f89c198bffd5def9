import { syncLimits } from '@gainline/shared/protocol/limits';

/**
 * Gives a function that caps the stamps of one request, taken in order. A stamp in the future is
 * moved back by as much as the device's clock is ahead, which keeps the taps' order and spacing.
 */
export function stampCapper(deviceNow: number, now: number): (stamp: number) => number {
  const ahead = Math.max(0, deviceNow - now);
  let previous = { given: -1, capped: -1 };
  return (given) => {
    if (given === previous.given) return previous.capped;
    const capped =
      given <= now + syncLimits.clockToleranceMs
        ? given
        : Math.max(previous.capped + 1, Math.min(given - ahead, now));
    previous = { given, capped };
    return capped;
  };
}
