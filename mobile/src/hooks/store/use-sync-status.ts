import type { Engine, SyncStatus } from '@gainline/sync/engine';
import type { WaitingWork } from '@gainline/sync/outbox';
import { useFromEngine } from './use-engine';

export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useFromEngine((engine) => select(engine.status));
}

const lists = new WeakMap<Engine, { revision: number; work: WaitingWork[] }>();

function waitingWorkOf(engine: Engine): WaitingWork[] {
  const { revision } = engine;
  const known = lists.get(engine);
  if (known?.revision === revision) return known.work;
  const work = engine.waiting();
  lists.set(engine, { revision, work });
  return work;
}

/** The outbox, in the order of sending. */
export function useWaitingWork(): WaitingWork[] {
  return useFromEngine(waitingWorkOf);
}
