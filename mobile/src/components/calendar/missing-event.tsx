import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export function MissingEvent({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon="calendar-outline"
        title="Not on this device"
        message="It may not have synced yet, or it belongs to a team that you do not coach."
        action={{ label: 'Open the calendar', onPress: () => router.dismissTo('/calendar') }}
      />
    </Screen>
  );
}
