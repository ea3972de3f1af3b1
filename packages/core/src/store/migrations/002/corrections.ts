const ENTRY_TABLES = ['orders', 'deliveries', 'payments', 'adjustments', 'expenses'];

const addTo = (tables: string[], column: string) =>
  tables.map((table) => `ALTER TABLE ${table} ADD COLUMN ${column};`).join('\n');

const deviceState = (name: string) => `(SELECT value ->> '$' FROM device_state WHERE name = '${name}')`;

export const corrections = `
  ${addTo(['mills', 'members', 'invites', 'customers', ...ENTRY_TABLES], 'history TEXT')}
  ${addTo(ENTRY_TABLES, 'dayOnly INTEGER NOT NULL DEFAULT 0')}
  ALTER TABLE customers ADD COLUMN ordersSeen INTEGER;

  ALTER TABLE orders ADD COLUMN groundDayOnly INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE orders ADD COLUMN expectedYieldBps INTEGER;
  ALTER TABLE orders ADD COLUMN cancelsGrinding INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE orders ADD COLUMN workSeen INTEGER;
  ALTER TABLE orders ADD COLUMN conflicts INTEGER NOT NULL DEFAULT 0;
  UPDATE orders SET conflicts = rateFlagged + (cancelledAt IS NOT NULL) + (ifnull(flourProducedGrams, 0) > wheatGrams)
      + (flourDeliveredGrams > ifnull(flourProducedGrams, 0))
    WHERE deleted = 0 AND cancelled = 0 AND (rateFlagged OR cancelledAt IS NOT NULL OR flourProducedGrams > wheatGrams
      OR flourDeliveredGrams > ifnull(flourProducedGrams, 0));
  DROP INDEX orders_flagged;
  CREATE INDEX orders_in_conflict ON orders (receivedAt, conflicts) WHERE conflicts > 0;

  CREATE INDEX orders_deleted ON orders (customerId, receivedAt) WHERE deleted = 1;
  CREATE INDEX deliveries_deleted ON deliveries (customerId, deliveredAt) WHERE deleted = 1;
  CREATE INDEX payments_deleted ON payments (customerId, paidAt) WHERE deleted = 1;
  CREATE INDEX adjustments_deleted ON adjustments (customerId, madeAt) WHERE deleted = 1;
  CREATE INDEX expenses_deleted ON expenses (spentAt) WHERE deleted = 1;

  CREATE TABLE doubts (id TEXT NOT NULL UNIQUE, updatedAt INTEGER NOT NULL, stamps TEXT, history TEXT, kind TEXT NOT NULL,
    subjectTable TEXT NOT NULL, subjectId TEXT NOT NULL, at INTEGER NOT NULL, wanted TEXT NOT NULL,
    createdBy TEXT NOT NULL, settled INTEGER NOT NULL) STRICT;
  CREATE INDEX doubts_by_subject ON doubts (subjectId);
  CREATE INDEX doubts_open ON doubts (at) WHERE settled = 0;

  -- What the phone's clock read, and the time that the entry was given. Both are cleared once that time is confirmed.
  ALTER TABLE outbox ADD COLUMN reading INTEGER;
  ALTER TABLE outbox ADD COLUMN guessedAt INTEGER;
  CREATE INDEX outbox_undated ON outbox (id) WHERE reading IS NOT NULL;

  INSERT INTO device_state VALUES ('clock', json_object('offsetMs', ifnull(${deviceState('clockOffsetMs')}, 0),
    'agreedAt', ${deviceState('lastSyncedAt')}, 'lastActionAt', 0, 'lastReading', NULL, 'fallsMs', json_array(),
    'isPutRight', json('false'),
    'disputedOffsetMs', NULL, 'rejectedOffsetMs', NULL));
  DELETE FROM device_state WHERE name = 'clockOffsetMs'
`;
