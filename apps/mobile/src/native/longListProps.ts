import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface LongListProps<Item> extends Pick<ScrollViewProps, 'refreshControl'> {
  items: Item[] | undefined;
  keyOf(item: Item): string;
  draw(item: Item): ReactElement;
  leastRowHeight: number;
  header: ReactElement;
  empty: ReactElement;
  footer: ReactElement;
  onEndReached(): void;
}
