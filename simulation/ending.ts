import type { RowReader } from '@gainline/shared/protocol/rows';
import type { Entry, Verdict } from '@gainline/shared/protocol/sync';
import type { Device } from './device';
import type { Deed, Witness } from './witness';

/** A run at rest, after the faults have stopped. */
export interface Ending {
  witness: Witness;
  devices: Device[];
  rows: RowReader;
  receipts: ReadonlyMap<string, Verdict['status']>;
  /** The ids of the rows that were erased, and of those that were refused for it. */
  erased: ReadonlySet<string>;
}

/** Yields what is wrong. */
export type Check = (ending: Ending) => Iterable<string>;

export function confirmed({ deeds }: Witness): Deed[] {
  return deeds.filter(({ entryId }) => entryId);
}

/** The entries that a phone shows as not taken, or as still waiting. */
export function inSightOn({ engine }: Device): Entry[] {
  const notices = engine?.status.notices ?? [];
  return [
    ...notices.flatMap(({ entries, others }) => [...entries, ...others.flat()]),
    ...(engine?.waiting() ?? []).flatMap(({ entries }) => entries),
  ];
}

export function isInSight({ device, entryId }: Deed): boolean {
  return inSightOn(device).some(({ id }) => id === entryId);
}

export function isErased({ erased }: Ending, row: object): boolean {
  return Object.values(row).some((value) => erased.has(value));
}
