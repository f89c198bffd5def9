import { useCallback, useSyncExternalStore } from 'react';

interface Source {
  subscribe(listener: () => void): () => void;
}

/**
 * Renders again when what `read` gives changes. A covered screen stops listening, and React does
 * not look for what it missed when the screen is uncovered, so this does.
 */
export function useOutsideValue<Value>(source: Source, read: () => Value): Value {
  const subscribe = useCallback(
    (look: () => void) => {
      look();
      return source.subscribe(look);
    },
    [source],
  );
  return useSyncExternalStore(subscribe, read);
}
