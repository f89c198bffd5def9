import type { Engine } from '@gainline/sync/engine';
import { useState } from 'react';
import { holdsEverything } from '@/lib/first-sync';
import { useFromEngine } from './use-engine';

function isLoadingRows(engine: Engine): boolean {
  const { historyLoaded, connection } = engine.status;
  const canDownload = connection.state === 'unknown' || connection.state === 'online';
  return !historyLoaded || (canDownload && !holdsEverything(engine));
}

/**
 * Whether an absent row may be on its way, from storage or in a download. It does not turn true
 * again, so that a later download never takes away a screen that is in use.
 */
export function useMayArrive(): boolean {
  const isLoading = useFromEngine(isLoadingRows);
  const [mayArrive, setMayArrive] = useState(isLoading);
  if (mayArrive && !isLoading) setMayArrive(false);
  return mayArrive;
}
