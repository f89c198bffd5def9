import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundScreen } from '@/components/evaluation/round-screen';

export default function RoundRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoundScreen key={id} roundId={id} />;
}
