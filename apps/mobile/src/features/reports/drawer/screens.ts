import type { StackScreens } from '../../../navigation/stackScreen';

export const drawerScreens: StackScreens = {};
