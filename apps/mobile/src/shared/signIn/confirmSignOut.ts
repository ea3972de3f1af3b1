import { t } from 'i18next';
import { confirm } from '../../components/questions';
import { signOut } from '../../session/session';
import { useSyncStatus } from '../../session/syncRunner';

export async function confirmSignOut(): Promise<void> {
  const body = t('settings.signOutBody', { count: useSyncStatus.getState().pending });
  if (
    await confirm({
      title: t('settings.signOutTitle'),
      body,
      icon: 'logout',
      kind: 'danger',
      label: t('settings.signOut'),
    })
  )
    await signOut();
}
