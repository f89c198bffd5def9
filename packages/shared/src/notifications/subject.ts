import type { EvaluationWindow } from '../evaluation/window';
import { displayName } from '../people/squad';
import type { RowReader } from '../protocol/rows';

/** What a coach is told about: a whole round or, outside one, a single player's window. */
export interface Subject {
  scope: 'round' | 'window';
  refId: string;
  /** Reads at the start of a sentence and in the middle of one. */
  name: string;
  aboutPlayerId: string | null;
}

export function subjectOf(rows: RowReader, window: EvaluationWindow): Subject {
  const { id, roundId, roundName, playerId } = window;
  if (roundId) {
    return { scope: 'round', refId: roundId, name: roundName ?? 'Round', aboutPlayerId: null };
  }
  const name = `${displayName(rows, playerId)}’s evaluation`;
  return { scope: 'window', refId: id, name, aboutPlayerId: playerId };
}
