/** Gives version 1 books round-offs, flour that was not weighed, and merges: a chain, a ring and one to nobody. */
export function withLaterFields({ tables, ...cover }) {
  const every = (step, rows) => rows.filter((_, place) => place % step === 0);
  every(3, tables.payments).forEach((row, place) => (row.roundOff = ['0.25', '-0.40', '1.50'][place % 3]));
  for (const row of every(2, tables.orders)) row.assumedFlourKg = '20.000';
  for (const row of every(3, tables.orders)) row.assumedFlourKg = row.flourProducedKg;
  const ids = [...tables.customers.slice(0, 7).map(({ id }) => id), tables.mills[0].id];
  for (const [place, into] of Object.entries({ 0: 1, 1: 2, 3: 4, 4: 5, 5: 4, 6: 7 }))
    tables.customers[place].mergedInto = ids[into];
  return { ...cover, tables };
}
