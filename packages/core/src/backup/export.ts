import { toIso } from '../periods';
import { refuse } from '../problem';
import { TABLE_NAMES } from '../rows/tableLists';
import { tableRow, type Customer, type Rows, type TableName, type TableRow } from '../rows/types';
import { toWire } from '../rows/wire';
import { isOwner } from '../rules/members';
import { nowIn, type Books } from '../store/books';
import type { Sql } from '../store/database';
import { forEachBatch, lastRowids } from '../store/readRows';
import { recountTotals } from '../store/runningTotals';
import { BACKUP_VERSION } from './format';

/*
 * After a broken sync the phone can hold entries whose customer or order has yet to arrive. A restore refuses a file
 * like that, so the customer goes in as a blank that any real row outranks, and the delivery, which counts nowhere, stays out.
 */
async function missingCustomers(sql: Sql): Promise<Customer[]> {
  const missing = await sql.all<{ id: string }>(
    'SELECT customerId AS id FROM accounts WHERE customerId NOT IN (SELECT id FROM customers)',
  );
  const blank = { name: '?', phone: null, village: null, notes: '', archived: false, deleted: true, ordersSeen: null };
  return missing.map(({ id }) => ({ ...blank, id, mergedInto: null, createdAt: 0, updatedAt: 0, stamps: null }));
}

async function strayDeliveryIds(sql: Sql): Promise<Set<string>> {
  const strays = await sql.all<{ id: string }>(
    'SELECT id FROM deliveries WHERE customerId IS NULL AND NOT EXISTS (SELECT 1 FROM orders WHERE id = deliveries.orderId)',
  );
  return new Set(strays.map(({ id }) => id));
}

/** Writes all of the books as one consistent copy, a piece at a time. */
export async function exportBackup(
  books: Books,
  write: (text: string) => Promise<void> | void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  if (!isOwner(books.actor)) refuse('owner_only');
  await books.database.write(recountTotals);
  await books.database.read(async (sql) => {
    const totalRows = Object.values(await lastRowids(sql)).reduce((sum, size) => sum + size);
    const strays = await strayDeliveryIds(sql);
    // An unspent invite is a way in, and a backup gets passed around.
    const isOpenInvite = ({ table, row }: TableRow) => table === 'invites' && row.usedBy === null;
    const isStray = ({ table, row }: TableRow) => table === 'deliveries' && strays.has(row.id);
    const isExported = (each: TableRow) => !isOpenInvite(each) && !isStray(each);
    let doneRows = 0;

    await write(`{"version":${BACKUP_VERSION},"exportedAt":"${toIso(nowIn(books))}","tables":{`);
    for (const [index, table] of TABLE_NAMES.entries()) {
      let separator = '\n';
      const writeRows = async (rows: Rows[TableName][]) => {
        const lines = rows
          .map((row) => tableRow(table, row))
          .filter(isExported)
          .map((each) => JSON.stringify(toWire(each, books.millId)));
        if (!lines.length) return;
        await write(separator + lines.join(',\n'));
        separator = ',\n';
        onProgress?.(Math.min(1, (doneRows += rows.length) / totalRows));
      };
      await write(`${index ? ',' : ''}\n"${table}":[`);
      await forEachBatch(sql, table, writeRows);
      if (table === 'customers') await writeRows(await missingCustomers(sql));
      await write(']');
    }
    await write('}}\n');
  });
}
