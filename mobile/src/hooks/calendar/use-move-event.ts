import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { moveEventToDay } from '@gainline/shared/schedule/event-commands';
import { timeOf } from '@gainline/shared/schedule/local-time';
import { dayText } from '@/components/calendar/event-wording';
import { showToast } from '@/components/ui/toast';
import { haptic } from '@/lib/haptics';
import { useRecord } from '../store/use-record';

/** Moves an event to the same time on another day, and says where it went. */
export function useMoveEvent(): (event: CalendarEvent, day: string) => Promise<void> {
  const record = useRecord();
  return async (event, day) => {
    if (!(await record(moveEventToDay(event, day)))) return;
    haptic('success');
    showToast(`Moved to ${dayText(day)}, ${timeOf(event.start)}`, 'success');
  };
}
