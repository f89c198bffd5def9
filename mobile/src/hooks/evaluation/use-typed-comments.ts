import { COMMENT_LIMIT } from '@gainline/shared/evaluation/score-sheet';
import { commentOn } from '@gainline/shared/evaluation/sheet-edits';
import { foldComments, typeComment, typedNote, typedSchema } from '@gainline/sync/typed-comments';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/components/ui/toast';
import { useEngine } from '../store/use-engine';
import { sayNotSaved, useNote } from '../store/use-note';
import { useSave } from '../store/use-record';
import { useFromMySheet } from './use-my-sheet';

// Each keystroke is kept in a note, which costs one small write. A pause folds the note into the
// draft, so the outbox gets an entry a sentence and not one a letter.
const PAUSE_MS = 1200;

/** Moves typed comments into their drafts. Resolves to false, and says why, if one would not go. */
export function useFoldComments(): (windowIds: readonly string[]) => Promise<boolean> {
  const engine = useEngine();
  const save = useSave();
  return (windowIds) =>
    Promise.all(windowIds.map((id) => foldComments(engine, id, save))).then(
      () => true,
      (error: Error) => {
        showToast(error.message, 'danger');
        return false;
      },
    );
}

/** Comments that were typed and are not in the draft yet. */
export function useTypedComments(windowId: string): Record<string, string> | undefined {
  return useNote(typedNote(windowId), typedSchema)[0];
}

/** Folds on leaving and after each pause in typing, and so also what a killed app left behind. */
export function useFoldOnPause(windowId: string): void {
  const typed = useTypedComments(windowId);
  const fold = useFoldComments();
  const foldNow = useEffectEvent(() => void fold([windowId]));
  useEffect(() => {
    if (!typed || Object.values(typed).some((text) => text.length > COMMENT_LIMIT)) return;
    const timer = setTimeout(foldNow, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  useEffect(() => () => foldNow(), []);
}

export function useComment(windowId: string, key: string): [string, (text: string) => void] {
  const engine = useEngine();
  const typed = useTypedComments(windowId);
  const inDraft = useFromMySheet(windowId, (sheet) => commentOn(sheet, key));
  return [
    typed?.[key] ?? inDraft,
    (text) => void typeComment(engine, windowId, key, text).catch(sayNotSaved),
  ];
}
