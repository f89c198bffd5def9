import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SummariesScreen } from '@/components/evaluation/summaries-screen';

export default function SummariesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SummariesScreen key={id} roundId={id} />;
}
