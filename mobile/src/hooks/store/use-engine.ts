import type { Engine } from '@gainline/sync/engine';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';

export const EngineContext = createContext<Engine | undefined>(undefined);

export function useEngine(): Engine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('Only screens under the coach layout have an engine.');
  return engine;
}

/** Renders again when what `select` gives changes, so it must give the same thing until then. */
export function useFromEngine<Value>(select: (engine: Engine) => Value): Value {
  const engine = useEngine();
  const subscribe = useCallback((listener: () => void) => engine.subscribe(listener), [engine]);
  return useSyncExternalStore(subscribe, () => select(engine));
}
