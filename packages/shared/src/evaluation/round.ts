import { playerName } from '../notifications/subject';
import { byName } from '../people/player-search';
import type { RowReader } from '../protocol/rows';
import type { Rating } from './agreement';
import type { EvaluationWindow } from './window';

/** A round's windows in order of the players' names, without those that were cancelled. */
export function windowsOfRound(rows: RowReader, roundId: string): EvaluationWindow[] {
  return rows
    .all('windows')
    .filter((window) => window.roundId === roundId && window.status !== 'cancelled')
    .map((window) => ({ window, name: playerName(rows, window.playerId) }))
    .sort(byName)
    .map(({ window }) => window);
}

export interface CoachTally {
  coachId: string;
  submitted: number;
  asked: number;
  leads: boolean;
}

/** How far each coach has got, which is all that colleagues learn before the close. */
export function tallyByCoach(windows: readonly EvaluationWindow[]): CoachTally[] {
  const staff = new Set(windows.flatMap(({ leadCoachId, raterIds }) => [leadCoachId, ...raterIds]));
  return [...staff].map((coachId) => ({
    coachId,
    submitted: windows.filter(({ submittedBy }) => submittedBy.includes(coachId)).length,
    asked: windows.filter(({ raterIds }) => raterIds.includes(coachId)).length,
    leads: windows.some(({ leadCoachId }) => leadCoachId === coachId),
  }));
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
