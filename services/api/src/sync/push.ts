import { laneOf } from '@gainline/shared/protocol/lane';
import type { RowRef } from '@gainline/shared/protocol/rows';
import {
  entrySchema,
  type Entry,
  type SyncRequest,
  type Verdict,
} from '@gainline/shared/protocol/sync';
import { parentOf } from '@gainline/shared/protocol/tables';
import type { Coach } from '../accounts/sign-ins';
import { write } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import type { Services } from '../services';
import { applyGroup } from './apply-group';
import type { SeqRange } from './pull';
import { Receipts } from './receipts';
import { stampCapper } from './stamps';

export interface Group {
  ids: string[];
  /** Null where one of them is malformed. */
  entries: Entry[] | null;
  /** The device can work out the group's rows: no stamp was capped, and none is a restore. */
  predictable: boolean;
}

export interface Pushed {
  verdicts: Verdict[];
  /** Set where the device can be spared the rows that it has just written. */
  ownWrites?: SeqRange;
}

export function readGroups({ groups, stamp }: SyncRequest, now: number): Group[] {
  const cap = stampCapper(stamp, now);
  return groups.map((group) => {
    const ids = group.map(({ id }) => id);
    const given = group.map((entry) => entrySchema.safeParse(entry).data);
    if (!given.every((entry) => entry !== undefined))
      return { ids, entries: null, predictable: true };
    const entries = given.map((entry) => ({ ...entry, stamp: cap(entry.stamp) }));
    const predictable = entries.every(
      (entry, index) => entry.op !== 'restore' && entry.stamp === given[index]?.stamp,
    );
    return { ids, entries, predictable };
  });
}

function rowsNamedBy({ table, payload }: Entry): RowRef[] {
  const parent = parentOf(table, payload);
  const named = [{ table, id: payload.id }];
  return parent && !parent.id.includes('\0') ? [...named, parent] : named;
}

class WaitingLanes {
  private readonly keys = new Set<string>();

  holdBack({ entries }: Group): boolean {
    return this.keys.size > 0 && !!entries?.some((entry) => this.keys.has(laneOf(entry)));
  }

  add({ ids, entries }: Group): Verdict[] {
    for (const entry of entries ?? []) this.keys.add(laneOf(entry));
    return ids.map((id) => ({ id, status: 'later' }));
  }

  copy(): WaitingLanes {
    const copy = new WaitingLanes();
    for (const key of this.keys) copy.keys.add(key);
    return copy;
  }
}

const malformed = {
  status: 'refused',
  code: 'invalid',
  message: 'The server cannot read this.',
} as const;

async function applyGroups(
  tx: Transaction,
  userId: string,
  groups: Group[],
  waiting: WaitingLanes,
): Promise<Verdict[]> {
  const receipts = await Receipts.lookUp(
    tx.db,
    userId,
    groups.flatMap(({ ids }) => ids),
  );
  await tx.preload(groups.flatMap(({ entries }) => entries ?? []).flatMap(rowsNamedBy));

  const judge = async (group: Group): Promise<Verdict[]> => {
    const earlier = group.ids.flatMap((id) => receipts.earlierVerdict(id) ?? []);
    if (earlier.length === group.ids.length) return earlier;
    if (!group.entries || earlier.length > 0) return group.ids.map((id) => ({ id, ...malformed }));
    if (waiting.holdBack(group)) return waiting.add(group);
    const verdicts = await applyGroup(tx, userId, group.entries);
    return verdicts[0]?.status === 'later' ? waiting.add(group) : verdicts;
  };

  const verdicts: Verdict[] = [];
  for (const group of groups) {
    for (const verdict of await judge(group)) {
      receipts.issue(verdict);
      verdicts.push(verdict);
    }
  }
  await receipts.save(tx.db);
  return verdicts;
}

/** Applies a device's groups in order, in one transaction unless one of them makes the server fault. */
export async function push(services: Services, coach: Coach, groups: Group[]): Promise<Pushed> {
  let waiting = new WaitingLanes();

  const pushPart = async (part: Group[]): Promise<Pushed> => {
    try {
      const attempt = waiting.copy();
      const pushed = await write(services, coach.programId, async (tx) => {
        const after = tx.ledger.counter;
        const verdicts = await applyGroups(tx, coach.userId, part, attempt);
        await tx.flush();
        const predictable = part.every((group) => group.predictable);
        return {
          verdicts,
          ownWrites: predictable ? { after, upTo: tx.ledger.counter } : undefined,
        };
      });
      waiting = attempt;
      return pushed;
    } catch (error) {
      // If even an empty write fails, the fault is the database's and no group is to blame.
      await write(services, coach.programId, async () => {});
      if (part.length === 1) {
        services.reportFault(error);
        return { verdicts: part.flatMap((group) => waiting.add(group)) };
      }
      const middle = part.length >> 1;
      const first = await pushPart(part.slice(0, middle));
      const second = await pushPart(part.slice(middle));
      return { verdicts: [...first.verdicts, ...second.verdicts] };
    }
  };

  return groups.length > 0 ? pushPart(groups) : { verdicts: [] };
}
