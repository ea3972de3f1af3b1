import { t } from 'i18next';
import type { StackScreens } from '../../navigation/stackScreen';
import { AccountantScreen } from './AccountantScreen';
import { DebtsOfAgeScreen, readDebtsAhead, ToCollectScreen } from './ToCollectScreen';

export const collectScreens: StackScreens = {
  ToCollect: { component: ToCollectScreen, readAhead: readDebtsAhead, title: () => t('collect.title'), isOwners: true },
  DebtsOfAge: { component: DebtsOfAgeScreen, title: ({ age }) => t(`collect.ages.${age}`), isOwners: true },
  Accountant: { component: AccountantScreen, title: () => t('accountant.title'), isOwners: true },
};
