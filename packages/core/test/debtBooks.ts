import Papa from 'papaparse';
import * as core from '../src';
import { doSomething, seeded, unlessRefused } from './randomWork';
import { scaled, sum } from './recountDebts';
import { at, testMill } from './testMill';

/** About eight months of random work by a dozen customers, with round-offs, strangers, a merge and write-offs taken back. */
export async function randomDebts(seed) {
  const random = seeded(seed);
  let now = at('2026-01-10 10:00');
  const { owner, setTime } = await testMill('2026-01-10 10:00', { newId: random.id });
  const ids = [];
  for (let count = 0; count < 12; count++) ids.push(await owner.customer(`Regular ${count}`));
  for (const id of ids.slice(0, 4)) await owner.adjust(id, 'opening', 100 + random.below(900));
  await owner.adjust(ids[0], 'writeOff', await owner.balance(ids[0]));
  await owner.pay(ids[0], 20);
  for (let step = 0; step < 250; step++) {
    // Often the same instant, and now and then exactly midnight.
    now = random.chance(0.1)
      ? core.rangeOf({ unit: 'day', day: core.dayOf(now) }).until
      : now + random.pick([0, 0, 1, 100_000_000, 350_000_000]);
    setTime(now);
    await doSomething(owner, random);
    if (random.chance(0.3)) await owner.intake(random.pick(ids), 1 + random.below(40)).catch(unlessRefused);
    if (random.chance(0.1))
      await owner.pay(random.pick(ids), 40, { roundOffPaise: random.pick([75, -25]) }).catch(unlessRefused);
    if (random.chance(0.1)) await serveStranger(owner, random);
    if (step === 150) await core.mergeCustomer(owner.books, ids[2], ids[3]).catch(unlessRefused);
  }
  return { owner, random, today: core.dayOf(now) };
}

/** The bag may be paid for in part or in full, and may be cancelled, which hands the money back. */
async function serveStranger(owner, random) {
  const orderId = await owner.intake(core.WALK_IN_ID, 20);
  if (random.chance(0.8)) await owner.pay(core.WALK_IN_ID, random.pick([15, 40]), { orderId });
  if (random.chance(0.3)) await core.cancelOrder(owner.books, orderId);
}

export const readCsv = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

/** In paise or grams. */
export const columnSum = (rows, name) => sum(rows, (row) => scaled(row[name], name.endsWith('kg') ? 3 : 2));

export const FIGURE_COLUMNS = [
  'Wheat kg',
  'Extra',
  'Charge',
  'Payment',
  'Expense',
  'Rounded off',
  'Written off',
  'Paper book',
  'Flour out kg',
];
