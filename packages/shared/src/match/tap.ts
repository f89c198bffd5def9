import { Refusal, type Command, type TapContext } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import { MAX_SEEN_DEVICES } from './action';
import { displaySeconds, readClock } from './clock';
import type { NewTap } from './match-action';
import { matchStateOf, type MatchState } from './match-state';

export const NO_SUCH_MATCH = 'This match is not on this phone.';

export type TapFields = Omit<NewTap, 'id' | 'matchId' | 'deviceId' | 'atSec'> & { atSec?: number };

export interface Touchline {
  rows: RowReader;
  state: MatchState;
  now: number;
}

/** The latest action of each other device, for those that tapped most recently. */
function seenBy(deviceId: string, { actions }: MatchState): string[] {
  const latest = new Map<string, string>();
  for (const action of actions) {
    latest.delete(action.deviceId);
    if (action.deviceId !== deviceId) latest.set(action.deviceId, action.id);
  }
  return [...latest.values()].slice(-MAX_SEEN_DEVICES);
}

export function stateIn({ rows }: Pick<TapContext, 'rows'>, matchId: string): MatchState {
  const state = matchStateOf(rows, matchId);
  if (!state) throw new Refusal(NO_SUCH_MATCH);
  return state;
}

/** A command that appends the actions that `choose` gives, which stand or fall together. */
export function tapping(
  matchId: string,
  choose: (touchline: Touchline) => TapFields | TapFields[] | undefined,
): Command {
  return (context) => {
    const { rows, stamp: now, deviceId } = context;
    const state = stateIn(context, matchId);
    const seenIds = seenBy(deviceId, state);

    const writes = [choose({ rows, state, now }) ?? []].flat().map((fields) => {
      const atSec = fields.atSec ?? displaySeconds(readClock(state.clock, now));
      const payload = { ...fields, id: context.newId(), matchId, deviceId, atSec, seenIds };
      return { table: 'matchActions', op: 'insert', payload } as const;
    });
    return writes.length > 0 ? [writes] : [];
  };
}
