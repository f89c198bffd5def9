import { clockText, displaySeconds, readClock } from '@gainline/shared/match/clock';
import { sinBin } from '@gainline/shared/match/match-state';
import type { Side } from '@gainline/shared/match/scoring';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { HStack, VStack } from '@/components/ui/layout';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/metrics';
import { useMatchNow } from '@/hooks/match/use-match-now';
import type { MatchProps } from '../match-route';
import { PhaseLabel } from '../phase-label';
import { countdownText, shirtLabel, sideName } from '../play-words';
import { ScoreTile } from '../score-tile';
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
  const binned = sinBin(state, now);
  const redCards = state.cards.filter((card) => card.type === 'redCard');
  const who = ({ playerId, side }: (typeof redCards)[number]) => {
    if (playerId) return shirtLabel(day, playerId);
    return side === 'us' ? 'Ours' : 'Theirs';
  };
  return (
    <VStack grow gap="xxs" align="center">
      <Text variant="clock" role="timer" testID="match-clock">
        {time}
      </Text>
      <PhaseLabel clock={state.clock} />
      {binned.map((card) => (
        <Badge
          key={card.id}
          tone="warning"
          label={`${who(card)} · ${countdownText(card.leftMs)}`}
        />
      ))}
      {redCards.length > 0 && (
        <Badge tone="danger" label={`Red: ${redCards.map(who).join(', ')}`} />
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
  side: { width: '30%', maxWidth: 160 },
});
