import { byName } from '../people/player-search';
import { displayName } from '../people/squad';
import type { RowReader } from '../protocol/rows';
import type { Rating } from './agreement';
import { statusAt, type EvaluationWindow } from './window';

/** A round's windows in order of the players' names, the cancelled ones included. */
export function allWindowsOfRound(rows: RowReader, roundId: string): EvaluationWindow[] {
  return rows
    .where('windows', 'roundId', roundId)
    .map((window) => ({ window, name: displayName(rows, window.playerId) }))
    .sort(byName)
    .map(({ window }) => window);
}

export function windowsOfRound(rows: RowReader, roundId: string): EvaluationWindow[] {
  return allWindowsOfRound(rows, roundId).filter(({ status }) => status !== 'cancelled');
}

export const idsOf = (windows: readonly EvaluationWindow[]): string[] =>
  windows.map(({ id }) => id);

/** The earliest time at which any of these closes, of those still open. */
export function nextDeadline(
  windows: readonly EvaluationWindow[],
  now: number,
): number | undefined {
  const open = windows.filter((window) => statusAt(window, now) === 'open');
  return open.length > 0 ? Math.min(...open.map(({ closesAt }) => closesAt)) : undefined;
}

/** A round's name within a sentence, such as "the Mid-season round". */
export function roundInWords(name: string): string {
  const noun = /\b(round|review|evaluations?)\b/i.test(name) ? '' : ' round';
  return `the ${name.replace(/^the\s+/i, '')}${noun}`;
}

export interface CoachTally {
  coachId: string;
  submitted: number;
  asked: number;
  leads: boolean;
}

export function tallyOf(windows: readonly EvaluationWindow[], coachId: string): CoachTally {
  return {
    coachId,
    submitted: windows.filter(({ submittedBy }) => submittedBy.includes(coachId)).length,
    asked: windows.filter(({ raterIds }) => raterIds.includes(coachId)).length,
    leads: windows.some(({ leadCoachId }) => leadCoachId === coachId),
  };
}

/** How far each coach has got, which is all that colleagues learn before the close. */
export function tallyByCoach(windows: readonly EvaluationWindow[]): CoachTally[] {
  const staff = new Set(windows.flatMap(({ leadCoachId, raterIds }) => [leadCoachId, ...raterIds]));
  return [...staff].map((coachId) => tallyOf(windows, coachId));
}

/** Every band that counts, of those on this device. */
export function ratingsOf(rows: RowReader, windows: readonly EvaluationWindow[]): Rating[] {
  return windows.flatMap(({ id, playerId }) =>
    rows
      .where('staffScores', 'windowId', id)
      .flatMap(({ coachId, submission }) =>
        Object.entries(submission?.sheet.pillars ?? {}).flatMap(([pillarKey, band]) =>
          typeof band === 'number' ? { coachId, playerId, pillarKey, band } : [],
        ),
      ),
  );
}
