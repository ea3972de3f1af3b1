import { t } from 'i18next';
import type { StackScreens } from '../../navigation/stackScreen';
import { ToCheckScreen } from './ToCheckScreen';

export const toCheckScreens: StackScreens = {
  ToCheck: { component: ToCheckScreen, title: () => t('titles.ToCheck'), isOwners: true },
};
