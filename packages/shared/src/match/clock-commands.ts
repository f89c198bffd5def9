import { Refusal, type Command } from '../protocol/command';
import { clockText, isInPlay, MAX_CLOCK_SECONDS, type ClockKind } from './clock';
import { MAX_PERIODS, periodLengthMs, periodStartMs } from './format';
import type { MatchState } from './match-state';
import { instantOf, type Period } from './period';
import { scoreInBreak } from './questions';
import { tapping, type TapFields } from './tap';
import { periodName } from './wording';

export type ClockButton = Extract<
  ClockKind,
  'start' | 'pause' | 'halfTime' | 'resume' | 'end' | 'reset'
>;

/** A time on the match clock, in a named period. */
export interface MatchTime {
  period: number;
  atSec: number;
}

export function clockTap(clockKind: ClockKind, more: Partial<TapFields>): TapFields {
  return { ...more, type: 'clock', side: 'us', clockKind };
}

/** Whether a period can follow this one, as part of the format or as extra time. */
export function hasNextPeriod({ clock, format }: MatchState): boolean {
  return clock.period < MAX_PERIODS && periodLengthMs(format, clock.period + 1) > 0;
}

/** Whether that button would do anything. A repeat does not. */
export function changesClock(state: MatchState, kind: ClockButton): boolean {
  const { clock, timeline } = state;
  switch (kind) {
    case 'start':
      return clock.phase === 'scheduled';
    case 'pause':
      return clock.phase === 'running';
    case 'halfTime':
      return isInPlay(clock) && clock.period < clock.periodCount;
    case 'resume':
      return clock.phase === 'paused' || clock.phase === 'break';
    case 'end':
      return clock.phase !== 'finished';
    case 'reset':
      return (
        isInPlay(clock) && !timeline.some(({ action, fault }) => !fault && action.type !== 'clock')
      );
  }
}

export function canBreakForExtraTime(state: MatchState): boolean {
  const { clock, result } = state;
  const isDue = isInPlay(clock) || clock.phase === 'finished';
  return isDue && !result && clock.period >= clock.periodCount && hasNextPeriod(state);
}

/** In play, ends the period with another to come. After full time, starts that other one. */
export function playExtraTime(matchId: string): Command {
  return tapping(matchId, ({ state }) => {
    if (!canBreakForExtraTime(state)) return undefined;
    const { phase, period } = state.clock;
    return phase === 'finished'
      ? clockTap('resume', { period: period + 1 })
      : clockTap('halfTime', { period });
  });
}

/** Starts the next period as of the score that was tapped in the break. */
export function startPeriodAtScore(matchId: string): Command {
  return tapping(matchId, ({ state }) => {
    const score = scoreInBreak(state);
    return score && clockTap('resume', { period: state.clock.period + 1, startedAt: score.at });
  });
}

/** Why the clock cannot have shown that time in that period, if it cannot. */
export function clockTimeProblem(
  state: MatchState,
  { period, atSec }: MatchTime,
): string | undefined {
  const name = periodName(period, state.format.periods);
  if (!state.periods[period - 1]) return `The ${name} has not started.`;
  const startSec = periodStartMs(state.format, period) / 1000;
  if (atSec < startSec) return `The ${name} started at ${clockText(startSec)}.`;
  return atSec > MAX_CLOCK_SECONDS ? 'The clock goes up to 999:59.' : undefined;
}

function periodAt(state: MatchState, time: MatchTime): Period {
  const problem = clockTimeProblem(state, time);
  const period = state.periods[time.period - 1];
  if (problem || !period) throw new Refusal(problem);
  return period;
}

/** Sets the playing time, and with it the minutes and the sin bins. */
export function correctClock(matchId: string, atSec: number): Command {
  return tapping(matchId, ({ state }) => {
    if (!isInPlay(state.clock)) throw new Refusal('The clock can be corrected only during play.');
    const time = { period: state.clock.period, atSec };
    periodAt(state, time);
    return clockTap('correct', time);
  });
}

/** Says what the clock should have shown as the period ended. It ends one that is still in play. */
export function setPeriodEnd(matchId: string, time: MatchTime): Command {
  return tapping(matchId, ({ state }) => {
    periodAt(state, time);
    return clockTap('setEnd', time);
  });
}

/** Says that the period kicked off that many seconds later than recorded, or earlier if negative. */
export function movePeriodStart(matchId: string, period: number, seconds: number): Command {
  return tapping(matchId, ({ state, now }) => {
    if (seconds === 0) return undefined;
    const atSec = periodStartMs(state.format, period) / 1000;
    const { from, to, leadMs } = periodAt(state, { period, atSec });
    const startedAt = from - leadMs + seconds * 1000;
    if (startedAt >= Math.min(to, now)) throw new Refusal('That is longer than the period ran.');
    return clockTap('setStart', { period, atSec, startedAt });
  });
}

/** Ends the period at that time, and takes what ran after a break of that length as the next. */
export function insertBreak(matchId: string, time: MatchTime, breakSeconds: number): Command {
  return tapping(matchId, ({ state, now }) => {
    const period = periodAt(state, time);
    const lengthMs = time.atSec * 1000 - periodStartMs(state.format, time.period);
    const startedAt = instantOf(period, lengthMs) + breakSeconds * 1000;
    if (state.periods.length >= state.format.periods) throw new Refusal('No break is missing.');
    if (startedAt >= Math.min(period.to, now)) {
      throw new Refusal('The clock did not run that long, so no play came after that break.');
    }
    return clockTap('insertBreak', { ...time, startedAt });
  });
}
