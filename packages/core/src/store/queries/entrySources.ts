// Each kind of entry as SQL with the same columns, so that one query can list them together.
import type { AdjustmentKind, EntryTable } from '../../rows/types';
import type { EntryKind } from './entryKinds';

export const COLUMNS = [
  'customerId',
  'grams',
  'paise',
  'roundOffPaise',
  'rateMilliPerKg',
  'extraPaise',
  'groundWheatGrams',
  'isAssumed',
  'note',
  'changePaise',
  'method',
  'category',
  'createdBy',
] as const;

export type Columns = Record<(typeof COLUMNS)[number], string>;

/** Where a kind's entries are, and the SQL for each column that it has. */
type Source = { table: EntryTable; where?: string; at?: string; dayOnly?: string } & Partial<Columns>;

/** Flour that was only worked out from the expected yield says nothing about the real yield. */
export const IS_WEIGHED = 'assumedFlourGrams IS NOT flourProducedGrams';

const own = { customerId: 'customerId', changePaise: 'changePaise', createdBy: 'createdBy', note: 'note' };
const intake = {
  ...own,
  table: 'orders',
  grams: 'wheatGrams',
  paise: 'chargePaise',
  rateMilliPerKg: 'rateMilliPerKg',
  extraPaise: 'extraPaise',
} as const;
const money = { ...own, paise: 'amountPaise', method: 'method' };
const adjustment = (kind: AdjustmentKind): Source => ({ ...money, table: 'adjustments', where: `kind = '${kind}'` });

export const SOURCES: Record<EntryKind, Source> = {
  opening: adjustment('opening'),
  charge: { ...intake, where: 'cancelled = 0' },
  cancelled: { ...intake, where: 'cancelled = 1' },
  ground: {
    table: 'orders',
    where: 'cancelled = 0',
    at: 'groundAt',
    dayOnly: 'groundDayOnly',
    customerId: 'customerId',
    grams: 'flourProducedGrams',
    paise: 'chargePaise',
    groundWheatGrams: 'wheatGrams',
    isAssumed: `NOT (${IS_WEIGHED})`,
  },
  delivery: {
    table: 'deliveries',
    where: 'customerId IS NOT NULL',
    customerId: 'customerId',
    createdBy: 'createdBy',
    grams: 'flourGrams',
    isAssumed: `EXISTS (SELECT 1 FROM orders WHERE orders.id = orderId AND NOT (${IS_WEIGHED}))`,
  },
  payment: { ...money, table: 'payments', roundOffPaise: 'roundOffPaise' },
  writeBack: { ...adjustment('writeOff'), where: "kind = 'writeOff' AND amountPaise < 0" },
  writeOff: { ...adjustment('writeOff'), where: "kind = 'writeOff' AND amountPaise > 0" },
  refund: adjustment('refund'),
  expense: {
    table: 'expenses',
    paise: 'amountPaise',
    method: 'method',
    category: 'category',
    createdBy: 'createdBy',
    note: 'note',
  },
};
