import * as core from '../src';
import { doSomething, unlessRefused } from './randomWork';

const lastVisits = new WeakMap();

/** Tries one of the short ways at the counter: a whole job, Give flour, Undo, a round-off, a walk-in, a merge or a count. */
async function doCounterWork(phone, { below, chance, pick }) {
  const { books } = phone;
  const any = async (table, isWanted = () => true) => pick((await phone.rows(table)).filter(isWanted))?.id ?? 'none';
  const named = () => any('customers', ({ id }) => !core.isWalkIn(id));
  const anyone = async () => (chance(0.35) ? core.WALK_IN_ID : named());
  const day = () =>
    core.isOwner(books.actor) && chance(0.2) ? { day: core.dayOf(core.nowIn(books) - below(40) * 86_400_000) } : {};
  const mill = await core.readMillSettings(books).catch(unlessRefused);
  if (!mill) return;
  const rounder = { actor: books.actor, limitPaise: mill.roundOffLimitPaise };

  /** What the app proposes, or a little less with the rest let go, or a part, or nothing yet. */
  function paymentFor(dues) {
    const [duePaise, method] = [pick([dues.job, dues.all]), pick(['cash', 'cash', 'upi'])];
    const amountPaise = duePaise - below(700);
    const tender = pick([
      ...Array(3).fill(core.proposedTender(duePaise, method, rounder)),
      { amountPaise, roundOffPaise: core.roundOffTo(duePaise, amountPaise, rounder) },
      { amountPaise: duePaise >> 1, roundOffPaise: 0 },
      { amountPaise: 0, roundOffPaise: 0 },
    ]);
    return { ...tender, method };
  }
  const remember = (visit) => void lastVisits.set(books, visit);
  const intake = async () => ({ customerId: await anyone(), wheatGrams: 1 + below(60_000), extraPaise: 0, note: '' });

  async function wholeJob() {
    const input = await intake();
    const chargePaise = core.chargePaiseOf({ ...input, rateMilliPerKg: mill.defaultRateMilliPerKg });
    const { balancePaise } = await core.readCustomer(books, input.customerId);
    const payment = paymentFor(core.duesOf(input.customerId, balancePaise + chargePaise, chargePaise));
    const flourGrams = chance(0.3) ? input.wheatGrams - below(input.wheatGrams / 10) : undefined;
    remember(await core.doWholeJob(books, books.newId(), { ...input, flourGrams, payment, ...day() }));
  }
  async function giveFlour() {
    const open = (await phone.rows('orders')).filter(({ deleted, finishedAt }) => !deleted && finishedAt === null);
    if (!open.length) return;
    const { id: orderId, customerId } = pick(open);
    const others = open.filter((each) => each.customerId === customerId && each.id !== orderId && chance(0.6));
    const giving = {
      bags: [{ orderId }, ...(core.isWalkIn(customerId) ? [] : others.map(({ id }) => ({ orderId: id })))],
      payment: paymentFor(await core.readPayersDues(books, { customerId, orderId })),
      namedCustomerId: core.isWalkIn(customerId) && chance(0.4) ? await named() : undefined,
    };
    remember(await core.giveFlour(books, books.newId(), { ...giving, ...day() }));
  }
  async function payDues() {
    const payer = { customerId: await named(), orderId: null };
    const payment = paymentFor(await core.readPayersDues(books, payer));
    await core.addPayment(books, books.newId(), { ...payer, ...payment, note: '', ...day() });
  }

  const work = pick([
    ...[wholeJob, wholeJob, wholeJob, giveFlour, giveFlour, payDues],
    async () => remember(await core.leaveBag(books, books.newId(), await intake())),
    async () => lastVisits.get(books) && core.undoVisit(books, lastVisits.get(books)),
    async () => core.nameWalkIn(books, await any('orders', (order) => core.isWalkIn(order.customerId)), await named()),
    async () => core.editPayment(books, await any('payments'), { roundOffPaise: below(1200) - 400 }),
    async () => core.mergeCustomer(books, await named(), await named()),
    async () => core.separateCustomer(books, await any('customers', ({ mergedInto }) => mergedInto)),
    () => {
      const record = { kind: pick(core.DRAWER_KINDS), amountPaise: below(50_000), note: '' };
      return core.addDrawerRecord(books, books.newId(), { ...record, day: core.dayOf(core.nowIn(books)), ...day() });
    },
    () => core.editMill(books, { roundOffLimitPaise: pick([0, 100, 500, 1000]) }),
  ]);
  await work().catch(unlessRefused);
}

/** Any work at all. */
export const doAnything = (phone, random) => (random.chance(0.4) ? doCounterWork : doSomething)(phone, random);
