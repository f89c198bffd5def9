import type { Row } from '@gainline/shared/protocol/rows';
import { z } from 'zod';

/** Which rows a shard held, in two numbers. */
export const rollSchema = z.object({ count: z.number(), digest: z.number() });
type Roll = z.infer<typeof rollSchema>;

/** Ids are random or are hashes, so their last digits need no hashing. */
export function rollOf(rows: Row[]): Roll {
  const digest = rows.reduce((mixed, { id }) => mixed ^ parseInt(id.slice(-8), 16), 0);
  return { count: rows.length, digest };
}

/** Newer rows may follow those of the roll, as when the app was killed in the middle of a save. */
export function answersRoll(rows: Row[], { count, digest }: Roll): boolean {
  return rows.length >= count && rollOf(rows.slice(0, count)).digest === digest;
}
