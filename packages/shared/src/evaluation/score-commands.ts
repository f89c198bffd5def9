import { Refusal, type Command, type TapContext, type Write } from '../protocol/command';
import { mayScore } from './may-score';
import { progressOf, sameSheet, scoreOf, workingSheet } from './my-score';
import type { ScoreSheet } from './score-sheet';
import type { SheetEdit } from './sheet-edits';
import { staffScoreId } from './staff-score';
import { ALREADY_SEALED, isSealed, statusAt } from './window';

function requireScorable(windowId: string, { rows, userId, stamp }: TapContext): void {
  const window = rows.get('windows', windowId);
  if (!window) throw new Refusal('This evaluation is not on this device.');
  if (isSealed(window)) throw new Refusal(ALREADY_SEALED);
  if (window.status === 'cancelled') throw new Refusal('This evaluation was cancelled.');
  if (statusAt(window, stamp) === 'closed' && window.revealedTo.includes(userId)) {
    throw new Refusal('This evaluation has closed, and you have been shown the other scores.');
  }
}

function mySheet(windowId: string, { rows, userId }: TapContext): ScoreSheet {
  return workingSheet(scoreOf(rows, windowId, userId));
}

function saving(windowId: string, userId: string, sheet: ScoreSheet, submitted: boolean): Write[] {
  const payload = { id: staffScoreId(windowId, userId), windowId, sheet, submitted };
  return [{ table: 'staffScores', op: 'insert', payload }];
}

/** The edit is given the sheet as it stands after every earlier tap, so quick taps all hold. */
export function editDraft(windowId: string, edit: SheetEdit): Command {
  return (context) => {
    requireScorable(windowId, context);
    const before = mySheet(windowId, context);
    const after = edit(before);
    return sameSheet(before, after) ? [] : [saving(windowId, context.userId, after, false)];
  };
}

/** Submits the draft, after one last edit if given. */
export function submitScores(windowId: string, edit: SheetEdit = (sheet) => sheet): Command {
  return (context) => {
    const { rows, userId } = context;
    requireScorable(windowId, context);
    const draft = mySheet(windowId, context);
    const sheet = edit(draft);
    const submitted = scoreOf(rows, windowId, userId)?.submission?.sheet;
    const isNews = !submitted || !sameSheet(sheet, submitted) || !sameSheet(sheet, draft);
    return isNews ? [saving(windowId, userId, sheet, true)] : [];
  };
}

/** Submits each of these that is complete and can still count, and leaves the rest as drafts. */
export function submitComplete(windowIds: readonly string[]): Command {
  return (context) => {
    const { rows, userId, stamp } = context;
    return windowIds
      .flatMap((id) => rows.get('windows', id) ?? [])
      .filter((each) => mayScore(each, userId, stamp) && progressOf(rows, each, userId).ready)
      .map(({ id }) => saving(id, userId, mySheet(id, context), true));
  };
}
