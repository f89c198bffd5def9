import { eventsByDay, isOnPage, monthAround } from '@gainline/shared/schedule/calendar-page';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { timeOf } from '@gainline/shared/schedule/local-time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/primitives';
import { colors } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { useAllRows } from '@/hooks/store/use-rows';
import { DropDay, Movable, useReveal } from './day-board';
import { DAY_NUMBER_SIZE, DayNumber, EmptySpace } from './empty-space';
import { dayText, lookOf, spokenEvent } from './event-wording';

export function MonthGrid({ pageDay, today }: { pageDay: string; today: string }): ReactElement {
  const reveal = useReveal();
  const weeks = monthAround(pageDay);
  const events = eventsByDay(useAllRows('events'), weeks.flat());
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="overline" align="center" style={styles.weekday}>
            {dayText(day, 'EEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View
          key={week[0]}
          style={styles.week}
          onLayout={week.includes(today) ? reveal : undefined}
        >
          {week.map((day) => (
            <DropDay
              key={day}
              day={day}
              style={[styles.day, !isOnPage('month', pageDay, day) && styles.otherMonth]}
            >
              <EmptySpace day={day} today={today} style={styles.space}>
                <DayNumber day={day} today={today} />
              </EmptySpace>
              {events.get(day)?.map((event) => (
                <Movable key={event.id} event={event}>
                  <EventChip event={event} />
                </Movable>
              ))}
            </DropDay>
          ))}
        </View>
      ))}
    </View>
  );
}

function EventChip({ event }: { event: CalendarEvent }): ReactElement {
  const { icon, ink, fill } = lookOf(event);
  const struck = event.cancelled && styles.struck;
  return (
    <Touchable
      aria-label={spokenEvent(event)}
      onPress={() => router.push(`/event/${event.id}`)}
      style={[styles.chip, { backgroundColor: colors[fill] }]}
    >
      <View style={styles.chipTop}>
        <Text variant="value" color={ink} numberOfLines={1} style={[styles.time, struck]}>
          {timeOf(event.start)}
        </Text>
        <Icon name={icon} size={11} color={ink} />
      </View>
      <Text variant="small" color={ink} numberOfLines={1} style={struck}>
        {event.title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, backgroundColor: colors.surface },
  weekdays: { flexDirection: 'row', paddingVertical: space.xs },
  weekday: { flex: 1 },
  week: { flexGrow: 1, flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline },
  day: {
    flex: 1,
    gap: space.xxs,
    minHeight: target.large,
    paddingTop: DAY_NUMBER_SIZE + space.xs,
    paddingBottom: space.xs,
    paddingHorizontal: 1,
  },
  otherMonth: { backgroundColor: colors.page },
  space: { alignItems: 'center', paddingTop: space.xxs },
  chip: {
    minHeight: target.min,
    justifyContent: 'center',
    paddingHorizontal: space.xxs + 1,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  chipTop: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  time: { flexShrink: 0, fontSize: 15, lineHeight: 18 },
  struck: { textDecorationLine: 'line-through' },
});
