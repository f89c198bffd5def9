import { recordScore } from '@gainline/shared/match/live-commands';
import { openConversion } from '@gainline/shared/match/countdowns';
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

/** What each side has in each row. Folded, Try and Conversion keep their rows. */
const layouts: Record<string, ScoreType[][]> = {
  full: [['try'], ['conversion'], ['penalty'], ['dropGoal']],
  folded: [
    ['try', 'penalty'],
    ['conversion', 'dropGoal'],
  ],
  noKicks: [['try']],
};

const shortNames: Partial<Record<ScoreType, string>> = {
  conversion: 'Conv',
  penalty: 'Pen',
  dropGoal: 'Drop',
};

interface Props extends MatchProps {
  gap: SpaceName;
  /** Takes half the height, to leave room for the shirts. */
  folded: boolean;
}

export function ScoringButtons({ day, gap, folded }: Props): ReactElement {
  const { state, match } = day;
  const now = useMatchNow(state.clock);
  const rows = layouts[!state.format.kicks ? 'noKicks' : folded ? 'folded' : 'full'] ?? [];
  return (
    <VStack gap={gap} style={styles.grid}>
      {rows.map((types) => (
        <HStack key={types[0]} gap="ms" align="stretch" style={styles.grid}>
          {sides.map((side) => (
            <HStack key={side} grow gap="xs" align="stretch">
              {types.map((type) => (
                <ScoreButton
                  key={type}
                  matchId={match.id}
                  opponent={match.opponent}
                  type={type}
                  side={side}
                  narrow={types.length > 1}
                  disabled={type === 'conversion' && !openConversion(state, side, now)}
                />
              ))}
            </HStack>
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
  narrow?: boolean;
  disabled?: boolean;
  onSaved?: () => void;
}

export function ScoreButton(props: ButtonProps): ReactElement {
  const { matchId, opponent, type, side, narrow, disabled, onSaved } = props;
  const tap = useTap();
  const ink = disabled ? 'muted' : 'inverse';
  return (
    <Touchable
      aria-label={`${actionNames[type]} for ${side === 'us' ? 'us' : opponent}`}
      testID={`${type}-${side}`}
      disabled={disabled}
      onPress={() => tap(recordScore(matchId, type, side), onSaved)}
      style={[styles.button, narrow && styles.narrow, disabled ? styles.idle : styles[side]]}
    >
      <Text variant="title" color={ink} style={!narrow && styles.name}>
        {(narrow && shortNames[type]) || actionNames[type]}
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
  narrow: { flexDirection: 'column', justifyContent: 'center', paddingHorizontal: 0 },
  name: { flex: 1 },
  us: { backgroundColor: colors.brand },
  them: { backgroundColor: colors.secondary },
  idle: { backgroundColor: colors.quiet },
});
