// Adds up the JSON of a backup the slow and obvious way, from docs/reports.md and docs/formats.md.
// It imports nothing, so that a mistake in core cannot also be a mistake here. It trusts no stored charge or status.

const METHODS = ['cash', 'upi', 'other'];
const CATEGORIES = ['electricity', 'wages', 'repair', 'other'];
/** Entries of one instant stand in this order. */
const LEDGER_TYPES = ['opening', 'charge', 'payment', 'writeOff', 'refund'];

/** "2.5" with 3 places is 2500n. */
function parse(decimal, places) {
  const [whole, fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(places, '0'));
}

function print(scaled, places) {
  const digits = String(scaled < 0n ? -scaled : scaled).padStart(places + 1, '0');
  return `${scaled < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0n);
const divideHalfUp = (top, bottom) => (2n * top + bottom) / (2n * bottom);
const money = (paise) => print(paise, 2);
const kg = (grams) => print(grams, 3);
const moneyBy = (names, paiseOf) => Object.fromEntries(names.map((name) => [name, money(paiseOf(name))]));

/** Grams times thousandths of a rupee for each kg are millionths of a rupee. */
const chargeOf = (order) =>
  divideHalfUp(parse(order.wheatKg, 3) * parse(order.ratePerKg, 3) + parse(order.extraCharge, 6), 10_000n);

/** Whose account a customer's entries count in. `pointers` holds each customer's `mergedInto`, by id. */
export function accountOf(pointers, customerId) {
  const visited = [];
  let id = customerId;
  while (!visited.includes(id)) {
    visited.push(id);
    if (!pointers.has(pointers.get(id))) return id;
    id = pointers.get(id);
  }
  return visited.slice(visited.indexOf(id)).sort()[0];
}

const pointersIn = (tables) => new Map(tables.customers.map(({ id, mergedInto }) => [id, mergedInto]));

/** Everything that happened and still stands. `owed` is what an event adds to its customer's balance. */
function eventsOf(tables) {
  const live = (table) => tables[table].filter((row) => !row.deleted);
  const liveOrderIds = new Set(live('orders').map(({ id }) => id));
  const deliveries = live('deliveries').filter(({ orderId }) => liveOrderIds.has(orderId));
  const deliveredOrderIds = new Set(deliveries.map(({ orderId }) => orderId));
  const events = [];
  const pointers = pointersIn(tables);
  function add(type, time, { id, customerId, method, category, createdBy }, figures) {
    const account = accountOf(pointers, customerId);
    events.push({ type, at: Date.parse(time), id, customerId: account, method, category, createdBy, ...figures });
  }

  for (const order of live('orders')) {
    const wheat = parse(order.wheatKg, 3);
    const wasWorkedOn = order.groundAt || deliveredOrderIds.has(order.id);
    if (order.cancelledAt && !wasWorkedOn) add('cancelled', order.receivedAt, order, {});
    else add('charge', order.receivedAt, order, { wheat, owed: chargeOf(order) });
    if (!order.groundAt) continue;
    const flour = parse(order.flourProducedKg, 3);
    const isWeighed = !order.assumedFlourKg || parse(order.assumedFlourKg, 3) !== flour;
    add('grinding', order.groundAt, order, { wheat, flour, isWeighed, charge: chargeOf(order) });
  }
  for (const row of deliveries) add('delivery', row.deliveredAt, row, { flour: parse(row.kg, 3) });
  for (const row of live('payments')) {
    const [taken, rounded] = [parse(row.amount, 2), parse(row.roundOff ?? '0', 2)];
    add('payment', row.paidAt, row, { taken, rounded, owed: -taken - rounded });
  }
  for (const row of live('adjustments')) {
    add(row.kind, row.madeAt, row, { owed: parse(row.amount, 2) * (row.kind === 'writeOff' ? -1n : 1n) });
  }
  for (const row of live('expenses')) {
    add('expense', row.spentAt, row, { method: row.method ?? 'cash', spent: parse(row.amount, 2) });
  }
  return events;
}

function balancesAfter(events) {
  const balances = new Map();
  for (const { customerId, owed } of events)
    if (owed) balances.set(customerId, (balances.get(customerId) ?? 0n) + owed);
  return [...balances.values()];
}

/** `period` is YYYY-MM or YYYY-MM-DD. An event is in it if its local date starts with that text. */
function periodLine(events, period) {
  const before = events.filter(({ day }) => day < period);
  const during = events.filter(({ day }) => day.startsWith(period));
  const all = (type) => during.filter((event) => event.type === type);
  const total = (type, figure, isCounted = (event) => !!event) =>
    sum(all(type).filter(isCounted), (event) => event[figure]);
  const paidBy = (method) => (event) => event.method === method;
  const takenLessRefunds = (isCounted = undefined) =>
    total('payment', 'taken', isCounted) - total('refund', 'owed', isCounted);
  const weighed = (figure) => total('grinding', figure, ({ isWeighed }) => isWeighed);
  const closing = balancesAfter([...before, ...during]);

  return {
    period,
    jobs: all('charge').length,
    cancelledJobs: all('cancelled').length,
    wheatKg: kg(total('charge', 'wheat')),
    flourProducedKg: kg(total('grinding', 'flour')),
    yieldPct: weighed('wheat') ? print(divideHalfUp(weighed('flour') * 10_000n, weighed('wheat')), 2) : null,
    flourDeliveredKg: kg(total('delivery', 'flour')),
    charges: money(total('charge', 'owed')),
    payments: money(takenLessRefunds()),
    paymentsByMethod: moneyBy(METHODS, (method) => takenLessRefunds(paidBy(method))),
    refunds: money(total('refund', 'owed')),
    expenses: money(total('expense', 'spent')),
    expensesByCategory: moneyBy(CATEGORIES, (name) => total('expense', 'spent', ({ category }) => category === name)),
    net: money(takenLessRefunds() - total('expense', 'spent')),
    netCash: money(takenLessRefunds(paidBy('cash')) - total('expense', 'spent', paidBy('cash'))),
    duesOpening: money(sum(balancesAfter(before), (paise) => paise)),
    broughtForward: money(total('opening', 'owed')),
    writtenOff: money(-total('writeOff', 'owed')),
    roundedOff: money(total('payment', 'rounded')),
    duesClosing: money(sum(closing, (paise) => paise)),
    owedClosing: money(sum(closing, (paise) => (paise > 0n ? paise : 0n))),
    advanceClosing: money(sum(closing, (paise) => (paise < 0n ? -paise : 0n))),
  };
}

function methodTotals(events, period, method) {
  const total = (type, figure) =>
    sum(
      events.filter((event) => event.type === type && event.method === method && event.day.startsWith(period)),
      (event) => event[figure],
    );
  return {
    taken: money(total('payment', 'taken')),
    refunded: money(total('refund', 'owed')),
    spent: money(total('expense', 'spent')),
  };
}

function grindingTotals(events, period) {
  const during = events.filter(({ day }) => day.startsWith(period));
  const ground = during.filter(({ type }) => type === 'grinding');
  const expenses = during.filter(({ type }) => type === 'expense');
  const wheat = sum(ground, (event) => event.wheat);
  const perKg = (items, figure) => money(divideHalfUp(1000n * sum(items, (event) => event[figure]), wheat));
  if (!wheat) return null;
  return {
    wheatKg: kg(wheat),
    notWeighedKg: kg(sum(ground, ({ flour, isWeighed }) => (isWeighed ? 0n : flour))),
    chargesPerKg: perKg(ground, 'charge'),
    electricityPerKg: perKg(
      expenses.filter(({ category }) => category === 'electricity'),
      'spent',
    ),
    expensesPerKg: perKg(expenses, 'spent'),
  };
}

function takenBy(events, period, memberId) {
  const isTheirs = ({ type, day, createdBy }) => type === 'payment' && createdBy === memberId && day.startsWith(period);
  return money(sum(events.filter(isTheirs), ({ taken }) => taken));
}

function ledgerLines(events, customerId) {
  const rank = ({ type }) => LEDGER_TYPES.indexOf(type);
  const entries = events
    .filter((event) => event.customerId === customerId && LEDGER_TYPES.includes(event.type))
    .sort((a, b) => a.at - b.at || rank(a) - rank(b) || (a.id < b.id ? -1 : 1));
  return entries.map(({ at, type, owed }, place) => ({
    at: new Date(at).toISOString(),
    type,
    amount: money(owed),
    balance: money(sum(entries.slice(0, place + 1), (entry) => entry.owed)),
  }));
}

/** `period` and `ledger` give the lines that the report command must print in `timeZone`. */
export function recount(backup, timeZone = 'Asia/Kolkata') {
  // Swedish dates read YYYY-MM-DD.
  const localDate = new Intl.DateTimeFormat('sv', { timeZone });
  const events = eventsOf(backup.tables).map((event) => ({ ...event, day: localDate.format(event.at) }));
  return {
    period: (period) => periodLine(events, period),
    method: (period, method) => methodTotals(events, period, method),
    /** Of the events before an instant only. */
    periodBefore: (period, until) =>
      periodLine(
        events.filter(({ at }) => at < until),
        period,
      ),
    grinding: (period) => grindingTotals(events, period),
    takenBy: (period, memberId) => takenBy(events, period, memberId),
    ledger: (customerId) => ledgerLines(events, accountOf(pointersIn(backup.tables), customerId)),
  };
}
