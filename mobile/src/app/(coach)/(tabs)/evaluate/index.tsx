import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export default function EvaluateRoute(): ReactElement {
  return (
    <Screen title="Evaluate" wordmark left="bell">
      <EmptyState
        icon="clipboard-outline"
        title="Nothing to score"
        message="Open evaluations appear here."
      />
    </Screen>
  );
}
