import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useScreenPadding } from '@/components/navigation/Screen';
import { RowGroupItem } from '@/components/ui/RowGroupItem';

interface Props<Item> extends Pick<FlashListProps<Item>, 'keyExtractor' | 'ListHeaderComponent'> {
  items: Item[];
  renderRow(item: Item): ReactElement;
}

/** A virtualised list that looks like one RowGroup. */
export const GroupedList = <Item,>({
  items,
  renderRow,
  ...listProps
}: Props<Item>): ReactElement => (
  <FlashList
    {...listProps}
    data={items}
    contentContainerStyle={useScreenPadding()}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    maintainVisibleContentPosition={{ disabled: true }}
    renderItem={({ item, index }) => (
      <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
        {renderRow(item)}
      </RowGroupItem>
    )}
  />
);
