// With the amount in the index, a customer's debts are added up without reading the orders themselves.
export const ageing = `
  DROP INDEX orders_by_customer;
  CREATE INDEX orders_by_customer ON orders (customerId, receivedAt, cancelled, changePaise) WHERE deleted = 0
`;
