import { rangeOf } from '../periods';
import { refuse } from '../problem';
import { isOwner } from '../rules/members';
import type { Books } from '../store/books';
import type { Sql } from '../store/database';
import { selectEntries } from '../store/queries/entries';
import { IN_LIST } from '../store/readRows';
import { selectBalances } from '../store/summary/dues';
import { BALANCE_COLUMNS, ENTRY_COLUMNS, EXPORTED_KINDS, type Contact } from './columns';
import { startCsv, type Write } from './csv';
import type { Span } from './spans';

const BATCH_ROWS = 500;

/** One read for the whole file, so that a sync cannot change the books halfway down it. */
async function readAsOwner(books: Books, work: (sql: Sql) => Promise<void>): Promise<void> {
  if (!isOwner(books.actor)) refuse('owner_only');
  await books.database.read(work);
}

async function withCustomers<Row extends { customerId: string | null }>(sql: Sql, rows: Row[]) {
  const customers = await sql.all<Contact & { id: string }>(
    `SELECT id, name, village, phone FROM customers WHERE id ${IN_LIST}`,
    [JSON.stringify(rows.map(({ customerId }) => customerId))],
  );
  const byId = new Map<string | null, Contact>(customers.map((customer) => [customer.id, customer]));
  return rows.map((row) => ({ ...row, customer: byId.get(row.customerId) }));
}

export type CsvWriter = (
  books: Books,
  span: Span,
  write: Write,
  onProgress?: (fraction: number) => void,
) => Promise<void>;

/** The entries that stand, oldest first. Only one day of them is in memory at a time. */
export const writeEntriesCsv: CsvWriter = (books, { days }, write, onProgress) =>
  readAsOwner(books, async (sql) => {
    const writeRows = await startCsv(ENTRY_COLUMNS, write);
    for (const [index, day] of days.entries()) {
      const filter = { kinds: EXPORTED_KINDS, range: rangeOf({ unit: 'day', day }) };
      const entries = await selectEntries(sql, filter, { order: 'oldestFirst', limit: -1 });
      const rows = entries.map((entry) => ({ day, entry, customerId: entry.customerId }));
      await writeRows(await withCustomers(sql, rows));
      onProgress?.((index + 1) / days.length);
    }
  });

/** Everyone whose balance was not 0 at the end of the last day, the largest first. */
export const writeBalancesCsv: CsvWriter = (books, { days }, write, onProgress) =>
  readAsOwner(books, async (sql) => {
    const writeRows = await startCsv(BALANCE_COLUMNS, write);
    const { until } = rangeOf({ unit: 'day', day: days[days.length - 1]! });
    const { customers } = await selectBalances(sql, until, 'both', -1);
    for (let done = 0; done < customers.length; done += BATCH_ROWS) {
      const rows = customers
        .slice(done, done + BATCH_ROWS)
        .map(({ id, balancePaise }) => ({ customerId: id, balancePaise }));
      await writeRows(await withCustomers(sql, rows));
      onProgress?.((done + rows.length) / customers.length);
    }
  });
