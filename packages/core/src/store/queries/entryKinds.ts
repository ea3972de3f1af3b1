import type { EntryTable, TableRow } from '../../rows/types';
import { isWriteBack } from '../../rules/balance';

/** In the order that entries of one instant are listed, the same on every phone. */
export const ENTRY_KINDS = [
  'opening',
  'charge',
  'cancelled',
  'ground',
  'delivery',
  'writeBack',
  'payment',
  'writeOff',
  'refund',
  'expense',
] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];

/** The way that each kind moves the mill's money: 1 in, -1 out, and 0 for those that move none. */
export const MONEY_DIRECTIONS: Record<EntryKind, 1 | -1 | 0> = {
  opening: 0,
  charge: 0,
  cancelled: 0,
  ground: 0,
  delivery: 0,
  writeBack: 0,
  payment: 1,
  writeOff: 0,
  refund: -1,
  expense: -1,
};

export function kindOf({ table, row }: TableRow<EntryTable>): EntryKind {
  if (table === 'adjustments') return isWriteBack(row) ? 'writeBack' : row.kind;
  return ({ orders: 'charge', deliveries: 'delivery', payments: 'payment', expenses: 'expense' } as const)[table];
}
