import { FlatList, type FlatListProps } from 'react-native';

/** In screens: the one in view, and one each side. With fewer, scrolling far back is slow. */
const DRAWN_SCREENS = 3;

/**
 * FlashList reuses its rows in any order, and a browser's screen reader follows that order, not the one shown. It also
 * goes back to the top once another screen has covered it.
 */
export function LongList<Item>(props: FlatListProps<Item>) {
  return <FlatList windowSize={DRAWN_SCREENS} {...props} />;
}
