import {
  ENTRY_KINDS,
  formatCount,
  formatMoney,
  type EntryFilter,
  type EntryKind,
  type MethodTotals,
  type Takings,
  type Totals,
} from '@mill/core';
import { formatKg } from '../i18n/weights';

type Sum = { [Name in keyof Totals]: Totals[Name] extends number ? Name : never }[keyof Totals];

const money = (sum: Sum, ...kinds: EntryKind[]) => ({ sum, kinds, format: formatMoney });
const weight = (sum: Sum, ...kinds: EntryKind[]) => ({ sum, kinds, format: formatKg });
const count = (sum: Sum, ...kinds: EntryKind[]) => ({ sum, kinds, format: formatCount });

/** Each figure in Reports: which total it shows, and which entries add up to it. */
const FIGURES = {
  net: money('netPaise', 'payment', 'refund', 'expense'),
  payments: money('paymentsPaise', 'payment', 'refund'),
  taken: money('takenPaise', 'payment'),
  refunds: money('refundsPaise', 'refund'),
  expenses: money('expensesPaise', 'expense'),
  charges: money('chargesPaise', 'charge'),
  broughtForward: money('broughtForwardPaise', 'opening'),
  writtenOff: money('writtenOffPaise', 'writeOff', 'writeBack'),
  wheat: weight('wheatGrams', 'charge'),
  flourOut: weight('flourDeliveredGrams', 'delivery'),
  flourProduced: weight('flourProducedGrams', 'ground'),
  orders: count('orders', 'charge'),
  cancelledOrders: count('cancelledOrders', 'cancelled'),
};

export type FigureName = keyof typeof FIGURES;

/** A total, or the part of it with one method, category or taker. */
export type Figure = { name: FigureName | 'everything' } & Pick<
  EntryFilter,
  'method' | 'category' | 'createdBy' | 'deleted'
>;

export const DAY_BOOK_KINDS = ENTRY_KINDS.filter((kind) => kind !== 'ground');

export function amountOf(
  takings: Takings,
  { name, method, category, createdBy }: Figure & { name: FigureName },
): number {
  const { sum } = FIGURES[name];
  if (method) return takings.byMethod[method][sum as keyof MethodTotals];
  if (category) return takings.expensesByCategory[category];
  if (createdBy) return takings.takers.find(({ memberId }) => memberId === createdBy)?.takenPaise ?? 0;
  return takings[sum];
}

export const textOf = (takings: Takings, figure: Figure & { name: FigureName }) =>
  FIGURES[figure.name].format(amountOf(takings, figure));

export const entriesBehind = ({ name, ...narrowing }: Figure): EntryFilter => ({
  ...narrowing,
  kinds: name === 'everything' ? DAY_BOOK_KINDS : FIGURES[name].kinds,
});
