import {
  noChoices,
  sealChoicesSchema,
  sealEvaluations,
  type SealChoices,
  type SealOrder,
} from '@gainline/shared/evaluation/seal-commands';
import type { Engine } from '@gainline/sync/engine';
import type { Notice } from '@gainline/sync/notices';
import { useEffect } from 'react';
import { useShallow } from 'zustand/shallow';
import { haptic } from '@/lib/haptics';
import { useEngine, useFromEngine } from '../store/use-engine';
import { useNote } from '../store/use-note';
import { useRecord } from '../store/use-record';
import { useSyncStatus } from '../store/use-sync-status';

const noteName = (windowId: string): string => `seal-choices-${windowId}`;

function choicesFor({ notes }: Engine, windowId: string): SealChoices {
  return sealChoicesSchema.safeParse(notes.get(noteName(windowId))).data ?? noChoices;
}

const isAboutSeal = ({ entries, others }: Notice, windowId: string): boolean =>
  [entries, ...others]
    .flat()
    .some(({ table, payload }) => table === 'seals' && payload.id === windowId);

export type ChangeChoices = (change: (choices: SealChoices) => Partial<SealChoices>) => void;

/** The lead's overrides, reasons and summary. They outlast a seal that the server refuses. */
export function useSealChoices(windowId: string): [SealChoices, ChangeChoices] {
  const engine = useEngine();
  const [choices = noChoices, setChoices] = useNote(noteName(windowId), sealChoicesSchema);
  return [
    choices,
    (change) => {
      const current = choicesFor(engine, windowId);
      void setChoices({ ...current, ...change(current) });
    },
  ];
}

/** The summary typed so far for each of these windows. */
export function useSummaries(windowIds: readonly string[]): string[] {
  return useFromEngine(
    useShallow((engine) => windowIds.map((id) => choicesFor(engine, id).summary)),
  );
}

export function useSealWasRefused(windowId: string): boolean {
  return useSyncStatus(({ notices }) => notices.some((notice) => isAboutSeal(notice, windowId)));
}

export function useForgetChoicesOnce(isAccepted: boolean, windowId: string): void {
  const [choices, setChoices] = useNote(noteName(windowId), sealChoicesSchema);
  const wasRefused = useSealWasRefused(windowId);
  useEffect(() => {
    if (choices && isAccepted && !wasRefused) void setChoices(undefined);
  }, [choices, isAccepted, wasRefused, setChoices]);
}

/** Seals each window with the choices kept for it, and clears the refusals that this answers. */
export function useSeal(): (orders: readonly SealOrder[]) => Promise<boolean> {
  const engine = useEngine();
  const record = useRecord();
  return async (orders) => {
    const answered = engine.status.notices.filter((notice) =>
      orders.some(({ windowId }) => isAboutSeal(notice, windowId)),
    );
    const chosen = orders.map((each) => ({ ...each, choices: choicesFor(engine, each.windowId) }));
    if (!(await record(sealEvaluations(chosen)))) return false;
    haptic('success');
    await Promise.all(answered.map(({ id }) => engine.dismiss(id)));
    return true;
  };
}
