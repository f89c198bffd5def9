import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** The router ships FlatList anyway, whereas FlashList would join the code that Home waits for. */
export function VirtualList<Item>(props: FlatListProps<Item>): ReactElement {
  return <FlatList initialNumToRender={10} maxToRenderPerBatch={6} windowSize={7} {...props} />;
}
