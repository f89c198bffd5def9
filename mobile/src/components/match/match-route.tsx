import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { EmptyState, LoadingState } from '@/components/ui/states';
import { useMatchDay, type MatchDay } from '@/hooks/match/use-match-day';
import { useSyncStatus } from '@/hooks/store/use-sync-status';

export interface MatchProps {
  day: MatchDay;
}

/** Shows `screen` for the match in the address, once that match is on this phone. */
export function MatchRoute({ screen: Shown }: { screen: ComponentType<MatchProps> }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const day = useMatchDay(id);
  const loading = useSyncStatus(
    ({ historyLoaded, syncedAt, connection }) =>
      !historyLoaded || (syncedAt === null && connection.state === 'unknown'),
  );
  // An old match's actions are read from storage last. Until then it would look unplayed.
  if (day && !(loading && day.match.format && day.state.timeline.length === 0))
    return <Shown day={day} />;
  return (
    <Screen title="Match">
      {loading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="american-football-outline"
          title="Match not found"
          message="It belongs to a team that you do not coach, or has not reached this phone yet."
          action={{ label: 'Open the calendar', onPress: () => router.navigate('/calendar') }}
        />
      )}
    </Screen>
  );
}
