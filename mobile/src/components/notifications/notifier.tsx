import { isUnread } from '@gainline/shared/notifications/dealt-with';
import { markRead } from '@gainline/shared/notifications/mark-read';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScreenChrome } from '@/components/ui/screen-chrome';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';
import { useServerNow } from '@/hooks/store/use-server-now';
import { followAlerts } from '@/lib/local-notifications';

/** Puts the unread count on the bell, and opens what a tapped alert is about. */
export function CoachNotifier({ children }: { children: ReactNode }): ReactElement {
  const engine = useEngine();
  const [rows, now] = [useRows(), useServerNow(60_000)];
  const unreadCount = rows.all('notifications').filter((each) => isUnread(rows, each, now)).length;

  useEffect(() => followAlerts((id) => void engine.record(markRead([id]))), [engine]);

  return <ScreenChrome unreadCount={unreadCount}>{children}</ScreenChrome>;
}
