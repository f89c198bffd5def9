import { recordScore } from '@gainline/shared/match/live-commands';
import { openConversion } from '@gainline/shared/match/match-state';
import { points, sides, type ScoreType, type Side } from '@gainline/shared/match/scoring';
import { actionNames } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/primitives';
import { colors } from '@/constants/colors';
import { radius, space, target, type SpaceName } from '@/constants/metrics';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';

const types = ['try', 'conversion', 'penalty', 'dropGoal'] as const;

export function ScoringButtons({ day, gap }: MatchProps & { gap: SpaceName }): ReactElement {
  const now = useMatchNow(day.state.clock);
  return (
    <VStack gap={gap} style={styles.grid}>
      {types.map((type) => (
        <HStack key={type} gap="ms" align="stretch" style={styles.grid}>
          {sides.map((side) => (
            <ScoreButton
              key={side}
              matchId={day.match.id}
              opponent={day.match.opponent}
              type={type}
              side={side}
              disabled={type === 'conversion' && !openConversion(day.state, side, now)}
            />
          ))}
        </HStack>
      ))}
    </VStack>
  );
}

interface ButtonProps {
  matchId: string;
  opponent: string;
  type: ScoreType;
  side: Side;
  disabled?: boolean;
  onSaved?: () => void;
}

export function ScoreButton(props: ButtonProps): ReactElement {
  const { matchId, opponent, type, side, disabled, onSaved } = props;
  const tap = useTap();
  const ink = disabled ? 'muted' : 'inverse';
  return (
    <Touchable
      aria-label={`${actionNames[type]} for ${side === 'us' ? 'us' : opponent}`}
      testID={`${type}-${side}`}
      disabled={disabled}
      onPress={() => tap(recordScore(matchId, type, side), onSaved)}
      style={[styles.button, disabled ? styles.idle : styles[side]]}
    >
      <Text variant="title" color={ink} style={styles.name}>
        {actionNames[type]}
      </Text>
      <Text variant="strong" color={ink} maxFontSizeMultiplier={1.3}>
        +{points[type]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.large,
    paddingHorizontal: space.ms,
    borderRadius: radius.md,
  },
  name: { flex: 1 },
  us: { backgroundColor: colors.brand },
  them: { backgroundColor: colors.secondary },
  idle: { backgroundColor: colors.quiet },
});
