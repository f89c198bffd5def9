import type { MatchAction } from '../match/action';
import { programDay } from '../people/player';
import type { TableRow } from '../protocol/rows';
import type { RuleContext } from '../protocol/table';
import { isInForce } from './status';
import { newWelfareRecord } from './welfare-record';

const kindOfReason = { head: 'stoodDown', injury: 'injured', blood: undefined } as const;

/** The entry that a sub's reason starts. It is part of the sub's rule, so no screen can omit it. */
export function welfareAfter(action: MatchAction, context: RuleContext): TableRow[] {
  const { reason, playerOffId: playerId, period, matchId, createdAt } = action;
  const kind = reason && kindOfReason[reason];
  const { rows } = context;
  if (!kind || !playerId || !rows.get('players', playerId)) return [];

  // A sub that is added from the timeline may be entered days later.
  const kickOff = (period && rows.get('events', matchId)?.start) || createdAt;
  const startedOn = programDay(rows, Math.min(kickOff, createdAt));
  const record = newWelfareRecord({ playerId, kind, startedOn, until: null }, context);
  const current = rows.get('welfareRecords', record.id);
  const isKnown = current && (current.clearedOn || isInForce(current, startedOn));
  return isKnown ? [] : [{ table: 'welfareRecords', row: { ...current, ...record } }];
}
