import { Refusal, type Command, type TapContext } from '../protocol/command';
import { displaySeconds, readClock } from './clock';
import type { MatchAction, NewTap } from './match-action';
import { matchStateOf, type MatchState } from './match-state';
import { byStamp } from './plays';

/** A cold thumb bounces. Nothing in rugby happens twice this quickly. */
export const DOUBLE_TAP_MS = 600;

export const NO_SUCH_MATCH = 'This match is not on this phone.';

export type TapFields = Omit<NewTap, 'id' | 'matchId' | 'deviceId' | 'atSec'> & { atSec?: number };

interface Touchline {
  state: MatchState;
  now: number;
  /** This device's last action, if it was so recent that this tap may be its echo. */
  justTapped: MatchAction | undefined;
}

function justTapped(
  { rows, deviceId, stamp }: TapContext,
  matchId: string,
): Touchline['justTapped'] {
  return rows
    .where('matchActions', 'matchId', matchId)
    .filter((action) => action.deviceId === deviceId && stamp - action.createdAt < DOUBLE_TAP_MS)
    .sort(byStamp)
    .pop();
}

/** A command that appends the one action that `choose` gives, or nothing. */
export function tapping(
  matchId: string,
  choose: (touchline: Touchline) => TapFields | undefined,
): Command {
  return (context) => {
    const { rows, stamp: now, deviceId } = context;
    const state = matchStateOf(rows, matchId);
    if (!state) throw new Refusal(NO_SUCH_MATCH);
    const fields = choose({ state, now, justTapped: justTapped(context, matchId) });
    if (!fields) return [];
    const atSec = fields.atSec ?? displaySeconds(readClock(state.clock, now));
    const payload = { ...fields, id: context.newId(), matchId, deviceId, atSec };
    return [[{ table: 'matchActions', op: 'insert', payload }]];
  };
}
