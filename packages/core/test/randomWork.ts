import * as core from '../src';

/** The same numbers for the same seed. */
export function seeded(seed) {
  let state = seed;
  const next = () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
  const below = (limit) => Math.floor(next() * limit);
  return {
    below,
    chance: (likelihood) => next() < likelihood,
    pick: (items) => items[below(items.length)],
    id: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16)),
  };
}

/** Tries one thing that a user might do. The rules may refuse it, as they would on the screen. */
export async function doSomething(phone, random) {
  const { books } = phone;
  const { below, chance, pick } = random;
  const any = async (table) => pick(await phone.rows(table))?.id ?? 'none';
  const day = () =>
    core.isOwner(books.actor) && chance(0.3) ? { day: core.dayOf(core.nowIn(books) - below(70) * 86_400_000) } : {};
  const amount = () => (1 + below(30_000)) / 100;
  const method = () => pick(core.METHODS);
  const intake = async () =>
    phone.intake(await any('customers'), (1 + below(60_000)) / 1000, { extraPaise: below(3) * 505, ...day() });
  const grind = async () => {
    const order = await phone.row('orders', await any('orders'));
    const flourProducedGrams = order.wheatGrams - below(order.wheatGrams / 10);
    await core.grindOrder(books, order.id, { flourProducedGrams, ...day() });
  };
  const deliver = async () => {
    const order = await phone.row('orders', await any('orders'));
    const flour = (core.flourHeldGrams(order) >> below(2)) / 1000;
    await phone.deliver(order.id, flour, {
      completes: chance(0.2),
      ...day(),
      payment: chance(0.5) ? { amountPaise: 1 + below(9000), method: method() } : undefined,
    });
  };
  const pay = async () => phone.pay(await any('customers'), amount(), { method: method(), ...day() });
  const writeOff = async () => {
    const customerId = await any('customers');
    await phone.adjust(customerId, 'writeOff', (await phone.balance(customerId)) / pick([1, 1, 2]), day());
  };
  const check = async () => {
    const item = pick(await core.listToCheck(books));
    if (!item || !core.isOwner(books.actor)) return;
    if (core.isMendable(item)) await core.putRight(books, item);
    else if (item.kind.endsWith('Outranked')) await core.letStand(books, item);
  };
  const entryTable = pick(['orders', 'deliveries', 'payments', 'adjustments', 'expenses']);

  const work = pick([
    ...[intake, intake, intake, grind, grind, grind, deliver, deliver, deliver, pay, pay],
    () => phone.customer(`Customer ${below(1000)}`),
    async () =>
      core.editCustomer(
        books,
        await any('customers'),
        pick([{ name: `Name ${below(99)}` }, { village: `Village ${below(9)}` }]),
      ),
    async () =>
      pick([core.archiveCustomer, core.deleteCustomer, core.bringBackCustomer])(books, await any('customers')),
    async () =>
      core.editOrder(
        books,
        await any('orders'),
        pick([
          { wheatGrams: 1 + below(70_000) },
          { note: `Note ${below(99)}` },
          { customerId: await any('customers') },
        ]),
      ),
    async () => core.editOrder(books, await any('orders'), { rateMilliPerKg: below(4000), ...day() }),
    async () => core.cancelOrder(books, await any('orders')),
    async () => core.editDelivery(books, await any('deliveries'), { flourGrams: below(9000), ...day() }),
    async () =>
      core.editPayment(
        books,
        await any('payments'),
        pick([
          { amountPaise: 1 + below(9000) },
          { method: method() },
          { customerId: await any('customers'), orderId: null },
          day(),
        ]),
      ),
    async () =>
      phone.adjust(await any('customers'), pick(core.ADJUSTMENT_KINDS), pick([amount(), amount() / 10, -50]), {
        method: method(),
        isExcessConfirmed: true,
        ...day(),
      }),
    writeOff,
    writeOff,
    async () => core.editAdjustment(books, await any('adjustments'), { amountPaise: 1 + below(900), ...day() }),
    () => phone.spend(amount(), { category: pick(core.CATEGORIES), method: method(), ...day() }),
    async () => core.editExpense(books, await any('expenses'), { method: method(), ...day() }),
    async () => core.deleteEntry(books, entryTable, await any(entryTable)),
    async () => core.bringBackEntry(books, entryTable, await any(entryTable)),
    async () => core.enterOrderAgain(books, books.newId(), await any('orders'), { customerId: await any('customers') }),
    check,
    () =>
      core.editMill(
        books,
        pick([{ defaultRateMilliPerKg: 2000 + 125 * below(9) }, { expectedYieldBps: 9000 + below(900) }]),
      ),
  ]);
  await work().catch(unlessRefused);
}

export function unlessRefused(error) {
  if (!(error instanceof core.RuleError)) throw error;
}
