import { t } from 'i18next';
import type { StackScreens } from '../../navigation/stackScreen';
import { WaitingBagsScreen } from './WaitingBagsScreen';

export const homeScreens: StackScreens = {
  WaitingBags: { component: WaitingBagsScreen, title: () => t('home.waitingBags') },
};
