import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/colors';
import { fonts, typography, type TextVariant } from '@/constants/typography';
import type { WordsProps } from './primitive-props';
import { Words } from './primitives';
import { inked, styleFor } from './style-for';

type Alignment = 'left' | 'center' | 'right';

interface Props extends WordsProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: Alignment;
  /** Makes this a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
}

const secondaryVariants = new Set<TextVariant>(['caption', 'overline', 'small']);

/** Display type is large already, and sits in tiles and headers that cannot grow far. */
const DISPLAY_SCALE_LIMIT = 1.3;

const setIn = styleFor((variant: TextVariant) => typography[variant]);
const aligned = styleFor((textAlign: Alignment) => ({ textAlign }));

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
    <Words
      maxFontSizeMultiplier={isDisplay ? DISPLAY_SCALE_LIMIT : undefined}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[setIn(variant), inked(ink), aligned(align), style]}
    />
  );
}
