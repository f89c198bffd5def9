import { resultText } from '@gainline/shared/match/wording';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { timeOf } from '@gainline/shared/schedule/local-time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dotted } from '@/components/ui/dotted';
import { Icon } from '@/components/ui/icon';
import { HStack, VStack } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/primitives';
import { filled } from '@/components/ui/style-for';
import { Text } from '@/components/ui/text';
import { radius, space, target } from '@/constants/metrics';
import { useMatchSummary } from '@/hooks/calendar/use-match-summary';
import { useRow } from '@/hooks/store/use-rows';
import { Movable } from './day-board';
import { endText, lookOf, meetText, placeText, spokenEvent } from './event-wording';
import { openEvent } from './open-event';

interface Props {
  event: CalendarEvent;
  /** A `row` fills a list, a `column` fits a laptop's week, and a `line` a day of its month. */
  shape: 'row' | 'column' | 'line';
}

/** An event on the calendar. A tap opens it, and a long press lifts it. */
export function EventStrip({ event, shape }: Props): ReactElement {
  const teamName = useRow('teams', event.teamId)?.name ?? '';
  const theme = useRow('sessions', event.id)?.title;
  const match = useMatchSummary(event.id);
  const { icon, ink, fill } = lookOf(event);
  const hasBegun = match && match.status !== 'scheduled';
  const score = hasBegun && (match.status === 'finished' ? resultText(match.score) : 'Live');
  const news = event.cancelled ? 'Cancelled' : score;
  const details = dotted(
    !event.title.includes(teamName) && teamName,
    theme !== event.title && theme,
    placeText(event),
    !news && meetText(event),
    event.cancelled && score,
  );
  const struck = event.cancelled && styles.struck;

  const start = (
    <Text variant="value" color={ink}>
      {timeOf(event.start)}
    </Text>
  );
  const outcome = news && (
    <Text variant="value" color={news === 'Live' ? 'danger' : ink}>
      {news}
    </Text>
  );
  const mark = <Icon name={icon} size={18} color={ink} />;
  const words = (
    <>
      <Text variant={shape === 'row' ? 'strong' : 'label'} style={struck}>
        {event.title}
      </Text>
      {details ? <Text variant="caption">{details}</Text> : null}
    </>
  );

  return (
    <Movable event={event}>
      <Touchable
        aria-label={dotted(spokenEvent(event), !event.cancelled && score, details)}
        onPress={() => openEvent(event.id, match?.status)}
        style={[styles[shape], filled(fill)]}
      >
        {shape === 'line' && (
          <>
            <Icon name={icon} size={13} color={ink} />
            <Text variant="small" color={ink} numberOfLines={1} style={[styles.shrink, struck]}>
              {event.title}
            </Text>
          </>
        )}
        {shape === 'column' && (
          <>
            <HStack justify="space-between">
              {start}
              {mark}
            </HStack>
            {words}
            {outcome}
          </>
        )}
        {shape === 'row' && (
          <>
            <VStack gap="xxs" style={styles.times}>
              {start}
              <Text variant="small" color="secondary">
                {endText(event)}
              </Text>
            </VStack>
            <VStack grow gap="xxs">
              {words}
            </VStack>
            {outcome || mark}
          </>
        )}
      </Touchable>
    </Movable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.regular,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  column: { gap: space.xxs, padding: space.sm, borderRadius: radius.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.sm,
  },
  times: { minWidth: target.min, maxWidth: target.large },
  shrink: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
