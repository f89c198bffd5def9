import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { Engine } from '@gainline/sync/engine';
import { useFromEngine } from '../store/use-engine';

export function isExtensionPending(engine: Engine, windows: readonly EvaluationWindow[]): boolean {
  return engine
    .waiting()
    .some(
      ({ entries: [{ table, payload }] }) =>
        table === 'windows' &&
        payload.change === 'extend' &&
        windows.some(({ id }) => id === payload.id),
    );
}

/** Whether one of these was extended on this device, and the server has yet to agree. */
export function useIsExtensionPending(windows: readonly EvaluationWindow[]): boolean {
  return useFromEngine((engine) => isExtensionPending(engine, windows));
}
