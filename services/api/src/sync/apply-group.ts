import { decide } from '@gainline/shared/protocol/decide';
import { refuse, type Outcome } from '@gainline/shared/protocol/outcome';
import type { Entry, Verdict } from '@gainline/shared/protocol/sync';
import type { Transaction } from '../ledger/transaction';
import { markAbsent, refuseIfAbsent, refuseIfErased } from './absent-rows';
import { forbid } from './access';

const noSeal = refuse('orphaned', 'This evaluation is not sealed on the server.');

async function outcomeOf(tx: Transaction, userId: string, entry: Entry): Promise<Outcome> {
  const outcome = await tx.read(
    (rows) => forbid(entry, userId, rows, tx) ?? decide(entry, rows, userId, tx.now),
  );
  if (outcome.status === 'later') {
    // A device sends its seal before publishing it, and a restore can wipe the record of a refusal.
    const fallback = outcome.missing.table === 'seals' ? noSeal : outcome;
    return (await refuseIfAbsent(tx, outcome.missing)) ?? fallback;
  }
  const createsPlayer = entry.table === 'players' && entry.op !== 'update';
  const erased =
    createsPlayer && (await refuseIfErased(tx, { table: 'players', id: entry.payload.id }));
  return erased || outcome;
}

/** Stages every entry of a group, or none of them. */
export async function applyGroup(
  tx: Transaction,
  userId: string,
  group: Entry[],
): Promise<Verdict[]> {
  const changesBefore = tx.changes.length;
  const verdicts: Verdict[] = [];

  for (const entry of group) {
    const outcome = await outcomeOf(tx, userId, entry);
    if (outcome.status === 'applied') {
      for (const change of outcome.changes) tx.put(change, { userId, entry });
      tx.ledger.latestStamp = Math.max(tx.ledger.latestStamp, entry.stamp);
      verdicts.push({ id: entry.id, status: outcome.changes.length > 0 ? 'applied' : 'duplicate' });
      continue;
    }

    tx.keepChanges(changesBefore);
    if (outcome.status === 'later') return group.map(({ id }) => ({ id, status: 'later' }));
    if (outcome.status === 'refused') {
      for (const { op, table, payload } of group) {
        if (op !== 'update') await markAbsent(tx, { table, id: payload.id }, outcome.code);
      }
    }
    return group.map(({ id }) => ({ id, ...outcome }));
  }
  return verdicts;
}
