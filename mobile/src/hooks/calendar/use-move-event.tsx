import { isInPlay } from '@gainline/shared/agenda/fixtures';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { moveBack, moveEventToDay } from '@gainline/shared/schedule/event-commands';
import { dayOf, timeOf } from '@gainline/shared/schedule/local-time';
import { useState, type ReactNode } from 'react';
import { dayText, nearDayText } from '@/components/calendar/event-wording';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { haptic } from '@/lib/haptics';
import { useEngine } from '../store/use-engine';
import { useRecord } from '../store/use-record';

/**
 * `move` takes an event to the same time on another day, with Undo. For a match in play it first
 * asks `question`, which the screen draws.
 */
export function useMoveEvent(): {
  move: (event: CalendarEvent, day: string) => Promise<void>;
  question: ReactNode;
} {
  const engine = useEngine();
  const record = useRecord();
  const [asked, setAsked] = useState<{ event: CalendarEvent; day: string }>();

  const moveNow = async (event: CalendarEvent, day: string) => {
    setAsked(undefined);
    if (!(await record(moveEventToDay(event, day)))) return;
    haptic('success');
    const news = `Moved to ${nearDayText(day, dayOf(engine.now()))}, ${timeOf(event.start)}`;
    showToast(news, 'success', () => record(moveBack([event])));
  };

  return {
    move: async (event, day) =>
      isInPlay(engine.rows, event) ? setAsked({ event, day }) : moveNow(event, day),
    question: asked && (
      <ConfirmSheet
        title="Move a match in play?"
        message={`${asked.event.title} has kicked off. Its score and clock would go with it to ${dayText(asked.day)}.`}
        confirmLabel="Move it"
        cancelLabel="Leave it"
        onConfirm={() => moveNow(asked.event, asked.day)}
        onClose={() => setAsked(undefined)}
      />
    ),
  };
}
