import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { radius, size, space, type Colors, type Tone } from '../design/tokens';
import type { Presses } from '../native/elementProps';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  main: { ground: 'primary', tone: 'onPrimary' },
  tinted: { ground: 'primaryTint', tone: 'primary' },
  danger: { ground: 'dangerTint', tone: 'danger' },
  outlined: { ground: 'surface', tone: 'primary' },
  plain: { ground: undefined, tone: 'primary' },
} satisfies Record<string, { ground: keyof Colors | undefined; tone: Tone }>;

export interface ButtonProps extends Presses {
  icon: IconName;
  label: string;
  kind?: keyof typeof KINDS;
  disabled?: boolean;
  /** Shares a wrapping row with other buttons. */
  isPaired?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ icon, label, onPress, onPressIn, kind = 'main', disabled, isPaired, style }: ButtonProps) {
  const { grounds, edges } = useTheme();
  const { ground, tone } = KINDS[kind];
  return (
    <Tappable
      onPress={onPress}
      onPressIn={onPressIn}
      disabled={disabled}
      style={[
        styles.button,
        ground && [styles.filled, grounds[ground]],
        kind === 'outlined' && [styles.outlined, edges.border],
        isPaired && styles.paired,
        style,
      ]}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="strong" tone={tone} isCentered style={layout.shrink}>
        {label}
      </Text>
    </Tappable>
  );
}

interface TileButtonProps extends Presses, Pick<ButtonProps, 'icon' | 'label' | 'isPaired'> {
  /** What a screen reader says, where the label is not enough. */
  spokenLabel?: string;
}

/** A lesser action, with its word under its icon so that three share a line. */
export function TileButton({ icon, label, spokenLabel, onPress, onPressIn, isPaired }: TileButtonProps) {
  const { grounds, edges } = useTheme();
  return (
    <Tappable
      label={spokenLabel}
      onPress={onPress}
      onPressIn={onPressIn}
      style={[styles.tile, styles.outlined, isPaired && styles.paired, grounds.surface, edges.border]}
    >
      <Icon name={icon} tone="primary" />
      <Text variant="caption" tone="primary" isCentered>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  tone = 'primary',
}: Pick<ButtonProps, 'icon' | 'label' | 'onPress' | 'disabled'> & { tone?: Tone }) {
  return (
    <Tappable label={label} onPress={onPress} disabled={disabled} style={layout.centered}>
      <Icon name={icon} tone={tone} scale="alone" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.medium,
  },
  tile: { ...layout.centered, minWidth: size.button, padding: space.xxs, borderRadius: radius.medium },
  filled: { minHeight: size.button },
  outlined: { minHeight: size.target, borderWidth: size.line },
  paired: { flexGrow: 1, maxWidth: '100%' },
});
