import { Children, useDeferredValue, type ReactNode } from 'react';

/** A browser also leaves out the layout of each child until it is nearly in view. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  if (!useDeferredValue(true, false)) return null;
  return Children.map(children, (child) => child && <div className="box skippable">{child}</div>);
}
