import { chunks } from '@gainline/shared/collections/chunks';
import { laneOf } from '@gainline/shared/protocol/lane';
import { scopeRefsOf } from '@gainline/shared/protocol/scope';
import type { Verdict } from '@gainline/shared/protocol/sync';
import type { Transaction } from '../ledger/transaction';
import { forbid } from './access';
import { startAllowance } from './allowance';
import { applyGroup } from './apply-group';
import type { Group } from './groups';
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

const PRELOADED_AT_ONCE = 100;

/** Loads in a few queries what the rules would otherwise ask for row by row, as far as it fits. */
async function preload(tx: Transaction, pushes: Push[]): Promise<void> {
  const all = pushes.flatMap(({ userId, groups }) =>
    groups.flatMap(({ entries }) => entries?.map((entry) => ({ userId, entry })) ?? []),
  );
  const parentIds = new Set<string | undefined>([undefined]);
  const isSpent = startAllowance(tx);
  for (const some of chunks(all, PRELOADED_AT_ONCE)) {
    if (isSpent()) return;
    await tx.preload(some.map(({ entry }) => ({ table: entry.table, id: entry.payload.id })));
    const firstOfEachParent = some.filter(({ entry }) => {
      const parentId = scopeRefsOf(entry.table, entry.payload)[0]?.id;
      return !parentIds.has(parentId) && parentIds.add(parentId);
    });
    await tx.read((rows) => {
      for (const { userId, entry } of firstOfEachParent) forbid(entry, userId, rows);
    });
  }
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
    const isSpent = startAllowance(tx);
    // Unless something is judged, the device would take the rest to be stuck.
    let hasJudged = false;
    for (const group of push.groups) {
      const isOver: boolean = hasJudged && isSpent();
      for (const verdict of isOver
        ? defer(group, push.waitingLanes)
        : await verdictsOn(push, group)) {
        hasJudged ||= verdict.status !== 'later';
        receipts.issue(push.userId, verdict);
        verdicts.push(verdict);
      }
    }
    verdictsOfPushes.push(verdicts);
  }
  await receipts.save(tx.db);
  return verdictsOfPushes;
}
