import type { Outcome, RefusalCode } from '@gainline/shared/protocol/outcome';
import type { Loss } from '@gainline/shared/protocol/revise';
import type { Entry, Verdict } from '@gainline/shared/protocol/sync';
import { tableOf } from '@gainline/shared/protocol/tables';
import type { Transaction } from '../ledger/transaction';
import { erased, erasedFrom, markAbsent, orphaned, refuseIfAbsent } from './absent-rows';
import { judge } from './judge';
import { recordConflicts } from './record-conflicts';
import { latestOf } from './stamps';

async function outcomeOf(tx: Transaction, userId: string, entry: Entry): Promise<Outcome> {
  const { table, op, payload } = entry;
  if (op !== 'update' && (await erasedFrom(tx, table)).has(payload.id)) return erased;
  const outcome = await tx.read((rows) => judge(entry, userId, rows, tx));
  if (outcome.status !== 'later') return outcome;
  // A device sends a row before its edits, and a restore can wipe the record of a refusal.
  const { missing } = outcome;
  const lacksOwnRow = missing.table === table && missing.id === payload.id;
  return (await refuseIfAbsent(tx, missing)) ?? (lacksOwnRow ? orphaned : outcome);
}

/** Spares whatever builds on the group's new rows from waiting for them. */
async function markRefused(
  tx: Transaction,
  group: Entry[],
  atFault: Entry,
  code: RefusalCode,
): Promise<void> {
  for (const entry of group) {
    const { op, table, payload } = entry;
    // The other entries may not have been judged, so their ids could be anyone's rows.
    const isErased = entry === atFault && code === 'erased' && op !== 'update';
    // A copy that one phone cannot vouch for may still come back from another.
    const isFinal = isErased || (op === 'insert' && tableOf(table).insert);
    if (isFinal) await markAbsent(tx, { table, id: payload.id }, isErased ? code : 'orphaned');
  }
}

/** Stages every entry of a group, or none of them. */
export async function applyGroup(
  tx: Transaction,
  userId: string,
  group: Entry[],
): Promise<Verdict[]> {
  const changesBefore = tx.changes.length;
  const verdicts: Verdict[] = [];
  const losses: Loss[] = [];

  for (const entry of group) {
    const outcome = await outcomeOf(tx, userId, entry);
    if (outcome.status === 'applied') {
      for (const change of outcome.changes) tx.put(change, { userId, entry });
      losses.push(...(outcome.losses ?? []));
      tx.ledger.latestStamp = latestOf([tx.ledger.latestStamp, entry.stamp], tx.now);
      verdicts.push({ id: entry.id, status: outcome.changes.length > 0 ? 'applied' : 'duplicate' });
      continue;
    }

    tx.keepChanges(changesBefore);
    if (outcome.status === 'later') return group.map(({ id }) => ({ id, status: 'later' }));
    if (outcome.status === 'refused') await markRefused(tx, group, entry, outcome.code);
    return group.map(({ id }) => ({ id, ...outcome }));
  }
  if (losses.length > 0) await recordConflicts(tx, losses);
  return verdicts;
}
