import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text';

const ONE_LINE = 22;

/** The name in a pinned block, set smaller where it is long. */
export function PlayerName({ name }: { name: string }): ReactElement {
  return (
    <Text
      variant={name.length > ONE_LINE ? 'title' : 'display'}
      align="center"
      numberOfLines={2}
      style={styles.name}
    >
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
