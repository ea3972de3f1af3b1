import type { StackScreens } from '../../navigation/stackScreen';
import { ChangePinScreen } from './ChangePinScreen';

export const pinScreens: StackScreens = {
  ChangePin: { component: ChangePinScreen, title: (t) => t('titles.ChangePin') },
};
