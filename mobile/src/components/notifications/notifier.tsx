import { markRead } from '@gainline/shared/notifications/mark-read';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScreenChrome } from '@/components/ui/screen-chrome';
import { useEngine } from '@/hooks/store/use-engine';
import { useAllRows } from '@/hooks/store/use-rows';
import { followAlerts } from '@/lib/local-notifications';

/** Puts the unread count on the bell, and opens what a tapped alert is about. */
export function CoachNotifier({ children }: { children: ReactNode }): ReactElement {
  const engine = useEngine();
  const unreadCount = useAllRows('notifications').filter(({ read }) => !read).length;

  useEffect(() => followAlerts((id) => void engine.record(markRead([id]))), [engine]);

  return <ScreenChrome unreadCount={unreadCount}>{children}</ScreenChrome>;
}
