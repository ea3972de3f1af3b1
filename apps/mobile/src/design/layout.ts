import { StyleSheet } from 'react-native';
import { size, space } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  page: { width: '100%', maxWidth: size.page, alignSelf: 'center', padding: space.md, gap: space.md },
  /** For a page whose first screenful must hold more. */
  closeSet: { paddingTop: space.xs, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  /** Side by side while they fit, and one under another in large text. */
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  /** The start of a spread: takes the spare room, and wraps its own words before it pushes the end down. */
  start: { flexGrow: 1, flexShrink: 1, flexBasis: size.label },
  end: { marginLeft: 'auto', alignItems: 'flex-end', maxWidth: '100%' },
  tight: { gap: space.xxs },
  stack: { gap: space.xs },
  padded: { padding: space.md, gap: space.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
