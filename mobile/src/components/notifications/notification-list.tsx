import { daysUntil, shortWhen } from '@gainline/shared/agenda/when';
import { topicOf, type Topic } from '@gainline/shared/notifications/kinds';
import type { Notification } from '@gainline/shared/notifications/notification';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { CardList } from '@/components/ui/card-list';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { EmptyState } from '@/components/ui/states';

type Listed = Pick<Notification, 'id' | 'kind' | 'title' | 'read' | 'createdAt'>;

interface Props<Item extends Listed> {
  /** In any order. */
  notifications: readonly Item[];
  now: number;
  onOpen: (notification: Item) => void;
  empty: ReactElement;
  header?: ReactNode;
  onRefresh?: () => unknown;
}

const icons: Record<Topic, IconName> = {
  evaluations: 'clipboard-outline',
  players: 'person-outline',
  schedule: 'calendar-outline',
};

/** The body of a `<Screen body="list">`, for a coach or a player. */
export function NotificationList<Item extends Listed>({
  notifications,
  now,
  onOpen,
  ...list
}: Props<Item>): ReactElement {
  const renderItem = (item: Item): ReactElement => {
    const topic = topicOf(item.kind);
    const when = shortWhen(item.createdAt, now);
    return (
      <Row
        icon={topic ? icons[topic] : 'notifications-outline'}
        iconColor={item.read ? 'muted' : 'brand'}
        title={item.title}
        caption={when}
        trailing={!item.read && <Badge label="New" tone="success" />}
        onPress={() => onOpen(item)}
      />
    );
  };

  return (
    <CardList
      {...list}
      items={[...notifications].sort((a, b) => b.createdAt - a.createdAt)}
      keyOf={({ id }) => id}
      sectionOf={({ createdAt }) => (daysUntil(createdAt, now) < 0 ? 'Earlier' : 'Today')}
      renderItem={renderItem}
    />
  );
}

/** `message` says what will appear. */
export function NoNotifications({ message }: { message: string }): ReactElement {
  return <EmptyState icon="notifications-outline" title="Nothing yet" message={message} />;
}
