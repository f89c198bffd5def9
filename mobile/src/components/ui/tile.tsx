import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { typography } from '@/constants/typography';
import { Box, Touchable, Words } from './primitives';

interface Props {
  value: string | number;
  /** From one coach's band in a table (`xs`) to the match score (`xl`). `md` suits a thumb. */
  size?: 'xs' | 'sm' | 'md' | 'lg' | 'xl';
  tone?: 'quiet' | 'brand' | 'dark' | 'tint' | 'warning' | 'danger';
  /** In a facing pair, the side this tile is on. Its outer corners are squared. */
  side?: 'left' | 'right';
  /** Shares the width of a row equally with its neighbours. */
  grow?: boolean;
  spokenLabel?: string;
  onPress?: () => void;
  /** Makes a pressable tile a radio button, green when chosen. */
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A leaning numeral. Two elements and registered styles only, since a screen can hold 150. */
export function Tile({
  value,
  size = 'md',
  selected,
  tone = selected ? 'brand' : 'quiet',
  side,
  grow,
  spokenLabel,
  onPress,
  disabled,
  style,
  testID,
}: Props): ReactElement {
  const frame = {
    testID,
    'aria-label': spokenLabel,
    style: [
      styles.tile,
      boxes[size],
      fills[tone],
      side && styles[side],
      grow && styles.grow,
      style,
    ],
    children: (
      <Words maxFontSizeMultiplier={1.2} style={[styles.numeral, numerals[size], inks[tone]]}>
        {value}
      </Words>
    ),
  };
  if (!onPress) return <Box {...frame} {...(spokenLabel && { accessible: true, role: 'img' })} />;
  return (
    <Touchable
      {...frame}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    transform: [{ skewX: '-8deg' }],
  },
  // The typeface leans already, so the tile's own lean is taken back out.
  numeral: { transform: [{ skewX: '8deg' }], paddingHorizontal: space.xs },
  left: { borderTopLeftRadius: 0, borderBottomRightRadius: 0 },
  right: { borderTopRightRadius: 0, borderBottomLeftRadius: 0 },
  grow: { flex: 1 },
});

const boxes = StyleSheet.create({
  xs: { minWidth: 32, minHeight: 30 },
  sm: { minWidth: 48, minHeight: 36, paddingHorizontal: space.sm },
  md: { minWidth: 48, minHeight: target.regular },
  lg: { minWidth: 58, minHeight: 48, paddingHorizontal: space.xs },
  xl: { minWidth: 100, minHeight: 84, borderRadius: radius.md },
});

const numerals = StyleSheet.create({
  xs: typography.value,
  sm: { ...typography.numeral, fontSize: 22 },
  md: typography.numeral,
  lg: { ...typography.numeral, fontSize: 34, lineHeight: 40 },
  xl: typography.score,
});

const fills = StyleSheet.create({
  quiet: { backgroundColor: colors.quiet },
  brand: { backgroundColor: colors.brand },
  dark: { backgroundColor: colors.dark },
  tint: { backgroundColor: colors.brandTint },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.danger },
});

const inks = StyleSheet.create({
  quiet: { color: colors.secondary },
  brand: { color: colors.inverse },
  dark: { color: colors.inverse },
  tint: { color: colors.brandDeep },
  warning: { color: colors.warning },
  danger: { color: colors.inverse },
});
