import type { RowReader } from '../protocol/rows';
import { welfareKinds, type WelfareRecord } from './welfare-record';

export function isInForce(record: WelfareRecord, day: string): boolean {
  const { startedOn, until, clearedOn, withdrawnBy } = record;
  const hasEnded = (until !== null && day > until) || (clearedOn !== null && day >= clearedOn);
  return !withdrawnBy && startedOn <= day && !hasEnded;
}

/** What keeps a player out on that day: the most serious first, and among equals the latest. */
export function recordsInForce(rows: RowReader, playerId: string, day: string): WelfareRecord[] {
  const rank = ({ kind }: WelfareRecord): number => welfareKinds.indexOf(kind);
  return rows
    .where('welfareRecords', 'playerId', playerId)
    .filter((record) => isInForce(record, day))
    .sort((a, b) => rank(a) - rank(b) || b.startedOn.localeCompare(a.startedOn));
}

/** Undefined for a player who is available. */
export function statusOn(
  rows: RowReader,
  playerId: string,
  day: string,
): WelfareRecord | undefined {
  return recordsInForce(rows, playerId, day)[0];
}
