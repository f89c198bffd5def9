import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { reportCrash } from '@/lib/crash-reports';

/** The engine lives outside React, so it keeps the coach's work and goes on sending it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);

  const goHome = (): void => {
    router.replace('/');
    void retry();
  };

  return (
    <Screen title="Gainline" wordmark left="none" right="none">
      <EmptyState
        icon="alert-circle-outline"
        iconColor="danger"
        title="This screen hit a problem"
        message="Everything you saved is safe on this device, and is still being sent."
        action={{ label: 'Carry on from Home', onPress: goHome }}
      />
    </Screen>
  );
}
