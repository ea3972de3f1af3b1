import { FlashList, type FlashListProps } from '@shopify/flash-list';

/** A list that draws only the rows in view. It stays at the top when a new row comes in there, so that the row is seen. */
export function LongList<Item>(props: FlashListProps<Item>) {
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
