import type { ReactElement } from 'react';
import { CoachGate } from '@/components/account/coach-gate';
import { ScreenStack } from '@/components/navigation/screen-stack';

export { CrashScreen as ErrorBoundary } from '@/components/crash/crash-screen';

export const unstable_settings = { anchor: '(tabs)' };

export default function CoachLayout(): ReactElement {
  return (
    <CoachGate>
      <ScreenStack />
    </CoachGate>
  );
}
