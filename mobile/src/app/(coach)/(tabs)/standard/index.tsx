import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export default function StandardRoute(): ReactElement {
  return (
    <Screen title="Standard" wordmark left="bell">
      <EmptyState
        icon="book-outline"
        title="No standard yet"
        message="Your program’s pillars and bands appear here."
      />
    </Screen>
  );
}
