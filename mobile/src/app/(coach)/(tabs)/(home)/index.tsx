import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export default function HomeRoute(): ReactElement {
  return (
    <Screen title="Home" wordmark left="bell">
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing needs you today"
        message="Matches, sessions and evaluations appear here when they are due."
      />
    </Screen>
  );
}
