import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { EmptyState, LoadingState } from '@/components/ui/states';
import { useSyncStatus } from '@/hooks/store/use-sync-status';

/** For a link that arrives before its rows, or after they have gone. */
export function NotHere({ title, message }: { title: string; message: string }): ReactElement {
  const mayArrive = useSyncStatus(
    ({ historyLoaded, connection }) => !historyLoaded || connection.state === 'unknown',
  );
  return (
    <Screen title={title}>
      {mayArrive ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="clipboard-outline"
          title="Not on this device"
          message={message}
          action={{ label: 'Go to Evaluate', onPress: () => router.replace('/evaluate') }}
        />
      )}
    </Screen>
  );
}
