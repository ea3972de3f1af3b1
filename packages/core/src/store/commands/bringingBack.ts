import type { Instant } from '../../periods';
import { changesOf } from '../../rows/history';
import { isSameTap, stampOf } from '../../rows/stamps';
import { groupOf } from '../../rows/tableLists';
import { tableRow, type Booked, type EntryTable, type Order, type Payment, type TableRow } from '../../rows/types';
import { isRoundOffUnfounded } from '../../rules/tender';
import type { Action } from '../action';
import type { Books } from '../books';
import { survivorOf } from '../merges';
import { selectDues } from '../queries/bags';
import { findRow, requireRow, selectRows } from '../readRows';
import { act } from './act';
import { checkWriteOff, refuseSecondOpening } from './adjustments';
import { checkRoomFor } from './deliveries';
import { refuseWalkInAdvance } from './walkIns';

const deletedAt = (table: EntryTable, row: Booked) => stampOf(row, groupOf(table, 'deleted'));

async function paymentToFit({ sql }: Action, payment: Payment): Promise<Partial<Payment>> {
  const order = payment.orderId ? await findRow(sql, 'orders', payment.orderId) : undefined;
  const { customerId } = order ?? payment;
  const dues = await selectDues(sql, { customerId, orderId: order?.id ?? null });
  return { customerId, roundOffPaise: isRoundOffUnfounded(payment, dues) ? 0 : payment.roundOffPaise };
}

/** The books have moved on since the deletion. Refuses an entry that no longer fits, and says what else must change. */
async function changesToFit(action: Action, { table, row }: TableRow<EntryTable>): Promise<object> {
  if (table === 'orders') return { workSeen: null };
  if (table === 'deliveries') await checkRoomFor(action, row);
  if (table === 'adjustments' && row.kind === 'opening') await refuseSecondOpening(action.sql, row.customerId);
  if (table === 'adjustments' && row.kind === 'writeOff') await checkWriteOff(action.sql, row);
  return table === 'payments' ? paymentToFit(action, row) : {};
}

/** The rows that can forgive a debt, and the field that its deletion takes from them. */
const FORGIVING = [
  { table: 'payments', where: 'deleted = 0', field: 'roundOffPaise' },
  { table: 'adjustments', where: "deleted = 0 AND kind = 'writeOff' AND amountPaise > 0", field: 'amountPaise' },
  { table: 'adjustments', where: "deleted = 1 AND kind = 'writeOff' AND amountPaise > 0", field: 'deleted' },
] as const;

const MONEY_FIELDS = ['customerId', 'amountPaise', 'roundOffPaise', 'deleted'];

/**
 * Deleting a debt dropped its round-off and shrank its write-off. Without them the customer would owe what had been let go.
 * A row whose money has changed again since then stays as it is.
 */
async function forgiveAgain(action: Action, customerId: string, debtDeletedAt: Instant): Promise<void> {
  for (const { table, where, field } of FORGIVING) {
    const clauses = `WHERE customerId = ${survivorOf('?1')} AND ${where} AND history IS NOT NULL`;
    for (const row of await selectRows(action.sql, table, clauses, [customerId])) {
      const last = changesOf(row)
        .filter(({ fields }) => fields.some((each) => MONEY_FIELDS.includes(each.field)))
        .pop();
      if (!last || !isSameTap(last.at, debtDeletedAt)) continue;
      const taken = last.fields.find((each) => each.field === field);
      if (taken) await action.edit(table, row, { [field]: taken.before });
    }
  }
}

function debtorOf({ table, row }: TableRow<EntryTable>): string | undefined {
  const isDebt = table === 'orders' || (table === 'adjustments' && row.kind !== 'writeOff');
  return isDebt ? row.customerId : undefined;
}

export async function bringBack(action: Action, table: EntryTable, id: string): Promise<void> {
  if (!(await requireRow(action.sql, table, id)).deleted) return;
  const row = await action.rowFor('bringBack', table, id);
  const entry = tableRow(table, row) as TableRow<EntryTable>;
  const changes: Partial<Booked> = await changesToFit(action, entry);
  await action.edit(table, row, { ...changes, deleted: false });
  const debtorId = debtorOf(entry);
  if (debtorId) await forgiveAgain(action, debtorId, deletedAt(table, row));
  if (table === 'payments') await refuseWalkInAdvance(action, await requireRow(action.sql, table, id));
}

/** What was deleted in the same tap as an order. A refund comes before the payment that it evens. */
async function deletedWith({ sql }: Action, order: Order): Promise<[EntryTable, string][]> {
  const links = [
    ['deliveries', 'orderId'],
    ['adjustments', 'id'],
    ['payments', 'orderId'],
  ] as const;
  const along: [EntryTable, string][] = [];
  for (const [table, column] of links) {
    for (const row of await selectRows(sql, table, `WHERE deleted = 1 AND ${column} = ?`, [order.id])) {
      if (isSameTap(deletedAt(table, row), deletedAt('orders', order))) along.push([table, row.id]);
    }
  }
  return along;
}

export function bringBackEntry(books: Books, table: EntryTable, id: string) {
  return act(books, async (action) => {
    const order = table === 'orders' ? await requireRow(action.sql, table, id) : undefined;
    const along = order?.deleted ? await deletedWith(action, order) : [];
    await bringBack(action, table, id);
    for (const [itsTable, itsId] of along) await bringBack(action, itsTable, itsId);
  });
}
