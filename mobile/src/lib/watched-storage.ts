import type { Storage } from '@gainline/sync/ports';
import { create } from 'zustand';

const PATIENCE_MS = 10_000;

const useOverdueCalls = create(() => 0);

/** A late call is not failed: a failed read counts as a lost value, and a write may yet land. */
function watch<Result>(call: Promise<Result>): Promise<Result> {
  let isOverdue = false;
  const patience = setTimeout(() => {
    isOverdue = true;
    useOverdueCalls.setState((count) => count + 1);
  }, PATIENCE_MS);
  return call.finally(() => {
    clearTimeout(patience);
    if (isOverdue) useOverdueCalls.setState((count) => count - 1);
  });
}

/** Counts the calls that `storage` leaves unanswered. */
export function watched(storage: Storage): Storage {
  return {
    keys: () => watch(storage.keys()),
    getMany: (keys) => watch(storage.getMany(keys)),
    set: (key, value) => watch(storage.set(key, value)),
    removeMany: (keys) => watch(storage.removeMany(keys)),
  };
}

export function useStorageIsStuck(): boolean {
  return useOverdueCalls((count) => count > 0);
}
