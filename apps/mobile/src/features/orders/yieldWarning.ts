import { expectedYieldBpsOf, formatPercent, isYieldUnusual, shareBpsOf, type Mill, type Order } from '@mill/core';
import { t } from 'i18next';

export function yieldWarning(flourGrams: number | null | undefined, order: Order, mill: Mill): string | false {
  const { wheatGrams } = order;
  const expectedBps = expectedYieldBpsOf(order, mill);
  if (!flourGrams || flourGrams > wheatGrams || !isYieldUnusual(flourGrams, wheatGrams, expectedBps)) return false;
  return t('order.yieldWarning', {
    actual: formatPercent(shareBpsOf(flourGrams, wheatGrams)),
    expected: formatPercent(expectedBps),
  });
}
