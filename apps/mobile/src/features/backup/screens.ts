import { t } from 'i18next';
import type { StackScreens } from '../../navigation/stackScreen';
import { BackupScreen } from './BackupScreen';

export const backupScreens: StackScreens = {
  Backup: { component: BackupScreen, title: () => t('titles.Backup'), isOwners: true },
};
