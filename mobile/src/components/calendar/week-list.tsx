import { resultText } from '@gainline/shared/match/wording';
import { eventsByDay, weekAround } from '@gainline/shared/schedule/calendar-page';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '@/components/ui/dotted';
import { Icon } from '@/components/ui/icon';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/primitives';
import { colors } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { useMatchSummary } from '@/hooks/calendar/use-match-summary';
import { useAllRows, useRow } from '@/hooks/store/use-rows';
import { DropDay, Movable, useReveal } from './day-board';
import { DayNumber, EmptySpace } from './empty-space';
import { dayText, hoursText, lookOf, spokenEvent } from './event-wording';

export function WeekList({ pageDay, today }: { pageDay: string; today: string }): ReactElement {
  const reveal = useReveal();
  const days = weekAround(pageDay);
  const events = eventsByDay(useAllRows('events'), days);
  return (
    <View style={styles.week}>
      {days.map((day) => (
        <DropDay
          key={day}
          day={day}
          style={styles.day}
          onLayout={day === today ? reveal : undefined}
        >
          <EmptySpace day={day} today={today} style={styles.space}>
            <View style={styles.date}>
              <Text variant="overline">{dayText(day, 'EEE')}</Text>
              <DayNumber day={day} today={today} />
            </View>
            <Icon name="add" color="muted" />
          </EmptySpace>
          {events.get(day)?.map((event) => (
            <Movable key={event.id} event={event}>
              <EventStrip event={event} />
            </Movable>
          ))}
        </DropDay>
      ))}
    </View>
  );
}

function EventStrip({ event }: { event: CalendarEvent }): ReactElement {
  const teamName = useRow('teams', event.teamId)?.name ?? '';
  const match = useMatchSummary(event.id);
  const { icon, ink, fill } = lookOf(event);
  const played = match?.status === 'finished' && resultText(match.score);
  const live = (match?.status === 'live' || match?.status === 'halftime') && 'Live';
  const news = event.cancelled ? 'Cancelled' : played || live;
  const where = dotted(!event.title.includes(teamName) && teamName, event.location);
  return (
    <Touchable
      aria-label={dotted(spokenEvent(event), played || live, where)}
      onPress={() => router.push(`/event/${event.id}`)}
      style={[styles.strip, { backgroundColor: colors[fill] }]}
    >
      <HStack>
        <Icon name={icon} color={ink} />
        <VStack grow gap="xxs">
          <Text variant="strong" color={ink} style={event.cancelled && styles.struck}>
            {event.title}
          </Text>
          <Text variant="caption" color={ink}>
            {dotted(hoursText(event), news, where)}
          </Text>
        </VStack>
      </HStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  week: { flexGrow: 1, backgroundColor: colors.surface },
  day: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xs,
    minHeight: target.large,
    paddingVertical: space.sm,
    paddingLeft: target.large,
    paddingRight: target.min,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  space: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: space.ms,
  },
  date: { width: target.large, alignItems: 'center' },
  strip: { paddingHorizontal: space.ms, paddingVertical: space.sm, borderRadius: radius.md },
  struck: { textDecorationLine: 'line-through' },
});
