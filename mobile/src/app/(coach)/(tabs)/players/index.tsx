import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export default function PlayersRoute(): ReactElement {
  return (
    <Screen title="Players" wordmark left="bell">
      <EmptyState icon="people-outline" title="No players yet" message="Your squads appear here." />
    </Screen>
  );
}
