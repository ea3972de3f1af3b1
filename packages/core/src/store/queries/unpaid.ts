// A payment that names a job pays that job. All other money settles the customer's oldest job first.
// A walk-in job stands alone, so only its own payments count.
import { WALK_IN_ID } from '../../rules/walkIn';
import type { Sql } from '../database';
import { stillOwed } from '../oldestFirst';

export interface JobPayment {
  unpaidPaise: number;
  /** `settled`: nothing is left to pay, but a write-off may be why. Null for a job that is not charged. */
  payment: 'paid' | 'settled' | 'partPaid' | 'unpaid' | null;
}

interface Job {
  id: string;
  chargedPaise: number;
  unpaidPaise: number;
  mayBeWrittenOff: number;
}

/** The charge of the order `o`, less the payments that name it, with their round-offs. */
const LEFT_AFTER_OWN_PAYMENTS = `max(0, o.changePaise + (
  SELECT ifnull(sum(p.changePaise), 0) FROM payments p INDEXED BY payments_by_order
  WHERE p.orderId = o.id AND p.deleted = 0 AND p.customerId = o.customerId))`;

/* Only customers who owe are walked, and only back to their oldest listed job, so old books cost nothing. */
const SELECT_JOBS = `
  WITH listed AS MATERIALIZED (
    SELECT id, customerId, receivedAt, changePaise, ${LEFT_AFTER_OWN_PAYMENTS} AS leftPaise FROM orders o
    WHERE id IN (SELECT value FROM json_each(?1))),
  debtors AS MATERIALIZED (
    SELECT customerId, balancePaise, min(receivedAt) AS since FROM listed CROSS JOIN accounts USING (customerId)
    WHERE leftPaise > 0 AND balancePaise > 0 AND customerId != ?2 GROUP BY customerId),
  debts AS MATERIALIZED (
    SELECT o.id, o.customerId, o.receivedAt, balancePaise, ${LEFT_AFTER_OWN_PAYMENTS} AS leftPaise
    FROM debtors d CROSS JOIN orders o INDEXED BY orders_by_customer
    WHERE o.customerId = d.customerId AND o.deleted = 0 AND o.receivedAt >= since),
  owed AS MATERIALIZED (
    SELECT id, ${stillOwed('leftPaise', 'balancePaise', '(sum(leftPaise) OVER newer - leftPaise)')} AS paise
    FROM debts WHERE leftPaise > 0 WINDOW newer AS (PARTITION BY customerId ORDER BY receivedAt DESC, id DESC))
  SELECT id, changePaise AS chargedPaise, iif(customerId = ?2, leftPaise, ifnull(owed.paise, 0)) AS unpaidPaise,
    leftPaise > 0 AND (SELECT sum(amountPaise) FROM adjustments a WHERE a.customerId = listed.customerId
      AND a.deleted = 0 AND kind = 'writeOff' AND madeAt >= receivedAt) > 0 AS mayBeWrittenOff
  FROM listed LEFT JOIN owed USING (id)`;

function paymentOf({ chargedPaise, unpaidPaise, mayBeWrittenOff }: Job): JobPayment['payment'] {
  if (!chargedPaise) return null;
  if (unpaidPaise) return unpaidPaise < chargedPaise ? 'partPaid' : 'unpaid';
  return mayBeWrittenOff ? 'settled' : 'paid';
}

/** What is left to pay of each order, by its id. */
export async function selectUnpaid(sql: Sql, orderIds: string[]): Promise<Map<string, JobPayment>> {
  if (!orderIds.length) return new Map();
  const jobs = await sql.all<Job>(SELECT_JOBS, [JSON.stringify(orderIds), WALK_IN_ID]);
  return new Map(jobs.map((job) => [job.id, { unpaidPaise: job.unpaidPaise, payment: paymentOf(job) }]));
}
