import { Refusal, type Command, type TapContext, type Write } from '../protocol/command';
import type { Row } from '../protocol/rows';
import { hasSeenOthers } from './duplicates';
import { mayScore } from './may-score';
import { progressOf, sameSheet, scoreOf, workingSheet } from './my-score';
import type { ScoreSheet } from './score-sheet';
import type { SheetEdit } from './sheet-edits';
import { staffScoreId } from './staff-score';
import { ALREADY_SEALED, isSealed } from './window';

function requireScorable(windowId: string, { rows, userId }: TapContext): void {
  const window = rows.get('windows', windowId);
  if (!window) throw new Refusal('This evaluation is not on this device.');
  if (isSealed(window)) throw new Refusal(ALREADY_SEALED);
  if (window.status === 'cancelled') throw new Refusal('This evaluation was cancelled.');
  if (hasSeenOthers(rows, window, userId)) {
    throw new Refusal('You have been shown the other scores, so yours can no longer change.');
  }
}

function mySheet(windowId: string, { rows, userId }: TapContext): ScoreSheet {
  return workingSheet(scoreOf(rows, windowId, userId));
}

export function saving(
  windowId: string,
  userId: string,
  sheet: ScoreSheet,
  submitted: boolean,
  opened?: Row<'staffScores'> | null,
): Write[] {
  const payload = { id: staffScoreId(windowId, userId), windowId, sheet, submitted };
  return [{ table: 'staffScores', op: 'insert', payload, opened }];
}

/**
 * The edit is given the sheet as it stands after every earlier tap, so quick taps all hold.
 * `opened` is the score as the coach saw it, where the edit took them a while.
 */
export function editDraft(
  windowId: string,
  edit: SheetEdit,
  opened?: Row<'staffScores'> | null,
): Command {
  return (context) => {
    requireScorable(windowId, context);
    const before = mySheet(windowId, context);
    const after = edit(before);
    return sameSheet(before, after) ? [] : [saving(windowId, context.userId, after, false, opened)];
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
    const { rows, userId } = context;
    return windowIds
      .flatMap((id) => rows.get('windows', id) ?? [])
      .filter((each) => mayScore(rows, each, userId) && progressOf(rows, each, userId).ready)
      .map(({ id }) => saving(id, userId, mySheet(id, context), true));
  };
}
