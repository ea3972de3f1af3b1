import { ACCOUNT_TABLES } from '../rows/tableLists';
import { TABLES } from '../rows/tables';
import { only, type Transaction } from './database';
import { recountCashDays } from './drawer/cashDays';

/** The tables that triggers keep. They hold nothing that the rows do not. */
export const RUNNING_TOTALS = ['accounts', 'account_months', 'cash_days', 'former_dates'];

const POSTINGS = ACCOUNT_TABLES.map(
  (table) => `SELECT customerId, ${TABLES[table].eventTime} AS at, changePaise FROM ${table}`,
).join(' UNION ALL ');

const RECOUNT = `
  CREATE TEMP TABLE true_months AS
    SELECT customerId, unixepoch(at / 1000, 'unixepoch', 'start of month') * 1000 AS monthStart,
      sum(changePaise) AS changePaise, max(at) AS lastEntryAt
    FROM (${POSTINGS}) GROUP BY 1, 2;
  CREATE TEMP TABLE true_accounts AS
    SELECT customerId, sum(changePaise) AS balancePaise, max(lastEntryAt) AS lastEntryAt
    FROM (SELECT customerId, changePaise, lastEntryAt FROM true_months
      UNION ALL SELECT id, 0, 0 FROM customers) GROUP BY 1`;

const KEPT_MONTHS = `SELECT customerId, monthStart, changePaise
  FROM account_months LEFT JOIN accounts USING (account) WHERE changePaise != 0`;
const TRUE_MONTHS = 'SELECT customerId, monthStart, changePaise FROM true_months WHERE changePaise != 0';

// A kept `lastEntryAt` may be later than the true one, when its entry has since moved. It must never be earlier.
const DIFFERS = `
  SELECT EXISTS (${KEPT_MONTHS} EXCEPT ${TRUE_MONTHS}) OR EXISTS (${TRUE_MONTHS} EXCEPT ${KEPT_MONTHS})
    OR EXISTS (SELECT 1 FROM true_accounts t LEFT JOIN accounts a USING (customerId)
      WHERE a.balancePaise IS NOT t.balancePaise OR a.lastEntryAt < t.lastEntryAt)
    OR EXISTS (SELECT 1 FROM accounts WHERE balancePaise != 0 AND customerId NOT IN (SELECT customerId FROM true_accounts))
    AS differs`;

const REBUILD = `
  DELETE FROM account_months;
  DELETE FROM accounts;
  INSERT INTO accounts (customerId, balancePaise, lastEntryAt)
    SELECT customerId, balancePaise, max(lastEntryAt, ifnull((SELECT createdAt FROM customers WHERE id = customerId), 0))
    FROM true_accounts;
  INSERT INTO account_months SELECT account, monthStart, changePaise FROM true_months JOIN accounts USING (customerId)`;

/**
 * Adds every balance up again from the rows, and rebuilds the running totals if they differ. Says whether they did.
 * No screen would show the fault: a report works its opening dues back from its closing dues, so it always balances.
 */
export async function recountTotals(transaction: Transaction): Promise<boolean> {
  await transaction.script(RECOUNT);
  const { differs } = await only<{ differs: number }>(transaction, DIFFERS);
  if (differs) await transaction.script(REBUILD);
  await transaction.script('DROP TABLE true_months; DROP TABLE true_accounts');
  const wasWrong = (await recountCashDays(transaction)) || !!differs;
  transaction.effects.rowsChanged ||= wasWrong;
  return wasWrong;
}
