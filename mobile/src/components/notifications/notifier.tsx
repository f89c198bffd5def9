import type { ReactNode } from 'react';

export function CoachNotifier({ children }: { children: ReactNode }): ReactNode {
  return children;
}
