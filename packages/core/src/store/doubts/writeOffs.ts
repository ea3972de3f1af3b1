import type { Instant } from '../../periods';
import { differ } from '../../rows/stamps';
import { ACCOUNT_TABLES, eventTimeOf, FIELD_GROUPS, isEntry } from '../../rows/tableLists';
import { fieldsOf } from '../../rows/types';
import { writeOffCorrections, type WriteOffCorrection } from '../../rules/writeOffs';
import type { Action } from '../action';
import type { Sql } from '../database';
import { survivorOf } from '../merges';
import { selectAccountLines } from '../queries/ledger';
import { findRow, IN_LIST, requireRow, selectRows } from '../readRows';
import type { RowChange } from '../saveRows';

/** A note or a phone number moves no money, and must not reopen an old write-off. */
const movesMoney = ({ table, row, held }: RowChange) =>
  !held || FIELD_GROUPS[table].some((group) => group[0].traced === 'always' && differ(held, row, group));

/** The customers with a write-off whose ledgers these changes touch, each with the earliest instant that is touched. */
export async function touchedAccounts(sql: Sql, changes: RowChange[]): Promise<Map<string, Instant>> {
  // A delivery decides whether a cancelled order is charged.
  const orderIds = changes.flatMap(({ table, row }) => (table === 'deliveries' ? row.orderId : []));
  const cancelled = orderIds.length
    ? await selectRows(sql, 'orders', `WHERE id ${IN_LIST} AND cancelledAt IS NOT NULL`, [JSON.stringify(orderIds)])
    : [];
  const touched = new Map<string, Instant>();
  for (const change of [...changes, ...cancelled.map((row): RowChange => ({ table: 'orders', row }))]) {
    if (!isEntry(change) || !ACCOUNT_TABLES.includes(change.table) || !movesMoney(change)) continue;
    for (const row of change.held ? [change.held, change.row] : [change.row]) {
      const customerId = fieldsOf(row).customerId as string;
      touched.set(customerId, Math.min(touched.get(customerId) ?? Infinity, eventTimeOf(change.table, row)));
    }
  }
  return withWriteOffs(sql, touched);
}

/** Of these customers' accounts, those that have a write-off, each with the earliest of its instants. */
export async function withWriteOffs(sql: Sql, touched: Map<string, Instant>): Promise<Map<string, Instant>> {
  if (!touched.size) return touched;
  const forgiven = await sql.all<{ customerId: string; since: Instant }>(
    `SELECT account AS customerId, min(since) AS since
     FROM (SELECT ${survivorOf('key')} AS account, value AS since FROM json_each(?))
     WHERE EXISTS (SELECT 1 FROM adjustments WHERE customerId = account AND deleted = 0 AND kind = 'writeOff')
     GROUP BY account`,
    [JSON.stringify(Object.fromEntries(touched))],
  );
  return new Map(forgiven.map(({ customerId, since }) => [customerId, since]));
}

export const correctionsFor = async (sql: Sql, customerId: string, since: Instant) =>
  writeOffCorrections(await selectAccountLines(sql, customerId), since);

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
