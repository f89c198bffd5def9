import { StyleSheet, type TextStyle } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';

/**
 * One style for each value, made when first asked for. On the web a registered style is a CSS
 * class, which costs much less than an inline one.
 */
export function styleFor<Value, Style extends TextStyle>(
  make: (value: Value) => Style,
): (value: Value | undefined) => Style | undefined {
  const made = new Map<Value, Style>();
  return (value) => {
    if (value === undefined) return undefined;
    if (!made.has(value)) made.set(value, StyleSheet.create({ style: make(value) }).style);
    return made.get(value);
  };
}

export const inked = styleFor((name: ColorName) => ({ color: colors[name] }));
export const filled = styleFor((name: ColorName) => ({ backgroundColor: colors[name] }));
