import type { ReactNode } from 'react';
import type { StyleProp, TextStyle, ViewProps as NativeViewProps, ViewStyle } from 'react-native';

// Only what the browser's twins can do too.

export const PRESSED_OPACITY = 0.6;

interface ElementProps extends Pick<NativeViewProps, 'role' | Extract<keyof NativeViewProps, `aria-${string}`>> {
  children?: ReactNode;
}

export interface ViewProps extends ElementProps, Pick<NativeViewProps, 'accessible' | 'collapsable' | 'testID'> {
  style?: StyleProp<ViewStyle>;
}

export interface WordsProps extends ElementProps {
  numberOfLines?: number;
  selectable?: boolean;
  style?: StyleProp<TextStyle>;
}

export interface Presses {
  onPress(): unknown;
  /** The finger has landed. It may yet scroll away, so this only gets ready for the tap. */
  onPressIn?(): unknown;
}

export interface TouchableProps extends ElementProps, Presses {
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}
