import { Suspense, use, type ReactElement, type ReactNode } from 'react';
import { useScreenChrome } from './screen-chrome';

const never = new Promise<never>(() => {});

/**
 * The stack's `freezeOnBlur`, which the web lacks. A covered screen has no size there, and a list
 * that measured itself then would lose its place.
 */
export function FrozenWhileCovered({ children }: { children: ReactNode }): ReactElement {
  return (
    <Suspense>
      <SuspendedWhileCovered>{children}</SuspendedWhileCovered>
    </Suspense>
  );
}

function SuspendedWhileCovered({ children }: { children: ReactNode }): ReactNode {
  return useScreenChrome().covered ? use(never) : children;
}
