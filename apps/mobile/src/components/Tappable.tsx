import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacity, size } from '../design/tokens';
import { hideToast } from '../native/toast';

interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says, where the text inside is not enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Large enough for a thumb, and dims while it is pressed. */
export function Tappable({ label, style, onPress, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={(event) => {
        // The last form's "Saved" must not stand over the next form's button.
        hideToast();
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
