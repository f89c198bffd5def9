import { stringify } from 'safe-stable-stringify';

/** Whether the two are equal once stored, where key order is nothing and absent is null. */
export function sameValue(one: unknown, other: unknown): boolean {
  return one === other || stringify(one ?? null) === stringify(other ?? null);
}
