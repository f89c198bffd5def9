import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui/primitives';
import { ScreenChrome } from '@/components/ui/screen-chrome';
import { ToastHost } from '@/components/ui/toast';
import { useFontsReady } from '@/lib/fonts';
import { keepAppOffline } from '@/lib/offline-app';
import { restoreSession, useSession } from '@/lib/session';
import { useStorageIsStuck } from '@/lib/watched-storage';
import { WaitingScreen } from './waiting-screen';

void SplashScreen.preventAutoHideAsync();
void restoreSession();

const STUCK =
  "This device's storage is not answering. What it saved before is safe. Try again, then check your last change.";

/** What surrounds every route: fonts, the session, the splash screen, the status bar and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement | null {
  const fontsReady = useFontsReady();
  const isRestored = useSession(({ device }) => device !== undefined);
  const isStuck = useStorageIsStuck();
  const hasNews = fontsReady && (isRestored || isStuck);

  useEffect(() => {
    if (!hasNews) return;
    SplashScreen.hide();
    keepAppOffline();
  }, [hasNews]);

  if (!fontsReady) return null;
  return (
    <>
      <StatusBar style="dark" />
      {/* The screens are kept, so that they come back as they were if the storage does answer. */}
      {isRestored && (
        <Box style={isStuck ? styles.hidden : styles.fill}>
          <ScreenChrome covered={isStuck}>{children}</ScreenChrome>
        </Box>
      )}
      {(isStuck || !isRestored) && (
        <WaitingScreen
          failure={isStuck ? STUCK : undefined}
          onRetry={() => void reloadAppAsync()}
        />
      )}
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
