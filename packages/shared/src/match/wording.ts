import type { ActionType, Tap } from './action';
import { clockText, displaySeconds, readClock, type Clock, type ClockKind } from './clock';
import type { MatchFormat } from './format';
import type { MatchState } from './match-state';
import { playedMs } from './playing-time';
import { wholeMinutes } from './player-lines';
import type { Score } from './scoring';
import { subFaults, type SubReason } from './substitution';
import type { Fault, TimelineEntry } from './timeline';

export const actionNames: Record<ActionType, string> = {
  try: 'Try',
  conversion: 'Conversion',
  penalty: 'Penalty',
  dropGoal: 'Drop goal',
  penaltyTry: 'Penalty try',
  missedKick: 'Missed kick',
  yellowCard: 'Yellow card',
  redCard: 'Red card',
  sub: 'Sub',
  clock: 'Clock',
  result: 'Result entered',
  undo: 'Undo',
  redo: 'Redo',
  countBoth: 'Count both',
  countOnce: 'Count once',
  namePlayer: 'Player named',
};

const clockNames: Record<ClockKind, string> = {
  start: 'Kick-off',
  pause: 'Clock paused',
  halfTime: 'Half time',
  resume: 'Clock resumed',
  end: 'Full time',
  correct: 'Clock corrected',
  setStart: 'Start corrected',
  setEnd: 'End corrected',
  insertBreak: 'Break put in',
  reset: 'Clock reset',
};

export const reasonNames: Record<SubReason, string> = {
  injury: 'Injury',
  blood: 'Blood',
  head: 'Head injury',
};

export function tapName({
  type,
  clockKind,
  kick,
}: Pick<Tap, 'type' | 'clockKind' | 'kick'>): string {
  if (kick) return `Missed ${actionNames[kick].toLowerCase()}`;
  return clockKind ? clockNames[clockKind] : actionNames[type];
}

const ordinals = ['1st', '2nd', '3rd'];
const ordinal = (number: number): string => ordinals[number - 1] ?? `${number}th`;

/** "2nd half", to follow "the". */
export function periodName(period: number, periodCount: number): string {
  if (period > periodCount) return `${ordinal(period - periodCount)} extra period`;
  if (periodCount === 1) return 'game';
  return `${ordinal(period)} ${periodCount === 2 ? 'half' : 'quarter'}`;
}

/** The same, to stand alone. */
export function periodTitle(period: number, periodCount: number): string {
  if (period > periodCount) return `Extra time ${period - periodCount}`;
  return periodCount === 1 ? 'Game' : periodName(period, periodCount);
}

/** The break that follows that period. */
export function breakName(period: number, periodCount: number): string {
  if (period * 2 === periodCount) return 'Half time';
  return period < periodCount ? 'Quarter time' : 'Break';
}

export function playName(
  { format, periods }: MatchState,
  { action, period }: TimelineEntry,
): string {
  if (action.clockKind === 'halfTime') return breakName(action.period ?? 1, format.periods);
  const opens =
    period > 1 && action.clockKind === 'resume' && periods[period - 1]?.openedBy === action.id;
  return opens ? `${periodTitle(period, format.periods)} starts` : tapName(action);
}

export const faultReasons: Record<Fault, string> = {
  ...subFaults,
  undone: 'It was undone.',
  tryUndone: 'Its try was undone.',
  alreadyConverted: 'Its try already has its kick.',
  alreadySentOff: 'The player had already been sent off.',
  noEffect: 'It changed nothing on the clock.',
  replaced: 'A later result replaced it.',
  hasScores: 'The recorded scores count instead.',
};

export function phaseName({ phase, period, periodCount }: Clock): string {
  return {
    scheduled: 'Not started',
    running: period === 1 && periodCount === 1 ? 'In play' : periodTitle(period, periodCount),
    paused: 'Paused',
    break: breakName(period, periodCount),
    finished: 'Full time',
  }[phase];
}

/** What becomes of the clock and the minutes if the match goes from one state to the other. */
export function clockChangeText(before: MatchState, after: MatchState, now: number): string {
  const { clock } = after;
  const time = clockText(displaySeconds(readClock(clock, now)));
  const name = periodName(clock.period, clock.periodCount);
  const outcome = {
    scheduled: 'The match goes back to not started.',
    running: `The match will be live, in the ${name}, with the clock running from ${time}.`,
    paused: `The clock will be paused at ${time}, in the ${name}.`,
    break: `The match will be in the break after the ${name}, at ${time}.`,
    finished: `The match stays finished, at ${time}.`,
  }[clock.phase];
  const [from, to] = [before, after].map(({ periods }) => wholeMinutes(playedMs(periods, now)));
  return from === to ? outcome : `${outcome} Playing time goes from ${from} to ${to} minutes.`;
}

/** "15 a side · 2 × 40 min". */
export function formatText(format: MatchFormat): string {
  const { playersASide, periods, halfMinutes, kicks, halfGameRule } = format;
  const length = periods === 1 ? `${halfMinutes} min` : `${periods} × ${halfMinutes} min`;
  return [`${playersASide} a side`, length, !kicks && 'no kicks', halfGameRule && 'half-game rule']
    .filter(Boolean)
    .join(' · ');
}

export function resultWord({ us, them }: Score): string {
  if (us === them) return 'Drew';
  return us > them ? 'Won' : 'Lost';
}

/** "Won 19–12", with our score first. */
export function resultText(score: Score): string {
  return `${resultWord(score)} ${score.us}–${score.them}`;
}
