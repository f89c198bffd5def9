import { entriesUnder, partsUnder, type Merge } from '../protocol/merge';
import { workingSheet } from './my-score';
import type { ScoreSheet } from './score-sheet';
import type { StaffScore } from './staff-score';

/** The score with this as its working sheet, whatever was stored under a later stamp. */
export function withDraft(score: StaffScore, sheet: ScoreSheet, stamp = 0): StaffScore {
  const at = Math.max(stamp, score.draft?.at ?? 0, (score.submission?.at ?? 0) + 1);
  return { ...score, draft: { sheet, at } };
}

/** A coach's devices meet by band and by comment. A submission stays as it was made. */
export const byBandAndComment: Merge<StaffScore> = {
  fields: ['draft'],
  split(score) {
    const { pillars, subAttributes, pillarComments, comment } = workingSheet(score);
    return {
      ...partsUnder('pillars', Object.entries(pillars)),
      ...partsUnder('subAttributes', Object.entries(subAttributes)),
      ...partsUnder('pillarComments', Object.entries(pillarComments)),
      comment: comment || null,
    };
  },
  join: (score, parts) =>
    withDraft(score, {
      pillars: Object.fromEntries(entriesUnder('pillars', parts)),
      subAttributes: Object.fromEntries(entriesUnder('subAttributes', parts)),
      pillarComments: Object.fromEntries(entriesUnder('pillarComments', parts)),
      comment: String(parts.comment ?? ''),
    }),
};
