import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './primitives';

const inks = {
  primary: 'inverse',
  quiet: 'text',
  danger: 'inverse',
  outline: 'text',
  link: 'brand',
} as const satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  /** Puts the icon above the label, for a row of narrow buttons. */
  stacked?: boolean;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  stacked,
  grow,
  busy,
  disabled,
  spokenLabel,
  style,
  testID,
}: Props): ReactElement {
  const ink = disabled ? 'muted' : inks[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spokenLabel}
      testID={testID}
      style={[
        styles.button,
        styles[size],
        styles[disabled && variant !== 'link' ? 'quiet' : variant],
        grow && styles.grow,
        stacked && styles.stacked,
        grow && stacked && styles.equalShare,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} size={stacked ? 22 : 20} color={ink} />}
      <Text
        variant="strong"
        color={ink}
        style={[styles.label, (stacked || size === 'small') && styles.smallLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  small: { minHeight: target.min, minWidth: target.min, paddingHorizontal: space.ms },
  regular: { minHeight: target.regular },
  large: { minHeight: target.large, minWidth: target.large },
  primary: { backgroundColor: colors.brand },
  quiet: { backgroundColor: colors.quiet },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  link: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  equalShare: { flexBasis: 0 },
  stacked: { flexDirection: 'column', gap: space.xxs, paddingHorizontal: space.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  smallLabel: { fontSize: 14, lineHeight: 20 },
});
