import { useDeferredValue, useState, type ReactNode } from 'react';
import { useScreenChrome } from './screen-chrome';

/** Draws its children just after the screen's first paint, which then need not wait for them. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  // A tab that is drawn ahead of time is painted only at its first visit.
  const { covered } = useScreenChrome();
  const [wasShown, setWasShown] = useState(!covered);
  if (!covered && !wasShown) setWasShown(true);
  return useDeferredValue(wasShown, false) ? children : null;
}
