import { statusOf } from '@gainline/shared/agenda/fixtures';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { drillsOf } from '@gainline/shared/schedule/plan';
import { hasRecord, isDeleted } from '@gainline/shared/schedule/team-events';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RegisterCard } from '@/components/register/register-card';
import { EquipmentCard } from '@/components/session/plan-advice';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { HStack, VStack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMoveEvent } from '@/hooks/calendar/use-move-event';
import { useRun } from '@/hooks/session/use-run';
import { useRow, useRows } from '@/hooks/store/use-rows';
import { CallOffSheet, type CallOff } from './call-off-sheet';
import { EditEventSheet } from './edit-event-sheet';
import { FixtureCard, PlanCard } from './event-cards';
import { eventKinds, meetText, placeText, slotText } from './event-wording';
import { MissingEvent } from './missing-event';
import { OffBanner } from './off-banner';
import { openEvent } from './open-event';
import { QuickMoves } from './quick-moves';

export function EventScreen({ eventId }: { eventId: string }): ReactElement {
  const event = useRow('events', eventId);
  return event ? <EventDetail event={event} /> : <MissingEvent title="Event" />;
}

function EventDetail({ event }: { event: CalendarEvent }): ReactElement {
  const rows = useRows();
  const { move, question } = useMoveEvent();
  const team = useRow('teams', event.teamId);
  const [sheet, setSheet] = useState<'edit' | CallOff>();
  const close = () => setSheet(undefined);
  const deleted = isDeleted(rows, event);
  const played = statusOf(rows, event) === 'finished';
  const recorded = hasRecord(rows, event);
  const leadsOn = event.type !== 'event' && (recorded || !(event.cancelled || deleted));

  return (
    <Screen
      title={eventKinds[event.type].label}
      pinned={
        <VStack gap="xs">
          <Text variant="caption" align="center">
            {dotted(team?.name, placeText(event))}
          </Text>
          <Text variant="display" heading={2} align="center">
            {event.title}
          </Text>
          <Text variant="strong" color="secondary" align="center">
            {slotText(event)}
          </Text>
          {event.meetMinutes !== null && (
            <Text variant="caption" align="center">
              {meetText(event)}
            </Text>
          )}
        </VStack>
      }
      bottomBar={leadsOn && <WaysOn event={event} played={played} />}
    >
      <OffBanner event={event} />
      {event.notes ? (
        <Card title="Notes">
          <Text>{event.notes}</Text>
        </Card>
      ) : null}
      {(recorded || !(event.cancelled || deleted)) && <RegisterCard event={event} />}
      {event.type === 'match' && <FixtureCard event={event} />}
      {event.type === 'training' && <PlanCard event={event} />}
      <EquipmentCard blocks={rows.get('sessions', event.id)?.blocks ?? []} />
      {!deleted && (
        <>
          {!played && (
            <Card title="Move">
              <QuickMoves event={event} onMove={(day) => move(event, day)} />
            </Card>
          )}
          <HStack>
            <Button
              grow
              variant="outline"
              icon="create-outline"
              label="Edit"
              onPress={() => setSheet('edit')}
            />
            {!event.cancelled && !played && (
              <Button
                grow
                variant="outline"
                icon="close-circle-outline"
                label="Cancel event"
                onPress={() => setSheet('cancel')}
              />
            )}
          </HStack>
          {!recorded && (
            <Button
              variant="link"
              icon="trash-outline"
              label="Delete event"
              onPress={() => setSheet('delete')}
            />
          )}
        </>
      )}
      {question}
      {sheet === 'edit' && <EditEventSheet event={event} onClose={close} />}
      {sheet && sheet !== 'edit' && <CallOffSheet event={event} change={sheet} onClose={close} />}
    </Screen>
  );
}

function WaysOn({ event, played }: { event: CalendarEvent; played: boolean }): ReactElement {
  const { id, type } = event;
  const blocks = useRow('sessions', id)?.blocks ?? [];
  const { openLabel, open } = useRun(id, blocks);
  const openBuilder = () => router.push(`/session/${id}`);

  if (played)
    return <Button grow label="Match summary" onPress={() => openEvent(id, 'finished')} />;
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
