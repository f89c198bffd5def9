import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { colors } from '@/constants/colors';
import { space, type SpaceName } from '@/constants/metrics';
import type { BoxProps } from './primitive-props';
import { Box } from './primitives';
import { styleFor } from './style-for';

interface Props extends BoxProps {
  gap?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the room that its parent has left. */
  grow?: boolean;
}

const spaced = styleFor((gap: SpaceName) => ({ gap: space[gap] }));
const aligned = styleFor((alignItems: Props['align']) => ({ alignItems }));
const justified = styleFor((justifyContent: Props['justify']) => ({ justifyContent }));

export function VStack({ gap = 'sm', align, justify, grow, style, ...rest }: Props): ReactElement {
  const flow = [spaced(gap), aligned(align), justified(justify)];
  return <Box {...rest} style={[flow, grow && styles.grow, style]} />;
}

export function HStack({
  align = 'center',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactElement {
  return <VStack {...rest} align={align} style={[styles.across, wrap && styles.wrap, style]} />;
}

export function Divider(): ReactElement {
  return <Box style={styles.divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  across: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.hairline },
});
