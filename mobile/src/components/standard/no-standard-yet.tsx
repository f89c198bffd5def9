import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui/states';
import { useEngine } from '@/hooks/store/use-engine';

export function NoStandardYet(): ReactElement {
  const engine = useEngine();
  return (
    <ErrorState
      title="Not on this device yet"
      message="The Standard needs a signal once. After that it can be read offline."
      onRetry={() => engine.sync()}
    />
  );
}
