import { isWalkIn } from '@mill/core';
import { t } from 'i18next';

/** Walk-in is a word, not a name, so it follows the language. */
export const customerNameOf = (id: string | null | undefined, name: string | null | undefined): string =>
  isWalkIn(id) ? t('customers.walkIn') : name || t('customers.unknown');
