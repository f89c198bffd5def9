import type { MatchTime } from '@gainline/shared/match/clock-commands';
import { isScore } from '@gainline/shared/match/scoring';
import type { inOrderOfPlay, RecordedEvent } from './recorded-match';

export type Signal = 'good' | 'none' | 'losesReplies';

export type Repair =
  | { kind: 'correct'; atSec: number }
  | ({ kind: 'setEnd' } & MatchTime)
  | ({ kind: 'insertBreak'; breakSeconds: number } & MatchTime);

type ClockStep =
  { clock: 'start' | 'halfTime' | 'resume' | 'end' } | { repair: Repair } | { ifAsked: MatchTime };

/** Something that one phone does, `at` milliseconds after kick-off. */
export type Step = { at: number; phone: 0 | 1 } & (
  | ClockStep
  | { record: RecordedEvent; lateMs: number }
  | { signal: Signal }
  | { chore: 'sync' | 'restart' }
);

/** A whole number from `min` to `max`, both included. */
export type Roll = (min: number, max: number) => number;

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HALF_MS = 40 * MINUTE;
const BETWEEN_TAPS_MS = 700;
const MOST_LAG_MS = 90 * SECOND;

/**
 * Records give only whole minutes. A kick that follows an earlier minute's try is taken on the
 * minute and all else a little after it, so "two minutes later" is within 120 s.
 */
const INTO_MINUTE_MS = 3 * SECOND;

/** The whistles, in real time after kick-off. */
interface Whistles {
  restart: number;
  end: number;
}

/** Each whistle is tapped on time, or forgotten and put right as the app offers. */
function clockSteps({ restart, end }: Whistles, roll: Roll): Step[] {
  const steps: Step[] = [];
  const tap = (at: number, step: ClockStep, phone: 0 | 1 = 0): void =>
    void steps.push({ ...step, at, phone });
  const shownAt = (at: number): number =>
    Math.round((at < restart ? at : at - restart + HALF_MS) / SECOND);
  const startLate = (at: number, clock: 'start' | 'resume'): void => {
    tap(at, { clock });
    tap(at + 5 * SECOND, { repair: { kind: 'correct', atSec: shownAt(at + 5 * SECOND) } });
  };
  const late = (): number => Math.min(roll(2, 15) * MINUTE + 40 * SECOND, (end - restart) / 2);
  const forgets = (): boolean => roll(0, 2) === 0;
  const firstHalf = { period: 1, atSec: HALF_MS / SECOND };

  if (forgets()) startLate(late(), 'start');
  else tap(0, { clock: 'start' });
  tap(roll(1, 25) * MINUTE + 50 * SECOND, { clock: 'start' }, 1);

  if (roll(0, 5) === 0) {
    const breakSeconds = (restart - HALF_MS) / SECOND;
    tap(restart + late(), { repair: { kind: 'insertBreak', ...firstHalf, breakSeconds } });
  } else {
    const isLate = forgets();
    tap(isLate ? restart - MINUTE : HALF_MS, { clock: 'halfTime' });
    if (isLate) tap(restart - 30 * SECOND, { repair: { kind: 'setEnd', ...firstHalf } });
    else tap(HALF_MS + roll(2 * SECOND, MOST_LAG_MS), { clock: 'halfTime' }, 1);
    if (forgets()) startLate(restart + late(), 'resume');
    else tap(restart, { clock: 'resume' });
    if (!isLate) tap(restart + roll(2 * SECOND, MOST_LAG_MS), { clock: 'resume' }, 1);
  }

  const [noticed, atSec] = [end + roll(3, 45) * MINUTE, shownAt(end)];
  if (!forgets()) {
    tap(end, { clock: 'end' });
    tap(end + roll(2 * SECOND, MOST_LAG_MS), { clock: 'end' }, 1);
  } else if (roll(0, 1) === 0) tap(noticed, { repair: { kind: 'setEnd', period: 2, atSec } });
  else {
    tap(noticed, { repair: { kind: 'correct', atSec } });
    tap(noticed + SECOND, { clock: 'end' });
  }
  tap(noticed + MINUTE, { ifAsked: { period: 2, atSec } });
  return steps;
}

/** One afternoon on two phones: their taps, and what the weather does to their signal. */
export function scheduleOf(
  { events, tryOf }: ReturnType<typeof inOrderOfPlay>,
  length: number | null | undefined,
  roll: Roll,
): Step[] {
  const interval = roll(5, 15) * MINUTE;
  const startOf = (minute: number): number => {
    const ms = Math.floor(minute) * MINUTE;
    return ms >= HALF_MS ? ms + interval + SECOND : ms;
  };
  const onTheMinute = (event: RecordedEvent): boolean =>
    (tryOf.get(event)?.minute ?? Infinity) < Math.floor(event.minute);
  const timed = events
    .map((record) => ({
      record,
      due: startOf(record.minute) + (onTheMinute(record) ? 0 : INTO_MINUTE_MS),
    }))
    .sort((a, b) => a.due - b.due);

  // The first coach records everything. The second taps scores only, late, and misses one in five.
  const steps: Step[] = [];
  let [at, echoAt] = [0, 0];
  for (const { record, due } of timed) {
    at = Math.max(due, at + BETWEEN_TAPS_MS);
    steps.push({ at, phone: 0, record, lateMs: 0 });
    if (!isScore(record.type) || roll(0, 4) === 0) continue;
    echoAt = Math.max(at + roll(2 * SECOND, MOST_LAG_MS), echoAt + BETWEEN_TAPS_MS);
    steps.push({ at: echoAt, phone: 1, record, lateMs: echoAt - at });
  }

  const lastMinute = Math.max(length ?? 80, 41, ...events.map((event) => event.minute));
  const end = Math.max(at + SECOND, startOf(lastMinute));
  steps.push(...clockSteps({ restart: HALF_MS + interval, end }, roll));

  const signals = ['good', 'good', 'none', 'losesReplies'] as const;
  for (const phone of [0, 1] as const) {
    for (let minute = roll(0, 8); minute < lastMinute; minute += roll(2, 16)) {
      const quiet = { at: startOf(minute) + 30 * SECOND, phone };
      steps.push({ ...quiet, signal: signals[roll(0, 3)] ?? 'good' });
      steps.push({ ...quiet, chore: 'sync' });
      if (roll(0, 4) === 0) steps.push({ ...quiet, chore: 'restart' });
    }
  }
  return steps.sort((a, b) => a.at - b.at);
}
