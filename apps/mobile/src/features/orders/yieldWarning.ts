import { formatPercent, isYieldUnusual, shareBpsOf } from '@mill/core';
import { t } from 'i18next';

/** `flourGrams` is a weight that was measured. */
export function yieldWarning(
  flourGrams: number | null | undefined,
  wheatGrams: number,
  expectedBps: number,
): string | false {
  if (!flourGrams || flourGrams > wheatGrams || !isYieldUnusual(flourGrams, wheatGrams, expectedBps)) return false;
  return t('order.yieldWarning', {
    actual: formatPercent(shareBpsOf(flourGrams, wheatGrams)),
    expected: formatPercent(expectedBps),
  });
}
