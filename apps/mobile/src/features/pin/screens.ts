import { t } from 'i18next';
import type { StackScreens } from '../../navigation/stackScreen';
import { ChangePinScreen } from './ChangePinScreen';

export const pinScreens: StackScreens = {
  ChangePin: { component: ChangePinScreen, title: () => t('titles.ChangePin') },
};
