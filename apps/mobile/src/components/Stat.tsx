import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../design/layout';
import { size, space, type Tone } from '../design/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  note?: string | false;
  tone?: Tone;
  isLarge?: boolean;
  onPress?(): unknown;
}

/** A figure under its name. */
export function Stat({ label, value, note, tone, isLarge, onPress }: StatProps) {
  const spoken = [`${label}: ${value}`, note].filter(Boolean).join(', ');
  const content = (
    <>
      <View style={styles.name}>
        <Text variant="caption" tone="muted" style={layout.shrink}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" dp={size.smallIcon} />}
      </View>
      <Text variant={isLarge ? 'amount' : 'section'} tone={tone} fit>
        {value}
      </Text>
      {!!note && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Tappable label={spoken} onPress={() => onPress()} style={styles.stat}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={styles.stat}>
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
  name: { flexDirection: 'row', alignItems: 'center' },
});
