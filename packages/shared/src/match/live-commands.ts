import { Refusal, type Command } from '../protocol/command';
import { checkMayComeOn } from '../welfare/selection';
import type { EnteredResult } from './action';
import { changesClock, clockTap, type ClockButton } from './clock-commands';
import { openConversion } from './countdowns';
import { gamesOfDay, headInjuredIn } from './festival';
import type { MatchState } from './match-state';
import { isCard, type CardType, type KickType, type ScoreType, type Side } from './scoring';
import { subFault, subFaults, type Pitch, type Sub } from './substitution';
import { tapping, type TapFields, type Touchline } from './tap';
import { shirtOf } from './team-sheet';
import { faultReasons } from './wording';

/** What can be tapped live or added later. A conversion is added to its try instead. */
export type Incident =
  | { type: ScoreType; side: Side; playerId?: string }
  | { type: 'missedKick'; side: Side; kick: KickType; playerId?: string }
  | { type: CardType; side: Side; playerOffId?: string }
  | ({ type: 'sub'; side: 'us' } & Sub);

export function checkSelected({ sheet, lineup }: MatchState, playerId: string | undefined): void {
  if (playerId && !shirtOf(sheet, playerId) && !lineup.includes(playerId)) {
    throw new Refusal('That player is not on the team sheet.');
  }
}

/** The incident's fields, once it is known to be possible on this pitch. */
export function checkedIncident(incident: Incident, state: MatchState, pitch: Pitch): TapFields {
  const { playerId, playerOffId, playerOnId }: TapFields = incident;
  for (const named of [playerId, playerOffId, playerOnId]) checkSelected(state, named);
  if (incident.type === 'sub') {
    const fault = subFault(pitch, incident);
    if (fault) throw new Refusal(subFaults[fault]);
    const { lineup, sentOff } = pitch;
    const { playersASide } = state.format;
    return { ...incident, seen: { lineup: [...lineup], sentOff: [...sentOff], playersASide } };
  }
  if (isCard(incident.type) && playerOffId && pitch.sentOff.includes(playerOffId)) {
    throw new Refusal(faultReasons.alreadySentOff);
  }
  return incident;
}

function kickAfterTry({ state, now }: Touchline, incident: Incident): TapFields {
  const open = openConversion(state, incident.side, now);
  if (!open) {
    throw new Refusal(
      'A conversion needs a try in the last 2 minutes. Add a late one from the timeline.',
    );
  }
  return { ...checkedIncident(incident, state, state), targetActionId: open.entry.action.id };
}

function recordIncident(matchId: string, incident: Incident, followsTry = false): Command {
  return tapping(matchId, (touchline) => {
    const { state } = touchline;
    if (state.result) throw new Refusal('This match has its result. Remove that to record scores.');
    return followsTry ? kickAfterTry(touchline, incident) : checkedIncident(incident, state, state);
  });
}

export function recordScore(
  matchId: string,
  type: ScoreType,
  side: Side,
  playerId?: string,
): Command {
  return recordIncident(matchId, { type, side, playerId }, type === 'conversion');
}

export function recordMiss(
  matchId: string,
  kick: KickType,
  side: Side,
  playerId?: string,
): Command {
  return recordIncident(
    matchId,
    { type: 'missedKick', kick, side, playerId },
    kick === 'conversion',
  );
}

/** Only our own cards name a player, and they need not. */
export function recordCard(
  matchId: string,
  type: CardType,
  side: Side,
  playerId?: string,
): Command {
  return recordIncident(matchId, { type, side, playerOffId: playerId });
}

/** Changes made at one stoppage. No player may be in two of them, so their order does not matter. */
export function recordSubs(matchId: string, subs: readonly Sub[]): Command {
  return tapping(matchId, ({ rows, state, now }) => {
    const incidents = subs.map((sub): Incident => ({ ...sub, type: 'sub', side: 'us' }));
    const named = subs.flatMap((sub) => [sub.playerOffId ?? [], sub.playerOnId ?? []].flat());
    if (new Set(named).size < named.length) throw new Refusal('A player is in two of these subs.');

    const joining = subs.filter((sub) => !sub.playerOffId).length;
    const playersASide = state.format.playersASide - Math.max(0, joining - 1);
    const pitch = { ...state, playersASide, headInjured: headInjuredIn(gamesOfDay(rows, matchId)) };
    const taps = incidents.map((incident) => checkedIncident(incident, state, pitch));
    for (const { playerOnId } of subs) if (playerOnId) checkMayComeOn(rows, playerOnId, now);
    return taps;
  });
}

export function recordSub(matchId: string, playerOffId: string, playerOnId: string): Command {
  return recordSubs(matchId, [{ playerOffId, playerOnId }]);
}

/** Writes nothing where the clock is already in that state. */
export function recordClock(matchId: string, kind: ClockButton): Command {
  return tapping(matchId, ({ state }) => {
    const { phase, period } = state.clock;
    if (!changesClock(state, kind)) return undefined;
    return clockTap(kind, { period: kind === 'resume' && phase === 'break' ? period + 1 : period });
  });
}

/** For a match that nobody recorded, or a walkover. It replaces any result entered before. */
export function enterResult(matchId: string, result: EnteredResult): Command {
  return tapping(matchId, ({ state }) => {
    if (state.timeline.some((entry) => entry.scoreAfter)) {
      throw new Refusal(
        'This match has recorded scores. Add any that were missed in the timeline.',
      );
    }
    const { us, them, walkover } = state.result ?? {};
    const isSame = us === result.us && them === result.them && walkover === result.walkover;
    return isSame ? undefined : { type: 'result', side: 'us', result };
  });
}
