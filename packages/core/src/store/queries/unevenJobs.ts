import type { Order } from '../../rows/types';
import { WALK_IN_ID } from '../../rules/walkIn';
import type { Books } from '../books';
import { PAGE_ROWS } from './conditions';

/** `unpaidPaise` is below 0 if too much was paid. */
type UnevenJob = Pick<Order, 'id' | 'receivedAt' | 'wheatGrams'> & { unpaidPaise: number };

/** A refund has its job's id. */
const JOB_MONEY = [
  ['orders', 'id'],
  ['payments', 'orderId'],
  ['adjustments', 'id'],
]
  .map(([table, jobId]) => `SELECT ${jobId} AS id, changePaise FROM ${table} WHERE customerId = ?1 AND deleted = 0`)
  .join(' UNION ALL ');

/**
 * The latest walk-in jobs that a later change, or two offline phones, left owing or overpaid. Nobody will come to settle
 * them. A bag that is still waiting is paid for when it is collected, so it is not one.
 */
export const listUnevenWalkInJobs = (books: Books) =>
  books.database.read((sql) =>
    sql.all<UnevenJob>(
      `SELECT id, receivedAt, wheatGrams, unpaidPaise
       FROM (SELECT id, sum(changePaise) AS unpaidPaise FROM (${JOB_MONEY}) GROUP BY id HAVING unpaidPaise != 0)
       CROSS JOIN orders USING (id)
       WHERE unpaidPaise < 0 OR flourDeliveredGrams > 0 OR deleted OR status NOT IN ('received', 'ground')
       ORDER BY receivedAt DESC, id LIMIT ${PAGE_ROWS}`,
      [WALK_IN_ID],
    ),
  );
