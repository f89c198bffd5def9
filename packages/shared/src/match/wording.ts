import type { Clock, ClockKind } from './clock';
import type { ActionType } from './match-action';
import type { Score } from './scoring';
import { subFaults } from './substitution';
import type { Fault, TimelineEntry } from './timeline';

export const actionNames: Record<ActionType, string> = {
  try: 'Try',
  conversion: 'Conversion',
  penalty: 'Penalty',
  dropGoal: 'Drop goal',
  penaltyTry: 'Penalty try',
  yellowCard: 'Yellow card',
  redCard: 'Red card',
  sub: 'Sub',
  clock: 'Clock',
  undo: 'Undo',
  countBoth: 'Count both',
};

export const clockNames: Record<ClockKind, string> = {
  start: 'Kick-off',
  pause: 'Clock paused',
  halfTime: 'Half time',
  resume: 'Clock resumed',
  correct: 'Clock corrected',
  end: 'Full time',
};

export function playName({ action }: TimelineEntry): string {
  return action.clockKind ? clockNames[action.clockKind] : actionNames[action.type];
}

export const faultReasons: Record<Fault, string> = {
  ...subFaults,
  undone: 'It was undone.',
  tryUndone: 'Its try was undone.',
  alreadyConverted: 'Its try was already converted.',
  alreadySentOff: 'The player had already been sent off.',
  noEffect: 'It changed nothing on the clock.',
};

export const halfNames = { 1: '1st half', 2: '2nd half' };

export function phaseName({ phase, half }: Pick<Clock, 'phase' | 'half'>): string {
  return {
    scheduled: 'Not started',
    running: halfNames[half],
    paused: 'Paused',
    halftime: 'Half time',
    finished: 'Full time',
  }[phase];
}

export function resultWord({ us, them }: Score): string {
  if (us === them) return 'Drew';
  return us > them ? 'Won' : 'Lost';
}

/** "Won 19–12", with our score first. */
export function resultText(score: Score): string {
  return `${resultWord(score)} ${score.us}–${score.them}`;
}
