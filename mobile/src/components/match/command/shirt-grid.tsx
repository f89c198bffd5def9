import { sinBin } from '@gainline/shared/match/match-state';
import type { PlayingTime } from '@gainline/shared/match/minutes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/primitives';
import { colors } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import type { MatchProps } from '../match-route';
import { playerName } from '../play-words';

interface Props extends MatchProps {
  title: string;
  players: readonly PlayingTime[];
  now: number;
  chosenId?: string;
  onPick: (playerId: string) => void;
}

const cardMarks = {
  red: { words: 'Sent off', ink: 'danger' },
  yellow: { words: 'Sin bin', ink: 'warning' },
} as const;

/** Players as large shirt buttons, each with their minutes or their card. */
export function ShirtGrid({ day, title, players, now, chosenId, onPick }: Props): ReactElement {
  const binned = sinBin(day.state, now).map((card) => card.playerId);
  const cardOf = (playerId: string) => {
    if (day.state.sentOff.includes(playerId)) return 'red';
    return binned.includes(playerId) ? 'yellow' : undefined;
  };
  return (
    <VStack gap="xs" role="group" aria-label={title}>
      <Text variant="overline" heading={3}>
        {title}
      </Text>
      <View style={styles.grid}>
        {players.map(({ playerId, shirt, minutes, underHalf }) => {
          const name = playerName(day, playerId);
          const card = cardOf(playerId);
          const mark = card && cardMarks[card];
          const chosen = playerId === chosenId;
          const ink = chosen ? 'inverse' : (mark?.ink ?? 'secondary');
          const spoken = [`${minutes} minutes`, underHalf && 'under half the match', mark?.words];
          return (
            <View key={playerId} style={styles.cell}>
              <Touchable
                aria-label={[`${shirt} ${name}`, ...spoken].filter(Boolean).join(', ')}
                aria-pressed={chosen}
                accessibilityState={{ selected: chosen }}
                onPress={() => onPick(playerId)}
                style={[styles.shirt, card && styles[card], chosen && styles.chosen]}
              >
                <Text variant="numeral" color={chosen ? 'inverse' : 'text'}>
                  {shirt}
                </Text>
                <Text variant="small" color={chosen ? 'inverse' : 'text'} numberOfLines={1}>
                  {name.split(' ').pop()}
                </Text>
                <HStack gap="xxs">
                  {underHalf && !mark && <Icon name="contrast" size={13} color={ink} />}
                  <Text variant="small" color={ink}>
                    {mark?.words ?? `${minutes} min`}
                  </Text>
                </HStack>
              </Touchable>
            </View>
          );
        })}
      </View>
    </VStack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xxs },
  cell: { width: '25%', padding: space.xxs },
  shirt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: target.large,
    padding: space.xxs,
    borderRadius: radius.sm,
    backgroundColor: colors.quiet,
  },
  yellow: { backgroundColor: colors.warningTint },
  red: { backgroundColor: colors.dangerTint },
  chosen: { backgroundColor: colors.dark },
});
