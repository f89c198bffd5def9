import { isOnPage, turnPage, weekAround } from '@gainline/shared/schedule/calendar-page';
import type { CalendarView } from '@gainline/shared/schedule/calendar-page';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { dayOf } from '@gainline/shared/schedule/local-time';
import { allEvents, eventsOf } from '@gainline/shared/schedule/team-events';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { CalendarLinks } from '@/components/fixtures/calendar-links';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { HStack, VStack } from '@/components/ui/layout';
import { Pills } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCalendarTeam } from '@/hooks/calendar/use-calendar-team';
import { useMoveEvent } from '@/hooks/calendar/use-move-event';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useNote } from '@/hooks/store/use-note';
import { useRow, useRows } from '@/hooks/store/use-rows';
import { useServerNow } from '@/hooks/store/use-server-now';
import { DayBoard } from './day-board';
import { dayText, slotText } from './event-wording';
import { MonthGrid } from './month-grid';
import { openNewEvent } from './open-event';
import { QuickMoves } from './quick-moves';
import { TeamFilter } from './team-filter';
import { WeekList } from './week-list';

const viewSchema = z.enum(['month', 'week']);
const views = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
] as const;

const LAPTOP_WIDTH = 960;

function pageTitle(view: CalendarView, day: string): string {
  if (view === 'month') return dayText(day, 'MMMM yyyy');
  const week = weekAround(day);
  return `${dayText(week[0] ?? day, 'd MMM')} – ${dayText(week[6] ?? day, 'd MMM yyyy')}`;
}

export function CalendarScreen(): ReactElement {
  const today = dayOf(useServerNow(60_000));
  const wide = useWindowDimensions().width >= LAPTOP_WIDTH;
  const [team] = useCalendarTeam();
  const rows = useRows();
  const events = team ? eventsOf(rows, team.id) : allEvents(rows);
  const mayArrive = useMayArrive();
  const { move, question } = useMoveEvent();
  const [storedView, setView] = useNote('calendar-view', viewSchema);
  const [turnedTo, turnTo] = useState<string>();
  const [movingId, setMovingId] = useState<string>();
  const moving = useRow('events', movingId);

  const view = storedView ?? 'month';
  const chosenDay = turnedTo ?? today;
  const title = pageTitle(view, chosenDay);
  const Page = view === 'month' ? MonthGrid : WeekList;
  const turn = (pages: number) => {
    const day = turnPage(view, chosenDay, pages);
    turnTo(isOnPage(view, day, today) ? undefined : day);
  };
  const closeMoves = () => setMovingId(undefined);
  const drop = (event: CalendarEvent, day: string) =>
    day === dayOf(event.start) ? setMovingId(event.id) : move(event, day);
  const add = { icon: 'add', label: 'New event', onPress: () => openNewEvent(chosenDay) } as const;

  return (
    <Screen
      title="Calendar"
      wordmark
      wide
      left="bell"
      body="list"
      pinned={
        <>
          <VStack gap={wide ? 'xl' : 'xs'} style={wide && styles.oneLine}>
            <HStack grow={wide}>
              <VStack style={styles.views}>
                <Pills label="View" options={views} value={view} onChange={setView} />
              </VStack>
              <TeamFilter />
              {wide ? (
                <Button size="small" {...add} />
              ) : (
                <IconButton filled color="brand" {...add} />
              )}
            </HStack>
            <HStack gap="xs" grow={wide}>
              <VStack grow aria-live="polite">
                <Text variant="title" heading={2}>
                  {title}
                </Text>
              </VStack>
              {!isOnPage(view, chosenDay, today) && (
                <Button
                  size="small"
                  variant="link"
                  label="Today"
                  onPress={() => turnTo(undefined)}
                />
              )}
              <IconButton icon="chevron-back" label={`Previous ${view}`} onPress={() => turn(-1)} />
              <IconButton icon="chevron-forward" label={`Next ${view}`} onPress={() => turn(1)} />
            </HStack>
          </VStack>
          {events.length === 0 && !mayArrive && (
            <Banner message="No events yet. Tap a day to add one." />
          )}
        </>
      }
    >
      <DayBoard key={title} onDrop={drop}>
        <Page events={events} chosenDay={chosenDay} today={today} wide={wide} onChoose={turnTo} />
        <CalendarLinks />
      </DayBoard>
      {moving && (
        <Sheet title="Move" onClose={closeMoves}>
          <VStack gap="xxs">
            <Text variant="strong">{moving.title}</Text>
            <Text variant="caption">{slotText(moving)}</Text>
          </VStack>
          <QuickMoves event={moving} onMove={(day) => move(moving, day).then(closeMoves)} />
        </Sheet>
      )}
      {question}
    </Screen>
  );
}

const styles = StyleSheet.create({
  oneLine: { flexDirection: 'row-reverse' },
  views: { flexGrow: 1, flexShrink: 0 },
});
