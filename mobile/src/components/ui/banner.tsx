import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, tones, type Tone } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Box, Touchable } from './primitives';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** A slim, square strip that runs from edge to edge under the header. */
  flush?: boolean;
  /** Makes its action touchline size. */
  large?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  onDismiss,
  flush,
  large,
}: Props): ReactElement {
  const { ink, fill } = tones[tone];
  return (
    <Box
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, !flush && styles.rounded, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon ?? toneIcons[tone]} size={flush ? 16 : 20} color={ink} />
      <Box style={[styles.words, flush && styles.slim]}>
        {title ? (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        ) : null}
        <Text variant={flush ? 'small' : 'label'} color={ink}>
          {message}
        </Text>
      </Box>
      {action && (
        <Touchable onPress={action.onPress} style={[styles.action, large && styles.large]}>
          <Text variant="label" color={ink} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" large={large} color={ink} onPress={onDismiss} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  rounded: { borderRadius: radius.md, paddingHorizontal: space.ms },
  words: { flex: 1, paddingVertical: space.ms },
  slim: { paddingVertical: space.xs },
  action: {
    minHeight: target.min,
    minWidth: target.min,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { minHeight: target.large, minWidth: target.large },
  actionLabel: { textDecorationLine: 'underline' },
});
