import { isUnread } from '@gainline/shared/notifications/dealt-with';
import { targetOf } from '@gainline/shared/notifications/kinds';
import { markRead } from '@gainline/shared/notifications/mark-read';
import type { Notification } from '@gainline/shared/notifications/notification';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useAlertPermission } from '@/hooks/notifications/use-alert-permission';
import { useEngine } from '@/hooks/store/use-engine';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { useServerNow } from '@/hooks/store/use-server-now';
import { AlertsInvitation } from './alerts-invitation';
import { NoNotifications, NotificationList } from './notification-list';

export function NotificationsScreen(): ReactElement {
  const engine = useEngine();
  const record = useRecord();
  const now = useServerNow(60_000);
  const [permission] = useAlertPermission();
  const rows = useRows();
  const notifications = rows
    .all('notifications')
    .map((each) => ({ ...each, read: !isUnread(rows, each, now) }));
  const unreadIds = notifications.flatMap(({ id, read }) => (read ? [] : id));

  const open = (notification: Notification): void => {
    void record(markRead([notification.id]));
    router.navigate(targetOf(notification) as Href);
  };

  const markAll = unreadIds.length > 0 && (
    <Button
      grow
      variant="quiet"
      label="Mark all as read"
      onPress={() => record(markRead(unreadIds))}
    />
  );

  return (
    <Screen title="Notifications" body="list" bottomBar={markAll}>
      <NotificationList
        notifications={notifications}
        now={now}
        onOpen={open}
        onRefresh={() => engine.sync()}
        header={permission === 'unasked' && <AlertsInvitation />}
        empty={
          <OnceLoaded>
            <NoNotifications message="You will hear of evaluations to score or seal, word from players, and matches and sessions about to start." />
          </OnceLoaded>
        }
      />
    </Screen>
  );
}
