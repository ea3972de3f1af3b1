import type { EntryKind } from '@mill/core';
import type { IconName } from '../../components/Icon';
import type { Tint } from '../../design/tokens';

/** Green is money in, orange is money out, and grey moves no money. */
export const KIND_LOOKS: Record<EntryKind, { icon: IconName; tint: Tint }> = {
  opening: { icon: 'notebook-outline', tint: 'muted' },
  charge: { icon: 'barley', tint: 'muted' },
  cancelled: { icon: 'cancel', tint: 'muted' },
  ground: { icon: 'grain', tint: 'muted' },
  delivery: { icon: 'sack-outline', tint: 'muted' },
  writeBack: { icon: 'undo-variant', tint: 'muted' },
  payment: { icon: 'currency-inr', tint: 'primary' },
  writeOff: { icon: 'eraser', tint: 'muted' },
  refund: { icon: 'cash-refund', tint: 'accent' },
  expense: { icon: 'receipt-text-outline', tint: 'accent' },
};
