import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** In a browser FlatList is far less code than FlashList, which brings Animated with it. */
export function VirtualList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      windowSize={7}
      {...props}
    />
  );
}
