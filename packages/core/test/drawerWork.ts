import * as core from '../src';
import { rowsOn, Witness } from './drawerRecount';
import { doSomething, unlessRefused } from './randomWork';
import { rupees } from './testMill';

export const todayOn = ({ books }) => core.dayOf(core.nowIn(books));

/** Adds one of the drawer's records, in rupees and for today unless told, and returns its id. */
export async function record(phone, kind, amount, more = {}) {
  const id = phone.books.newId();
  const input = { kind, amountPaise: rupees(amount), note: '', day: todayOn(phone), ...more };
  await core.addDrawerRecord(phone.books, id, input);
  return id;
}

const recentDay = ({ books }, { pick }) => core.dayOf(core.nowIn(books) - pick([0, 0, 0, 1, 1, 2, 5]) * core.DAY_MS);

/** One thing that an Owner might do to the drawer. */
export async function doDrawerWork(phone, random) {
  const { books } = phone;
  const { below, chance, pick } = random;
  const held = pick(await phone.rows('drawerRecords'))?.id ?? 'none';
  const adding = (kind) => () =>
    record(phone, kind, chance(0.1) ? 0 : below(90_000) / 100, {
      day: recentDay(phone, random),
      isBeforeCount: chance(0.3),
    });
  const work = pick([
    ...['count', 'count', 'count', 'count', 'takenHome', 'takenHome', 'putIn'].map(adding),
    chance(0.4) ? adding('morning') : adding('count'),
    () => core.editDrawerRecord(books, held, pick([{ amountPaise: below(9000) }, { isBeforeCount: chance(0.5) }])),
    () => pick([core.deleteDrawerRecord, core.bringBackDrawerRecord])(books, held),
  ]);
  await work().catch(unlessRefused);
}

/** Any everyday work, with far more of what moves the cash of the last few days. */
export async function doCashWork(phone, random) {
  const { books } = phone;
  const { below, chance, pick } = random;
  const customerId = pick(await phone.rows('customers')).id;
  const table = pick(['payments', 'payments', 'expenses']);
  const latestFirst = (await phone.rows(table)).sort((a, b) => b.updatedAt - a.updatedAt);
  const id = pick(latestFirst.slice(0, 8))?.id ?? 'none';
  const edit = table === 'payments' ? core.editPayment : core.editExpense;
  const dated = chance(0.25) ? { day: recentDay(phone, random) } : {};
  const amount = 1 + below(200);
  const pay = () => phone.pay(customerId, amount, { method: pick(['cash', 'cash', 'upi']), ...dated });
  async function doJob() {
    const roundOffPaise = pick([0, 100, -200]);
    const payment = { amountPaise: 10_000 - roundOffPaise, roundOffPaise, method: 'cash' };
    // A round-off is refused to a customer who is in advance, as the regulars soon are.
    const intake = {
      customerId: await phone.customer('Newcomer'),
      wheatGrams: 40_000,
      extraPaise: 0,
      note: '',
      ...dated,
    };
    const visit = await core.doWholeJob(books, books.newId(), { ...intake, payment });
    return chance(0.4) ? () => core.undoVisit(books, visit).catch(unlessRefused) : undefined;
  }
  const work = pick([
    ...[pay, pay, pay, doJob, doJob],
    () => phone.spend(amount, dated),
    () => phone.adjust(customerId, 'refund', amount, { isExcessConfirmed: true, ...dated }),
    () => edit(books, id, { amountPaise: rupees(amount) }),
    () => edit(books, id, { method: pick(core.METHODS) }),
    ...Array(2).fill(() => edit(books, id, { day: recentDay(phone, random) })),
    () => pick([core.deleteEntry, core.deleteEntry, core.bringBackEntry])(books, table, id),
    ...Array(3).fill(() => doSomething(phone, random)),
  ]);
  const result = await work().catch(unlessRefused);
  /** Set where the same person goes on to undo it. */
  return typeof result === 'function' ? result : undefined;
}

const PAUSES_MS = [5000, 5000, core.HOUR_MS, 5 * core.HOUR_MS];

/** The Owner, Hari, and Geeta work in turns on phones that keep in step, while a witness watches. */
export async function playWatched({ owner, staff, share, setTime }, random, { steps, zone }) {
  const witness = new Witness(zone);
  for (const name of ['Ramu', 'Sita', 'Mohan']) await owner.customer(name);
  await share();
  async function watch(phone, work) {
    setTime(core.nowIn(owner.books) + random.pick(PAUSES_MS));
    const next = await work();
    await share();
    witness.see(phone === owner ? 'Hari' : 'Geeta', await rowsOn(owner));
    if (next) await watch(phone, next);
  }
  for (let step = 0; step < steps; step++) {
    const phone = random.pick([owner, staff]);
    const work = phone === owner && random.chance(0.4) ? doDrawerWork : doCashWork;
    await watch(phone, () => work(phone, random));
  }
  return witness;
}
