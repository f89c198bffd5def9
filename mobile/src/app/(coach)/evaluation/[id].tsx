import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EvaluationScreen } from '@/components/evaluation/evaluation-screen';

export default function EvaluationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EvaluationScreen key={id} windowId={id} />;
}
