import type { AgendaItem } from '@gainline/shared/agenda/agenda-item';
import { shortWhen } from '@gainline/shared/agenda/when';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row, Rows } from '@/components/ui/row';

const icons: Record<AgendaItem['type'], IconName> = {
  liveMatch: 'american-football-outline',
  match: 'american-football-outline',
  training: 'stopwatch-outline',
  event: 'calendar-outline',
  score: 'clipboard-outline',
  seal: 'lock-closed-outline',
  request: 'hand-left-outline',
  goal: 'flag-outline',
};

interface Props {
  title: string;
  items: AgendaItem[];
  now: number;
}

export function AgendaCard({ title, items, now }: Props): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Card title={title}>
      <Rows>
        {items.map(({ type, refId, title, reason, dueAt, priority, path }) => (
          <Row
            key={`${type}/${refId}`}
            testID={`agenda-${priority}`}
            icon={icons[type]}
            title={title}
            caption={reason}
            value={type === 'seal' ? 'Now' : shortWhen(dueAt, now)}
            onPress={() => router.navigate(path as Href)}
          />
        ))}
      </Rows>
    </Card>
  );
}
