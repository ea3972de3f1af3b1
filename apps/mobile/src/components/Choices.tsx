import { StyleSheet } from 'react-native';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { radius, size, space } from '../design/tokens';
import type { Presses } from '../native/elementProps';
import { View } from '../native/elements';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChoicesProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

interface ChipProps extends Presses {
  label: string;
  icon?: IconName;
  /** Left out for a chip that acts instead of choosing. */
  isChosen?: boolean;
  disabled?: boolean;
}

export function Chip({ label, icon, isChosen, disabled, onPress, onPressIn }: ChipProps) {
  const { grounds, edges } = useTheme();
  const isShortcut = isChosen === undefined;
  const tone = isChosen ? 'onPrimary' : isShortcut ? 'primary' : 'text';
  const ground = isChosen ? 'primary' : isShortcut ? 'primaryTint' : 'surface';
  return (
    <Tappable
      role={isShortcut ? 'button' : 'radio'}
      aria-checked={isChosen}
      disabled={disabled}
      onPress={onPress}
      onPressIn={onPressIn}
      style={[styles.chip, grounds[ground], edges[isChosen === false ? 'border' : ground]]}
    >
      {icon && <Icon name={icon} tone={tone} scale="small" />}
      <Text variant="strong" tone={tone} fit style={layout.shrink}>
        {label}
      </Text>
    </Tappable>
  );
}

interface ChipsProps<Value> extends ChoicesProps<Value> {
  onPressIn?(value: Value): unknown;
}

export function Chips<Value>({ label, options, value, onChange, onPressIn }: ChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
          onPressIn={() => onPressIn?.(option.value)}
        />
      ))}
    </View>
  );
}

export function Toggle<Value extends string>({ label, options, value, onChange }: ChoicesProps<Value>) {
  const { grounds, edges } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, grounds.surfaceMuted]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && [grounds.surface, edges.primary]]}
          >
            <Text variant="strong" tone={isChosen ? 'primary' : 'muted'} isCentered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderWidth: size.line,
    borderRadius: radius.large,
  },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.large },
  segment: {
    ...layout.centered,
    flexGrow: 1,
    minWidth: '50%',
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: radius.large,
    borderWidth: size.line,
    borderColor: 'transparent',
  },
});
