import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { isCertificateFault } from '@/api/unreachable';
import { Banner } from '@/components/ui/banner';
import { useScreenChrome } from '@/components/ui/screen-chrome';
import { useConflicts } from '@/hooks/store/use-conflicts';
import { useAllRows } from '@/hooks/store/use-rows';
import { useSyncStatus } from '@/hooks/store/use-sync-status';
import { useSession } from '@/lib/session';

/** Under every header. Only a refusal may move a screen on which the coach is tapping. */
export function SyncBanners(): ReactElement {
  const { aboveTabBar } = useScreenChrome();
  const latest = useSyncStatus(({ notices }) => notices.at(-1));
  const isReplaced = useConflicts().length > 0;
  const hasLapsed = useSession(({ lapsedEngine }) => lapsedEngine !== undefined);
  if (hasLapsed) return <LapsedBanner />;
  return (
    <>
      {aboveTabBar && <StandingBanners />}
      {aboveTabBar && isReplaced && (
        <ReviewBanner tone="warning" message="A later edit replaced one of yours" />
      )}
      {latest && <ReviewBanner tone="danger" message={`Not accepted: ${latest.message}`} />}
    </>
  );
}

function LapsedBanner(): ReactElement {
  const next = usePathname();
  const signIn = (): void => router.replace({ pathname: '/sign-in', params: { next } });
  return (
    <Banner
      flush
      tone="warning"
      message="Signed out. Keep recording: it is saved on this device."
      action={{ label: 'Sign in', onPress: signIn }}
    />
  );
}

function ReviewBanner(banner: {
  tone: 'warning' | 'danger';
  message: string;
}): ReactElement | null {
  if (usePathname() === '/settings') return null;
  const action = { label: 'Review', onPress: () => router.push('/settings') };
  return <Banner flush large {...banner} action={action} />;
}

function StandingBanners(): ReactElement {
  const [program] = useAllRows('programs');
  const connection = useSyncStatus((status) => status.connection);
  const pending = useSyncStatus((status) => status.pending);
  const waiting = pending > 0 ? `${pending} queued, saved on this device` : 'you can keep working';
  const isUntrusted = connection.state === 'offline' && isCertificateFault(connection.cause);
  const why = { label: 'Why?', onPress: () => router.push('/settings') };
  return (
    <>
      {program?.demo && <Banner flush message="Demo club: everyone here is made up" />}
      {connection.state === 'offline' && !isUntrusted && (
        <Banner
          flush
          tone="warning"
          icon="cloud-offline-outline"
          message={`Offline · ${waiting}`}
        />
      )}
      {(connection.state === 'failing' || isUntrusted) && (
        <Banner flush tone="warning" message={`Cannot sync · ${waiting}`} action={why} />
      )}
      {connection.state === 'outdated' && (
        <Banner flush tone="warning" message={connection.message} />
      )}
    </>
  );
}
