import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewEventScreen } from '@/components/calendar/new-event-screen';

export default function NewEventRoute(): ReactElement {
  const { day } = useLocalSearchParams<{ day?: string }>();
  return <NewEventScreen day={day} />;
}
