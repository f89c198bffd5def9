import type { Clock, Phase } from '@gainline/shared/match/clock';
import { useServerNow } from '../store/use-server-now';

/** Blood and a last conversion count down in real time, so a stopped clock still needs the time. */
const intervalsMs: Record<Phase, number> = {
  scheduled: 60_000,
  running: 500,
  paused: 1000,
  break: 1000,
  finished: 5000,
};

/** Twice a second while the clock runs, so that no second is skipped on the display. */
export function useMatchNow(clock: Clock): number {
  return useServerNow(intervalsMs[clock.phase]);
}
