import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export default function NotFound(): ReactElement {
  return (
    <Screen title="Page not found" wordmark right="none">
      <EmptyState
        icon="compass-outline"
        title="Page not found"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
