import { signedChange } from '@gainline/shared/progress/standing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text';

/** Bands gained or lost, set beside a band. */
export function ChangeMark({ change }: { change: number | undefined }): ReactElement | null {
  if (!change) return null;
  return (
    <Text variant="value" color={change > 0 ? 'brand' : 'warning'} style={styles.mark}>
      {signedChange(change)}
    </Text>
  );
}

const styles = StyleSheet.create({ mark: { fontSize: 15 } });
