import type { StackScreens } from '../../navigation/stackScreen';

export const collectScreens: StackScreens = {};
