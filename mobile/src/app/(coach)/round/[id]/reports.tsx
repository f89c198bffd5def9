import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundReportsScreen } from '@/components/report/round-reports-screen';

export default function RoundReportsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoundReportsScreen key={id} roundId={id} />;
}
