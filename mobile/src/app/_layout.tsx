import type { ReactElement } from 'react';
import { AppFrame } from '@/components/navigation/app-frame';
import { ScreenStack } from '@/components/navigation/screen-stack';

export { CrashScreen as ErrorBoundary } from '@/components/crash/crash-screen';

export default function RootLayout(): ReactElement {
  return (
    <AppFrame>
      <ScreenStack />
    </AppFrame>
  );
}
