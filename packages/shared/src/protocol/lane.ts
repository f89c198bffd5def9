import type { Entry } from './sync';
import { tableOf } from './tables';

/**
 * Entries in one lane apply in the order of their taps: once one must wait, so must the rest.
 * Rows that share an id, such as a window and its seal, share a lane.
 */
export function laneOf({ table, payload }: Entry): string {
  return String(payload[tableOf(table).lane ?? 'id']);
}

/** The lanes in which colleagues' rows are withheld until these entries have been taken. */
export function withheldLanes(entries: readonly Entry[]): string[] {
  return [...new Set(entries.filter(({ table }) => tableOf(table).scope.redact).map(laneOf))];
}
