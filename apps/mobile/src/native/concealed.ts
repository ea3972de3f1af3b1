import type { ViewStyle } from 'react-native';

/** Hides screens, and keeps them as they are. */
export const CONCEALED: ViewStyle = { display: 'none' };
