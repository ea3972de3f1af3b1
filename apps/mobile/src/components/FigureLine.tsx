import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { size, space, type Tone } from '../design/tokens';
import type { Presses } from '../native/elementProps';
import { View } from '../native/elements';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface FigureLineProps extends Partial<Presses> {
  label: string;
  value: string;
  note?: string | false;
  /** The line's place in a sum. */
  sign?: '+' | '−' | '=';
  tone?: Tone;
  isRuled?: boolean;
  /** Drawn under the line, such as a bar. */
  children?: ReactNode;
}

/** A label and its value, on one line of a card. */
export function FigureLine({ label, value, note, sign, tone, isRuled, onPress, onPressIn, children }: FigureLineProps) {
  const { grounds, edges, starts } = useTheme();
  const isTotal = sign === '=';
  const title = sign ? `${sign} ${label}` : label;
  const spoken = [`${title}: ${value}`, note].filter(Boolean).join(', ');
  const style = [styles.line, isTotal && grounds.surfaceMuted, isRuled && [styles.ruled, edges.border]];
  const content = (
    <View style={layout.fill}>
      <View style={layout.spread}>
        <Text variant={isTotal ? 'strong' : 'body'} style={starts.label}>
          {title}
        </Text>
        <Text variant={isTotal ? 'headline' : 'strong'} tone={tone} fit style={layout.end}>
          {value}
        </Text>
      </View>
      {children && <View style={styles.under}>{children}</View>}
      {!!note && (
        <Text variant="caption" tone="muted" fit>
          {note}
        </Text>
      )}
    </View>
  );
  return onPress ? (
    <Tappable label={spoken} onPress={onPress} onPressIn={onPressIn} style={[style, styles.opens]}>
      {content}
      <Icon name="chevron-right" scale="small" />
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    ...layout.row,
    gap: space.xxs,
    minHeight: size.target,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
  },
  ruled: { borderTopWidth: size.line },
  under: { marginVertical: space.xxs },
  opens: { paddingRight: space.xs },
});
