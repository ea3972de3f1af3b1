import { QUANTITIES } from '../quantities/limits';
import { TEXT_LIMITS } from '../text';
import { choice, flag, id, instant, nullable, quantity, text, withDefault, type Field } from './fields';
import { ADJUSTMENT_KINDS, CATEGORIES, METHODS, ROLES, type Rows, type TableName, type Values } from './types';

export const DEFAULT_YIELD_BPS = 9700;
export const CURRENCY = 'INR';

const name = text(TEXT_LIMITS.name);
const note = withDefault(text(TEXT_LIMITS.note), '');
const amountPaise = quantity('amount', QUANTITIES.amount);
const booked = { createdBy: id, deleted: flag };

type Fields<Row> = { [Name in keyof Values<Row>]: Field<Row[Name]> };

/** Parents come before the rows that point to them. */
export const FIELDS: { [Table in TableName]: Fields<Rows[Table]> } = {
  mills: {
    name,
    defaultRateMilliPerKg: quantity('defaultRatePerKg', QUANTITIES.rate),
    expectedYieldBps: withDefault(quantity('expectedYieldPct', QUANTITIES.yield), DEFAULT_YIELD_BPS),
    currency: withDefault(name, CURRENCY),
    timeZone: name,
    createdAt: instant,
  },
  members: { userId: name, role: choice(ROLES), displayName: name, active: flag },
  invites: { code: name, role: choice(ROLES), expiresAt: instant, usedBy: nullable(name) },
  customers: {
    name,
    phone: nullable(text(TEXT_LIMITS.phone)),
    village: nullable(text(TEXT_LIMITS.village)),
    notes: note,
    archived: flag,
    createdAt: instant,
    deleted: flag,
  },
  orders: {
    customerId: id,
    receivedAt: instant,
    wheatGrams: quantity('wheatKg', QUANTITIES.weight),
    rateMilliPerKg: quantity('ratePerKg', QUANTITIES.rate),
    extraPaise: quantity('extraCharge', QUANTITIES.optionalAmount),
    flourProducedGrams: nullable(quantity('flourProducedKg', QUANTITIES.weight)),
    groundAt: nullable(instant),
    cancelledAt: nullable(instant),
    rateFlagged: { ...flag, toWire: (flagged) => flagged || undefined },
    note,
    ...booked,
  },
  deliveries: {
    orderId: id,
    flourGrams: quantity('kg', QUANTITIES.deliveredWeight),
    deliveredAt: instant,
    completes: flag,
    ...booked,
  },
  payments: {
    customerId: id,
    orderId: nullable(id),
    amountPaise,
    method: choice(METHODS),
    paidAt: instant,
    note,
    ...booked,
  },
  adjustments: {
    customerId: id,
    kind: choice(ADJUSTMENT_KINDS),
    amountPaise: quantity('amount', QUANTITIES.signedAmount),
    method: nullable(choice(METHODS)),
    madeAt: instant,
    note,
    ...booked,
  },
  expenses: {
    category: choice(CATEGORIES),
    amountPaise,
    method: withDefault(choice(METHODS), 'cash'),
    spentAt: instant,
    note,
    ...booked,
  },
};

export const TABLE_NAMES = Object.keys(FIELDS) as TableName[];

export const isTableName = (table: unknown): table is TableName => TABLE_NAMES.includes(table as TableName);

export function perTable<Value>(make: (table: TableName) => Value): Record<TableName, Value> {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, make(table)])) as Record<TableName, Value>;
}

export type NamedField = Field<unknown> & { name: string; wireName: string };

export const FIELD_LISTS = perTable((table): NamedField[] =>
  Object.entries(FIELDS[table] as Record<string, Field<unknown>>).map(([name, field]) => ({
    ...field,
    name,
    wireName: field.wireName ?? name,
  })),
);

/** Fields that only make sense together, so a merge takes all of them from one side. */
const MERGED_AS_ONE: Partial<Record<TableName, string[]>> = {
  orders: ['flourProducedGrams', 'groundAt'],
  adjustments: ['kind', 'amountPaise', 'method'],
};

/** Each table's fields, in the groups that are stamped and merged together. */
export const FIELD_GROUPS = perTable((table): string[][] => {
  const together = MERGED_AS_ONE[table] ?? [];
  const alone = FIELD_LISTS[table].filter(({ name }) => !together.includes(name)).map(({ name }) => [name]);
  return together.length ? [together, ...alone] : alone;
});
