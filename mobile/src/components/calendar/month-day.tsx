import { counted } from '@gainline/shared/agenda/when';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Touchable } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { DropDay } from './day-board';
import { EventStrip } from './event-strip';
import { dayText, spokenDay } from './event-wording';
import { openNewEvent } from './open-event';

interface Props {
  day: string;
  today: string;
  events: readonly CalendarEvent[] | undefined;
  wide: boolean;
  chosen: boolean;
  inMonth: boolean;
  onChoose: (day: string) => void;
}

const MOST_MARKS = 3;
const MOST_LINES = 4;
const ROOMY_HEIGHT = 100;
const DISC = 26;
const MARK = 7;

/** A tap shows the day's agenda or, where the day is empty, creates an event. */
export function MonthDay(props: Props): ReactElement {
  const { day, today, events = [], wide, chosen, inMonth, onChoose } = props;
  const isEmpty = events.length === 0;
  const name = spokenDay(day, today);
  const ink = day === today ? 'brand' : day < today || !inMonth ? 'muted' : 'text';
  const lines = events.slice(0, events.length > MOST_LINES ? MOST_LINES - 1 : MOST_LINES);
  const press = () => {
    onChoose(day);
    if (isEmpty) openNewEvent(day);
  };

  return (
    <DropDay day={day} style={[styles.day, wide && styles.roomy, !inMonth && styles.otherMonth]}>
      <Touchable
        aria-label={
          isEmpty ? `Add an event on ${name}` : `${name}, ${counted(events.length, 'event')}`
        }
        onPress={press}
        style={[StyleSheet.absoluteFill, styles.face]}
      >
        <Box style={[styles.disc, day === today && styles.today, chosen && styles.chosen]}>
          <Text variant="value" color={chosen ? 'inverse' : ink} maxFontSizeMultiplier={1.2}>
            {dayText(day, 'd')}
          </Text>
        </Box>
        {!wide && <Marks events={events} />}
      </Touchable>
      {wide && lines.map((event) => <EventStrip key={event.id} event={event} shape="line" />)}
      {wide && events.length > lines.length && (
        <Text aria-hidden variant="small" color="secondary" align="center" style={styles.more}>
          {`${events.length - lines.length} more`}
        </Text>
      )}
    </DropDay>
  );
}

/** A mark for each event or, on a crowded day, one for each kind and the count. */
function Marks({ events }: { events: readonly CalendarEvent[] }): ReactElement {
  const kinds = events.map(({ type, cancelled }) => (cancelled ? 'cancelled' : type));
  const isCrowded = kinds.length > MOST_MARKS;
  return (
    <Box style={styles.marks}>
      {(isCrowded ? [...new Set(kinds)].slice(0, 2) : kinds).map((kind, index) => (
        <Box key={index} style={[styles.mark, marks[kind]]} />
      ))}
      {isCrowded && (
        <Text variant="small" maxFontSizeMultiplier={1.2}>
          {kinds.length}
        </Text>
      )}
    </Box>
  );
}

/** Each kind has a shape as well as a colour. */
const marks = StyleSheet.create({
  training: { borderRadius: radius.round, backgroundColor: colors.brand },
  match: { backgroundColor: colors.dark, transform: [{ rotate: '45deg' }] },
  event: { borderRadius: radius.round, borderWidth: 2, borderColor: colors.warning },
  cancelled: { height: 2, backgroundColor: colors.muted },
});

const styles = StyleSheet.create({
  day: { flex: 1, minHeight: target.min + space.xxs },
  roomy: {
    minHeight: ROOMY_HEIGHT,
    gap: space.xxs,
    padding: space.xs,
    paddingTop: DISC + space.xs,
    borderRightWidth: 1,
    borderColor: colors.hairline,
  },
  otherMonth: { backgroundColor: colors.page },
  face: { alignItems: 'center', paddingTop: space.xxs },
  disc: {
    minWidth: DISC + space.xxs,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  today: { backgroundColor: colors.brandTint },
  chosen: { backgroundColor: colors.brand },
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.xs, height: space.md },
  mark: { width: MARK, height: MARK },
  more: { pointerEvents: 'none' },
});
