import { t } from 'i18next';
import { showToast } from './toast';

export async function shareText(message: string): Promise<void> {
  await navigator.clipboard.writeText(message);
  showToast(t('common.copied'));
}
