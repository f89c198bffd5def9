import {
  answersInWords,
  presenceInWords,
  registerLines,
} from '@gainline/shared/register/roll-call';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { Row, Rows } from '@/components/ui/row';
import { useRows } from '@/hooks/store/use-rows';

export function RegisterCard({ event }: { event: CalendarEvent }): ReactElement | null {
  const lines = registerLines(useRows(), event);
  if (lines.length === 0) return null;
  return (
    <Card title="Squad">
      <Rows>
        <Row
          icon="checkmark-done-outline"
          title="Register"
          caption={presenceInWords(lines)}
          onPress={() => router.push(`/register/${event.id}`)}
        />
        <Row
          icon="hand-left-outline"
          title="Availability"
          caption={answersInWords(lines)}
          onPress={() => router.push(`/register/${event.id}?tab=availability`)}
        />
      </Rows>
    </Card>
  );
}
