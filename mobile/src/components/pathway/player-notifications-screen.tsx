import type { Pathway } from '@gainline/shared/pathway/pathway';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMarkRead } from '@/api/pathway';
import { dateInFull } from '@/components/progress/dates';
import { Badge } from '@/components/ui/badge';
import { CardList } from '@/components/ui/card-list';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { showToast } from '@/components/ui/toast';
import { PathwayPage } from './pathway-page';

const header = { title: 'Notifications' };

function openTarget({ evaluations, goals }: Pathway, refId: string): void {
  if (evaluations.some(({ id }) => id === refId))
    return router.push(`/pathway/evaluation/${refId}`);
  router.dismissTo(
    `/pathway?tab=${goals.some(({ id }) => id === refId) ? 'goals' : 'evaluations'}`,
  );
}

export function PlayerNotificationsScreen(): ReactElement {
  const markRead = useMarkRead();
  const read = (ids: string[]) =>
    markRead(ids).catch((error: Error) => showToast(error.message, 'danger'));
  return (
    <PathwayPage header={header}>
      {(pathway, refresh) => (
        <Screen {...header} body="list">
          <CardList
            items={pathway.notifications}
            keyOf={({ id }) => id}
            onRefresh={refresh}
            renderItem={(each) => (
              <Row
                title={each.title}
                caption={dateInFull(each.createdAt)}
                trailing={!each.read && <Badge tone="success" label="New" />}
                onPress={() => {
                  if (!each.read) void read([each.id]);
                  openTarget(pathway, each.refId);
                }}
              />
            )}
            empty={<EmptyState icon="notifications-outline" title="Nothing new" />}
          />
        </Screen>
      )}
    </PathwayPage>
  );
}
