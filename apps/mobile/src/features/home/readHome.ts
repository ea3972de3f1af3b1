import { listOrders, readCustomerTotals, readStock, readTakings, type Books, type Day } from '@mill/core';

const BAGS_SHOWN = 4;

export async function readHome(books: Books, day: Day) {
  return {
    takings: await readTakings(books, { unit: 'day', day }),
    stock: await readStock(books),
    oldestBags: (await listOrders(books, { status: 'open', isOldestFirst: true, pageRows: BAGS_SHOWN })).items,
    hasCustomers: !!(await readCustomerTotals(books)).hasAny,
  };
}

export type Home = Awaited<ReturnType<typeof readHome>>;
