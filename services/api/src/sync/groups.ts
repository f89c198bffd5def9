import { entrySchema, type Entry, type SyncRequest } from '@gainline/shared/protocol/sync';
import { z } from 'zod';
import { stampCapper } from './stamps';

export interface Group {
  ids: string[];
  /** Null where one of them is malformed. */
  entries: Entry[] | null;
  /** The device can work out the group's rows: no stamp was capped, and none is a restore. */
  predictable: boolean;
}

const isEntry = (entry: unknown): entry is Entry => z.validate(entrySchema, entry);

export function readGroups({ groups, stamp }: SyncRequest, now: number): Group[] {
  const cap = stampCapper(stamp, now);
  return groups.map((entries) => {
    const ids = entries.map(({ id }) => id);
    if (!entries.every(isEntry)) return { ids, entries: null, predictable: true };
    let predictable = true;
    for (const entry of entries) {
      const capped = cap(entry.stamp);
      predictable &&= entry.op !== 'restore' && capped === entry.stamp;
      entry.stamp = capped;
    }
    return { ids, entries, predictable };
  });
}
