import type { PlayerLine } from '@gainline/shared/match/player-lines';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { VStack } from '@/components/ui/layout';
import { Box, Touchable } from '@/components/ui/primitives';
import { filled } from '@/components/ui/style-for';
import { Text } from '@/components/ui/text';
import { tones, type Tone } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import type { MatchProps } from '../match-route';
import { playerName } from '../play-words';

export interface Shirt extends Pick<PlayerLine, 'playerId' | 'shirt'> {
  /** A few words under the name. */
  note?: string;
  tone?: Tone;
  chosen?: boolean;
}

interface Props extends MatchProps {
  title: string;
  shirts: readonly Shirt[];
  /** Five across with no heading, so that a whole side fits under the scoring buttons. */
  dense?: boolean;
  onPick: (playerId: string) => void;
}

/** Players as large shirt buttons. */
export function ShirtGrid({ day, title, shirts, dense, onPick }: Props): ReactElement | null {
  if (shirts.length === 0) return null;
  return (
    <VStack gap="xs" role="group" aria-label={title}>
      {!dense && (
        <Text variant="overline" heading={3}>
          {title}
        </Text>
      )}
      <Box style={[styles.grid, dense && styles.denseGrid]}>
        {shirts.map(({ playerId, shirt, note, tone = 'neutral', chosen }) => {
          const name = playerName(day, playerId);
          const ink = chosen ? 'inverse' : 'text';
          return (
            <Box key={playerId} style={dense ? styles.fifth : styles.quarter}>
              <Touchable
                aria-label={[`${shirt ?? ''} ${name}`, note].filter(Boolean).join(', ')}
                aria-pressed={chosen}
                accessibilityState={{ selected: chosen }}
                onPress={() => onPick(playerId)}
                style={[styles.shirt, filled(chosen ? 'dark' : tones[tone].fill)]}
              >
                <Text variant="numeral" color={ink}>
                  {shirt ?? '–'}
                </Text>
                <Text variant="small" color={ink} numberOfLines={1} style={styles.name}>
                  {name.split(' ').pop()}
                </Text>
                {note && (
                  <Text variant="small" align="center" color={chosen ? 'inverse' : tones[tone].ink}>
                    {note}
                  </Text>
                )}
              </Touchable>
            </Box>
          );
        })}
      </Box>
    </VStack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xxs },
  // Reaches into the gutter, so that five are still full size on the narrowest phone.
  denseGrid: { marginHorizontal: -space.sm },
  quarter: { width: '25%', padding: space.xxs },
  fifth: { width: '20%', padding: space.xxs },
  shirt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: target.large,
    padding: space.xxs,
    borderRadius: radius.sm,
  },
  name: { maxWidth: '100%' },
});
