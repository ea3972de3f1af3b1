import { StyleSheet } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { size, space, type Tint, type Tone } from '../design/tokens';
import type { Presses } from '../native/elementProps';
import { View } from '../native/elements';
import { Icon, IconTile, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** On a narrower page, or in larger text, the words need the icon's room. */
const ICON_NEEDS_WIDTH = 340;

/** The least room that a row takes in a list. Each overlaps the one above by its line. */
export const LEAST_ROW_HEIGHT = size.row - size.line;

interface ListRowProps extends Presses {
  icon: IconName;
  tint?: Tint;
  title: string;
  subtitle?: string;
  /** The user's own words, cut to three lines. */
  note?: string;
  figure?: string;
  figureTone?: Tone;
  underFigure?: string;
  /** A word or two on how the row stands, under its figures. */
  mark?: { text: string; tone: Tone };
  isStruck?: boolean;
  /** False where the words need the arrow's room. */
  hasArrow?: boolean;
}

export function ListRow({
  icon,
  tint = 'primary',
  title,
  subtitle,
  note,
  figure,
  figureTone,
  underFigure,
  mark,
  isStruck,
  hasArrow = true,
  onPress,
  onPressIn,
}: ListRowProps) {
  const { grounds, edges, starts, pageWidth, textScale } = useTheme();
  return (
    <Tappable
      label={[title, subtitle, note, figure, underFigure, mark?.text].filter(Boolean).join(', ')}
      onPress={onPress}
      onPressIn={onPressIn}
      style={[styles.row, hasArrow && styles.withArrow, grounds.surface, edges.border]}
    >
      {pageWidth / textScale >= ICON_NEEDS_WIDTH && <IconTile name={icon} tint={tint} />}
      <View style={[layout.fill, layout.spread]}>
        <View style={starts.label}>
          <Text variant="strong" isStruck={isStruck}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
          {!!note && (
            <Text variant="caption" numberOfLines={3}>
              {note}
            </Text>
          )}
        </View>
        <View style={layout.end}>
          {!!figure && (
            <Text variant="strong" tone={figureTone} isStruck={isStruck} fit>
              {figure}
            </Text>
          )}
          {!!underFigure && (
            <Text variant="caption" tone="muted" fit>
              {underFigure}
            </Text>
          )}
          {mark && (
            <Text variant="caption" tone={mark.tone} fit>
              {mark.text}
            </Text>
          )}
        </View>
      </View>
      {hasArrow && <Icon name="chevron-right" scale="small" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: space.sm,
    minHeight: size.row,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderTopWidth: size.line,
    // In a card, the first row's line hides under the card's own edge.
    marginTop: -size.line,
  },
  withArrow: { paddingRight: space.xs },
});
