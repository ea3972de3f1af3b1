import { isWalkIn, WALK_IN_VALUES } from '@mill/core';
import { t } from 'i18next';

/** Walk-in is a word, not a name, so it follows the language. */
export const customerNameOf = (id: string | null | undefined, name: string | null | undefined): string =>
  isWalkIn(id) ? t('customers.walkIn') : name || t('customers.unknown');

/** For a name that comes without its id. Walk-in is stored under the same English name on every phone. */
export const storedNameOf = (name: string): string => (name === WALK_IN_VALUES.name ? t('customers.walkIn') : name);
