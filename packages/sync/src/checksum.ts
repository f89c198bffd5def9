import type { Row } from '@gainline/shared/protocol/rows';
import { z } from 'zod';

/** Which rows a shard held, in two numbers. */
export const checksumSchema = z.object({ count: z.number(), digest: z.number() });
type Checksum = z.infer<typeof checksumSchema>;

/** Ids are random or are hashes, so their last digits need no hashing. */
export function checksumOf(rows: Row[]): Checksum {
  const digest = rows.reduce((mixed, { id }) => mixed ^ parseInt(id.slice(-8), 16), 0);
  return { count: rows.length, digest };
}

/** Newer rows may follow those that were summed, as when the app was killed in the middle of a save. */
export function matchesChecksum(rows: Row[], { count, digest }: Checksum): boolean {
  return rows.length >= count && checksumOf(rows.slice(0, count)).digest === digest;
}
