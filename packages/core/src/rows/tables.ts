import { MONEY, QUANTITIES, type Quantity } from '../quantities/limits';
import { TEXT_LIMITS } from '../text';
import type { Description } from './description';
import { addedIn, choice, count, flag, id, instant, nullable, quantity, text, traced, withDefault } from './fields';
import {
  ADJUSTMENT_KINDS,
  CATEGORIES,
  DOUBT_KINDS,
  DRAWER_KINDS,
  METHODS,
  ROLES,
  type Rows,
  type TableName,
} from './types';

/** The version of the tables and fields below. Backups, the sync protocol and the phone's database all carry it. */
export const FORMAT_VERSION = 2;

/** What a new mill starts with. */
export const MILL_DEFAULTS = { expectedYieldBps: 9700, currency: 'INR', roundOffLimitPaise: 500, upiId: null };

const name = text(TEXT_LIMITS.name);
const note = withDefault(text(TEXT_LIMITS.note), '');
const amountPaise = traced(quantity('amount', QUANTITIES.amount));
const yieldBps = quantity('expectedYieldPct', QUANTITIES.yield);
/** The fields of `Booked`. */
const booked = { createdBy: id, deleted: traced(flag), dayOnly: addedIn(2, flag) };
const ofCustomer = { field: 'customerId', table: 'customers' } as const;

/** A sum of any number of entries, so it can pass the limit of one. */
const TOTAL: Quantity = { unit: { ...MONEY, max: 10 ** 15 - 1 }, sign: 'any' };

/** Room for the longest list that a count keeps. */
const SEEN_LIMIT = { maxCharacters: 32_000 };

/** Parents come before the rows that point to them. */
export const TABLES: { [Table in TableName]: Description<Rows[Table]> } = {
  mills: {
    since: 1,
    readBy: 'everyone',
    writtenBy: 'owner',
    eventTime: null,
    parent: null,
    fields: {
      name,
      defaultRateMilliPerKg: traced(quantity('defaultRatePerKg', QUANTITIES.rate)),
      expectedYieldBps: traced(withDefault(yieldBps, MILL_DEFAULTS.expectedYieldBps)),
      currency: withDefault(name, MILL_DEFAULTS.currency),
      timeZone: name,
      createdAt: instant,
      roundOffLimitPaise: addedIn(
        2,
        traced(withDefault(quantity('roundOffLimit', QUANTITIES.optionalAmount), MILL_DEFAULTS.roundOffLimitPaise)),
      ),
      upiId: addedIn(2, nullable(text(TEXT_LIMITS.upiId))),
    },
  },
  members: {
    since: 1,
    readBy: 'everyone',
    writtenBy: 'server',
    eventTime: null,
    parent: null,
    fields: { userId: name, role: choice(ROLES), displayName: name, active: flag },
  },
  invites: {
    since: 1,
    readBy: 'owner',
    writtenBy: 'server',
    eventTime: null,
    parent: null,
    fields: { code: name, role: choice(ROLES), expiresAt: instant, usedBy: nullable(name) },
  },
  customers: {
    since: 1,
    readBy: 'everyone',
    writtenBy: 'everyone',
    eventTime: null,
    parent: null,
    fields: {
      name,
      phone: nullable(text(TEXT_LIMITS.phone)),
      village: nullable(text(TEXT_LIMITS.village)),
      notes: note,
      archived: flag,
      createdAt: instant,
      deleted: flag,
      ordersSeen: addedIn(2, nullable(count)),
      mergedInto: addedIn(2, nullable(id)),
    },
  },
  orders: {
    since: 1,
    readBy: 'everyone',
    writtenBy: 'everyone',
    eventTime: 'receivedAt',
    parent: ofCustomer,
    mergedAsOne: ['flourProducedGrams', 'groundAt'],
    fields: {
      customerId: traced(id),
      receivedAt: traced(instant),
      wheatGrams: traced(quantity('wheatKg', QUANTITIES.weight)),
      rateMilliPerKg: traced(quantity('ratePerKg', QUANTITIES.rate)),
      extraPaise: traced(quantity('extraCharge', QUANTITIES.optionalAmount)),
      flourProducedGrams: traced(nullable(quantity('flourProducedKg', QUANTITIES.weight)), 'onceSet'),
      groundAt: traced(nullable(instant), 'onceSet'),
      cancelledAt: traced(nullable(instant)),
      rateFlagged: { ...flag, toWire: (flagged) => flagged || undefined },
      note,
      ...booked,
      groundDayOnly: addedIn(2, flag),
      expectedYieldBps: addedIn(2, nullable(yieldBps)),
      cancelsGrinding: addedIn(2, flag),
      workSeen: addedIn(2, nullable(count)),
      assumedFlourGrams: addedIn(2, nullable(quantity('assumedFlourKg', QUANTITIES.weight))),
    },
  },
  deliveries: {
    since: 1,
    readBy: 'everyone',
    writtenBy: 'everyone',
    eventTime: 'deliveredAt',
    parent: { field: 'orderId', table: 'orders' },
    fields: {
      orderId: traced(id),
      flourGrams: traced(quantity('kg', QUANTITIES.deliveredWeight)),
      deliveredAt: traced(instant),
      completes: flag,
      ...booked,
    },
  },
  payments: {
    since: 1,
    readBy: 'everyone',
    writtenBy: 'everyone',
    eventTime: 'paidAt',
    parent: ofCustomer,
    fields: {
      customerId: traced(id),
      orderId: nullable(id),
      amountPaise,
      method: traced(choice(METHODS)),
      paidAt: traced(instant),
      note,
      ...booked,
      roundOffPaise: addedIn(2, traced(withDefault(quantity('roundOff', QUANTITIES.signedAmount), 0))),
    },
  },
  adjustments: {
    since: 1,
    readBy: 'everyone',
    writtenBy: 'owner',
    eventTime: 'madeAt',
    parent: ofCustomer,
    mergedAsOne: ['kind', 'amountPaise', 'method'],
    fields: {
      customerId: traced(id),
      kind: traced(choice(ADJUSTMENT_KINDS)),
      amountPaise: traced(quantity('amount', QUANTITIES.signedAmount)),
      method: traced(nullable(choice(METHODS))),
      madeAt: traced(instant),
      note,
      ...booked,
    },
  },
  expenses: {
    since: 1,
    readBy: 'owner',
    writtenBy: 'owner',
    eventTime: 'spentAt',
    parent: null,
    fields: {
      category: choice(CATEGORIES),
      amountPaise,
      method: traced(withDefault(choice(METHODS), 'cash')),
      spentAt: traced(instant),
      note,
      ...booked,
    },
  },
  drawerRecords: {
    since: 2,
    readBy: 'owner',
    writtenBy: 'owner',
    eventTime: null,
    parent: null,
    fields: {
      kind: choice(DRAWER_KINDS),
      amountPaise: traced(quantity('amount', QUANTITIES.optionalAmount)),
      madeAt: instant,
      note,
      ...booked,
      // As old as its table, unlike the one in `booked`.
      dayOnly: flag,
      expectedPaise: nullable(quantity('expected', TOTAL)),
      seen: withDefault(text(SEEN_LIMIT), ''),
    },
  },
  doubts: {
    since: 2,
    readBy: 'owner',
    writtenBy: 'everyone',
    eventTime: null,
    parent: null,
    fields: {
      kind: choice(DOUBT_KINDS),
      subjectTable: choice(['customers', 'orders', 'deliveries', 'payments', 'adjustments', 'expenses']),
      subjectId: id,
      at: instant,
      wanted: withDefault(text(TEXT_LIMITS.refusedChange), ''),
      createdBy: id,
      settled: flag,
    },
  },
};
