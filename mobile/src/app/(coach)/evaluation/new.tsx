import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewEvaluationScreen } from '@/components/evaluation/new-evaluation-screen';

export default function NewEvaluationRoute(): ReactElement {
  const { playerId, requestId } = useLocalSearchParams<{ playerId?: string; requestId?: string }>();
  return <NewEvaluationScreen playerId={playerId} requestId={requestId} />;
}
