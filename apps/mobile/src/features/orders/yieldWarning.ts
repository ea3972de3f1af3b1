import { formatPercent, isYieldUnusual, shareBpsOf, type Mill } from '@mill/core';
import { t } from 'i18next';

export function yieldWarning(
  flourGrams: number | null | undefined,
  wheatGrams: number,
  { expectedYieldBps }: Mill,
): string | false {
  if (!flourGrams || flourGrams > wheatGrams || !isYieldUnusual(flourGrams, wheatGrams, expectedYieldBps)) return false;
  return t('order.yieldWarning', {
    actual: formatPercent(shareBpsOf(flourGrams, wheatGrams)),
    expected: formatPercent(expectedYieldBps),
  });
}
