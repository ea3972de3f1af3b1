import { t } from 'i18next';
import type { StackScreens } from '../../navigation/stackScreen';
import { JoinMillScreen } from './JoinMillScreen';
import { MembersScreen } from './MembersScreen';
import { MillFormScreen } from './MillFormScreen';
import { PhonesScreen } from './PhonesScreen';
import { ServerAddressScreen } from './ServerAddressScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens: StackScreens = {
  Settings: { component: SettingsScreen, title: () => t('titles.Settings') },
  Phones: { component: PhonesScreen, title: () => t('titles.Phones') },
  ServerAddress: { component: ServerAddressScreen, title: () => t('titles.ServerAddress') },
  MillForm: { component: MillFormScreen, title: () => t('titles.MillForm'), isOwners: true },
  Members: { component: MembersScreen, title: () => t('titles.Members'), isOwners: true },
  JoinMill: { component: JoinMillScreen, title: () => t('titles.JoinMill'), isOwners: true },
};
