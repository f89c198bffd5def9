import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { radius } from '@/constants/metrics';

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
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.hairline },
  fill: { height: 6, borderRadius: radius.round },
});
