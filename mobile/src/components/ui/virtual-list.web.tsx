import {
  startTransition,
  useState,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

const ROWS_AT_ONCE = 8;

interface Props<Item> extends ScrollViewProps {
  data: readonly Item[];
  firstRows?: number;
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item; index: number }) => ReactNode;
  ListHeaderComponent?: ReactNode;
  ListFooterComponent?: ReactNode;
  ListEmptyComponent?: ReactNode;
}

/**
 * Adds rows a few at a time, several screens ahead of the scroll, and leaves the browser to skip
 * those out of view. FlatList renders as it scrolls, which holds up the tap that comes next.
 */
export function VirtualList<Item>({
  data,
  firstRows = ROWS_AT_ONCE,
  keyExtractor,
  renderItem,
  ListHeaderComponent,
  ListFooterComponent,
  ListEmptyComponent,
  ...scrolling
}: Props<Item>): ReactElement {
  const [count, setCount] = useState(firstRows);

  const growOnSight = (lookout: HTMLDivElement) => {
    const sight = new IntersectionObserver((entries) => {
      if (entries.some(({ isIntersecting }) => isIntersecting))
        startTransition(() => setCount(count + ROWS_AT_ONCE));
    });
    sight.observe(lookout);
    return () => sight.disconnect();
  };

  return (
    <ScrollView tabIndex={0} {...scrolling}>
      {ListHeaderComponent}
      {data.length === 0 && ListEmptyComponent}
      {data.slice(0, count).map((item, index) => (
        <Cell key={keyExtractor(item)} item={item} index={index} renderItem={renderItem} />
      ))}
      {count < data.length && <div ref={growOnSight} style={lastScreens} />}
      {ListFooterComponent}
    </ScrollView>
  );
}

type CellProps<Item> = Pick<Props<Item>, 'renderItem'> & { item: Item; index: number };

function Cell<Item>({ renderItem, item, index }: CellProps<Item>): ReactElement {
  return <div style={skippable}>{renderItem({ item, index })}</div>;
}

const skippable: CSSProperties = { contentVisibility: 'auto', containIntrinsicHeight: 'auto 80px' };

const lastScreens: CSSProperties = { position: 'absolute', bottom: 0, left: 0, height: '400vh' };
