import { FlashList } from '@shopify/flash-list';
import type { LongListProps } from './longListProps';

/** A list that draws only the rows in view. It stays at the top when a new row comes in there, so that the row is seen. */
export function LongList<Item>(props: LongListProps<Item>) {
  const { items, keyOf, draw, leastRowHeight, header, empty, footer, onEndReached, refreshControl } = props;
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => draw(item)}
      drawDistance={leastRowHeight}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
    />
  );
}
