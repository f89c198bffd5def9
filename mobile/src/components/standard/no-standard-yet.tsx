import type { ReactElement } from 'react';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { useEngine } from '@/hooks/store/use-engine';
import { useMayArrive } from '@/hooks/store/use-may-arrive';

export function NoStandardYet(): ReactElement {
  const engine = useEngine();
  const mayArrive = useMayArrive();
  if (mayArrive) return <LoadingState />;
  return (
    <ErrorState
      title="Not on this device yet"
      message="The Standard needs a signal once. After that it can be read offline."
      onRetry={() => engine.sync()}
    />
  );
}
