import { inOneTap } from '@gainline/shared/protocol/command';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { moveEventToDay } from '@gainline/shared/schedule/event-commands';
import { eventDaySchema } from '@gainline/shared/schedule/event-form';
import { fileDrills } from '@gainline/shared/schedule/library';
import { dayOf } from '@gainline/shared/schedule/local-time';
import { planSchema } from '@gainline/shared/schedule/session';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import { useState } from 'react';
import { z } from 'zod';
import { showToast } from '@/components/ui/toast';
import { useNote } from '../store/use-note';
import { useRecord } from '../store/use-record';
import { useRow } from '../store/use-rows';

const draftSchema = z.object({
  title: z.string(),
  blocks: planSchema.shape.blocks,
  /** Absent until the coach picks one, so that an old draft never takes back a move. */
  day: z.string().optional(),
  basedOn: z.number(),
});
type Draft = z.infer<typeof draftSchema>;

export interface SessionDraft extends Omit<Required<Draft>, 'basedOn'> {
  unsaved: boolean;
  /** Whether the session was saved elsewhere after this draft began. */
  overtaken: boolean;
  errors: { title?: string; day?: string };
  change: (changes: Partial<Draft>) => void;
  discard: () => void;
  /** Resolves to whether the session is now saved. */
  save: () => Promise<boolean>;
}

/** The session as the coach is editing it. Every change is kept on this device until it is saved. */
export function useSessionDraft(event: CalendarEvent): SessionDraft {
  const record = useRecord();
  const session = useRow('sessions', event.id);
  const [stored, setStored] = useNote(`session-draft.${event.id}`, draftSchema);
  const [checked, setChecked] = useState(false);

  const basedOn = session?.updatedAt ?? 0;
  const draft = stored ?? {
    title: session?.title ?? event.title,
    blocks: session?.blocks ?? [],
    basedOn,
  };
  const day = draft.day ?? dayOf(event.start);
  const errors = {
    title: planSchema.shape.title.safeParse(draft.title).error?.issues[0]?.message,
    day: eventDaySchema.safeParse(day).error?.issues[0]?.message,
  };

  const save = async () => {
    setChecked(true);
    const problem = errors.title ?? errors.day;
    if (problem) {
      // The field may have scrolled out of sight.
      showToast(`Not saved. ${problem}`, 'danger');
      return false;
    }
    if (session && !stored) return true;
    const saved = await record(
      inOneTap([
        saveSession(event.id, draft, draft.basedOn),
        fileDrills(event.id, draft.blocks),
        moveEventToDay(event, day),
      ]),
    );
    if (saved) await setStored(undefined);
    return saved;
  };

  return {
    title: draft.title,
    blocks: draft.blocks,
    day,
    unsaved: stored !== undefined,
    overtaken: draft.basedOn !== basedOn,
    errors: checked ? errors : {},
    change: (changes) => void setStored({ ...draft, ...changes }),
    discard: () => void setStored(undefined),
    save,
  };
}
