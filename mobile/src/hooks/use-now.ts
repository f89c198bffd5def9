import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time in epoch milliseconds, read every `intervalMs` and on a return to the front. */
export function useNow(intervalMs: number, clock: { now(): number } = Date): number {
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const tick = () => setNow(clock.now());
    // A screen that was covered has missed ticks. One just drawn need not be drawn again.
    const current = clock.now();
    setNow((shown) => (Math.abs(current - shown) < intervalMs / 2 ? shown : current));
    const timer = setInterval(tick, intervalMs);
    const returns = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      returns.remove();
    };
  }, [intervalMs, clock]);

  return now;
}
