import { isInPlay } from './clock';
import type { Card, Injury } from './lineup';
import type { MatchState } from './match-state';
import { elapsedAt } from './period';
import { playedBy } from './playing-time';
import type { Side } from './scoring';
import type { TimelineEntry } from './timeline';

const CONVERSION_WINDOW_MS = 120_000;
const BLOOD_MS = 15 * 60_000;

export function awaitsConversion(entry: TimelineEntry): boolean {
  return entry.action.type === 'try' && !entry.fault && !entry.conversion;
}

function elapsedNow({ periods }: MatchState, now: number): number {
  const period = periods[periods.length - 1];
  return period ? elapsedAt(period, now) : 0;
}

/** The try that the side's conversion button would convert now, and the time left. */
export function openConversion(
  state: MatchState,
  side: Side,
  now: number,
): { entry: TimelineEntry; leftMs: number } | undefined {
  const entry = state.timeline
    .filter(({ action, fault }) => action.type === 'try' && action.side === side && !fault)
    .pop();
  if (!entry || entry.conversion || !state.format.kicks) return undefined;
  const inItsPeriod = entry.period === state.clock.period && isInPlay(state.clock);
  const sinceMs = inItsPeriod ? elapsedNow(state, now) - entry.elapsedMs : now - entry.at;
  const leftMs = CONVERSION_WINDOW_MS - sinceMs;
  return leftMs >= 0 ? { entry, leftMs } : undefined;
}

/** The playing time since the card. It follows the clock on screen, even past the period's length. */
export function servedMs(state: MatchState, card: Card, now: number): number {
  const moment = { period: state.clock.period, elapsedMs: elapsedNow(state, now) };
  return playedBy(state.periods, moment) - card.fromMs;
}

/** The yellow cards still being served, the nearest to its end first. */
export function sinBin(state: MatchState, now: number): (Card & { leftMs: number })[] {
  if (state.status === 'finished') return [];
  return state.cards
    .filter((card) => !card.sendsOff && !state.sentOff.includes(card.playerId ?? ''))
    .map((card) => ({ ...card, leftMs: card.toMs - card.fromMs - servedMs(state, card, now) }))
    .filter((card) => card.leftMs > 0);
}

/** Players off for blood who still have real time left in which to return. */
export function bloodBin(state: MatchState, now: number): (Injury & { leftMs: number })[] {
  if (state.status === 'finished') return [];
  return state.injuries
    .filter(({ reason, returned }) => reason === 'blood' && !returned)
    .map((injury) => ({ ...injury, leftMs: Math.min(BLOOD_MS, injury.at + BLOOD_MS - now) }))
    .filter((injury) => injury.leftMs > 0);
}

/** The card that the player is off for, unless the format lets them be replaced by now. */
export function cardAgainstSub(state: MatchState, playerId: string, now: number): Card | undefined {
  const red = state.cards.find((card) => card.playerId === playerId && card.sendsOff);
  if (!red) return sinBin(state, now).find((card) => card.playerId === playerId);
  const { redCardMinutes } = state.format;
  return redCardMinutes > 0 && servedMs(state, red, now) >= redCardMinutes * 60_000
    ? undefined
    : red;
}
