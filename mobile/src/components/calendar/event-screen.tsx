import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { cancelEvent, reinstateEvent } from '@gainline/shared/schedule/event-commands';
import { drillsOf } from '@gainline/shared/schedule/plan';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { dotted } from '@/components/ui/dotted';
import { HStack, VStack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMoveEvent } from '@/hooks/calendar/use-move-event';
import { useRun } from '@/hooks/session/use-run';
import { useRecord } from '@/hooks/store/use-record';
import { useRow } from '@/hooks/store/use-rows';
import { EditEventSheet } from './edit-event-sheet';
import { FixtureCard, PlanCard } from './event-cards';
import { eventKinds, slotText } from './event-wording';
import { MissingEvent } from './missing-event';
import { QuickMoves } from './quick-moves';

export function EventScreen({ eventId }: { eventId: string }): ReactElement {
  const event = useRow('events', eventId);
  return event ? <EventDetail event={event} /> : <MissingEvent title="Event" />;
}

function EventDetail({ event }: { event: CalendarEvent }): ReactElement {
  const record = useRecord();
  const { move, question } = useMoveEvent();
  const team = useRow('teams', event.teamId);
  const [sheet, setSheet] = useState<'edit' | 'cancel'>();
  const close = () => setSheet(undefined);
  const leadsOn = event.type !== 'event' && !event.cancelled;

  return (
    <Screen
      title={eventKinds[event.type].label}
      pinned={
        <VStack gap="xs">
          <Text variant="caption" align="center">
            {dotted(team?.name, event.location)}
          </Text>
          <Text variant="display" heading={2} align="center">
            {event.title}
          </Text>
          <Text variant="strong" color="secondary" align="center">
            {slotText(event)}
          </Text>
        </VStack>
      }
      bottomBar={leadsOn && <WaysOn event={event} />}
    >
      {event.cancelled && (
        <Banner
          tone="danger"
          title="Cancelled"
          message="It stays on the calendar, struck out."
          action={{ label: 'Reinstate', onPress: () => record(reinstateEvent(event)) }}
        />
      )}
      {event.type === 'match' && <FixtureCard event={event} />}
      {event.type === 'training' && <PlanCard event={event} />}
      <Card title="Move">
        <QuickMoves event={event} onMove={(day) => move(event, day)} />
      </Card>
      {question}
      <HStack>
        <Button
          grow
          variant="outline"
          icon="create-outline"
          label="Edit"
          onPress={() => setSheet('edit')}
        />
        {!event.cancelled && (
          <Button
            grow
            variant="outline"
            icon="close-circle-outline"
            label="Cancel event"
            onPress={() => setSheet('cancel')}
          />
        )}
      </HStack>
      {sheet === 'edit' && <EditEventSheet event={event} onClose={close} />}
      {sheet === 'cancel' && (
        <ConfirmSheet
          danger
          title="Cancel this event?"
          message={`${event.title} on ${slotText(event)} will show as cancelled. You can reinstate it later.`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep it"
          onConfirm={() => record(cancelEvent(event)).then(close)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

function WaysOn({ event: { id, type } }: { event: CalendarEvent }): ReactElement {
  const blocks = useRow('sessions', id)?.blocks ?? [];
  const { openLabel, open } = useRun(id, blocks);
  const openBuilder = () => router.push(`/session/${id}`);

  if (type === 'match') {
    return <Button grow label="Open match command" onPress={() => router.push(`/match/${id}`)} />;
  }
  if (drillsOf(blocks).length === 0) {
    return <Button grow label="Plan session" onPress={openBuilder} />;
  }
  return (
    <>
      <Button grow variant="quiet" label="Edit session" onPress={openBuilder} />
      <Button grow label={openLabel} onPress={open} />
    </>
  );
}
