import type { RowReader } from '../protocol/rows';
import { standardOf } from '../standard/standard';
import { blankSheet, unscoredPillars, type ScoreSheet } from './score-sheet';
import type { StaffScore } from './staff-score';
import type { EvaluationWindow } from './window';

export function scoreOf(
  rows: RowReader,
  windowId: string,
  coachId: string,
): StaffScore | undefined {
  return rows.where('staffScores', 'windowId', windowId).find((score) => score.coachId === coachId);
}

/** What the coach last entered, whether or not they went on to submit it. */
export function workingSheet(score: StaffScore | undefined): ScoreSheet {
  const { draft, submission } = score ?? {};
  const latest = draft && (!submission || draft.at > submission.at) ? draft : submission;
  return latest?.sheet ?? blankSheet;
}

/** In how many of these windows the coach has marked a pillar. */
export function countScored(
  rows: RowReader,
  windows: readonly EvaluationWindow[],
  coachId: string,
  pillarKey: string,
): number {
  return windows.filter(({ id }) =>
    Object.hasOwn(workingSheet(scoreOf(rows, id, coachId)).pillars, pillarKey),
  ).length;
}

export function sameSheet(one: ScoreSheet, other: ScoreSheet): boolean {
  return (
    one.comment === other.comment &&
    (['pillars', 'subAttributes', 'pillarComments'] as const).every((part) =>
      Object.keys({ ...one[part], ...other[part] }).every(
        (key) => one[part][key] === other[part][key],
      ),
    )
  );
}

/** `edited` is a submitted score with later changes, which count only once submitted too. */
export type ScoreStage = 'untouched' | 'started' | 'complete' | 'submitted' | 'edited';

export interface ScoreProgress {
  stage: ScoreStage;
  /** Pillars with a band or marked not observed. */
  scored: number;
  /** Whether submitting now would be accepted and would change something. */
  ready: boolean;
}

export function progressOf(
  rows: RowReader,
  window: EvaluationWindow,
  coachId: string,
): ScoreProgress {
  const score = scoreOf(rows, window.id, coachId);
  const sheet = workingSheet(score);
  const pillars = standardOf(rows, window.standardVersion)?.pillars;
  const scored = Object.keys(sheet.pillars).length;
  const isComplete = pillars !== undefined && unscoredPillars(sheet, pillars).length === 0;
  if (score?.submission) {
    const edited = !sameSheet(sheet, score.submission.sheet);
    return { stage: edited ? 'edited' : 'submitted', scored, ready: edited && isComplete };
  }
  const stage = isComplete ? 'complete' : sameSheet(sheet, blankSheet) ? 'untouched' : 'started';
  return { stage, scored, ready: isComplete };
}
