import { only, type Transaction } from '../database';
import { TRUE_CASH_DAYS } from './cashLines';

const KEPT = 'SELECT utcDay, changePaise FROM cash_days WHERE changePaise != 0';

const DIFFERS = `WITH truth AS MATERIALIZED (${TRUE_CASH_DAYS})
  SELECT EXISTS (${KEPT} EXCEPT SELECT * FROM truth) OR EXISTS (SELECT * FROM truth EXCEPT ${KEPT}) AS differs`;

/** Adds each day's cash up again from the rows, and rebuilds the kept sums if they differ. Says whether they did. */
export async function recountCashDays(transaction: Transaction): Promise<boolean> {
  const { differs } = await only<{ differs: number }>(transaction, DIFFERS);
  if (differs) await transaction.script(`DELETE FROM cash_days; INSERT INTO cash_days ${TRUE_CASH_DAYS}`);
  return !!differs;
}
