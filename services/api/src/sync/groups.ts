import { syncLimits } from '@gainline/shared/protocol/limits';
import { entrySchema, type Entry, type SyncRequest } from '@gainline/shared/protocol/sync';
import { z } from 'zod';
import { correctionFor } from './stamps';

export interface Group {
  ids: string[];
  /** Null where one of them is malformed. */
  entries: Entry[] | null;
  /** The device can work out the group's rows: no stamp was moved, and none is a restore. */
  predictable: boolean;
}

function valuesIn(value: unknown): number {
  let sum = 1;
  if (Array.isArray(value)) for (const item of value) sum += valuesIn(item);
  else if (value instanceof Object)
    for (const key in value) sum += valuesIn(value[key as keyof object]);
  return sum;
}

/** A schema describes every fault in a list before it looks at its length, so size comes first. */
const isEntry = (entry: unknown): entry is Entry =>
  valuesIn(entry) <= syncLimits.valuesInEntry && z.validate(entrySchema, entry);

export function readGroups(
  request: SyncRequest,
  now: number,
): { groups: Group[]; clockSetBack: boolean } {
  const readable = request.groups.map((entries) => (entries.every(isEntry) ? entries : null));
  const entries = readable.flatMap((group) => group ?? []);
  const { clockSetBack, stampOf } = correctionFor(request, entries, now);
  const groups = request.groups.map((given, index) => {
    const entries = readable[index] ?? null;
    let predictable = true;
    for (const entry of entries ?? []) {
      const stamp = stampOf(entry);
      predictable &&= entry.op !== 'restore' && stamp === entry.stamp;
      entry.stamp = stamp;
    }
    return { ids: given.map(({ id }) => id), entries, predictable };
  });
  return { groups, clockSetBack };
}
