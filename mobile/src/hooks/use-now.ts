import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time in epoch milliseconds, read every `intervalMs` and on a return to the front. */
export function useNow(intervalMs: number, clock: { now(): number } = Date): number {
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    // A screen that was just drawn need not be drawn again.
    const tick = () => {
      const time = clock.now();
      setNow((shown) => (Math.abs(time - shown) < intervalMs / 2 ? shown : time));
    };
    tick();
    const timer = setInterval(tick, intervalMs);
    const returns = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      returns.remove();
    };
  }, [intervalMs, clock]);

  return now;
}
