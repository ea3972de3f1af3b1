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

export interface TouchableProps extends ElementProps {
  disabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}
