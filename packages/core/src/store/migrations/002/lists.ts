export const lists = `
  -- With the customer in it, a search for a name and a word of the note reads the index alone.
  DROP INDEX orders_by_note;
  CREATE INDEX orders_by_note ON orders (receivedAt, searchKey, customerId) WHERE deleted = 0 AND searchKey != ''
`;
