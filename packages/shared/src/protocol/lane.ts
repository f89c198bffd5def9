import type { Entry } from './sync';

/**
 * Entries in one lane apply in the order of their taps: once one must wait, so must the rest.
 * A lane is one row, or one evaluation, whose seal rests on the scores and the close before it.
 */
export function laneOf({ table, payload }: Entry): string {
  if (table === 'staffScores') return `windows/${String(payload.windowId)}`;
  return `${table === 'seals' ? 'windows' : table}/${payload.id}`;
}
