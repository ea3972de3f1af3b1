import { StyleSheet } from 'react-native';
import { useTheme } from '../design/theme';
import { size, space, TYPE } from '../design/tokens';
import { View } from '../native/elements';
import { Stat, type StatProps } from './Stat';

/** Of a bold digit, in the widest font that phones ship with. Commas and points take half as much. */
const DIGIT_EM = 0.6;

/** On a narrower page, or in larger text, each stat needs a line of its own. */
const COLUMNS_NEED_WIDTH = 240;

/** The page's gutters, and the card's edges and its padding at the start. */
const INSET = 3 * space.md + 2 * size.line;

const widthInEm = (figure: string) => (DIGIT_EM * (figure.length + figure.replace(/[,.\u00a0]/g, '').length)) / 2;

interface StatGridProps {
  stats: StatProps[];
  /** Three become two when their figures would be too small to read. Two stay two at every amount. */
  columns?: 2 | 3;
  variant?: keyof typeof TYPE;
}

/** Stats in equal columns across a card. Their figures shrink together, so a large amount moves nothing. */
export function StatGrid({ stats, columns: wanted = 2, variant = 'section' }: StatGridProps) {
  const { pageWidth, textScale } = useTheme();
  const widestEm = Math.max(...stats.map(({ value }) => widthInEm(value)));
  const fittingSize = (columns: number) => ((pageWidth - INSET) / columns - space.xs) / widestEm;
  const fitsWanted = fittingSize(wanted) >= TYPE.caption.fontSize * textScale;
  const roomFor = pageWidth / textScale < COLUMNS_NEED_WIDTH ? 1 : fitsWanted ? wanted : 2;
  const columns = Math.min(roomFor, stats.length);
  const fontSize = Math.min(TYPE[variant].fontSize * textScale, fittingSize(columns));
  const cell = [styles.cell, { width: `${100 / columns}%` as const }];
  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} fontSize={fontSize} isNarrow={columns > 2} style={cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: space.md },
  cell: { paddingRight: space.xs, paddingBottom: space.xs },
});
