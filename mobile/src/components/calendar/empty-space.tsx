import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/text';
import { Box, Touchable } from '@/components/ui/primitives';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/metrics';
import { dayText, fullDayText } from './event-wording';

interface Props {
  day: string;
  today: string;
  style: StyleProp<ViewStyle>;
  children: ReactElement | ReactElement[];
}

/** Lies behind a day's events, so that a tap anywhere else on the day creates one. */
export function EmptySpace({ day, today, style, children }: Props): ReactElement {
  return (
    <Touchable
      aria-label={`Add an event on ${fullDayText(day)}${day === today ? ', today' : ''}`}
      onPress={() => router.push({ pathname: '/event/new', params: { day } })}
      style={[StyleSheet.absoluteFill, style]}
    >
      {children}
    </Touchable>
  );
}

export function DayNumber({ day, today }: Pick<Props, 'day' | 'today'>): ReactElement {
  const ink = day < today ? 'muted' : 'text';
  return (
    <Box style={[styles.disc, day === today && styles.today]}>
      <Text variant="value" color={day === today ? 'inverse' : ink}>
        {dayText(day, 'd')}
      </Text>
    </Box>
  );
}

export const DAY_NUMBER_SIZE = 28;

const styles = StyleSheet.create({
  disc: {
    minWidth: DAY_NUMBER_SIZE,
    height: DAY_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  today: { backgroundColor: colors.brand },
});
