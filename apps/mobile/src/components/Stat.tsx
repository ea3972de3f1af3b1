import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../design/layout';
import { sized } from '../design/themedStyles';
import { size, space, type Tone } from '../design/tokens';
import { dotted } from '../i18n/describe';
import type { Presses } from '../native/elementProps';
import { View } from '../native/elements';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface StatProps extends Partial<Presses> {
  label: string;
  value: string;
  note?: string | false;
  /** Its part of a whole, such as 12%. */
  share?: string;
  tone?: Tone;
  noteTone?: Tone;
  isLarge?: boolean;
  /** Drawn under the figure, such as a bar. */
  children?: ReactNode;
}

/** Set by whatever lays several out. */
interface Placing {
  fontSize?: number;
  /** Its name needs the arrow's room. */
  isNarrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A figure under its name. */
export function Stat(props: StatProps & Placing) {
  const { label, value, note, share, tone, noteTone = 'muted', isLarge, onPress, onPressIn, children } = props;
  const { fontSize, isNarrow, style = styles.stat } = props;
  const spoken = [`${label}: ${value}`, share, note].filter(Boolean).join(', ');
  const content = (
    <>
      <View style={styles.name}>
        <Text variant="caption" tone="muted" style={layout.shrink}>
          {dotted(label, share)}
        </Text>
        {onPress && !isNarrow && <Icon name="chevron-right" scale="small" />}
      </View>
      <Text variant={isLarge ? 'amount' : 'section'} tone={tone} fit style={!!fontSize && sized(fontSize)}>
        {value}
      </Text>
      {children && <View style={styles.under}>{children}</View>}
      {!!note && (
        <Text variant="caption" tone={noteTone}>
          {note}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Tappable label={spoken} onPress={onPress} onPressIn={onPressIn} style={style}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={style}>
      {content}
    </View>
  );
}

/** Two stats to a line, or one if they are long. */
export function StatRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    rowGap: space.xs,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  stat: { minWidth: '50%', maxWidth: '100%', paddingRight: space.sm },
  under: { marginTop: size.thickLine, marginRight: space.xs },
  name: { flexDirection: 'row', alignItems: 'center' },
});
