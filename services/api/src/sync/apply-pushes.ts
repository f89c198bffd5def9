import { laneOf } from '@gainline/shared/protocol/lane';
import type { RowRef } from '@gainline/shared/protocol/rows';
import { scopeRefsOf } from '@gainline/shared/protocol/scope';
import type { Entry, Verdict } from '@gainline/shared/protocol/sync';
import type { Transaction } from '../ledger/transaction';
import { applyGroup } from './apply-group';
import type { Group } from './groups';
import { judge } from './judge';
import { Receipts } from './receipts';

/** One device's groups, in order. */
export interface Push {
  userId: string;
  groups: Group[];
  /** The lanes in which an earlier group must wait. Applying the push adds to them. */
  waitingLanes: Set<string>;
}

const malformed = {
  status: 'refused',
  code: 'invalid',
  message: 'The server cannot read this.',
} as const;

export function defer({ ids, entries }: Group, waitingLanes: Set<string>): Verdict[] {
  for (const entry of entries ?? []) waitingLanes.add(laneOf(entry));
  return ids.map((id) => ({ id, status: 'later' }));
}

/** Loads in a few queries what the rules would otherwise ask for row by row. */
async function preload(tx: Transaction, pushes: Push[]): Promise<void> {
  const named: RowRef[] = [];
  const oneOfEachParent = new Map<string, { userId: string; entry: Entry }>();
  for (const { userId, groups } of pushes) {
    for (const { entries } of groups) {
      for (const entry of entries ?? []) {
        named.push({ table: entry.table, id: entry.payload.id });
        const parentId = scopeRefsOf(entry.table, entry.payload)[0]?.id;
        if (parentId && !oneOfEachParent.has(parentId))
          oneOfEachParent.set(parentId, { userId, entry });
      }
    }
  }
  await tx.preload(named);
  await tx.read((rows) => {
    for (const { userId, entry } of oneOfEachParent.values()) judge(entry, userId, rows, tx);
  });
}

/** Stages the pushes and saves their receipts. Returns the verdicts of each. */
export async function applyPushes(tx: Transaction, pushes: Push[]): Promise<Verdict[][]> {
  const userIds = [...new Set(pushes.map(({ userId }) => userId))];
  const entryIds = pushes.flatMap(({ groups }) => groups.flatMap(({ ids }) => ids));
  const receipts = await Receipts.lookUp(tx.db, userIds, entryIds);
  await preload(tx, pushes);

  const verdictsOn = async ({ userId, waitingLanes }: Push, group: Group): Promise<Verdict[]> => {
    const { ids, entries } = group;
    const earlier = ids.map((id) => receipts.earlierVerdict(userId, id)).filter((it) => !!it);
    if (earlier.length === ids.length) return earlier;
    if (!entries || earlier.length > 0) return ids.map((id) => ({ id, ...malformed }));
    const mustWait =
      waitingLanes.size > 0 && entries.some((entry) => waitingLanes.has(laneOf(entry)));
    const verdicts = mustWait ? undefined : await applyGroup(tx, userId, entries);
    return verdicts && verdicts[0]?.status !== 'later' ? verdicts : defer(group, waitingLanes);
  };

  const verdictsOfPushes: Verdict[][] = [];
  for (const push of pushes) {
    const verdicts: Verdict[] = [];
    for (const group of push.groups) {
      for (const verdict of await verdictsOn(push, group)) {
        receipts.issue(push.userId, verdict);
        verdicts.push(verdict);
      }
    }
    verdictsOfPushes.push(verdicts);
  }
  await receipts.save(tx.db);
  return verdictsOfPushes;
}
