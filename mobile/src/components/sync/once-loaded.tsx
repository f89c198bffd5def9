import type { ReactNode } from 'react';
import { FirstSyncCard } from '@/components/home/first-sync-card';
import { LoadingState } from '@/components/ui/states';
import { useFromEngine } from '@/hooks/store/use-engine';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { holdsEverything } from '@/lib/first-sync';

/** Holds back an empty state until the device knows it to be true. */
export function OnceLoaded({ children }: { children: ReactNode }): ReactNode {
  const mayArrive = useMayArrive();
  const isComplete = useFromEngine(holdsEverything);
  if (mayArrive) return <LoadingState />;
  return isComplete ? children : <FirstSyncCard />;
}
