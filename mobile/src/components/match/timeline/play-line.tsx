import type { ActionType } from '@gainline/shared/match/action';
import { isCard, isScore } from '@gainline/shared/match/scoring';
import type { TimelineEntry } from '@gainline/shared/match/timeline';
import { playName, reasonNames } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { VStack } from '@/components/ui/layout';
import { Box, Touchable } from '@/components/ui/primitives';
import { filled } from '@/components/ui/style-for';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import type { MatchProps } from '../match-route';
import { playerLabel, playersText, playTime, playTitle, surnameLabel } from '../play-words';

const icons: Partial<Record<ActionType, IconName>> = {
  try: 'american-football-outline',
  penaltyTry: 'american-football-outline',
  conversion: 'checkmark',
  penalty: 'flag',
  dropGoal: 'arrow-up',
  missedKick: 'close',
  sub: 'swap-vertical',
};

function PlayMark({ action: { type, side }, fault }: TimelineEntry): ReactElement {
  const scored = isScore(type) && !fault;
  return (
    <Box style={[styles.disc, filled(!scored ? 'quiet' : side === 'us' ? 'brand' : 'secondary')]}>
      {isCard(type) ? (
        <Box style={[styles.card, filled(type === 'redCard' ? 'danger' : 'yellowCard')]} />
      ) : (
        <Icon name={icons[type] ?? 'ellipse'} size={18} color={scored ? 'inverse' : 'secondary'} />
      )}
    </Box>
  );
}

interface Props extends MatchProps {
  entry: TimelineEntry;
  onPress: () => void;
}

/** Ours on the left and theirs on the right, with the time and the running score opposite. */
export function PlayLine({ day, entry, onPress }: Props): ReactElement {
  const { action, fault, scoreAfter, standing, reason } = entry;
  const score = scoreAfter && `${scoreAfter.us}–${scoreAfter.them}`;
  const isSecondYellow =
    action.type === 'yellowCard' && day.state.cards.some((c) => c.id === action.id && c.sendsOff);
  const warning = fault && (fault === 'undone' ? 'Undone' : 'Does not count');
  const notes = [
    reason && reasonNames[reason],
    isSecondYellow && 'Second yellow: sent off',
    standing.length > 1 && action.type !== 'clock' && `${standing.length} phones, counted once`,
  ].filter(Boolean);
  const frame = {
    testID: 'play',
    'aria-label': [
      `${playTitle(day, entry, playerLabel)} at ${playTime(entry)}`,
      score,
      ...notes,
      warning,
    ]
      .filter(Boolean)
      .join(', '),
    onPress,
  };

  if (action.type === 'clock' || action.type === 'result') {
    return (
      <Touchable {...frame} style={[styles.line, styles.centred]}>
        <Icon
          name={action.result ? 'trophy-outline' : 'stopwatch-outline'}
          size={16}
          color="muted"
        />
        <Text variant="caption" style={[styles.shrinks, fault && styles.struck]}>
          {action.result ? playTitle(day, entry) : `${playTitle(day, entry)} · ${playTime(entry)}`}
        </Text>
        {warning && (
          <Text variant="label" color="warning">
            {warning}
          </Text>
        )}
      </Touchable>
    );
  }

  const isOurs = action.side === 'us';
  const [near, far] = isOurs ? (['right', 'left'] as const) : (['left', 'right'] as const);
  const players =
    action.type === 'sub'
      ? [
          action.playerOnId && `On: ${surnameLabel(day, action.playerOnId)}`,
          action.playerOffId && `Off: ${surnameLabel(day, action.playerOffId)}`,
        ]
      : [playersText(day, entry, playerLabel)];
  const captions = [...players, ...notes].filter(Boolean);
  return (
    <Touchable {...frame} style={[styles.line, !isOurs && styles.mirrored]}>
      <VStack grow gap="xxs">
        <Text
          variant="strong"
          align={near}
          color={fault ? 'muted' : 'text'}
          style={fault && styles.struck}
        >
          {playName(day.state, entry)}
        </Text>
        {captions.length > 0 && (
          <Text variant="caption" align={near}>
            {captions.join('\n')}
          </Text>
        )}
        {warning && (
          <Text variant="label" color="warning" align={near}>
            {warning}
          </Text>
        )}
      </VStack>
      <PlayMark {...entry} />
      <VStack grow gap="xxs">
        {score && (
          <Text variant="value" align={far}>
            {score}
          </Text>
        )}
        <Text variant="caption" align={far}>
          {playTime(entry)}
        </Text>
      </VStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.min,
    paddingVertical: space.sm,
  },
  mirrored: { flexDirection: 'row-reverse' },
  centred: { justifyContent: 'center' },
  shrinks: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  card: {
    width: 13,
    height: 18,
    borderRadius: space.xxs,
    borderWidth: 1,
    borderColor: colors.warning,
  },
});
