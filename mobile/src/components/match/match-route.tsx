import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { MissingEvent } from '@/components/calendar/missing-event';
import { useMatchDay, type MatchDay } from '@/hooks/match/use-match-day';
import { useMayArrive } from '@/hooks/store/use-may-arrive';

export interface MatchProps {
  day: MatchDay;
}

/** Shows `screen` for the match in the address, once that match is on this phone. */
export function MatchRoute({ screen: Shown }: { screen: ComponentType<MatchProps> }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const day = useMatchDay(id);
  const mayArrive = useMayArrive();
  // An old match's actions are read from storage last. Until then it would look unplayed.
  if (day && !(mayArrive && day.match.format && day.state.timeline.length === 0))
    return <Shown day={day} />;
  return <MissingEvent title="Match" />;
}
