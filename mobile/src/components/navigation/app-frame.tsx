import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ToastHost } from '@/components/ui/toast';
import { fontFiles } from '@/constants/font-files';
import { keepAppOffline } from '@/lib/offline-app';
import { restoreSession, useSession } from '@/lib/session';

void SplashScreen.preventAutoHideAsync();
void restoreSession();

/** What surrounds every route: fonts, the session, the splash screen, the status bar and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement | null {
  const [fontsLoaded, fontFailure] = useFonts(fontFiles);
  // A browser redraws text when its font arrives, so it need not wait.
  const fontsReady = fontsLoaded || fontFailure !== null || Platform.OS === 'web';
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
