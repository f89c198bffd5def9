import type { RecordedEvent } from './recorded-match';

export type Signal = 'good' | 'none' | 'losesReplies';
export type PhoneIndex = 0 | 1;

/** Something that one phone does, `at` milliseconds after kick-off. */
export type Step = { at: number; phone: PhoneIndex } & (
  | { record: RecordedEvent }
  | { clock: 'start' | 'halfTime' | 'resume' | 'end' }
  | { signal: Signal }
  | { chore: 'sync' | 'restart' }
);

/** A whole number from `min` to `max`, both included. */
export type Roll = (min: number, max: number) => number;

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const LAST_MINUTE_OF_FIRST_HALF = 40;
const BETWEEN_TAPS_MS = 700;
const MOST_LAG_MS = 6 * SECOND;

/**
 * Records give only whole minutes. A kick that follows an earlier minute's try is taken on the
 * minute and all else a little after it, so "two minutes later" is within 120 s on both phones.
 */
const INTO_MINUTE_MS = MOST_LAG_MS + 2 * SECOND;

/** One afternoon on two phones: their taps, and what the weather does to their signal. */
export function scheduleOf(
  events: readonly RecordedEvent[],
  tryOf: ReadonlyMap<RecordedEvent, RecordedEvent>,
  roll: Roll,
): Step[] {
  const lag = roll(2 * SECOND, MOST_LAG_MS);
  const interval = roll(5, 15) * MINUTE;
  const startOf = (minute: number): number =>
    Math.floor(minute) * MINUTE + (minute >= LAST_MINUTE_OF_FIRST_HALF + 1 ? interval : 0);
  const onTheMinute = (event: RecordedEvent): boolean =>
    (tryOf.get(event)?.minute ?? Infinity) < Math.floor(event.minute);

  const halfTime = startOf(LAST_MINUTE_OF_FIRST_HALF) + 45 * SECOND;
  const lastMinute = Math.max(80, ...events.map((event) => event.minute)) + 1;
  const steps: Step[] = [
    { at: 0, phone: 0, clock: 'start' },
    { at: roll(1, 25) * MINUTE + 40 * SECOND, phone: 1, clock: 'start' },
  ];
  const onBoth = (
    at: number,
    what: { record: RecordedEvent } | { clock: 'halfTime' | 'resume' | 'end' },
  ): void => void steps.push({ ...what, at, phone: 0 }, { ...what, at: at + lag, phone: 1 });
  onBoth(halfTime, { clock: 'halfTime' });
  onBoth(halfTime + interval, { clock: 'resume' });

  let at = 0;
  const timed = events
    .map((record) => ({
      record,
      due: startOf(record.minute) + (onTheMinute(record) ? 0 : INTO_MINUTE_MS),
    }))
    .sort((a, b) => a.due - b.due);
  for (const { record, due } of timed) {
    at = Math.max(due, at + BETWEEN_TAPS_MS);
    if (record.type === 'sub' || record.type.endsWith('Card')) steps.push({ at, phone: 0, record });
    else onBoth(at, { record });
  }
  onBoth(Math.max(at + SECOND, startOf(lastMinute)), { clock: 'end' });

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
