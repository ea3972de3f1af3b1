import { formatSignedMoney, type ChangeTotals } from '@mill/core';
import { t } from 'i18next';
import type { Tone } from '../../../design/tokens';

/** What changes did to the cash, in words and in colour. */
export function effectOf({ cashPaise }: Pick<ChangeTotals, 'cashPaise'>): { value: string; tone: Tone } {
  if (!cashPaise) return { value: t('changes.noCash'), tone: 'muted' };
  return {
    value: t('changes.inCash', { amount: formatSignedMoney(cashPaise) }),
    tone: cashPaise < 0 ? 'accent' : 'text',
  };
}

export const personOf = (name: string | null) => name ?? t('changes.nobody');
