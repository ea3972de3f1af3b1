import { t } from 'i18next';
import type { StackScreens } from '../../../navigation/stackScreen';
import { ChangesScreen } from './ChangesScreen';
import { CloseDayScreen } from './CloseDayScreen';
import { DrawerFigureScreen } from './DrawerFigureScreen';
import { DrawerFormScreen } from './DrawerFormScreen';
import { UnevenDaysScreen } from './UnevenDaysScreen';

export const drawerScreens: StackScreens = {
  CloseDay: { component: CloseDayScreen, title: () => t('drawer.close'), isOwners: true },
  DrawerForm: {
    component: DrawerFormScreen,
    title: ({ id, kind }) => t(id ? `drawer.kinds.${kind}` : `drawer.actions.${kind}`),
    isOwners: true,
  },
  DrawerFigure: { component: DrawerFigureScreen, title: ({ flow }) => t(`drawer.flows.${flow}`), isOwners: true },
  UnevenDays: { component: UnevenDaysScreen, title: () => t('drawer.month.uneven'), isOwners: true },
  Changes: { component: ChangesScreen, title: () => t('changes.title'), isOwners: true },
};
