import { writing, type Command } from '../protocol/command';
import { welfareId, type WelfareDetails, type WelfareRecord } from './welfare-record';

export function recordWelfare(playerId: string, details: WelfareDetails): Command {
  const payload = { ...details, playerId, id: welfareId({ ...details, playerId }) };
  return writing({ table: 'welfareRecords', op: 'insert', payload });
}

/** Two nulls take a clearance back. */
export function setCleared(
  id: string,
  clearedOn: string | null,
  clearedBy: string | null,
): Command {
  return writing({ table: 'welfareRecords', op: 'update', payload: { id, clearedOn, clearedBy } });
}

export function setSuspensionEnd(opened: WelfareRecord, until: string | null): Command {
  if (until === opened.until) return () => [];
  return writing({
    table: 'welfareRecords',
    op: 'update',
    payload: { id: opened.id, until },
    opened,
  });
}

export function setWithdrawn(id: string, withdrawn: boolean): Command {
  return ({ userId }) => [
    [
      {
        table: 'welfareRecords',
        op: 'update',
        payload: { id, withdrawnBy: withdrawn ? userId : null },
      },
    ],
  ];
}
