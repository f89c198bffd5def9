import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewEvaluationScreen } from '@/components/evaluation/new-evaluation-screen';

export default function NewEvaluationRoute(): ReactElement {
  const { playerId } = useLocalSearchParams<{ playerId?: string }>();
  return <NewEvaluationScreen playerId={playerId} />;
}
