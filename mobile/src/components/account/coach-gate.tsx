import { isMatchAtHand } from '@gainline/shared/match/at-hand';
import type { Engine } from '@gainline/sync/engine';
import { Redirect, usePathname, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { CoachNotifier } from '@/components/notifications/notifier';
import { SyncBanners } from '@/components/sync/sync-banners';
import { Screen } from '@/components/ui/screen';
import { ScreenChrome } from '@/components/ui/screen-chrome';
import { ErrorState } from '@/components/ui/states';
import { EngineContext } from '@/hooks/store/use-engine';
import { protectStorage } from '@/hooks/use-storage-at-risk';
import { reopenSession, useSession } from '@/lib/session';

const banners = <SyncBanners />;

/** A sign-in that has lapsed must not stop a match being recorded, and opens nothing else. */
function ifOnMatchAtHand(engine: Engine | undefined, path: string): Engine | undefined {
  const matchId = /^\/match\/([^/]+)/.exec(path)?.[1];
  return engine && matchId && isMatchAtHand(engine.rows, matchId, engine.now())
    ? engine
    : undefined;
}

/** Lets a signed-in coach through to their data, and sends anyone else where they belong. */
export function CoachGate({ children }: { children: ReactNode }): ReactElement {
  const { device, engine: signedIn, lapsedEngine, failure } = useSession();
  const path = usePathname();
  const engine = signedIn ?? ifOnMatchAtHand(lapsedEngine, path);
  useEffect(() => {
    if (engine) void protectStorage();
  }, [engine]);

  if (device?.session?.kind === 'player') return <Redirect href="/pathway" />;
  if (failure) {
    return (
      <Screen title="Gainline" wordmark left="none" right="none">
        <ErrorState title="Gainline cannot open" message={failure} onRetry={reopenSession} />
      </Screen>
    );
  }
  if (!engine) return <ToSignIn />;
  return (
    <EngineContext key={engine.userId} value={engine}>
      <ScreenChrome notice={banners}>
        <CoachNotifier>{children}</CoachNotifier>
      </ScreenChrome>
    </EngineContext>
  );
}

/** Carries the link that was opened, so that signing in leads on to it. */
function ToSignIn(): ReactElement {
  const href = useUnstableGlobalHref();
  const [next] = useState(href);
  // Signing out happens in Settings, and the next coach should start at Home.
  const isDeepLink = !['/', '/settings'].includes(next);
  return <Redirect href={{ pathname: '/sign-in', params: isDeepLink ? { next } : {} }} />;
}
