import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EventScreen } from '@/components/calendar/event-screen';

export default function EventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventScreen eventId={id} />;
}
