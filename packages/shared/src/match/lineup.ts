import { isCard, type CardType, type Side } from './scoring';
import { subFault, type Pitch } from './substitution';
import type { TimelineEntry } from './timeline';

/** A stretch of playing time. `toMs` is Infinity while it has no end. */
export interface Stretch {
  fromMs: number;
  toMs: number;
}

export interface Stint extends Stretch {
  playerId: string;
}

/** A card that counts, and the stretch for which it keeps its player off. */
export interface Suspension extends Stretch {
  id: string;
  type: CardType;
  side: Side;
  playerId: string | undefined;
}

export interface Personnel extends Pitch {
  cards: Suspension[];
  /** Each spell that a player spent in the lineup. */
  stints: Stint[];
}

/** Plays the subs and cards over the starters, and marks those that were impossible by then. */
export function followLineup(
  timeline: readonly TimelineEntry[],
  starters: readonly string[],
  sinBinMinutes: number,
): Personnel {
  const lineup = [...starters];
  const sentOff: string[] = [];
  const cards: Suspension[] = [];
  const stints = starters.map((playerId) => ({ playerId, fromMs: 0, toMs: Infinity }));

  for (const entry of timeline) {
    if (entry.fault) continue;
    const { id, type, side, playerOffId, playerOnId } = entry.action;
    const fromMs = entry.playedMs;

    if (playerOffId && playerOnId) {
      const fault = subFault({ lineup, sentOff }, playerOffId, playerOnId);
      if (fault) {
        entry.fault = fault;
        continue;
      }
      lineup[lineup.indexOf(playerOffId)] = playerOnId;
      for (const stint of stints) {
        if (stint.playerId === playerOffId) stint.toMs = Math.min(stint.toMs, fromMs);
      }
      stints.push({ playerId: playerOnId, fromMs, toMs: Infinity });
    } else if (isCard(type)) {
      if (playerOffId && sentOff.includes(playerOffId)) {
        entry.fault = 'alreadySentOff';
        continue;
      }
      if (playerOffId && type === 'redCard') sentOff.push(playerOffId);
      const toMs = type === 'redCard' ? Infinity : fromMs + sinBinMinutes * 60_000;
      cards.push({ id, type, side, playerId: playerOffId, fromMs, toMs });
    }
  }
  return { lineup, sentOff, cards, stints };
}
