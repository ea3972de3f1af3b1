import { t } from 'i18next';
import { confirm } from '../../components/questions';
import { signOut } from '../../session/session';
import { useSyncStatus } from '../../session/syncRunner';

export async function confirmSignOut(): Promise<void> {
  const body = t('settings.signOutBody', { count: useSyncStatus.getState().pending });
  const [title, label] = [t('settings.signOutTitle'), t('settings.signOut')];
  if (await confirm({ title, body, icon: 'logout', kind: 'danger', label })) await signOut();
}
