import type { Stretch } from './lineup';
import type { MatchState } from './match-state';
import { playedMs } from './playing-time';
import { isKick, isScore, points } from './scoring';
import type { SubReason } from './substitution';

/** One player's match. */
export interface PlayerLine {
  playerId: string;
  /** Null for a player in the record whom a colleague has since taken off the team sheet. */
  shirt: number | null;
  starts: boolean;
  /** Started or came on, in a match that was played. */
  appeared: boolean;
  inLineup: boolean;
  /** On the pitch, to the nearest minute. Time off for a card is left out. */
  minutes: number;
  tries: number;
  points: number;
  kicksMade: number;
  kicksTaken: number;
  yellowCards: number;
  /** By a red card or a second yellow. */
  sentOff: boolean;
  /** Why they came off and did not return. A head injury stays, whatever followed. */
  injury: SubReason | undefined;
}

/** The length of `stint` up to `untilMs` that no card covers. Cards come in order, and may overlap. */
function msOnPitch(stint: Stretch, cards: readonly Stretch[], untilMs: number): number {
  const end = Math.min(stint.toMs, untilMs);
  let from = stint.fromMs;
  let total = 0;
  for (const card of cards) {
    total += Math.max(0, Math.min(card.fromMs, end) - from);
    from = Math.max(from, card.toMs);
  }
  return total + Math.max(0, end - from);
}

export function wholeMinutes(ms: number): number {
  return Math.round(ms / 60_000);
}

function lineOf(state: MatchState, playerId: string, matchMs: number): PlayerLine {
  const own = <Item extends { playerId?: string }>(items: readonly Item[]): Item[] =>
    items.filter((item) => item.playerId === playerId);
  const [place] = own(state.sheet);
  const [stints, cards, injuries] = [own(state.stints), own(state.cards), own(state.injuries)];
  const types = own(state.timeline).flatMap(({ action, fault }) => (fault ? [] : action.type));
  const count = (type: string): number => types.filter((each) => each === type).length;
  const kicksMade = types.filter(isKick).length;
  const wasPlayed = state.result ? !state.result.walkover : state.periods.length > 0;
  const injury =
    injuries.find(({ reason }) => reason === 'head') ?? injuries.find((i) => !i.returned);
  return {
    playerId,
    shirt: place?.shirt ?? null,
    starts: place?.starts ?? false,
    appeared: wasPlayed && stints.length > 0,
    inLineup: state.lineup.includes(playerId),
    minutes: wholeMinutes(stints.reduce((ms, stint) => ms + msOnPitch(stint, cards, matchMs), 0)),
    tries: count('try'),
    points: types.filter(isScore).reduce((total, type) => total + points[type], 0),
    kicksMade,
    kicksTaken: kicksMade + count('missedKick'),
    yellowCards: count('yellowCard'),
    sentOff: state.sentOff.includes(playerId),
    injury: injury?.reason,
  };
}

/** Everyone whom a play that counts has brought on or named. */
export function playersInRecord({ timeline }: MatchState): Set<string> {
  const named = timeline.flatMap(({ action, playerId, fault }) =>
    fault
      ? []
      : [playerId, action.playerOnId, action.type === 'sub' ? action.playerOffId : undefined],
  );
  return new Set(named.flatMap((playerId) => playerId ?? []));
}

/** Everyone on the team sheet or in the record, in shirt order. */
export function playerLines(state: MatchState, now: number): PlayerLine[] {
  const matchMs = playedMs(state.periods, now);
  const playerIds = new Set([...state.sheet.map((p) => p.playerId), ...playersInRecord(state)]);
  return [...playerIds]
    .map((playerId) => lineOf(state, playerId, matchMs))
    .sort((a, b) => (a.shirt ?? 100) - (b.shirt ?? 100));
}
