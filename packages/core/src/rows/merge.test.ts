import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editRow, mergeRows } from './merge';
import { fromWire, toWire } from './wire';

const millId = randomUUID();
const order = {
  id: randomUUID(),
  updatedAt: 1000,
  stamps: null,
  customerId: randomUUID(),
  receivedAt: 1000,
  wheatGrams: 40_000,
  rateMilliPerKg: 2500,
  extraPaise: 0,
  flourProducedGrams: null,
  groundAt: null,
  cancelledAt: null,
  rateFlagged: false,
  note: '',
  createdBy: randomUUID(),
  deleted: false,
  dayOnly: false,
  groundDayOnly: false,
  expectedYieldBps: null,
  cancelsGrinding: false,
  workSeen: null,
  assumedFlourGrams: null,
};
const edit = (row, changes, now) => editRow('orders', row, changes, now);
const merge = (a, b) => mergeRows('orders', a, b);

const small = fc.integer({ min: 1, max: 3 });
const change = fc.oneof(
  fc.record({ wheatGrams: small }),
  fc.record({ rateMilliPerKg: small, note: fc.constantFrom('a', 'b') }),
  fc.record({ flourProducedGrams: small, groundAt: small }),
  fc.record({ deleted: fc.boolean(), workSeen: fc.constantFrom(null, 1) }),
  fc.record({ dayOnly: fc.boolean() }),
);
// Few distinct times, so that ties are common.
const version = fc
  .array(fc.tuple(change, fc.integer({ min: 1000, max: 1004 })), { maxLength: 4 })
  .map((edits) => edits.reduce((row, [changes, now]) => edit(row, changes, now), order));

test('merging gives one result in any order, any grouping and any number of times', () => {
  const holds = (a, b, c) => {
    expect(merge(a, b)).toEqual(merge(b, a));
    expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
    expect(merge(merge(a, b), b)).toEqual(merge(a, b));
  };
  fc.assert(fc.property(version, version, version, holds), { seed: 1, numRuns: 2000 });
});

test('a row and its stamps come through the wire unchanged', () => {
  const survives = (row) =>
    void expect(fromWire('orders', JSON.parse(JSON.stringify(toWire({ table: 'orders', row }, millId)))).row).toEqual(
      row,
    );
  fc.assert(fc.property(version, survives), { seed: 1 });
});

test('a rate edit and a grinding both survive, with only the later fields stamped', () => {
  const merged = merge(
    edit(order, { rateMilliPerKg: 3000 }, 3000),
    edit(order, { flourProducedGrams: 38_000, groundAt: 2000 }, 2000),
  );
  const time = (seconds) => `1970-01-01T00:00:0${seconds}.000Z`;
  expect(toWire({ table: 'orders', row: merged }, millId)).toMatchObject({
    ratePerKg: '3.000',
    flourProducedKg: '38.000',
    updatedAt: time(3),
  });
  expect(toWire({ table: 'orders', row: merged }, millId).stamps).toEqual({
    base: time(1),
    ratePerKg: time(3),
    flourProducedKg: time(2),
    groundAt: time(2),
  });
});

test('flour and the time of grinding come from one side together', () => {
  const first = edit(order, { flourProducedGrams: 1, groundAt: 10 }, 2000);
  const corrected = edit(first, { flourProducedGrams: 2 }, 4000);
  expect(merge(corrected, edit(order, { flourProducedGrams: 3, groundAt: 30 }, 3000))).toMatchObject({
    flourProducedGrams: 2,
    groundAt: 10,
  });
});

test('an edit outranks a stamp from the future', () => {
  const fast = edit(order, { note: 'wrong' }, 9_000_000);
  expect(merge(fast, edit(fast, { note: 'right' }, 2000))).toMatchObject({ note: 'right', updatedAt: 9_000_001 });
});
