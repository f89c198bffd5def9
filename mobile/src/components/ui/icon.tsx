import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { fonts } from '@/constants/typography';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An Ionicon. Screen readers skip it, so whatever holds it carries the label. */
export function Icon({ name, size = 20, color = 'secondary' }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        { fontSize: size, lineHeight: size, width: size, color: colors[color] },
      ]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: fonts.icons, includeFontPadding: false, userSelect: 'none' },
});
