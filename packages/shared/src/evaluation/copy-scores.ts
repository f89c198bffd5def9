import type { Command } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import type { Pillar } from '../standard/pillar';
import { standardOf } from '../standard/standard';
import { hasSeenOthers, overlapping, submittedInDuplicate } from './duplicates';
import { sameSheet, scoreOf, workingSheet } from './my-score';
import { saving } from './score-commands';
import type { ScoreSheet } from './score-sheet';
import { isUnderWay, type EvaluationWindow } from './window';

interface Copy {
  sheet: ScoreSheet;
  submitted: boolean;
}

/** The two may have opened on different versions, whose sub-attributes can differ. */
function fitted(sheet: ScoreSheet, pillars: readonly Pillar[]): ScoreSheet {
  const keys = pillars.flatMap(({ subAttributes }) => subAttributes.map(({ key }) => key));
  const details = Object.entries(sheet.subAttributes).filter(([key]) => keys.includes(key));
  return { ...sheet, subAttributes: Object.fromEntries(details) };
}

/**
 * The coach's sheet here, with its gaps filled from their sheet in a duplicate. It is submitted
 * only where it then equals what they submitted there. A coach who has seen the others' scores
 * can bring only that submission. Undefined where nothing would change.
 */
export function copyFor(
  rows: RowReader,
  window: EvaluationWindow,
  userId: string,
): Copy | undefined {
  const { raterIds, submittedBy } = window;
  if (!isUnderWay(window) || !raterIds.includes(userId) || submittedBy.includes(userId)) {
    return undefined;
  }
  const [source] = overlapping(rows, window).flatMap(({ id }) => scoreOf(rows, id, userId) ?? []);
  const pillars = standardOf(rows, window.standardVersion)?.pillars;
  if (!source || !pillars) return undefined;
  if (hasSeenOthers(rows, window, userId)) {
    const blind = submittedInDuplicate(rows, window, userId);
    return blind && { sheet: fitted(blind, pillars), submitted: true };
  }

  const there = fitted(workingSheet(source), pillars);
  const here = workingSheet(scoreOf(rows, window.id, userId));
  const sheet = {
    pillars: { ...there.pillars, ...here.pillars },
    subAttributes: { ...there.subAttributes, ...here.subAttributes },
    pillarComments: { ...there.pillarComments, ...here.pillarComments },
    comment: here.comment || there.comment,
  };
  const sent = source.submission ?? source.setAside;
  if (sameSheet(sheet, here)) return undefined;
  return { sheet, submitted: sent !== null && sameSheet(sheet, sent.sheet) };
}

export function copyScoresInto(windowIds: readonly string[]): Command {
  return ({ rows, userId }) =>
    windowIds.flatMap((id) => {
      const window = rows.get('windows', id);
      const copy = window && copyFor(rows, window, userId);
      return copy ? [saving(id, userId, copy.sheet, copy.submitted)] : [];
    });
}
