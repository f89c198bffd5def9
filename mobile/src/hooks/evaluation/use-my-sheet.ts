import { scoreOf, workingSheet } from '@gainline/shared/evaluation/my-score';
import { editDraft } from '@gainline/shared/evaluation/score-commands';
import type { ScoreSheet } from '@gainline/shared/evaluation/score-sheet';
import type { SheetEdit } from '@gainline/shared/evaluation/sheet-edits';
import { haptic } from '@/lib/haptics';
import { useFromEngine } from '../store/use-engine';
import { useRecord } from '../store/use-record';

/** One plain value from the coach's own sheet, so that a tap redraws only what it changed. */
export function useFromMySheet<Value extends string | number | boolean | null | undefined>(
  windowId: string,
  select: (sheet: ScoreSheet) => Value,
): Value {
  return useFromEngine(({ rows, userId }) => select(workingSheet(scoreOf(rows, windowId, userId))));
}

export function useEditDraft(windowId: string): (edit: SheetEdit) => Promise<void> {
  const record = useRecord();
  return async (edit) => {
    if (await record(editDraft(windowId, edit))) haptic('select');
  };
}
