import { editDraft } from '@gainline/shared/evaluation/score-commands';
import { COMMENT_LIMIT } from '@gainline/shared/evaluation/score-sheet';
import { commentOn, writeComments } from '@gainline/shared/evaluation/sheet-edits';
import { evaluatedName } from '@gainline/shared/evaluation/write-wording';
import type { Engine } from '@gainline/sync/engine';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { showToast } from '@/components/ui/toast';
import { useEngine } from '../store/use-engine';
import { useNote } from '../store/use-note';
import { useSave } from '../store/use-record';
import { useFromMySheet } from './use-my-sheet';

// Each keystroke is kept in a note, which costs one small write. A pause folds the note into the
// draft, so the outbox gets an entry a sentence and not one a letter.
const PAUSE_MS = 1200;

const typedSchema = z.record(z.string(), z.string());
const noteName = (windowId: string): string => `typed-comments-${windowId}`;

function typedIn({ notes }: Engine, windowId: string): Record<string, string> {
  return typedSchema.safeParse(notes.get(noteName(windowId))).data ?? {};
}

/** The key of a typed comment that is too long to go into the draft. */
export function overlongComment(engine: Engine, windowId: string): string | undefined {
  const typed = Object.entries(typedIn(engine, windowId));
  return typed.find(([, text]) => text.length > COMMENT_LIMIT)?.[0];
}

/** Moves typed comments into their drafts. Resolves to false, and says why, if one would not go. */
export function useFoldComments(): (windowIds: readonly string[]) => Promise<boolean> {
  const engine = useEngine();
  const save = useSave();

  const fold = async (windowId: string): Promise<void> => {
    const typed = typedIn(engine, windowId);
    if (Object.keys(typed).length === 0) return;
    if (overlongComment(engine, windowId) !== undefined) {
      const name = evaluatedName(engine.rows, windowId);
      throw new Error(
        `Your comment on ${name} is too long. Use at most ${COMMENT_LIMIT} characters.`,
      );
    }
    await save(editDraft(windowId, writeComments(typed)));
    const since = Object.entries(typedIn(engine, windowId)).filter(
      ([key, text]) => text !== typed[key],
    );
    await engine.notes.set(
      noteName(windowId),
      since.length > 0 ? Object.fromEntries(since) : undefined,
    );
  };

  return (windowIds) =>
    Promise.all(windowIds.map(fold)).then(
      () => true,
      (error: Error) => {
        showToast(error.message, 'danger');
        return false;
      },
    );
}

/** Comments that were typed and are not in the draft yet. */
export function useTypedComments(windowId: string): Record<string, string> | undefined {
  return useNote(noteName(windowId), typedSchema)[0];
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
  const [typed, setTyped] = useNote(noteName(windowId), typedSchema);
  const inDraft = useFromMySheet(windowId, (sheet) => commentOn(sheet, key));
  return [
    typed?.[key] ?? inDraft,
    (text) => void setTyped({ ...typedIn(engine, windowId), [key]: text }),
  ];
}
