import type { CustomerLine } from '@mill/core';
import { t } from 'i18next';
import { Text } from '../../components/Text';

/** Without it, a hurried person would take Rama for the Ramu whom they typed. */
export function RoughMatchNote({ found }: { found: CustomerLine[] | undefined }) {
  return !!found?.[0]?.isRoughMatch && <Text tone="muted">{t('customers.roughMatches')}</Text>;
}
