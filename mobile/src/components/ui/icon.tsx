import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/colors';
import { fonts } from '@/constants/typography';
import glyphs from '../../../assets/ionicons.json';
import { Words } from './primitives';
import { inked, styleFor } from './style-for';

/** `npm run icons -- <name>` adds one. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An Ionicon. Screen readers skip it, so whatever holds it carries the label. */
export function Icon({ name, size = 20, color = 'secondary' }: Props): ReactElement {
  return (
    <Words aria-hidden allowFontScaling={false} style={[glyphAt(size), inked(color)]}>
      {String.fromCodePoint(glyphs[name])}
    </Words>
  );
}

const glyphAt = styleFor((size: number) => ({
  fontFamily: fonts.icons,
  fontSize: size,
  lineHeight: size,
  width: size,
  includeFontPadding: false,
  userSelect: 'none',
}));
