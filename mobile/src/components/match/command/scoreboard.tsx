import { clockText, displaySeconds, readClock } from '@gainline/shared/match/clock';
import type { Side } from '@gainline/shared/match/scoring';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '@/components/ui/layout';
import { Box } from '@/components/ui/primitives';
import { filled } from '@/components/ui/style-for';
import { Text } from '@/components/ui/text';
import { colors, tones } from '@/constants/colors';
import { radius, space } from '@/constants/metrics';
import { useMatchNow } from '@/hooks/match/use-match-now';
import type { MatchProps } from '../match-route';
import { PhaseLabel } from '../phase-label';
import { sideName } from '../play-words';
import { ScoreTile } from '../score-tile';
import { absencesOf } from './absences';
import { QueueBadge } from './queue-badge';

export function Scoreboard({ day, compact }: MatchProps & { compact: boolean }): ReactElement {
  const sideColumn = (side: Side) => (
    <VStack gap="xs" style={styles.side}>
      <ScoreTile
        score={day.state.score}
        side={side}
        name={sideName(day, side)}
        size="xl"
        testID={`score-${side}`}
      />
      <Text aria-hidden variant="overline" align="center" numberOfLines={1}>
        {sideName(day, side)}
      </Text>
    </VStack>
  );
  return (
    <Box style={[styles.board, compact && styles.compact]}>
      <HStack justify="center">
        <QueueBadge matchId={day.match.id} />
      </HStack>
      <HStack align="flex-start" gap="xxs">
        {sideColumn('us')}
        <MatchClock day={day} />
        {sideColumn('them')}
      </HStack>
    </Box>
  );
}

function MatchClock({ day }: MatchProps): ReactElement {
  const { state } = day;
  const now = useMatchNow(state.clock);
  const time = clockText(displaySeconds(readClock(state.clock, now)));
  const [first, ...others] = absencesOf(day, now);
  return (
    <VStack grow gap="xxs" align="center">
      <Text variant="clock" role="timer" testID="match-clock">
        {time}
      </Text>
      <PhaseLabel clock={state.clock} />
      {/* One line however many are off, so that the buttons below never move. */}
      {first && (
        <Text
          variant="small"
          color={tones[first.tone].ink}
          numberOfLines={1}
          testID="absence"
          style={[styles.absence, filled(tones[first.tone].fill)]}
        >
          {others.length > 0 ? `${first.short} +${others.length}` : first.short}
        </Text>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  board: {
    gap: space.ms,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  compact: { gap: space.xs, paddingVertical: space.xs },
  absence: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  side: { width: '30%', maxWidth: 160 },
});
