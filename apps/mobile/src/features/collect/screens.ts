import type { StackScreens } from '../../navigation/stackScreen';
import { AccountantScreen } from './AccountantScreen';
import { DebtsOfAgeScreen, ToCollectScreen } from './ToCollectScreen';

export const collectScreens: StackScreens = {
  ToCollect: { component: ToCollectScreen, title: (t) => t('collect.title'), isOwners: true },
  DebtsOfAge: { component: DebtsOfAgeScreen, title: (t, { age }) => t(`collect.ages.${age}`), isOwners: true },
  Accountant: { component: AccountantScreen, title: (t) => t('accountant.title'), isOwners: true },
};
