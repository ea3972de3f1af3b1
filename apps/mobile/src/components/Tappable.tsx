import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, size } from '../design/tokens';
import type { TouchableProps } from '../native/elementProps';
import { Touchable } from '../native/elements';
import { hideToast } from '../native/toast';

interface TappableProps extends TouchableProps {
  /** What a screen reader says, where the text inside is not enough. */
  label?: string;
}

/** Large enough for a thumb. */
export function Tappable({ label, style, onPress, ...props }: TappableProps) {
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={() => {
        // The last form's "Saved" must not stand over the next form's button.
        hideToast();
        onPress();
      }}
      style={[styles.target, style, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  disabled: { opacity: DISABLED_OPACITY },
});
