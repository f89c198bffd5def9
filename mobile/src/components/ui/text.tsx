import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { fonts, typography, type TextVariant } from '@/constants/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Makes this a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
}

const secondaryVariants = new Set<TextVariant>(['caption', 'overline', 'small']);

/** Display type is large already, and sits in tiles and headers that cannot grow far. */
const DISPLAY_SCALE_LIMIT = 1.3;

export function Text({
  variant = 'body',
  color,
  align,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const ink = color ?? (secondaryVariants.has(variant) ? 'secondary' : 'text');
  const isDisplay = typography[variant].fontFamily === fonts.display;
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? DISPLAY_SCALE_LIMIT : undefined}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[variants[variant], inks[ink], align && { textAlign: align }, style]}
    />
  );
}

const variants = StyleSheet.create(typography);

// Registered styles become CSS classes on the web, which cost less than inline ones.
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
