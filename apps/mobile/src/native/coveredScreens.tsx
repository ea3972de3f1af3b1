import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

// A phone takes a covered screen off the display by itself.

export { Fragment as SkippedWhenCovered } from 'react';

export const COVERING: NativeStackNavigationOptions = {};
