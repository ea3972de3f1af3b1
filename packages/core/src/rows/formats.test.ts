import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { MIGRATIONS } from '../store/migrations';
import { PROTOCOL_VERSION } from '../sync/protocol';
import { editRow, mergeRows } from './merge';
import { readStoredRow } from './stored';
import { FIELD_LISTS, TABLE_NAMES } from './tableLists';
import { FORMAT_VERSION, TABLES } from './tables';
import { fromWire, toWire } from './wire';

// What each version brought. Once a version is released its entry never changes: new fields go under a new version.
const BROUGHT = {
  1: {
    mills: 'name defaultRatePerKg expectedYieldPct currency timeZone createdAt',
    members: 'userId role(owner,staff) displayName active',
    invites: 'code role(owner,staff) expiresAt usedBy',
    customers: 'name phone village notes archived createdAt deleted',
    orders:
      'customerId receivedAt wheatKg ratePerKg extraCharge flourProducedKg groundAt cancelledAt rateFlagged note createdBy deleted',
    deliveries: 'orderId kg deliveredAt completes createdBy deleted',
    payments: 'customerId orderId amount method(cash,upi,other) paidAt note createdBy deleted',
    adjustments: 'customerId kind(opening,writeOff,refund) amount method(cash,upi,other) madeAt note createdBy deleted',
    expenses: 'category(electricity,wages,repair,other) amount method(cash,upi,other) spentAt note createdBy deleted',
  },
  2: {
    mills: 'roundOffLimit upiId',
    customers: 'ordersSeen mergedInto',
    orders: 'dayOnly groundDayOnly expectedYieldPct cancelsGrinding workSeen assumedFlourKg',
    deliveries: 'dayOnly',
    payments: 'dayOnly roundOff',
    adjustments: 'dayOnly',
    expenses: 'dayOnly',
    drawerRecords: 'kind(morning,count,takenHome,putIn) amount madeAt note createdBy deleted dayOnly expected seen',
    doubts:
      'kind(date,refused,writeOff,strayPayment,sameFlour,stepsOutOfOrder) subjectTable(customers,orders,deliveries,payments,adjustments,expenses) subjectId at wanted createdBy settled',
  },
};

function described({ wireName, schema }) {
  const json = z.toJSONSchema(schema, { io: 'input' });
  const choices = (json.anyOf?.[0] ?? json).enum;
  return choices ? `${wireName}(${choices})` : wireName;
}

test('the tables and fields change only with a step of the version, and each version has its migration', () => {
  const declared = {};
  for (const table of TABLE_NAMES) {
    for (const field of FIELD_LISTS[table]) {
      const brought = (declared[field.added?.version ?? TABLES[table].since] ??= {});
      brought[table] = [brought[table], described(field)].filter(Boolean).join(' ');
    }
  }
  expect(declared).toEqual(BROUGHT);
  expect([FORMAT_VERSION, PROTOCOL_VERSION, MIGRATIONS.length]).toEqual(Array(3).fill(Object.keys(BROUGHT).length));
});

test('no added field is merged as one with others, where a writer who lacks it would clear it', () => {
  const grouped = TABLE_NAMES.flatMap((table) =>
    FIELD_LISTS[table].filter(({ name }) => TABLES[table].mergedAsOne?.includes(name)),
  );
  expect(grouped.length).toBeGreaterThan(0);
  expect(grouped.filter(({ added }) => added)).toEqual([]);
});

const millId = randomUUID();
const time = (seconds) => new Date(seconds * 1000).toISOString();
const OLD_PAYMENT = {
  id: randomUUID(),
  millId,
  customerId: randomUUID(),
  orderId: null,
  amount: '5.00',
  method: 'cash',
  paidAt: time(1),
  note: '',
  createdBy: randomUUID(),
  deleted: false,
  updatedAt: time(1),
};
const read = (wire) => fromWire('payments', JSON.parse(JSON.stringify(wire))).row;
const written = (row) => toWire({ table: 'payments', row }, millId);

test('a row that uses no added field goes out as the first release wrote it', () => {
  expect(written(read(OLD_PAYMENT))).toEqual(OLD_PAYMENT);
});

test.each([
  ['with no stamps', { updatedAt: time(9) }, true],
  ['echoing its stamp', { updatedAt: time(9), stamps: { base: time(1), note: time(9), dayOnly: time(9) } }, true],
  ['clearing it on purpose', { updatedAt: time(9), dayOnly: false }, false],
])('an added field, after a later write %s', (_, later, dayOnly) => {
  const stored = editRow('payments', read(OLD_PAYMENT), { dayOnly: true }, 2000);
  const merged = mergeRows('payments', stored, read({ ...OLD_PAYMENT, note: 'later', ...later }));
  expect(merged).toMatchObject({ note: 'later', dayOnly });
  expect(mergeRows('payments', stored, read(written(merged)))).toEqual(merged);
});

test('JSON that an earlier release stored gets each added field, and can be sent', () => {
  const { dayOnly, ...old } = read(OLD_PAYMENT);
  const stored = readStoredRow('payments', JSON.stringify(old));
  expect(stored.row).toEqual({ ...old, dayOnly });
  expect(toWire(stored, millId)).toEqual(OLD_PAYMENT);
});

test('a history past its limit is refused, and stamps of unknown fields are not read', () => {
  const record = { field: 'amount', value: '1.00', at: time(1) };
  expect(read({ ...OLD_PAYMENT, history: Array(1000).fill(record) }).history).toHaveLength(1);
  expect(() => read({ ...OLD_PAYMENT, history: Array(1001).fill(record) })).toThrow('more than 1000 records');
  expect(() => read({ ...OLD_PAYMENT, history: [{ ...record, field: 'note' }] })).toThrow('history.0.field');
  expect(read({ ...OLD_PAYMENT, stamps: { base: time(1), other: 'never' } }).stamps).toBeNull();
});
