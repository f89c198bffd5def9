import { inOneTap, type Command } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import { standardOf } from '../standard/standard';
import { overlapping } from './duplicates';
import { mayScore } from './may-score';
import { sameSheet, scoreOf, workingSheet } from './my-score';
import { editDraft, submitScores } from './score-commands';
import type { ScoreSheet } from './score-sheet';
import type { EvaluationWindow } from './window';

interface Copy {
  sheet: ScoreSheet;
  submitted: boolean;
}

/**
 * The coach's sheet here, with its gaps filled from their sheet in a duplicate. It is submitted
 * only where it then equals what they submitted there. Undefined where nothing would change.
 */
export function copyFor(
  rows: RowReader,
  window: EvaluationWindow,
  userId: string,
  now: number,
): Copy | undefined {
  if (!mayScore(window, userId, now) || window.submittedBy.includes(userId)) return undefined;
  const [source] = overlapping(rows, window).flatMap(({ id }) => scoreOf(rows, id, userId) ?? []);
  const pillars = standardOf(rows, window.standardVersion)?.pillars;
  if (!source || !pillars) return undefined;

  const [there, here] = [workingSheet(source), workingSheet(scoreOf(rows, window.id, userId))];
  // The two may have opened on different versions, whose sub-attributes can differ.
  const keys = pillars.flatMap(({ subAttributes }) => subAttributes.map(({ key }) => key));
  const details = Object.entries(there.subAttributes).filter(([key]) => keys.includes(key));
  const sheet = {
    pillars: { ...there.pillars, ...here.pillars },
    subAttributes: { ...Object.fromEntries(details), ...here.subAttributes },
    pillarComments: { ...there.pillarComments, ...here.pillarComments },
    comment: here.comment || there.comment,
  };
  const sent = source.submission ?? source.setAside;
  if (sameSheet(sheet, here)) return undefined;
  return { sheet, submitted: sent !== null && sameSheet(sheet, sent.sheet) };
}

export function copyScoresInto(windowIds: readonly string[]): Command {
  return (context) => {
    const { rows, userId, stamp } = context;
    const copies = windowIds.flatMap((id) => {
      const window = rows.get('windows', id);
      const copy = window && copyFor(rows, window, userId, stamp);
      return copy ? (copy.submitted ? submitScores : editDraft)(id, () => copy.sheet) : [];
    });
    return inOneTap(copies)(context);
  };
}
