import { Refusal, type Command } from '../protocol/command';
import { changesClock, MAX_CLOCK_SECONDS, type ClockKind } from './clock';
import { openConversion } from './match-state';
import { likenessOf } from './plays';
import type { CardType, ScoreType, Side } from './scoring';
import { subFault, subFaults, type Pitch } from './substitution';
import { tapping, type TapFields } from './tap';
import { shirtOf, type TeamSheet } from './team-sheet';
import { faultReasons } from './wording';

/** A score other than a conversion, a sub or a card: what can be tapped live or added later. */
export type Incident =
  | { type: Exclude<ScoreType, 'conversion'>; side: Side }
  | { type: CardType; side: Side; playerOffId?: string }
  | { type: 'sub'; side: 'us'; playerOffId: string; playerOnId: string };

/** The incident's fields, once it is known to be possible on this pitch. */
export function checkedIncident(incident: Incident, sheet: TeamSheet, pitch: Pitch): TapFields {
  const { playerOffId, playerOnId }: TapFields = incident;
  if ([playerOffId, playerOnId].some((playerId) => playerId && !shirtOf(sheet, playerId))) {
    throw new Refusal('That player is not on the team sheet.');
  }
  if (incident.type === 'sub') {
    const fault = subFault(pitch, incident.playerOffId, incident.playerOnId);
    if (fault) throw new Refusal(subFaults[fault]);
    return { ...incident, seen: { lineup: [...pitch.lineup], sentOff: [...pitch.sentOff] } };
  }
  if (playerOffId && pitch.sentOff.includes(playerOffId)) {
    throw new Refusal(faultReasons.alreadySentOff);
  }
  return incident;
}

function recordIncident(matchId: string, incident: Incident): Command {
  return tapping(matchId, ({ state, justTapped }) =>
    justTapped && likenessOf(justTapped) === likenessOf(incident)
      ? undefined
      : checkedIncident(incident, state.sheet, state),
  );
}

export function recordScore(matchId: string, type: ScoreType, side: Side): Command {
  if (type !== 'conversion') return recordIncident(matchId, { type, side });
  return tapping(matchId, ({ state, now, justTapped }) => {
    if (justTapped?.type === type && justTapped.side === side) return undefined;
    const open = openConversion(state, side, now);
    if (!open) {
      throw new Refusal(
        'A conversion needs a try in the last 2 minutes. Add a late one from the timeline.',
      );
    }
    return { type, side, targetActionId: open.entry.action.id };
  });
}

export function recordSub(matchId: string, playerOffId: string, playerOnId: string): Command {
  return recordIncident(matchId, { type: 'sub', side: 'us', playerOffId, playerOnId });
}

/** Only our own cards name a player, and they need not. */
export function recordCard(
  matchId: string,
  type: CardType,
  side: Side,
  playerId?: string,
): Command {
  return recordIncident(matchId, { type, side, ...(playerId && { playerOffId: playerId }) });
}

/** Writes nothing where the clock is already in that state. */
export function recordClock(matchId: string, clockKind: Exclude<ClockKind, 'correct'>): Command {
  return tapping(matchId, ({ state }) =>
    changesClock(state.clock, clockKind) ? { type: 'clock', side: 'us', clockKind } : undefined,
  );
}

/** Sets what the clock shows. Playing time, and so the minutes and the sin bin, are unchanged. */
export function correctClock(matchId: string, atSec: number): Command {
  return tapping(matchId, ({ state, justTapped }) => {
    if (justTapped?.clockKind === 'correct' && justTapped.atSec === atSec) return undefined;
    if (!changesClock(state.clock, 'correct')) {
      throw new Refusal('The clock can be corrected only during a half.');
    }
    if (atSec > MAX_CLOCK_SECONDS) throw new Refusal('The clock goes up to 999:59.');
    return { type: 'clock', side: 'us', clockKind: 'correct', atSec };
  });
}
