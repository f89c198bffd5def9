import { dayOf } from '../schedule/local-time';
import type { Game } from './festival';
import { periodLengthMs } from './format';
import type { Stretch } from './lineup';
import type { MatchState } from './match-state';
import { countedMs } from './playing-time';

/** A period as the rule sees it: the playing time that it covers so far, and how much is to come. */
interface Share extends Stretch {
  state: MatchState;
  leftMs: number;
  isOver: boolean;
}

function sharesOf({ state, event }: Game, now: number): Share[] {
  const { periods, format, status } = state;
  const isAhead = status !== 'finished' && dayOf(now) <= dayOf(event.start);
  const length = isAhead ? Math.max(periods.length, format.periods) : periods.length;
  let toMs = 0;
  return Array.from({ length }, (_, index) => {
    const period = periods[index];
    const fromMs = toMs;
    toMs += period ? countedMs(period, now) : 0;
    const isOver = !isAhead || (period !== undefined && period.to < Infinity);
    const leftMs = isOver ? 0 : Math.max(0, periodLengthMs(format, index + 1) - (toMs - fromMs));
    return { state, fromMs, toMs, leftMs, isOver };
  });
}

/** Time in the sin bin counts as played. */
function msInLineup({ state, fromMs, toMs }: Share, playerId: string): number {
  return state.stints
    .filter((stint) => stint.playerId === playerId)
    .reduce((ms, s) => ms + Math.max(0, Math.min(s.toMs, toMs) - Math.max(s.fromMs, fromMs)), 0);
}

function isExempt({ state }: Game, playerId: string): boolean {
  return (
    state.sentOff.includes(playerId) ||
    state.injuries.some(
      (each) => each.playerId === playerId && each.reason !== 'blood' && !each.returned,
    )
  );
}

/**
 * The further minutes that each selected player needs, over a team's day, to have played half of it.
 * Those who need none are left out, and so are games whose format has no such rule.
 */
export function minutesNeeded(day: readonly Game[], now: number): Map<string, number> {
  const games = day.filter(({ state }) => state.format.halfGameRule);
  const shares = games.flatMap((game) => sharesOf(game, now));
  const dayMs = shares.reduce((ms, share) => ms + share.toMs - share.fromMs + share.leftMs, 0);
  const selected = new Set(games.flatMap(({ state }) => state.sheet.map((p) => p.playerId)));

  const needs = new Map<string, number>();
  for (const playerId of selected) {
    const played = shares.map((share) => msInLineup(share, playerId));
    const inFull = shares.filter((s, index) => s.isOver && played[index] === s.toMs - s.fromMs);
    const shortMs = dayMs / 2 - played.reduce((total, ms) => total + ms, 0);
    const hasMet = shortMs <= 0 || inFull.length >= shares.length / 2;
    if (hasMet || day.some((game) => isExempt(game, playerId))) continue;
    needs.set(playerId, Math.ceil(shortMs / 60_000));
  }
  return needs;
}
