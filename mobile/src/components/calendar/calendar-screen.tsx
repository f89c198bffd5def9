import { isOnPage, turnPage, weekAround } from '@gainline/shared/schedule/calendar-page';
import type { CalendarView } from '@gainline/shared/schedule/calendar-page';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { dayOf } from '@gainline/shared/schedule/local-time';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { HStack, VStack } from '@/components/ui/layout';
import { Pills } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMoveEvent } from '@/hooks/calendar/use-move-event';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useNote } from '@/hooks/store/use-note';
import { useAllRows, useRow } from '@/hooks/store/use-rows';
import { useServerNow } from '@/hooks/store/use-server-now';
import { DayBoard } from './day-board';
import { dayText, slotText } from './event-wording';
import { MonthGrid } from './month-grid';
import { QuickMoves } from './quick-moves';
import { WeekList } from './week-list';

const viewSchema = z.enum(['month', 'week']);
const views = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
] as const;

function pageTitle(view: CalendarView, day: string): string {
  if (view === 'month') return dayText(day, 'MMMM yyyy');
  const week = weekAround(day);
  return `${dayText(week[0] ?? day, 'd MMM')} – ${dayText(week[6] ?? day, 'd MMM yyyy')}`;
}

export function CalendarScreen(): ReactElement {
  const today = dayOf(useServerNow(60_000));
  const isEmpty = useAllRows('events').length === 0;
  const mayArrive = useMayArrive();
  const move = useMoveEvent();
  const [storedView, setView] = useNote('calendar-view', viewSchema);
  const [turnedTo, turnTo] = useState<string>();
  const [movingId, setMovingId] = useState<string>();
  const moving = useRow('events', movingId);

  const view = storedView ?? 'month';
  const pageDay = turnedTo ?? today;
  const Page = view === 'month' ? MonthGrid : WeekList;
  const turn = (pages: number) => turnTo(turnPage(view, pageDay, pages));
  const closeMoves = () => setMovingId(undefined);
  const drop = (event: CalendarEvent, day: string) =>
    day === dayOf(event.start) ? setMovingId(event.id) : move(event, day);
  const add = () =>
    router.push({
      pathname: '/event/new',
      params: { day: isOnPage(view, pageDay, today) ? today : pageDay },
    });

  return (
    <Screen
      title="Calendar"
      wordmark
      left="bell"
      body="list"
      pinned={
        <>
          <HStack>
            <VStack grow>
              <Pills label="View" options={views} value={view} onChange={setView} />
            </VStack>
            <Button size="small" icon="add" label="New event" onPress={add} />
          </HStack>
          <HStack gap="xs">
            <VStack grow aria-live="polite">
              <Text variant="title" heading={2}>
                {pageTitle(view, pageDay)}
              </Text>
            </VStack>
            {!isOnPage(view, pageDay, today) && (
              <Button size="small" variant="link" label="Today" onPress={() => turnTo(undefined)} />
            )}
            <IconButton icon="chevron-back" label={`Previous ${view}`} onPress={() => turn(-1)} />
            <IconButton icon="chevron-forward" label={`Next ${view}`} onPress={() => turn(1)} />
          </HStack>
          {isEmpty && !mayArrive && <Banner message="No events yet. Tap a day to add one." />}
        </>
      }
    >
      <DayBoard key={pageTitle(view, pageDay)} onDrop={drop}>
        <Page pageDay={pageDay} today={today} />
      </DayBoard>
      {moving && (
        <Sheet title="Move" onClose={closeMoves}>
          <VStack gap="xxs">
            <Text variant="strong">{moving.title}</Text>
            <Text variant="caption">{slotText(moving)}</Text>
          </VStack>
          <QuickMoves event={moving} onMoved={closeMoves} />
        </Sheet>
      )}
    </Screen>
  );
}
