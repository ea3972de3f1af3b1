export const counter = `
  ALTER TABLE mills ADD COLUMN roundOffLimitPaise INTEGER NOT NULL DEFAULT 500;
  ALTER TABLE mills ADD COLUMN upiId TEXT;
  ALTER TABLE orders ADD COLUMN assumedFlourGrams INTEGER;
  ALTER TABLE payments ADD COLUMN roundOffPaise INTEGER NOT NULL DEFAULT 0;

  -- An entry's customerId column holds the customer whose account it counts in. After a merge that differs from the
  -- customer that its row names, who is then in enteredFor.
  ALTER TABLE customers ADD COLUMN mergedInto TEXT;
  CREATE TABLE merges (customerId TEXT PRIMARY KEY, survivorId TEXT NOT NULL) STRICT, WITHOUT ROWID;
  ALTER TABLE orders ADD COLUMN enteredFor TEXT;
  ALTER TABLE payments ADD COLUMN enteredFor TEXT;
  ALTER TABLE adjustments ADD COLUMN enteredFor TEXT
`;
