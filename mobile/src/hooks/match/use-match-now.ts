import type { Clock } from '@gainline/shared/match/clock';
import { useServerNow } from '../store/use-server-now';

/** Twice a second while the clock runs, so that no second is skipped on the display. */
export function useMatchNow(clock: Clock): number {
  return useServerNow(clock.phase === 'running' ? 500 : 60_000);
}
