import { useWaitingWork } from '../store/use-sync-status';

/** The ids of seals made on this device that the server has yet to accept. */
export function useUnsentSeals(): string[] {
  return useWaitingWork()
    .flatMap(({ entries }) => entries)
    .filter(({ table, op }) => table === 'seals' && op === 'insert')
    .map(({ payload }) => payload.id);
}
