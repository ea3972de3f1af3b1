import { refuse } from '../../problem';
import type { Adjustment, Customer } from '../../rows/types';
import { isWalkIn, WALK_IN_ID, WALK_IN_VALUES } from '../../rules/walkIn';
import type { Books } from '../books';
import { only, type Sql } from '../database';
import { survivorOf } from '../merges';
import { findSurvivor, selectRows } from '../readRows';
import { LINE, orderCountOf, type CustomerLine } from './customerLine';

export async function balancePaiseOf(sql: Sql, customerId: string): Promise<number> {
  const [account] = await sql.all<{ balancePaise: number }>(
    `SELECT balancePaise FROM accounts WHERE customerId = ${survivorOf('?1')}`,
    [customerId],
  );
  return account?.balancePaise ?? 0;
}

export async function countOrdersOf(sql: Sql, customerId: string): Promise<number> {
  return (await only<{ count: number }>(sql, `SELECT ${orderCountOf('?1')} AS count`, [customerId])).count;
}

export function selectOpenings(sql: Sql, customerId: string): Promise<Adjustment[]> {
  const clauses = `WHERE customerId = ${survivorOf('?1')} AND deleted = 0 AND kind = 'opening' ORDER BY madeAt, id`;
  return selectRows(sql, 'adjustments', clauses, [customerId]);
}

/** The customer's balance from the paper book, if one was entered. */
export const readOpening = (books: Books, customerId: string) =>
  books.database.read(async (sql) => (await selectOpenings(sql, customerId))[0]);

/** Go by `standing`: new work outranks the `archived` and `deleted` marks. */
export type CustomerAccount = Customer & CustomerLine;

const WALK_IN = { ...WALK_IN_VALUES, id: WALK_IN_ID, updatedAt: 0, stamps: null, standing: 'active' } as const;

/** For a merged customer, the one that they were merged into. Walk-in is there before its first job adds its row. */
export function readCustomer(books: Books, namedId: string): Promise<CustomerAccount> {
  return books.database.read(async (sql) => {
    if (isWalkIn(namedId)) return { ...WALK_IN, balancePaise: await balancePaiseOf(sql, namedId) };
    const customer = (await findSurvivor(sql, namedId)) ?? refuse('not_found');
    const line = await only<CustomerLine>(sql, `SELECT ${LINE} FROM customers c WHERE id = ?`, [customer.id]);
    return { ...customer, ...line };
  });
}

/** The customers whose entries count as this one's. */
export const listMergedInto = (books: Books, id: string) =>
  books.database.read((sql) =>
    selectRows(
      sql,
      'customers',
      'WHERE id IN (SELECT customerId FROM merges WHERE survivorId = ?) ORDER BY createdAt',
      [id],
    ),
  );
