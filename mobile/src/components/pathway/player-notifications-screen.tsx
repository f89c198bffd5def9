import { pathToNews } from '@gainline/shared/pathway/news';
import type { Pathway } from '@gainline/shared/pathway/pathway';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useMarkRead } from '@/api/pathway';
import { NoNotifications, NotificationList } from '@/components/notifications/notification-list';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useAlertPermission } from '@/hooks/notifications/use-alert-permission';
import { useNow } from '@/hooks/use-now';
import { PathwayPage } from './pathway-page';
import { PlayerAlertsInvitation } from './player-alerts-invitation';

const header = { title: 'Notifications' };

export function PlayerNotificationsScreen(): ReactElement {
  return (
    <PathwayPage header={header}>
      {(pathway, refresh) => <News pathway={pathway} refresh={refresh} />}
    </PathwayPage>
  );
}

function News({ pathway, refresh }: { pathway: Pathway; refresh: () => unknown }): ReactElement {
  const now = useNow(60_000);
  const [permission] = useAlertPermission();
  const markRead = useMarkRead();
  const unreadIds = pathway.notifications.flatMap(({ id, read }) => (read ? [] : id));
  const read = (ids: string[]) =>
    markRead(ids).catch((error: Error) => showToast(error.message, 'danger'));

  const open = (notification: Pathway['notifications'][number]) => {
    if (!notification.read) void read([notification.id]);
    router.dismissTo(pathToNews(pathway, notification) as Href);
  };

  const markAll = unreadIds.length > 0 && (
    <Button grow variant="quiet" label="Mark all as read" onPress={() => read(unreadIds)} />
  );

  return (
    <Screen {...header} body="list" bottomBar={markAll}>
      <NotificationList
        notifications={pathway.notifications}
        now={now}
        onOpen={open}
        onRefresh={refresh}
        header={permission === 'unasked' && <PlayerAlertsInvitation />}
        empty={
          <NoNotifications message="You will hear when your coach publishes an evaluation, sets a goal, answers you, or moves or cancels an event this week." />
        }
      />
    </Screen>
  );
}
