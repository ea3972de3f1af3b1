import * as core from '../src';
import { FIELD_LISTS } from '../src/rows/tableLists';

const ENTRY_TABLES = ['orders', 'deliveries', 'payments', 'adjustments', 'expenses'];

const survivorOn = async (phone) => {
  const survivors = new Map();
  for (const { id } of await phone.rows('customers')) survivors.set(id, (await core.readCustomer(phone.books, id)).id);
  return (id) => survivors.get(id) ?? id;
};

/** Each rule of true books that these break, with the row that the Owner's list must then name. */
export async function brokenRules(phone) {
  const broken = [];
  const survivorOf = await survivorOn(phone);
  const live = async (table) => (await phone.rows(table)).filter((row) => !row.deleted);
  const [orders, deliveries, payments, adjustments] = await Promise.all(ENTRY_TABLES.map(live));

  for (const { id } of await phone.rows('customers')) {
    let forgivenPaise = 0;
    const restsOnWriteOff = ({ kind, changePaise, balancePaise }) => {
      if (kind === 'writeOff' || kind === 'writeBack') forgivenPaise -= changePaise;
      return forgivenPaise < 0 || (forgivenPaise > 0 && balancePaise < 0);
    };
    if ((await core.readStatement(phone.books, id)).lines.some(restsOnWriteOff)) broken.push(['writeOff', id]);
    const openings = adjustments.filter(({ customerId, kind }) => customerId === id && kind === 'opening');
    if (openings.length > 1 || openings.some(({ madeAt }) => madeAt > 0)) broken.push(['opening', id]);
  }
  for (const order of orders) {
    const own = deliveries.filter(({ orderId }) => orderId === order.id);
    const groundDay = core.dayOf(order.groundAt ?? order.receivedAt);
    const isEarly = ({ deliveredAt }) => core.dayOf(deliveredAt) < groundDay;
    if (groundDay < core.dayOf(order.receivedAt) || own.some(isEarly)) broken.push(['stepsOutOfOrder', order.id]);
    if (order.status === 'cancelled') continue;
    if (order.flourProducedGrams > order.wheatGrams) broken.push(['weights', order.id]);
    if (own.reduce((sum, each) => sum + each.flourGrams, 0) > order.flourProducedGrams)
      broken.push(['weights', order.id]);
  }
  for (const { id, orderId, customerId } of payments) {
    if (orders.some((order) => order.id === orderId && survivorOf(order.customerId) !== survivorOf(customerId)))
      broken.push(['strayPayment', id]);
  }
  for (const table of ENTRY_TABLES) {
    for (const row of await phone.rows(table)) {
      for (const { name, traced } of FIELD_LISTS[table].filter(({ traced }) => traced)) {
        const last = row.history?.findLast(({ field }) => field === name);
        // An adjustment's kind, amount and method are stamped together, whichever of them changed.
        const isChanged = traced === 'always' && table !== 'adjustments' && !!row.stamps?.[name];
        if (last ? last.value !== row[name] : isChanged) broken.push([`history of ${name}`, row.id]);
      }
    }
  }
  return broken;
}

/** The broken rules that the Owner is not told of. */
export async function unlistedFaults(owner) {
  const doubts = (await owner.rows('doubts')).filter(({ settled }) => !settled);
  const inConflict = (await owner.rows('orders')).filter((order) => core.conflictsOf(order).length);
  const survivorOf = await survivorOn(owner);
  const isListed = ([rule, id]) =>
    rule === 'weights'
      ? inConflict.some((order) => order.id === id)
      : doubts.some(({ kind, subjectId }) => kind === rule && survivorOf(subjectId) === survivorOf(id));
  return (await brokenRules(owner)).filter((fault) => !isListed(fault));
}
