import { t } from 'i18next';
import { showToast } from './toast';

/** Resolves to whether the browser showed a share sheet. Closing the sheet counts. */
async function offerInShareSheet(text: string): Promise<boolean> {
  if (!navigator.share) return false;
  // A second tap, while the first one's sheet is opening, is refused as an invalid state.
  const wasShown = ({ name }: DOMException) => name === 'AbortError' || name === 'InvalidStateError';
  return navigator.share({ text }).then(() => true, wasShown);
}

export async function shareText(message: string): Promise<void> {
  if (await offerInShareSheet(message)) return;
  await navigator.clipboard.writeText(message);
  showToast(t('common.copied'));
}
