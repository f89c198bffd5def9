import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/metrics';
import { FrozenWhileCovered } from './frozen-while-covered';
import { Divider } from './layout';
import { Box } from './primitives';
import { useRefreshControl } from './refresh-control';
import { Text } from './text';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so a row must not keep an item's state in `useState`. */
  renderItem: (item: Item, index: number) => ReactNode;
  title?: string;
  /** Starts a new card, with this as its title, wherever it changes from one item to the next. */
  sectionOf?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?: () => unknown;
}

/** By default it follows its top row, so a search or a sort would leave it scrolled at random. */
const staysPut = { disabled: true };

/** A long card of rows that draws only those in view. It is the body of a `<Screen body="list">`. */
export function CardList<Item>({
  items,
  keyOf,
  renderItem,
  title,
  sectionOf,
  header,
  footer,
  empty,
  onRefresh,
}: Props<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const sections = items.map((item) => sectionOf?.(item) ?? '');

  const renderCell = ({ item, index }: { item: Item; index: number }) => {
    const opens = sections[index] !== sections[index - 1];
    const closes = sections[index] !== sections[index + 1];
    const heading = opens && (sections[index] || title);
    return (
      <Box style={[styles.cell, opens && styles.opens, closes && styles.closes]}>
        {heading ? (
          <Text variant="overline" heading={2} style={styles.heading}>
            {heading}
          </Text>
        ) : null}
        {!opens && <Divider />}
        {renderItem(item, index)}
      </Box>
    );
  };

  return (
    <FrozenWhileCovered>
      <FlashList
        data={items}
        tabIndex={0}
        maintainVisibleContentPosition={staysPut}
        keyExtractor={keyOf}
        renderItem={renderCell}
        ListHeaderComponent={header ? <Box style={styles.block}>{header}</Box> : null}
        ListFooterComponent={footer ? <Box style={styles.block}>{footer}</Box> : null}
        ListEmptyComponent={empty ? <Box style={styles.block}>{empty}</Box> : null}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </FrozenWhileCovered>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.md },
  block: { gap: space.ms, paddingBottom: space.ms },
  cell: {
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  opens: {
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  closes: {
    marginBottom: space.ms,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  heading: { paddingTop: space.ms },
});
