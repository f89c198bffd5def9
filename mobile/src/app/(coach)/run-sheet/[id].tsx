import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RunSheetScreen } from '@/components/session/run-sheet-screen';

export default function RunSheetRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RunSheetScreen eventId={id} />;
}
