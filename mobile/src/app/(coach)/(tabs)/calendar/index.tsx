import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export default function CalendarRoute(): ReactElement {
  return (
    <Screen title="Calendar" wordmark left="bell">
      <EmptyState
        icon="calendar-outline"
        title="No events yet"
        message="Trainings, matches and events appear here."
      />
    </Screen>
  );
}
