// The rows are written in backup version 1 with none of core's code, so they stay a witness of that format.

const MINUTE_MS = 60_000;
export const QUARTER_MS = 15 * MINUTE_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TABLES = 'mills members invites customers orders deliveries payments adjustments expenses'.split(' ');
const NAMES = ['Ramu Patel', 'Sita Devi', 'Mohan Yadav', 'Imran Khan', 'Harpreet Singh', 'सुनीता शर्मा', 'José D’Souza'];
const VILLAGES = ['Kheda', 'Pali', 'Rampur', 'बड़ागाँव', null];
const METHODS = ['cash', 'cash', 'cash', 'upi', 'upi', 'other'];

export const iso = (at) => new Date(at).toISOString();
const rupees = (paise) => (paise / 100).toFixed(2);
const thousandths = (count) => (count / 1000).toFixed(3);

/** Plays a mill's work in the order of time. Money is in paise and weight in grams until it is written in a row. */
export class SimulatedMill {
  readonly tables = Object.fromEntries(TABLES.map((table) => [table, []]));
  private readonly agenda = [];
  private readonly accounts = [];
  private rateMilliPerKg = 2500;
  private mill;
  private owner;
  private workers;

  constructor(
    private readonly random,
    private now,
  ) {}

  plan(at, work) {
    this.agenda.splice(this.agenda.findLastIndex((each) => each.at <= at) + 1, 0, { at, work });
  }

  /** Work that is planned for later stays undone, as a real mill has open orders at any moment. */
  runUntil(end) {
    while (this.agenda[0]?.at < end) {
      const { at, work } = this.agenda.shift();
      this.now = at;
      work();
    }
  }

  /** In whole quarters of an hour, so that work which starts at a midnight can also end at one. */
  private within(hours, work) {
    this.plan(this.now + QUARTER_MS * (1 + this.random.below(4 * hours)), work);
  }

  private add(table, fields) {
    const row = { id: this.random.id(), millId: this.mill?.id, ...fields, updatedAt: iso(this.now) };
    this.tables[table].push(row);
    return row;
  }

  private book(table, fields, by = this.random.pick(this.workers)) {
    return this.add(table, { ...fields, createdBy: by.id, deleted: false });
  }

  private edit(row, changes) {
    row.stamps ??= { base: row.updatedAt };
    row.updatedAt = iso(this.now);
    for (const field of Object.keys(changes)) row.stamps[field] = row.updatedAt;
    Object.assign(row, changes);
  }

  open(customerCount) {
    const { id, pick } = this.random;
    this.mill = this.add('mills', {
      name: 'Simulated mill',
      defaultRatePerKg: thousandths(this.rateMilliPerKg),
      expectedYieldPct: '97.00',
      currency: 'INR',
      timeZone: 'Asia/Kolkata',
      createdAt: iso(this.now),
    });
    this.workers = ['Hari', 'Geeta', 'Salim', 'Kamla'].map((displayName, place) =>
      this.add('members', { userId: id(), role: place ? 'staff' : 'owner', displayName, active: true }),
    );
    this.owner = this.workers[0];
    for (const { userId } of this.workers.slice(1)) {
      const code = id().slice(0, 8).toUpperCase();
      this.add('invites', { code, role: 'staff', expiresAt: iso(this.now + 7 * DAY_MS), usedBy: userId });
    }
    for (let place = 0; place < customerCount; place++) {
      const customer = this.add('customers', {
        name: pick(NAMES),
        phone: String(5_550_000_000 + place),
        village: pick(VILLAGES),
        notes: '',
        archived: false,
        createdAt: iso(this.now),
        deleted: false,
      });
      this.accounts.push({ customer, owedPaise: 0, isNew: true });
    }
  }

  /** A few regulars bring much of the work. */
  private anyAccount() {
    return this.accounts[Math.floor(this.accounts.length * (this.random.below(1e6) / 1e6) ** 2)];
  }

  private adjust(account, kind, paise, method = null) {
    const fields = { kind, amount: rupees(paise), method, madeAt: iso(this.now), note: '' };
    account.owedPaise += kind === 'writeOff' ? -paise : paise;
    return this.book('adjustments', { customerId: account.customer.id, ...fields }, this.owner);
  }

  private pay(account, paise, orderId = null) {
    if (paise <= 0) return;
    const fields = { amount: rupees(paise), method: this.random.pick(METHODS), paidAt: iso(this.now), note: '' };
    const payment = this.book('payments', { customerId: account.customer.id, orderId, ...fields });
    account.owedPaise -= paise;
    if (!this.random.chance(0.02)) return;
    this.within(1, () => {
      this.edit(payment, { deleted: true });
      account.owedPaise += paise;
    });
  }

  private refundAdvance(account) {
    if (account.owedPaise < 0) this.adjust(account, 'refund', -account.owedPaise, this.random.pick(METHODS));
  }

  takeWheat() {
    const { below, chance } = this.random;
    const account = this.anyAccount();
    if (account.isNew && chance(0.2)) this.adjust(account, 'opening', (chance(0.8) ? 1 : -1) * (1 + below(90_000)));
    account.isNew = false;

    const wheatGrams = 3000 + (chance(0.8) ? 100 * below(570) : below(57_000));
    const rateMilliPerKg = chance(0.03) ? below(3000) : this.rateMilliPerKg;
    const extraPaise = chance(0.1) ? below(3000) : 0;
    const chargePaise = Math.round((wheatGrams * rateMilliPerKg) / 10_000) + extraPaise;
    const intake = {
      customerId: account.customer.id,
      receivedAt: iso(this.now),
      wheatKg: thousandths(wheatGrams),
      ratePerKg: thousandths(rateMilliPerKg),
      extraCharge: rupees(extraPaise),
      flourProducedKg: null,
      groundAt: null,
      cancelledAt: null,
      note: chance(0.05) ? 'Fine, "for rotis"' : '',
      charge: rupees(chargePaise),
      flourDeliveredKg: '0.000',
      status: 'received',
    };
    const order = this.book('orders', intake, rateMilliPerKg === this.rateMilliPerKg ? undefined : this.owner);
    const job = { account, order, wheatGrams, chargePaise, deliveredGrams: 0 };
    account.owedPaise += chargePaise;
    if (chance(0.1)) this.pay(account, chargePaise, order.id);
    this.within(chance(0.9) ? 2 : 30, () => (chance(0.03) ? this.cancel(job) : this.grind(job)));
  }

  private cancel({ account, order, chargePaise }) {
    this.edit(order, { cancelledAt: iso(this.now) });
    order.status = 'cancelled';
    account.owedPaise -= chargePaise;
    if (this.random.chance(0.7)) this.refundAdvance(account);
  }

  private grind(job) {
    const { below, chance } = this.random;
    job.flourGrams = Math.floor((job.wheatGrams * (chance(0.02) ? 850 : 950 + below(40))) / 1000);
    this.edit(job.order, { flourProducedKg: thousandths(job.flourGrams), groundAt: iso(this.now) });
    job.order.status = 'ground';
    this.within(chance(0.8) ? 2 : 72, () => this.deliver(job));
  }

  private deliver(job) {
    const { below, chance } = this.random;
    const { account, order } = job;
    const heldGrams = job.flourGrams - job.deliveredGrams;
    const grams = chance(0.1) ? 1 + below(heldGrams) : heldGrams;
    const completes = grams < heldGrams && chance(0.2);
    const fields = { orderId: order.id, kg: thousandths(grams), deliveredAt: iso(this.now), completes };
    const delivery = this.book('deliveries', fields);
    if (chance(0.01)) {
      return this.within(1, () => {
        this.edit(delivery, { deleted: true });
        this.deliver(job);
      });
    }
    job.deliveredGrams += grams;
    order.flourDeliveredKg = thousandths(job.deliveredGrams);
    if (chance(0.8)) this.payAtCounter(account, order.id);
    if (grams < heldGrams && !completes) return this.within(72, () => this.deliver(job));
    order.status = 'delivered';
    if (chance(0.01)) this.within(4, () => this.deleteOrder(job));
  }

  /** Most pay all that is due. Some pay a part, and some a round sum that leaves an advance. */
  private payAtCounter(account, orderId) {
    const { owedPaise } = account;
    const paise = this.random.chance(0.85)
      ? owedPaise
      : this.random.pick([Math.floor(owedPaise / 2), Math.ceil(owedPaise / 10_000) * 10_000]);
    this.pay(account, paise, orderId);
  }

  private deleteOrder({ account, order, chargePaise }) {
    this.edit(order, { deleted: true });
    account.owedPaise -= chargePaise;
  }

  doOwnersChores() {
    const { below, chance, pick } = this.random;
    const fields = {
      category: pick(['electricity', 'wages', 'repair', 'other']),
      amount: rupees(10_000 + below(300_000)),
      method: pick(METHODS),
      spentAt: iso(this.now),
      note: '',
    };
    const expense = this.book('expenses', fields, this.owner);
    if (chance(0.15)) this.within(1, () => this.edit(expense, pick([{ deleted: true }, { amount: '75.50' }])));

    const account = this.anyAccount();
    if (account.owedPaise > 0) this.writeOff(account);
    else this.refundAdvance(account);
    this.pay(this.anyAccount(), below(3) * 5000);
  }

  private writeOff(account) {
    const paise = 1 + this.random.below(account.owedPaise);
    const writeOff = this.adjust(account, 'writeOff', paise);
    if (!this.random.chance(0.2)) return;
    this.within(1, () => {
      this.edit(writeOff, { deleted: true });
      account.owedPaise += paise;
    });
  }

  raiseRate() {
    this.rateMilliPerKg += 125;
    this.edit(this.mill, { defaultRatePerKg: thousandths(this.rateMilliPerKg) });
  }

  removeMember() {
    this.edit(this.workers.pop(), { active: false });
  }

  /** A deleted customer keeps any debt. Only one who owes nothing can be archived. */
  dropCustomer() {
    const [{ customer, owedPaise }] = this.accounts.splice(1 + this.random.below(this.accounts.length - 1), 1);
    this.edit(customer, owedPaise ? { deleted: true } : { archived: true });
  }
}
