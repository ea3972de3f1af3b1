const STAMPED = 'id TEXT NOT NULL UNIQUE, updatedAt INTEGER NOT NULL, stamps TEXT';
const BOOKED = `${STAMPED}, createdBy TEXT NOT NULL, deleted INTEGER NOT NULL`;

/** Adds a row's change, or takes it back, in its customer's balance and in that balance's UTC month. */
const post = (row: 'new' | 'old', sign: '+' | '-', at: string) => `
  INSERT INTO accounts (customerId, balancePaise, lastEntryAt)
    VALUES (${row}.customerId, ${sign}${row}.changePaise, ${row}.${at})
    ON CONFLICT (customerId) DO UPDATE SET
      balancePaise = balancePaise + excluded.balancePaise, lastEntryAt = max(lastEntryAt, excluded.lastEntryAt);
  INSERT INTO account_months
    VALUES ((SELECT account FROM accounts WHERE customerId = ${row}.customerId),
      unixepoch(${row}.${at} / 1000, 'unixepoch', 'start of month') * 1000, ${sign}${row}.changePaise)
    ON CONFLICT DO UPDATE SET changePaise = changePaise + excluded.changePaise;`;

const runningTotals = (table: string, at: string) => `
  CREATE TRIGGER ${table}_posted AFTER INSERT ON ${table} BEGIN ${post('new', '+', at)} END;
  CREATE TRIGGER ${table}_reposted AFTER UPDATE OF customerId, ${at}, changePaise ON ${table}
    WHEN (old.customerId, old.${at}, old.changePaise) != (new.customerId, new.${at}, new.changePaise)
    BEGIN ${post('old', '-', at)} ${post('new', '+', at)} END;`;

const FOLLOW_ORDER =
  'UPDATE deliveries SET customerId = iif(new.deleted, NULL, new.customerId) WHERE orderId = new.id;';

export const books = `
  CREATE TABLE mills (${STAMPED}, name TEXT NOT NULL, defaultRateMilliPerKg INTEGER NOT NULL,
    expectedYieldBps INTEGER NOT NULL, currency TEXT NOT NULL, timeZone TEXT NOT NULL, createdAt INTEGER NOT NULL) STRICT;

  CREATE TABLE members (${STAMPED}, userId TEXT NOT NULL, role TEXT NOT NULL, displayName TEXT NOT NULL,
    active INTEGER NOT NULL) STRICT;

  CREATE TABLE invites (${STAMPED}, code TEXT NOT NULL, role TEXT NOT NULL, expiresAt INTEGER NOT NULL, usedBy TEXT) STRICT;

  CREATE TABLE customers (${STAMPED}, name TEXT NOT NULL, phone TEXT, village TEXT, notes TEXT NOT NULL,
    archived INTEGER NOT NULL, createdAt INTEGER NOT NULL, deleted INTEGER NOT NULL, searchKey TEXT NOT NULL) STRICT;
  CREATE INDEX customers_by_name ON customers (searchKey, id, deleted, archived);

  CREATE TABLE orders (${BOOKED}, customerId TEXT NOT NULL, receivedAt INTEGER NOT NULL, wheatGrams INTEGER NOT NULL,
    rateMilliPerKg INTEGER NOT NULL, extraPaise INTEGER NOT NULL, flourProducedGrams INTEGER, groundAt INTEGER,
    cancelledAt INTEGER, rateFlagged INTEGER NOT NULL, note TEXT NOT NULL,
    chargePaise INTEGER NOT NULL, flourDeliveredGrams INTEGER NOT NULL, status TEXT NOT NULL, finishedAt INTEGER,
    cancelled INTEGER NOT NULL, changePaise INTEGER NOT NULL, searchKey TEXT NOT NULL) STRICT;
  CREATE INDEX orders_by_time ON orders (receivedAt, cancelled, wheatGrams, changePaise) WHERE deleted = 0;
  CREATE INDEX orders_by_grinding ON orders (groundAt, flourProducedGrams, wheatGrams) WHERE deleted = 0;
  CREATE INDEX orders_by_customer ON orders (customerId, receivedAt, cancelled) WHERE deleted = 0;
  CREATE INDEX orders_by_status ON orders (status, receivedAt) WHERE deleted = 0 AND status != 'delivered';
  CREATE INDEX orders_by_note ON orders (receivedAt, searchKey) WHERE deleted = 0 AND searchKey != '';
  CREATE INDEX orders_flagged ON orders (receivedAt) WHERE deleted = 0 AND rateFlagged = 1;

  -- customerId is the order's. It is NULL while that order is deleted or has not arrived, and the hand-over then counts nowhere.
  CREATE TABLE deliveries (${BOOKED}, orderId TEXT NOT NULL, flourGrams INTEGER NOT NULL, deliveredAt INTEGER NOT NULL,
    completes INTEGER NOT NULL, customerId TEXT) STRICT;
  CREATE INDEX deliveries_by_order ON deliveries (orderId);
  CREATE INDEX deliveries_by_time ON deliveries (deliveredAt, iif(customerId IS NULL, 0, flourGrams)) WHERE deleted = 0;
  CREATE INDEX deliveries_by_customer ON deliveries (customerId, deliveredAt) WHERE deleted = 0;
  CREATE TRIGGER order_arrived AFTER INSERT ON orders BEGIN ${FOLLOW_ORDER} END;
  CREATE TRIGGER order_moved AFTER UPDATE OF customerId, deleted ON orders
    WHEN (old.customerId, old.deleted) != (new.customerId, new.deleted) BEGIN ${FOLLOW_ORDER} END;

  CREATE TABLE payments (${BOOKED}, customerId TEXT NOT NULL, orderId TEXT, amountPaise INTEGER NOT NULL,
    method TEXT NOT NULL, paidAt INTEGER NOT NULL, note TEXT NOT NULL, changePaise INTEGER NOT NULL) STRICT;
  CREATE INDEX payments_by_time ON payments (paidAt, amountPaise, method, createdBy) WHERE deleted = 0;
  CREATE INDEX payments_by_customer ON payments (customerId, paidAt) WHERE deleted = 0;
  CREATE INDEX payments_by_order ON payments (orderId) WHERE deleted = 0;

  CREATE TABLE adjustments (${BOOKED}, customerId TEXT NOT NULL, kind TEXT NOT NULL, amountPaise INTEGER NOT NULL,
    method TEXT, madeAt INTEGER NOT NULL, note TEXT NOT NULL, changePaise INTEGER NOT NULL) STRICT;
  CREATE INDEX adjustments_by_time ON adjustments (madeAt) WHERE deleted = 0;
  CREATE INDEX adjustments_by_customer ON adjustments (customerId, madeAt) WHERE deleted = 0;

  CREATE TABLE expenses (${BOOKED}, category TEXT NOT NULL, amountPaise INTEGER NOT NULL, method TEXT NOT NULL,
    spentAt INTEGER NOT NULL, note TEXT NOT NULL) STRICT;
  CREATE INDEX expenses_by_time ON expenses (spentAt) WHERE deleted = 0;

  -- The only running totals. Months are UTC, so a change of time zone leaves them right.
  CREATE TABLE accounts (account INTEGER PRIMARY KEY, customerId TEXT NOT NULL UNIQUE, balancePaise INTEGER NOT NULL,
    lastEntryAt INTEGER NOT NULL) STRICT;
  CREATE INDEX accounts_by_recency ON accounts (lastEntryAt);
  CREATE TRIGGER customer_arrived AFTER INSERT ON customers BEGIN
    INSERT INTO accounts (customerId, balancePaise, lastEntryAt) VALUES (new.id, 0, new.createdAt) ON CONFLICT DO NOTHING;
  END;
  CREATE TABLE account_months (account INTEGER NOT NULL, monthStart INTEGER NOT NULL, changePaise INTEGER NOT NULL,
    PRIMARY KEY (account, monthStart)) STRICT, WITHOUT ROWID;
  ${runningTotals('orders', 'receivedAt')}
  ${runningTotals('payments', 'paidAt')}
  ${runningTotals('adjustments', 'madeAt')}

  -- AUTOINCREMENT, so that a late acknowledgement can never name a newer entry. With no payload, the stored row is sent.
  CREATE TABLE outbox (id INTEGER PRIMARY KEY AUTOINCREMENT, action INTEGER NOT NULL, tableName TEXT NOT NULL,
    rowId TEXT NOT NULL, payload TEXT, resent INTEGER NOT NULL, attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT) STRICT;
  CREATE INDEX outbox_by_action ON outbox (action);

  CREATE TABLE refusals (id INTEGER PRIMARY KEY, tableName TEXT NOT NULL, rowId TEXT NOT NULL, stamp INTEGER NOT NULL,
    payload TEXT NOT NULL, code TEXT NOT NULL, UNIQUE (tableName, rowId, stamp)) STRICT;

  CREATE TABLE device_state (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
`;
