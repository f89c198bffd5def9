import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

/** By default it follows its top row, so a search or a sort would leave it scrolled at random. */
const staysPut = { disabled: true };

export function VirtualList<Item>({
  firstRows: _measured,
  ...props
}: FlashListProps<Item> & { firstRows?: number }): ReactElement {
  return <FlashList maintainVisibleContentPosition={staysPut} {...props} />;
}
