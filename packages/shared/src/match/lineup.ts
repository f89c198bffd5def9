import type { MatchFormat } from './format';
import { playedBy, type TimedPeriod } from './playing-time';
import { isCard, type CardType, type Side } from './scoring';
import { subFault, type SubReason } from './substitution';
import type { TimelineEntry } from './timeline';

/** A stretch of playing time. `toMs` is Infinity while it has no end. */
export interface Stretch {
  fromMs: number;
  toMs: number;
}

interface Stint extends Stretch {
  playerId: string;
}

/** A card that counts, and the stretch for which it keeps its player off. */
export interface Card extends Stretch {
  id: string;
  type: CardType;
  side: Side;
  playerId: string | undefined;
  /** A red card, or a player's second yellow. */
  sendsOff: boolean;
}

export interface Injury {
  /** The sub that records it. */
  id: string;
  playerId: string;
  reason: SubReason;
  at: number;
  returned: boolean;
}

export interface Personnel {
  /** A carded player stays in it until replaced. */
  lineup: string[];
  sentOff: string[];
  cards: Card[];
  /** Each spell that a player spent in the lineup. */
  stints: Stint[];
  injuries: Injury[];
}

/** Plays the subs and cards over the starters, and marks those that were impossible by then. */
export function followLineup(
  timeline: readonly TimelineEntry[],
  starters: readonly string[],
  { format, periods }: { format: MatchFormat; periods: readonly TimedPeriod[] },
): Personnel {
  const lineup = [...starters];
  const sentOff: string[] = [];
  const cards: Card[] = [];
  const injuries: Injury[] = [];
  const stints = starters.map((playerId) => ({ playerId, fromMs: 0, toMs: Infinity }));

  function substitute(entry: TimelineEntry): void {
    const { action, reason, at } = entry;
    const { id, playerOffId, playerOnId } = action;
    // The player was hurt even if another phone had already taken them off.
    if (playerOffId && reason)
      injuries.push({ id, playerId: playerOffId, reason, at, returned: false });
    entry.fault = subFault({ lineup, sentOff, playersASide: format.playersASide }, action);
    if (entry.fault) return;

    const fromMs = playedBy(periods, entry);
    const place = playerOffId ? lineup.indexOf(playerOffId) : lineup.length;
    lineup.splice(place, 1, ...(playerOnId ? [playerOnId] : []));
    for (const stint of stints) {
      if (stint.playerId === playerOffId) stint.toMs = Math.min(stint.toMs, fromMs);
    }
    if (playerOnId) stints.push({ playerId: playerOnId, fromMs, toMs: Infinity });
    for (const injury of injuries) injury.returned ||= injury.playerId === playerOnId;
  }

  function showCard(entry: TimelineEntry, type: CardType): void {
    const { playerId, action } = entry;
    if (playerId && sentOff.includes(playerId)) return void (entry.fault = 'alreadySentOff');
    const isSecond = Boolean(playerId) && cards.some((card) => card.playerId === playerId);
    const sendsOff = type === 'redCard' || isSecond;
    if (playerId && sendsOff) sentOff.push(playerId);
    const fromMs = playedBy(periods, entry);
    const toMs = sendsOff ? Infinity : fromMs + format.sinBinMinutes * 60_000;
    cards.push({ id: action.id, type, side: action.side, playerId, sendsOff, fromMs, toMs });
  }

  for (const entry of timeline) {
    const { type } = entry.action;
    if (entry.fault) continue;
    if (type === 'sub') substitute(entry);
    else if (isCard(type)) showCard(entry, type);
  }
  return { lineup, sentOff, cards, stints, injuries };
}
