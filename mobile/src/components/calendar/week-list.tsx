import { eventsByDay, weekAround } from '@gainline/shared/schedule/calendar-page';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { DropDay, useReveal } from './day-board';
import { DayList } from './day-list';
import type { PageProps } from './month-grid';

export function WeekList({ events, chosenDay, today, wide }: PageProps): ReactElement {
  const reveal = useReveal();
  const days = weekAround(chosenDay);
  const byDay = eventsByDay(events, days);
  return (
    <View style={[styles.week, wide && styles.across]}>
      {days.map((day) => (
        <DropDay
          key={day}
          day={day}
          style={wide ? styles.column : styles.row}
          onLayout={day === chosenDay ? reveal : undefined}
        >
          <DayList day={day} today={today} events={byDay.get(day)} narrow={wide} />
        </DropDay>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexGrow: 1, backgroundColor: colors.surface },
  across: { flexDirection: 'row' },
  row: { flexGrow: 1, borderBottomWidth: 1, borderColor: colors.hairline },
  column: { flex: 1, borderRightWidth: 1, borderColor: colors.hairline },
});
