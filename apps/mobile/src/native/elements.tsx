import type { ComponentType } from 'react';
import { Pressable, Text, View as NativeView } from 'react-native';
import { PRESSED_OPACITY, type TouchableProps, type ViewProps, type WordsProps } from './elementProps';

export const View: ComponentType<ViewProps> = NativeView;

/** The theme scales text, and not the system, so that the app knows the size that is drawn. */
export const Words = (props: WordsProps) => <Text allowFontScaling={false} {...props} />;

/** Dims while it is pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...props}
    />
  );
}
