import { eventsByDay, isOnPage, monthAround } from '@gainline/shared/schedule/calendar-page';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/metrics';
import { DropDay } from './day-board';
import { DayList } from './day-list';
import { dayText } from './event-wording';
import { MonthDay } from './month-day';

export interface PageProps {
  events: readonly CalendarEvent[];
  chosenDay: string;
  today: string;
  /** Whether there is a laptop's width. */
  wide: boolean;
  onChoose: (day: string) => void;
}

const AGENDA_WIDTH = 340;

/** The month, with the chosen day's agenda beneath it or, on a laptop, beside it. */
export function MonthGrid({ events, chosenDay, today, wide, onChoose }: PageProps): ReactElement {
  const weeks = monthAround(chosenDay);
  const byDay = eventsByDay(events, weeks.flat());
  const agenda = <DayList day={chosenDay} today={today} events={byDay.get(chosenDay)} />;
  return (
    <View style={[styles.page, wide && styles.besideAgenda]}>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="overline" align="center" style={styles.weekday}>
            {dayText(day, 'EEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={[styles.week, wide && styles.fill]}>
          {week.map((day) => (
            <MonthDay
              key={day}
              day={day}
              today={today}
              events={byDay.get(day)}
              wide={wide}
              chosen={day === chosenDay}
              inMonth={isOnPage('month', chosenDay, day)}
              onChoose={onChoose}
            />
          ))}
        </View>
      ))}
      <DropDay day={chosenDay} testID="agenda" style={wide ? styles.aside : styles.fill}>
        {wide ? <ScrollView contentContainerStyle={styles.fill}>{agenda}</ScrollView> : agenda}
      </DropDay>
    </View>
  );
}

const hairline = { borderColor: colors.hairline };

const styles = StyleSheet.create({
  page: { flexGrow: 1, backgroundColor: colors.surface },
  besideAgenda: { paddingRight: AGENDA_WIDTH },
  fill: { flexGrow: 1 },
  weekdays: { ...hairline, flexDirection: 'row', paddingVertical: space.xxs, borderBottomWidth: 1 },
  weekday: { flex: 1 },
  week: { ...hairline, flexDirection: 'row', borderBottomWidth: 1 },
  aside: { position: 'absolute', top: 0, right: 0, bottom: 0, width: AGENDA_WIDTH },
});
