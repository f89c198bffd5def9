import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the screen's first paint, which then need not wait for them. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
