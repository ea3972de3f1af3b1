// Plays a backup's JSON forward the slow and obvious way: debts join a queue, and money pays off its front. It imports
// nothing, and core works the other way, back from each balance, so the two cannot share a mistake.

const WALK_IN = '00000000-0000-4000-8000-000000000001';
const AGES = { upTo30Days: 30, upTo60Days: 60, upTo90Days: 90, older: Infinity };

/** "2.5" with 3 places is 2500. */
export function scaled(decimal, places) {
  const [whole, fraction = ''] = (decimal || '0').split('.');
  return Number(whole + fraction.padEnd(places, '0'));
}

export const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

function chargeOf({ wheatKg, ratePerKg, extraCharge }) {
  const millionths = BigInt(scaled(wheatKg, 3)) * BigInt(scaled(ratePerKg, 3));
  return Number((millionths + 5000n) / 10_000n) + scaled(extraCharge, 2);
}

/** What stands, oldest first. `columns` is what it adds to the accountant's file, and `change` to a balance. */
function entriesOf({ customers, orders, deliveries, payments, adjustments, expenses }) {
  const live = (rows) => rows.filter((row) => !row.deleted);
  const mergedInto = new Map(customers.map((customer) => [customer.id, customer.mergedInto]));
  const survivor = (id) => (mergedInto.get(id) ? survivor(mergedInto.get(id)) : id);
  const entries = [];
  const add = (time, row, change, columns) =>
    entries.push({ ...row, at: Date.parse(time), customerId: survivor(row.customerId), change, columns });

  for (const row of live(orders)) {
    const charge = chargeOf(row);
    const columns = { 'Wheat kg': scaled(row.wheatKg, 3), Extra: scaled(row.extraCharge, 2), Charge: charge };
    if (row.status === 'cancelled') add(row.receivedAt, row, 0, {});
    else add(row.receivedAt, row, charge, columns);
  }
  const liveOrderIds = new Set(live(orders).map(({ id }) => id));
  for (const row of live(deliveries).filter(({ orderId }) => liveOrderIds.has(orderId)))
    add(row.deliveredAt, row, 0, { 'Flour out kg': scaled(row.kg, 3) });
  for (const row of live(payments)) {
    const [amount, roundOff] = [scaled(row.amount, 2), scaled(row.roundOff, 2)];
    add(row.paidAt, { ...row, isPayment: true }, -amount - roundOff, { Payment: amount, 'Rounded off': roundOff });
  }
  for (const row of live(adjustments)) {
    const amount = scaled(row.amount, 2);
    if (row.kind === 'opening') add(row.madeAt, row, amount, { 'Paper book': amount });
    if (row.kind === 'refund') add(row.madeAt, row, amount, { Payment: -amount });
    if (row.kind === 'writeOff') add(row.madeAt, row, -amount, { 'Written off': amount });
  }
  for (const row of live(expenses)) add(row.spentAt, row, 0, { Expense: scaled(row.amount, 2) });
  return entries.sort((a, b) => a.at - b.at);
}

/** The debts that are left when money has paid off the oldest. */
function unpaidOf(entries) {
  let money = -sum(entries, ({ change }) => Math.min(0, change));
  return entries.flatMap((debt) => {
    const paid = Math.max(0, Math.min(debt.change, money));
    money -= paid;
    return debt.change > paid ? [{ ...debt, change: debt.change - paid }] : [];
  });
}

function groupsOf(entries, keyOf) {
  const groups = new Map();
  for (const entry of entries) groups.set(keyOf(entry), [...(groups.get(keyOf(entry)) ?? []), entry]);
  return [...groups.values()];
}

function accountOf(entries) {
  const id = entries[0].customerId;
  // Each stranger's job is an account of its own. Its refund has the job's id.
  const purses = groupsOf(entries, (entry) => id === WALK_IN && (entry.orderId ?? entry.id));
  const balanceOf = (purse) => sum(purse, ({ change }) => change);
  const debts = purses.flatMap(unpaidOf).sort((a, b) => a.at - b.at);
  // Money that is left over in one, as when a paid job is deleted, still lowers what is owed in all.
  const leftOver = { change: sum(purses, (purse) => Math.min(0, balanceOf(purse))) };
  return {
    id,
    balance: balanceOf(entries),
    debts: unpaidOf([...debts, leftOver]),
    lastPaidAt: entries.findLast(({ isPayment }) => isPayment)?.at ?? null,
  };
}

function debtorOf({ id, balance, debts, lastPaidAt }, today) {
  const ageOf = ({ day }) =>
    Object.keys(AGES).find((age) => (Date.parse(today) - Date.parse(day)) / 864e5 <= AGES[age]);
  const owedOfAge = (age) => sum(debts, (debt) => (ageOf(debt) === age ? debt.change : 0));
  const byAge = Object.fromEntries(Object.keys(AGES).map((age) => [age, owedOfAge(age)]));
  return { id, balance, byAge, owingSince: debts[0].at, lastPaidAt };
}

/** Money is in paise and weight in grams. Days are YYYY-MM-DD in `timeZone`, and the last is included. */
export function recountDebts(backup, timeZone = 'Asia/Kolkata') {
  // Swedish dates read YYYY-MM-DD.
  const localDate = new Intl.DateTimeFormat('sv', { timeZone });
  const entries = entriesOf(backup.tables).map((entry) => ({ ...entry, day: localDate.format(entry.at) }));
  const between = (first, last) => entries.filter(({ day }) => first <= day && day <= last);
  const accountsOn = (day) =>
    groupsOf(
      between('', day).filter(({ change }) => change),
      ({ customerId }) => customerId,
    ).map(accountOf);
  const debtors = (day) =>
    accountsOn(day)
      .filter(({ balance }) => balance > 0)
      .map((account) => debtorOf(account, day));
  return {
    debtors,
    ageing(day) {
      const owing = debtors(day);
      return Object.fromEntries(Object.keys(AGES).map((age) => [age, sum(owing, ({ byAge }) => byAge[age])]));
    },
    balances: (day) =>
      Object.fromEntries(accountsOn(day).flatMap(({ id, balance }) => (balance ? [[id, balance]] : []))),
    rows: (first, last) => between(first, last).length,
    column: (name, first, last) => sum(between(first, last), ({ columns }) => columns[name] ?? 0),
  };
}
