import type { EntryFacts } from '@mill/core';
import { t } from 'i18next';
import { customerNameOf } from '../../../i18n/customerName';

/** Whose entry it is, or for an expense, what it was for. A hand-over of a deleted order names nobody. */
export function titleOf({ category, customerId, customerName, kind }: EntryFacts): string {
  if (category) return t(`categories.${category}`);
  return customerId ? customerNameOf(customerId, customerName) : t(`kinds.${kind}`);
}
