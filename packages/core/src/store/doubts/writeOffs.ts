import type { Instant } from '../../periods';
import { differ } from '../../rows/stamps';
import { ACCOUNT_TABLES, eventTimeOf, FIELD_GROUPS, isEntry } from '../../rows/tableLists';
import { fieldsOf } from '../../rows/types';
import { BEFORE_ALL_ENTRIES } from '../../rules/balance';
import { writeOffCorrections, type AccountTotals, type WriteOffCorrection } from '../../rules/writeOffs';
import type { Action } from '../action';
import { only, type Sql } from '../database';
import { survivorOf } from '../merges';
import { selectAccountLines } from '../queries/ledger';
import { findRow, IN_LIST, requireRow } from '../readRows';
import type { RowChange } from '../saveRows';

/** A note or a phone number moves no money, and must not reopen an old write-off. */
const movesMoney = ({ table, row, held }: RowChange) =>
  !held || FIELD_GROUPS[table].some((group) => group[0].traced === 'always' && differ(held, row, group));

/** Customers' ids, each with the earliest instant from which their ledger may have changed. */
export type AccountsSince = Map<string, Instant>;

/** Of these accounts, and those of the orders that are marked cancelled, the ones that have a write-off. */
async function withWriteOffs(sql: Sql, accounts: AccountsSince, orderIds: string[] = []): Promise<AccountsSince> {
  if (!accounts.size && !orderIds.length) return accounts;
  const forgiven = await sql.all<{ customerId: string; since: Instant }>(
    `SELECT account AS customerId, min(since) AS since
     FROM (SELECT ${survivorOf('key')} AS account, value AS since FROM json_each(?)
       UNION ALL SELECT customerId, receivedAt FROM orders WHERE id ${IN_LIST} AND cancelledAt IS NOT NULL)
     WHERE EXISTS (SELECT 1 FROM adjustments WHERE customerId = account AND deleted = 0 AND kind = 'writeOff')
     GROUP BY account`,
    [JSON.stringify(Object.fromEntries(accounts)), JSON.stringify(orderIds)],
  );
  return new Map(forgiven.map(({ customerId, since }) => [customerId, since]));
}

/** The accounts with a write-off whose ledgers these changes touch. */
export function touchedAccounts(sql: Sql, changes: RowChange[]): Promise<AccountsSince> {
  const touched: AccountsSince = new Map();
  for (const change of changes) {
    if (!isEntry(change) || !ACCOUNT_TABLES.includes(change.table) || !movesMoney(change)) continue;
    for (const row of change.held ? [change.held, change.row] : [change.row]) {
      const customerId = fieldsOf(row).customerId as string;
      touched.set(customerId, Math.min(touched.get(customerId) ?? Infinity, eventTimeOf(change.table, row)));
    }
  }
  // A delivery decides whether a cancelled order is charged.
  const orderIds = changes.flatMap(({ table, row }) => (table === 'deliveries' ? row.orderId : []));
  return withWriteOffs(sql, touched, orderIds);
}

/** The accounts with a write-off among these customers'. A merge or a separation touches the whole of a ledger. */
export const regroupedAccounts = (sql: Sql, customerIds: string[]) =>
  withWriteOffs(sql, new Map(customerIds.map((id) => [id, BEFORE_ALL_ENTRIES])));

const ACCOUNT_NOW = `SELECT ifnull((SELECT balancePaise FROM accounts WHERE customerId = survivor.id), 0) AS balancePaise,
    (SELECT ifnull(sum(amountPaise), 0) FROM adjustments
      WHERE customerId = survivor.id AND deleted = 0 AND kind = 'writeOff') AS forgivenPaise
  FROM (SELECT ${survivorOf('?1')} AS id) survivor`;

/** Reads only the lines from `since` on, so a save today does not grow slower with the ledger. */
export async function correctionsFor(sql: Sql, customerId: string, since: Instant): Promise<WriteOffCorrection[]> {
  const lines = await selectAccountLines(sql, customerId, since);
  return writeOffCorrections(lines, await only<AccountTotals>(sql, ACCOUNT_NOW, [customerId]));
}

async function apply(action: Action, { kind, id, at, paise }: WriteOffCorrection) {
  const held = await findRow(action.sql, 'adjustments', id);
  if (!paise) return action.edit('adjustments', held!, { deleted: true });
  if (kind === 'writeOff') return action.edit('adjustments', held!, { amountPaise: paise });
  const { customerId, dayOnly } = await requireRow(action.sql, 'payments', id);
  const values = { customerId, amountPaise: -paise, madeAt: at, dayOnly, deleted: false };
  if (held) return action.edit('adjustments', held, values);
  return action.add('adjustments', id, { ...action.booked, ...values, kind: 'writeOff', method: null, note: '' });
}

/** Makes a customer's write-offs forgive only what is owed, from an instant on. Only the Owner can. */
export async function correctWriteOffs(action: Action, customerId: string, since: Instant): Promise<void> {
  for (const correction of await correctionsFor(action.sql, customerId, since)) {
    await apply(action, correction);
  }
}
