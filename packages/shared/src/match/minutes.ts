import { readClock } from './clock';
import type { Stretch } from './lineup';
import type { MatchState } from './match-state';
import type { SheetPlace } from './team-sheet';

export interface PlayingTime extends SheetPlace {
  /** Whole minutes on the pitch, leaving out time off for a card. */
  minutes: number;
  /** Has played less than half of the match's full length. */
  underHalf: boolean;
  inLineup: boolean;
}

/** The length of `stint` that no card covers. Cards come in order, and may overlap. */
function msOnPitch(stint: Stretch, cards: readonly Stretch[], playedMs: number): number {
  const end = Math.min(stint.toMs, playedMs);
  let from = stint.fromMs;
  let total = 0;
  for (const card of cards) {
    total += Math.max(0, Math.min(card.fromMs, end) - from);
    from = Math.max(from, card.toMs);
  }
  return total + Math.max(0, end - from);
}

/** Everyone on the team sheet, in shirt order. */
export function minutesPlayed(state: MatchState, now: number): PlayingTime[] {
  const { playedMs } = readClock(state.clock, now);
  return state.sheet
    .map((place) => {
      const cards = state.cards.filter((card) => card.playerId === place.playerId);
      const ms = state.stints
        .filter((stint) => stint.playerId === place.playerId)
        .reduce((total, stint) => total + msOnPitch(stint, cards, playedMs), 0);
      const minutes = Math.floor(ms / 60_000);
      return {
        ...place,
        minutes,
        underHalf: minutes < state.format.halfMinutes,
        inLineup: state.lineup.includes(place.playerId),
      };
    })
    .sort((a, b) => a.shirt - b.shirt);
}
