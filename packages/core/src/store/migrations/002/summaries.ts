export const summaries = `
  DROP INDEX orders_by_grinding;
  CREATE INDEX orders_by_grinding ON orders (groundAt, flourProducedGrams, wheatGrams, expectedYieldBps, assumedFlourGrams,
    changePaise) WHERE deleted = 0 AND cancelled = 0;
  CREATE INDEX orders_unweighed ON orders (groundAt, flourProducedGrams, wheatGrams, changePaise)
    WHERE deleted = 0 AND cancelled = 0 AND assumedFlourGrams = flourProducedGrams;
  DROP INDEX payments_by_time;
  CREATE INDEX payments_by_time ON payments (paidAt, amountPaise, roundOffPaise, method) WHERE deleted = 0;
  CREATE INDEX payments_by_taker ON payments (createdBy, method, paidAt, amountPaise) WHERE deleted = 0
`;
