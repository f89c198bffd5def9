import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BuilderScreen } from '@/components/session/builder-screen';

export default function BuilderRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BuilderScreen eventId={id} />;
}
