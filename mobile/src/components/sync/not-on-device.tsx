import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { EmptyState, LoadingState } from '@/components/ui/states';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useSyncStatus } from '@/hooks/store/use-sync-status';

const waysOut = {
  calendar: { icon: 'calendar-outline', label: 'Open the calendar', href: '/calendar' },
  evaluate: { icon: 'clipboard-outline', label: 'Go to Evaluate', href: '/evaluate' },
  players: { icon: 'people-outline', label: 'See all players', href: '/players' },
} satisfies Record<string, { icon: IconName; label: string; href: Href }>;

interface Props {
  title: string;
  message: string;
  /** The tab that it offers instead. */
  tab: keyof typeof waysOut;
}

/** For a link that arrives before its rows, or after they have gone. */
export function NotOnDevice({ title, message, tab }: Props): ReactElement {
  const { icon, label, href } = waysOut[tab];
  const mayArrive = useMayArrive();
  // A link can also name a row that was made since the app was last open.
  const isConnecting = useSyncStatus(({ connection }) => connection.state === 'unknown');
  return (
    <Screen title={title}>
      {mayArrive || isConnecting ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={icon}
          title="Not on this device"
          message={message}
          action={{ label, onPress: () => router.dismissTo(href) }}
        />
      )}
    </Screen>
  );
}
