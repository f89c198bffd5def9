import { Redirect } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { watchPathway } from '@/api/pathway-nudges';
import { ScreenChrome } from '@/components/ui/screen-chrome';
import { useSession } from '@/lib/session';

/** Lets a signed-in player through, and listens for their news while they stay. */
export function PlayerGate({ children }: { children: ReactNode }): ReactElement {
  const kind = useSession(({ device }) => device?.session?.kind);
  const server = useSession(({ device }) => device?.server);
  useEffect(() => (kind === 'player' && server ? watchPathway(server) : undefined), [kind, server]);

  if (kind !== 'player') return <Redirect href={kind ? '/' : '/player-sign-in'} />;
  return (
    <ScreenChrome
      homeHref="/pathway"
      bellHref="/pathway/notifications"
      avatarHref="/pathway/account"
    >
      {children}
    </ScreenChrome>
  );
}
