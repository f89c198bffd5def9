/** `halfTime` ends any period but the last, and `resume` starts the next. */
export const clockKinds = [
  'start',
  'pause',
  'halfTime',
  'resume',
  'end',
  'correct',
  'setStart',
  'setEnd',
  'insertBreak',
  'reset',
] as const;
export type ClockKind = (typeof clockKinds)[number];

/** 999:59. A clock that nobody stopped shows this from then on. */
export const MAX_CLOCK_SECONDS = 59_999;

export type Phase = 'scheduled' | 'running' | 'paused' | 'break' | 'finished';

/** The clock as it stood at the instant `since`. */
export interface Clock {
  phase: Phase;
  /** From 1. In a break it is the period that has just ended. */
  period: number;
  /** How many periods the format has. Any after those are extra time. */
  periodCount: number;
  displayMs: number;
  since: number;
}

export function isInPlay({ phase }: Pick<Clock, 'phase'>): boolean {
  return phase === 'running' || phase === 'paused';
}

export function readClock(clock: Clock, now: number): { period: number; displayMs: number } {
  const run = clock.phase === 'running' ? Math.max(0, now - clock.since) : 0;
  return { period: clock.period, displayMs: clock.displayMs + run };
}

export function displaySeconds({ displayMs }: { displayMs: number }): number {
  return Math.min(Math.floor(displayMs / 1000), MAX_CLOCK_SECONDS);
}

/** 754 seconds as "12:34". */
export function clockText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
