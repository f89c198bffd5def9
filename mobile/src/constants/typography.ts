import type { TextStyle } from 'react-native';

export const fonts = {
  display: 'BarlowCondensed-BoldItalic',
  regular: 'WorkSans-Regular',
  medium: 'WorkSans-Medium',
  semibold: 'WorkSans-SemiBold',
  icons: 'ionicons',
} as const;

const numerals: TextStyle = { fontFamily: fonts.display };
const capitals: TextStyle = { fontFamily: fonts.display, textTransform: 'uppercase' };

export const typography = {
  score: { ...numerals, fontSize: 68, lineHeight: 78 },
  clock: { ...numerals, fontSize: 44, lineHeight: 50, fontVariant: ['tabular-nums'] },
  numeral: { ...numerals, fontSize: 24, lineHeight: 28 },
  value: { ...numerals, fontSize: 18, lineHeight: 22, textTransform: 'uppercase' },
  display: { ...capitals, fontSize: 28, lineHeight: 34 },
  title: { ...capitals, fontSize: 22, lineHeight: 28 },
  overline: { ...capitals, fontSize: 16, lineHeight: 20, letterSpacing: 0.8 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
