import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { opacity, radius, space, target } from '@/constants/metrics';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Box, Touchable } from './primitives';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  large?: boolean;
  filled?: boolean;
  disabled?: boolean;
  /** Drawn on the icon's corner when above zero. Say it in `label` too. */
  count?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize = 24,
  large,
  filled,
  disabled,
  count = 0,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        large && styles.large,
        filled && styles.filled,
        disabled && styles.disabled,
      ]}
    >
      <Box>
        <Icon name={icon} size={iconSize} color={color} />
        {count > 0 && (
          <Box aria-hidden style={styles.count}>
            <Text variant="small" color="inverse" allowFontScaling={false}>
              {count > 9 ? '9+' : count}
            </Text>
          </Box>
        )}
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: target.min,
    height: target.min,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  large: { width: target.large, height: target.large },
  filled: { backgroundColor: colors.quiet },
  disabled: { opacity: opacity.disabled },
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.sm,
    minWidth: 18,
    height: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
});
