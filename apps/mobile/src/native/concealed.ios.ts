import type { ViewStyle } from 'react-native';

/** On iOS `display: none` destroys the native views, and with them the stack of screens and each list's place. */
export const CONCEALED: ViewStyle = { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' };
