import {
  ENTRY_KINDS,
  formatCount,
  formatMoney,
  METHODS,
  type EntryFilter,
  type EntryKind,
  type MethodTotals,
  type Takings,
  type Totals,
} from '@mill/core';
import { formatKg } from '../i18n/weights';

type Sum = { [Name in keyof Totals]: Totals[Name] extends number ? Name : never }[keyof Totals];

interface Definition {
  sum: Sum;
  format(amount: number): string;
  /** What the rows of its entries put first, where that is not their money. */
  lead?: EntryLead;
  filter: Pick<EntryFilter, 'kinds' | 'only'>;
  /** A sum below 0 is shown above 0, under a name that says which way it went. */
  isReversed?: boolean;
}

export type EntryLead = 'weight' | 'roundOff' | 'charge';

const money = (sum: Sum, ...kinds: EntryKind[]): Definition => ({ sum, filter: { kinds }, format: formatMoney });
const weight = (sum: Sum, ...kinds: EntryKind[]): Definition => ({
  sum,
  filter: { kinds },
  format: formatKg,
  lead: 'weight',
});
const count = (sum: Sum, ...kinds: EntryKind[]): Definition => ({ sum, filter: { kinds }, format: formatCount });
const reversed = (definition: Definition): Definition => ({ ...definition, isReversed: true });

const broughtForward = money('broughtForwardPaise', 'opening');
const writtenOff = money('writtenOffPaise', 'writeOff', 'writeBack');
const roundedOff: Definition = {
  ...money('roundedOffPaise'),
  filter: { kinds: ['payment'], only: 'rounded' },
  lead: 'roundOff',
};

/** Each figure in Reports: which total it shows, and which entries add up to it. */
const FIGURES = {
  net: money('netPaise', 'payment', 'refund', 'expense'),
  payments: money('paymentsPaise', 'payment', 'refund'),
  taken: money('takenPaise', 'payment'),
  refunds: money('refundsPaise', 'refund'),
  expenses: money('expensesPaise', 'expense'),
  charges: money('chargesPaise', 'charge'),
  groundCharges: { ...money('groundChargesPaise', 'ground'), lead: 'charge' },
  broughtForward,
  advancesBroughtForward: reversed(broughtForward),
  writtenOff,
  writtenBack: reversed(writtenOff),
  roundedOff,
  roundedUp: reversed(roundedOff),
  wheat: weight('wheatGrams', 'charge'),
  flourOut: weight('flourDeliveredGrams', 'delivery'),
  flourProduced: weight('flourProducedGrams', 'ground'),
  flourWeighed: { ...weight('weighedFlourGrams'), filter: { kinds: ['ground'], only: 'weighed' } },
  orders: count('orders', 'charge'),
  cancelledOrders: count('cancelledOrders', 'cancelled'),
} satisfies Record<string, Definition>;

export type FigureName = keyof typeof FIGURES;

/** A total, or the part of it with one method, category or taker. */
export type Figure = { name: FigureName | 'everything' } & Pick<EntryFilter, 'method' | 'category' | 'createdBy'>;

const DAY_BOOK_KINDS = ENTRY_KINDS.filter((kind) => kind !== 'ground');

export function amountOf(
  takings: Takings,
  { name, method, category, createdBy }: Figure & { name: FigureName },
): number {
  const { sum, isReversed }: Definition = FIGURES[name];
  if (method) return takings.byMethod[method][sum as keyof MethodTotals];
  if (category) return takings.expensesByCategory[category];
  if (createdBy) return takings.takers.find(({ memberId }) => memberId === createdBy)?.takenPaise ?? 0;
  return isReversed ? -takings[sum] : takings[sum];
}

export const formatFigure = (name: FigureName, amount: number) => FIGURES[name].format(amount);

export const textOf = (takings: Takings, figure: Figure & { name: FigureName }) =>
  formatFigure(figure.name, amountOf(takings, figure));

export const entriesBehind = ({ name, ...narrowing }: Figure): EntryFilter => ({
  ...narrowing,
  ...(name === 'everything' ? { kinds: DAY_BOOK_KINDS } : FIGURES[name].filter),
});

export const leadOf = ({ name }: Figure) => (name === 'everything' ? undefined : (FIGURES[name] as Definition).lead);

/** The figures of money that never touches the drawer, where there is any. */
export const apartFromCash = (takings: Takings) =>
  METHODS.filter((method) => method !== 'cash')
    .flatMap((method) => (['taken', 'refunds', 'expenses'] as const).map((name) => ({ method, name })))
    .filter((figure) => amountOf(takings, figure) > 0);
