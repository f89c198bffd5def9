import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { tones, type Tone } from '@/constants/colors';
import { radius, space } from '@/constants/metrics';
import { Icon, type IconName } from './icon';
import { Box } from './primitives';
import { filled } from './style-for';
import { Text } from './text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', icon, testID }: Props): ReactElement {
  const { ink, fill } = tones[tone];
  return (
    // The outer row keeps the badge as wide as its words in a parent that stretches children.
    <Box style={styles.fit}>
      <Box testID={testID} style={[styles.badge, filled(fill)]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  fit: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.ms,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
