import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The device's time in epoch milliseconds, read every `intervalMs` and on a return to the front. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = () => setNow(Date.now());
    // A screen that was covered has missed ticks.
    tick();
    const timer = setInterval(tick, intervalMs);
    const returns = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      returns.remove();
    };
  }, [intervalMs]);

  return now;
}
