import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundGoalsScreen } from '@/components/evaluation/round-goals-screen';

export default function RoundGoalsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoundGoalsScreen key={id} roundId={id} />;
}
