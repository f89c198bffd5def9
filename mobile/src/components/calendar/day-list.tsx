import type { CalendarEvent } from '@gainline/shared/schedule/event';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { HStack } from '@/components/ui/layout';
import { Box, Touchable } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { space, target } from '@/constants/metrics';
import { EventStrip } from './event-strip';
import { dayText, spokenDay } from './event-wording';
import { openNewEvent } from './open-event';

interface Props {
  day: string;
  today: string;
  events: readonly CalendarEvent[] | undefined;
  /** For one of a week's seven columns. */
  narrow?: boolean;
}

/** A day's name over its events. A tap on the name, or on the space that is left, adds one. */
export function DayList({ day, today, events = [], narrow }: Props): ReactElement {
  const ink = day === today ? 'brand' : day < today ? 'muted' : 'text';
  return (
    <Box style={styles.day}>
      <Touchable
        aria-label={`Add an event on ${spokenDay(day, today)}`}
        onPress={() => openNewEvent(day)}
        style={StyleSheet.absoluteFill}
      />
      <HStack style={[styles.heading, narrow && styles.narrow]}>
        <Text variant="value" color={ink}>
          {narrow && day === today ? 'Today' : dayText(day, narrow ? 'EEE d' : 'EEEE d MMM')}
        </Text>
        <Box style={styles.grow}>
          {!narrow && day === today && <Badge tone="success" label="Today" />}
        </Box>
        <Icon name="add" color="muted" />
      </HStack>
      {events.length > 0 && (
        <Box style={[styles.events, narrow && styles.narrow]}>
          {events.map((event) => (
            <EventStrip key={event.id} event={event} shape={narrow ? 'column' : 'row'} />
          ))}
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1 },
  heading: { minHeight: target.min, paddingHorizontal: space.md, pointerEvents: 'none' },
  grow: { flex: 1 },
  events: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.ms },
  narrow: { paddingHorizontal: space.sm },
});
