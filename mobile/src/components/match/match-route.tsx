import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { MissingEvent } from '@/components/calendar/missing-event';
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
  return <MissingEvent title="Match" />;
}
