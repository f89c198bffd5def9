import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { radius } from '@/constants/metrics';
import { Box } from './primitives';

interface Props {
  /** Names the bar for screen readers. */
  label: string;
  value: number;
  max?: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, max = 1, color = 'brand' }: Props): ReactElement {
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Box style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.hairline },
  fill: { height: 6, borderRadius: radius.round },
});
