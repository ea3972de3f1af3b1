import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Button, type ButtonProps } from '../components/Button';
import { Rule } from '../components/Card';
import { LEAST_ROW_HEIGHT } from '../components/ListRow';
import { Loaded } from '../components/Loaded';
import { useShownZone } from '../components/shownZone';
import { Toast } from '../components/Toast';
import type { Pages } from '../data/usePages';
import { layout } from '../design/layout';
import { size, space } from '../design/tokens';
import { View } from '../native/elements';
import { LongList } from '../native/LongList';
import { usePullToSync } from './sync/usePullToSync';

interface PagedListProps<Item> {
  pages: Pages<Item>;
  /** Every row is drawn again when anything that this uses changes. */
  row(item: Item): ReactElement;
  header?: ReactNode;
  empty: ReactNode;
  footer?: ReactNode;
  /** Stays in view under the list. */
  add?: Pick<ButtonProps, 'label' | 'onPress' | 'onPressIn'> | false;
}

/** An order is in a list twice when both its intake and its grinding are. */
const keyOf = (item: { id: string; kind?: string }) => item.id + item.kind;

/** Items are compared by value, so a save or a keystroke draws a few rows again and not all. */
const Row = memo(
  ({ item, draw }: { item: object; draw(item: never): ReactElement }) => draw(item as never),
  (before, after) => before.draw === after.draw && shallow(before.item, after.item),
);

export function PagedList<Item extends { id: string }>({
  pages,
  row,
  header,
  empty,
  footer,
  add,
}: PagedListProps<Item>) {
  const items = pages.error ? [] : pages.data;
  return (
    <View style={styles.frame}>
      <LongList
        key={useShownZone()}
        items={items}
        keyOf={keyOf}
        draw={(item) => <Row item={item} draw={row} />}
        leastRowHeight={LEAST_ROW_HEIGHT}
        onEndReached={pages.loadMore}
        refreshControl={usePullToSync()}
        header={<View style={layout.page}>{header}</View>}
        empty={<Loaded query={pages}>{() => empty}</Loaded>}
        footer={
          <>
            {!!items?.length && <Rule />}
            <View style={layout.page}>{footer}</View>
          </>
        }
      />
      <Toast />
      {add && (
        <>
          <Rule />
          <Button icon="plus" {...add} style={styles.add} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: size.page, alignSelf: 'center' },
  add: { minHeight: size.target, marginVertical: space.xs, marginHorizontal: space.md },
});
