import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { isDeleted, isOn } from '@gainline/shared/schedule/team-events';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { useRows } from '@/hooks/store/use-rows';
import { CallOffSheet } from './call-off-sheet';

const wording = {
  restore: { title: 'Deleted', message: 'It is no longer on the calendar.', label: 'Restore' },
  reinstate: {
    title: 'Cancelled',
    message: 'It stays on the calendar, struck out.',
    label: 'Reinstate',
  },
};

/** Says that an event is cancelled or deleted, and offers to take that back. */
export function OffBanner({ event }: { event: CalendarEvent }): ReactElement {
  const rows = useRows();
  const [asked, ask] = useState<keyof typeof wording>();
  const change = isDeleted(rows, event) ? 'restore' : 'reinstate';
  const { label, ...words } = wording[change];
  return (
    <>
      {!isOn(rows, event) && (
        <Banner tone="danger" {...words} action={{ label, onPress: () => ask(change) }} />
      )}
      {asked && <CallOffSheet event={event} change={asked} onClose={() => ask(undefined)} />}
    </>
  );
}
