import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui/states';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return <ErrorState message="Something went wrong. Your work is safe." onRetry={retry} />;
}
