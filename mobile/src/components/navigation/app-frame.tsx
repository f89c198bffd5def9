import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ToastHost } from '@/components/ui/toast';
import { useFontsReady } from '@/lib/fonts';
import { keepAppOffline } from '@/lib/offline-app';
import { restoreSession, useSession } from '@/lib/session';

void SplashScreen.preventAutoHideAsync();
void restoreSession();

/** What surrounds every route: fonts, the session, the splash screen, the status bar and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement | null {
  const fontsReady = useFontsReady();
  const ready = useSession(({ device }) => device !== undefined) && fontsReady;

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    keepAppOffline();
  }, [ready]);

  if (!ready) return null;
  return (
    <>
      <StatusBar style="dark" />
      {children}
      <ToastHost />
    </>
  );
}
