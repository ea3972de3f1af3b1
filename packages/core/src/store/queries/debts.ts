// Money settles the oldest debt first, so what a customer still owes is their newest debts. A debt is any entry that
// raises a balance: a charge, a balance from the paper book, a refund, or a write-off that was taken back.
// Every argument and result here is SQL.
import { TABLES } from '../../rows/tables';
import { BEFORE_ALL_ENTRIES } from '../../rules/balance';
import { WALK_IN_ID } from '../../rules/walkIn';

/** One customer's account as it stood just before `until`. */
export interface AccountAt {
  customerId: string;
  balancePaise: string;
  until: string;
}

/**
 * Walk-in is many strangers, and one's money never settles another's job. So there a debt is less its job's own
 * payments. That holds for a cancelled job's refund too, which has the job's id.
 */
const debtPaise = (until: string) => `debt.changePaise + iif(debt.customerId = '${WALK_IN_ID}',
  (SELECT ifnull(sum(own.changePaise), 0) FROM payments own INDEXED BY payments_by_order
    WHERE own.orderId = debt.id AND own.deleted = 0 AND own.customerId = '${WALK_IN_ID}' AND own.paidAt < ${until}), 0)`;

/** For each table of debts: their time, and the clauses that find the account's. */
const debtsOf = ({ customerId, until }: AccountAt) =>
  (['orders', 'adjustments'] as const).map((table) => ({
    at: `debt.${TABLES[table].eventTime}`,
    rows: `FROM ${table} debt WHERE debt.customerId = ${customerId} AND debt.deleted = 0 AND ${debtPaise(until)} > 0`,
  }));

/** The sum of the debts that arose from `from` up to, but without, `until`. */
export function debtPaiseBetween(account: AccountAt, from: string, until: string): string {
  const sums = debtsOf(account).map(
    ({ at, rows }) =>
      `(SELECT ifnull(sum(${debtPaise(account.until)}), 0) ${rows} AND ${at} >= ${from} AND ${at} < ${until})`,
  );
  return `(${sums.join(' + ')})`;
}

function lastDebtBefore(account: AccountAt, instant: string): string {
  const times = debtsOf(account).map(
    ({ at, rows }) =>
      `ifnull((SELECT ${at} ${rows} AND ${at} < ${instant} ORDER BY ${at} DESC), ${BEFORE_ALL_ENTRIES})`,
  );
  return `max(${times.join(', ')})`;
}

/** When the oldest debt that is not fully paid arose. It steps back a debt at a time, so paid ones are never read. */
export function owingSince(account: AccountAt): string {
  const stepPaise = debtPaiseBetween(account, 'walk.at', 'walk.at + 1');
  return `(WITH RECURSIVE walk (at, leftPaise) AS (
      SELECT ${lastDebtBefore(account, account.until)}, ${account.balancePaise}
      UNION ALL SELECT ${lastDebtBefore(account, 'walk.at')}, leftPaise - ${stepPaise} FROM walk
        WHERE walk.at > ${BEFORE_ALL_ENTRIES} AND leftPaise > ${stepPaise})
    SELECT min(at) FROM walk)`;
}
