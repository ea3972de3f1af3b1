const EVENT_TIMES = {
  orders: 'receivedAt',
  deliveries: 'deliveredAt',
  payments: 'paidAt',
  adjustments: 'madeAt',
  expenses: 'spentAt',
};

/** `isCash` and `paise` name a row's columns after `@`. */
function keepCashDays(table: string, at: string, isCash: string, paise: string) {
  const counts = (row: string) => `@deleted = 0 AND ${isCash}`.replace(/@/g, `${row}.`);
  const post = (row: string, sign: '+' | '-') => `
    INSERT INTO cash_days SELECT ${row}.${at} / 86400000, ${sign}(${paise.replace(/@/g, `${row}.`)}) WHERE ${counts(row)}
      ON CONFLICT DO UPDATE SET changePaise = changePaise + excluded.changePaise;`;
  return `
    CREATE TRIGGER ${table}_cash_posted AFTER INSERT ON ${table} WHEN ${counts('new')} BEGIN ${post('new', '+')} END;
    CREATE TRIGGER ${table}_cash_reposted AFTER UPDATE ON ${table}
      BEGIN ${post('old', '-')} ${post('new', '+')} END;`;
}

function findChanges([table, at]: [string, string]) {
  const noteDates = `WHEN new.history IS NOT NULL BEGIN
    INSERT INTO former_dates SELECT value ->> 'value', new.id FROM json_each(new.history) WHERE value ->> 'field' = '${at}'
      ON CONFLICT DO NOTHING; END;`;
  return `
    CREATE INDEX ${table}_touched ON ${table} (${at}) WHERE deleted = 1 OR dayOnly = 1 OR history IS NOT NULL;
    CREATE TRIGGER ${table}_dated AFTER INSERT ON ${table} ${noteDates}
    CREATE TRIGGER ${table}_redated AFTER UPDATE OF history ON ${table} ${noteDates}`;
}

export const drawer = `
  -- seen is long, and comes last so that reading the other columns never walks through it.
  CREATE TABLE drawerRecords (id TEXT NOT NULL UNIQUE, updatedAt INTEGER NOT NULL, stamps TEXT, history TEXT,
    createdBy TEXT NOT NULL, deleted INTEGER NOT NULL, dayOnly INTEGER NOT NULL, kind TEXT NOT NULL,
    amountPaise INTEGER NOT NULL, madeAt INTEGER NOT NULL, note TEXT NOT NULL, expectedPaise INTEGER,
    seen TEXT NOT NULL) STRICT;
  CREATE INDEX drawerRecords_by_time ON drawerRecords (madeAt, deleted, kind, amountPaise);

  -- What each UTC day added to the drawer, so that cash is carried across years without reading their entries.
  CREATE TABLE cash_days (utcDay INTEGER PRIMARY KEY, changePaise INTEGER NOT NULL) STRICT;
  ${keepCashDays('payments', 'paidAt', "@method = 'cash'", '@amountPaise')}
  ${keepCashDays('adjustments', 'madeAt', "@kind = 'refund' AND @method = 'cash'", '-@amountPaise')}
  ${keepCashDays('expenses', 'spentAt', "@method = 'cash'", '-@amountPaise')}
  ${keepCashDays('drawerRecords', 'madeAt', "@kind IN ('putIn', 'takenHome')", "iif(@kind = 'putIn', 1, -1) * @amountPaise")}

  -- Each date that a re-dated entry has had, so that the period which it left can find it.
  CREATE TABLE former_dates (at INTEGER NOT NULL, entryId TEXT NOT NULL, PRIMARY KEY (at, entryId)) STRICT, WITHOUT ROWID;
  ${Object.entries(EVENT_TIMES).map(findChanges).join('')}
  CREATE INDEX payments_only_rounded ON payments (paidAt, createdBy, roundOffPaise)
    WHERE roundOffPaise != 0 AND deleted = 0 AND dayOnly = 0 AND history IS NULL
`;
