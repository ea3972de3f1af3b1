import { t } from 'i18next';
import type { StackScreens } from '../../navigation/stackScreen';
import { SyncScreen } from './SyncScreen';

export const syncScreens: StackScreens = {
  Sync: { component: SyncScreen, title: () => t('titles.Sync') },
};
