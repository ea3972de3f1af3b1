export const summaries = `
  DROP INDEX orders_by_grinding;
  CREATE INDEX orders_by_grinding ON orders (groundAt, flourProducedGrams, wheatGrams, expectedYieldBps, assumedFlourGrams)
    WHERE deleted = 0 AND cancelled = 0;
  DROP INDEX payments_by_time;
  CREATE INDEX payments_by_time ON payments (paidAt, amountPaise, roundOffPaise, method, createdBy) WHERE deleted = 0
`;
