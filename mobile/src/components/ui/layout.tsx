import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors } from '@/constants/colors';
import { space, type SpaceName } from '@/constants/metrics';

interface Props extends ViewProps {
  gap?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the room that its parent has left. */
  grow?: boolean;
}

export function VStack({ gap = 'sm', align, justify, grow, style, ...rest }: Props): ReactElement {
  const flow = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[flow, grow && styles.grow, style]} />;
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
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  across: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.hairline },
});
