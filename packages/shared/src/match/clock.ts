export const clockKinds = ['start', 'pause', 'halfTime', 'resume', 'correct', 'end'] as const;
export type ClockKind = (typeof clockKinds)[number];

/** 999:59. A clock that nobody stopped shows this from then on. */
export const MAX_CLOCK_SECONDS = 59_999;

export type Half = 1 | 2;
export type Phase = 'scheduled' | 'running' | 'paused' | 'halftime' | 'finished';

export interface Moment {
  half: Half;
  /** Playing time since kick-off. It never runs backwards. */
  playedMs: number;
  /** What the clock shows. It restarts at the half length, and a coach can correct it. */
  displayMs: number;
}

/** The clock as it stood at the instant `since`. */
export interface Clock extends Moment {
  phase: Phase;
  since: number;
}

export const clockBeforeKickOff: Clock = {
  phase: 'scheduled',
  half: 1,
  playedMs: 0,
  displayMs: 0,
  since: 0,
};

export function readClock(clock: Clock, now: number): Moment {
  const run = clock.phase === 'running' ? Math.max(0, now - clock.since) : 0;
  return { half: clock.half, playedMs: clock.playedMs + run, displayMs: clock.displayMs + run };
}

export function displaySeconds({ displayMs }: Pick<Moment, 'displayMs'>): number {
  return Math.min(Math.floor(displayMs / 1000), MAX_CLOCK_SECONDS);
}

/** Whether a tap of this kind would do anything. A repeat does not. */
export function changesClock({ phase, half }: Clock, kind: ClockKind): boolean {
  const inPlay = phase === 'running' || phase === 'paused';
  switch (kind) {
    case 'start':
      return phase === 'scheduled';
    case 'pause':
      return phase === 'running';
    case 'halfTime':
      return inPlay && half === 1;
    case 'resume':
      return phase === 'paused' || phase === 'halftime';
    case 'correct':
      return inPlay;
    case 'end':
      return phase !== 'finished';
  }
}

const phaseAfter = {
  start: 'running',
  pause: 'paused',
  halfTime: 'halftime',
  resume: 'running',
  end: 'finished',
} as const;

export function clockAfter(
  clock: Clock,
  tap: { kind: ClockKind; stamp: number; atSec: number },
  halfMinutes: number,
): Clock {
  const { kind, stamp } = tap;
  const atTap = { ...clock, ...readClock(clock, stamp), since: stamp };
  if (kind === 'correct') return { ...atTap, displayMs: tap.atSec * 1000 };
  if (kind === 'resume' && clock.phase === 'halftime') {
    return { ...atTap, phase: 'running', half: 2, displayMs: halfMinutes * 60_000 };
  }
  return { ...atTap, phase: phaseAfter[kind] };
}

/**
 * The instant at which the clock showed `displayMs` in that half, given each state it has been in.
 * A time that it never showed, because it was corrected or stopped short, moves to the next one it
 * did show, or to the end of the half. There is none if the half has not been played.
 */
export function instantShowing(
  history: readonly Clock[],
  half: Half,
  displayMs: number,
): number | undefined {
  const runs = history
    .map((clock, index) => ({ ...clock, until: history[index + 1]?.since ?? Infinity }))
    .filter((run) => run.phase === 'running' && run.half === half)
    .map((run) => ({ ...run, at: run.since + displayMs - run.displayMs }));
  const showing = runs.filter(({ at, since, until }) => at >= since && at <= until).pop();
  return showing?.at ?? runs.find(({ at, since }) => at < since)?.since ?? runs.pop()?.until;
}

/** The clock's reading at any instant, given each state it has been in. */
export function momentAt(history: readonly Clock[], instant: number): Moment {
  const clock = history.filter(({ since }) => since <= instant).pop();
  return readClock(clock ?? clockBeforeKickOff, instant);
}

/** 754 seconds as "12:34". */
export function clockText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
