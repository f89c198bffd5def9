import { z } from 'zod';
import { derivedId } from '../protocol/derived-id';
import { id, instant } from '../protocol/fields';
import { apply, refuse, supersede, waitFor, type Outcome } from '../protocol/outcome';
import type { Row, RowReader } from '../protocol/rows';
import { sameValue } from '../protocol/same-value';
import { rule, type RuleContext, type Table, type Viewer } from '../protocol/table';
import { words, type WorkInWords } from '../protocol/wording';
import { standardId, standardOf } from '../standard/standard';
import { byBandAndComment, withDraft } from './draft-merge';
import { hasSeenOthers, submittedInDuplicate } from './duplicates';
import { sameSheet, workingSheet } from './my-score';
import { fitsStandard, scoreSheetSchema, unscoredPillars, type ScoreSheet } from './score-sheet';
import { isSealed, isUnderWay, statusAt, type EvaluationWindow } from './window';
import { evaluatedName, underTheirNames } from './write-wording';

const stampedSheet = z.object({ sheet: scoreSheetSchema, at: instant });

// Only scores that 0.2.0 stored have `changedAfterClose`.
const setAsideReason = z.enum(['afterSeal', 'afterReveal', 'changedAfterClose', 'cancelled']);
export type SetAsideReason = z.infer<typeof setAsideReason>;

/** One coach's work on one window. The three parts are apart, so none can replace another. */
const staffScoreSchema = z.object({
  id,
  windowId: id,
  coachId: id,
  /** Goes to nobody but its author. */
  draft: stampedSheet.nullable(),
  /** The score that counts. `late` means that it arrived after the close. */
  submission: stampedSheet.extend({ id, late: z.boolean() }).nullable(),
  /** A submission that is kept but does not count. */
  setAside: stampedSheet.extend({ reason: setAsideReason }).nullable(),
});
export type StaffScore = z.infer<typeof staffScoreSchema>;

const nothingScored = { draft: null, submission: null, setAside: null };

export function staffScoreId(windowId: string, coachId: string): string {
  return derivedId('staffScore', windowId, coachId);
}

function reasonToSetAside(
  window: EvaluationWindow,
  sheet: ScoreSheet,
  { rows, userId }: RuleContext,
): SetAsideReason | undefined {
  if (isSealed(window)) return 'afterSeal';
  if (window.status === 'cancelled') return 'cancelled';
  const isBlind =
    !hasSeenOthers(rows, window, userId) ||
    sameValue(sheet.pillars, submittedInDuplicate(rows, window, userId)?.pillars);
  return isBlind ? undefined : 'afterReveal';
}

function save(score: StaffScore, window: EvaluationWindow): Outcome {
  if (!score.submission || window.submittedBy.includes(score.coachId)) {
    return apply({ table: 'staffScores', row: score });
  }
  const submittedBy = [...window.submittedBy, score.coachId];
  return apply(
    { table: 'staffScores', row: score },
    { table: 'windows', row: { ...window, submittedBy } },
  );
}

function submit(
  sheet: ScoreSheet,
  score: StaffScore,
  window: EvaluationWindow,
  context: RuleContext,
): Outcome {
  const { rows, entryId, stamp: at, now } = context;
  if (score.submission?.id === entryId) return apply();
  // Only after a restore can a seal be back before a submission that it rests on.
  const isInSeal = rows.get('seals', window.id)?.basedOn.includes(entryId);
  if (isInSeal) {
    const submission = { id: entryId, sheet, at, late: false };
    return save(asSealed(score, [entryId], [submission]), window);
  }
  const reason = reasonToSetAside(window, sheet, context);
  if (at < Math.max(score.submission?.at ?? 0, (reason && score.setAside?.at) || 0)) {
    return supersede('You submitted later scores on another device.');
  }
  if (reason) return save({ ...score, setAside: { sheet, at, reason } }, window);
  const late = statusAt(window, now) !== 'open';
  return save({ ...score, submission: { id: entryId, sheet, at, late } }, window);
}

const scoreWriteSchema = z.object({
  id,
  windowId: id,
  sheet: scoreSheetSchema,
  submitted: z.boolean(),
});

function score(
  { id, windowId, sheet, submitted }: z.infer<typeof scoreWriteSchema>,
  context: RuleContext,
  current: StaffScore | undefined,
): Outcome {
  const { rows, userId, stamp } = context;
  if (id !== staffScoreId(windowId, userId)) return refuse('forbidden', 'This is not your score.');
  const window = rows.get('windows', windowId);
  if (!window) return waitFor('windows', windowId);
  const standard = standardOf(rows, window.standardVersion);
  if (!standard) return waitFor('standards', standardId(window.standardVersion));
  if (!window.raterIds.includes(userId)) {
    return refuse('forbidden', 'You are not one of the coaches scoring this evaluation.');
  }
  if (!fitsStandard(sheet, standard.pillars)) {
    return refuse('invalid', 'These scores do not fit the standard of this evaluation.');
  }

  const mine = withDraft(
    current ?? { id, windowId, coachId: userId, ...nothingScored },
    sheet,
    stamp,
  );
  if (!submitted) return save(mine, window);
  const [unscored] = unscoredPillars(sheet, standard.pillars);
  return unscored
    ? refuse('invalid', `Pick a band for ${unscored.name}, or mark it not observed.`)
    : submit(sheet, mine, window, context);
}

function later<Part extends { at: number }>(held: Part | null, stored?: Part | null): Part | null {
  return stored && (!held || stored.at >= held.at) ? stored : held;
}

/** After a restore, rows return in any order. What the seal names counts, and nothing else. */
export function asSealed(
  score: StaffScore,
  basis: readonly string[],
  submissions = [score.submission],
): StaffScore {
  const submission = submissions.find((each) => each && basis.includes(each.id)) ?? null;
  const newest = submissions.reduce(later);
  const unused = newest && { sheet: newest.sheet, at: newest.at, reason: 'afterSeal' as const };
  const setAside = later(newest?.id === submission?.id ? null : unused, score.setAside);
  const isOutdated = setAside && submission && setAside.at <= submission.at;
  return { ...score, submission, setAside: isOutdated ? null : setAside };
}

function restore(
  joined: Row<'staffScores'>,
  { held, current }: { held: StaffScore; current: StaffScore | undefined },
  { rows }: RuleContext,
): Outcome {
  const window = rows.get('windows', held.windowId);
  if (!window) return waitFor('windows', held.windowId);

  const merged: StaffScore = {
    ...joined,
    submission: later(held.submission, current?.submission),
    setAside: later(held.setAside, current?.setAside),
  };
  const basis = rows.get('seals', window.id)?.basedOn;
  const submissions = [held.submission, current?.submission ?? null];
  const restored = basis ? asSealed(merged, basis, submissions) : merged;
  // A colleague's copy has no draft, and its submission must not hide the author's.
  const sheet = workingSheet(joined);
  const keepsDraft = !joined.revisions || sameSheet(workingSheet(restored), sheet);
  return save(keepsDraft ? restored : withDraft(restored, sheet), window);
}

/** Blind scoring. Drafts go to nobody, and scores only to those who have been shown them. */
function redact(score: StaffScore, rows: RowReader, viewer: Viewer): StaffScore | undefined {
  const { id, windowId, coachId, submission, setAside } = score;
  if (coachId === viewer.userId) return score;
  const isShown =
    (submission ?? setAside) &&
    rows.get('windows', windowId)?.revealedTo.includes(viewer.userId) &&
    !viewer.unsent.includes(windowId);
  return isShown ? { id, windowId, coachId, draft: null, submission, setAside } : undefined;
}

function describe(
  { windowId, sheet, submitted }: z.input<typeof scoreWriteSchema>,
  rows: RowReader,
): WorkInWords {
  const { pillars, subAttributes, pillarComments, comment } = sheet;
  return words(
    [submitted ? 'Submitted scores' : 'Draft scores', evaluatedName(rows, windowId)],
    [...underTheirNames(rows, windowId, pillars, subAttributes, pillarComments), comment],
  );
}

export const staffScores = {
  row: staffScoreSchema,
  version: 2,
  references: {
    windowId: { table: 'windows', onErase: 'cascade' },
    coachId: { table: 'users', onErase: 'keep' },
  },
  scope: { through: ['windowId'], redact },
  merge: [byBandAndComment],
  wording: { noun: 'Scores', describe },
  // A seal rests on the scores and the close before it.
  lane: 'windowId',
  payloadFor: (row) => ({
    id: row.id,
    windowId: row.windowId,
    sheet: workingSheet(row),
    submitted: false,
  }),
  idOf: ({ windowId }: StaffScore, userId) => staffScoreId(windowId, userId),
  history: {
    dateOf: ({ draft, submission }) => Math.max(draft?.at ?? 0, submission?.at ?? 0),
    isUnfinished({ windowId }, rows) {
      const window = rows.get('windows', windowId);
      return window !== undefined && isUnderWay(window);
    },
    follows: 'windowId',
  },
  insert: rule(scoreWriteSchema, score),
  restore,
} satisfies Table<StaffScore>;

declare module '../protocol/rows' {
  interface RowTypes {
    staffScores: StaffScore;
  }
}
