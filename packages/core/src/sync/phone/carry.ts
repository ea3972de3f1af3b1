// Copies one person's earlier books into the mill that took their place. Rows keep their ids, so none counts twice.
import { groupBy } from '../../groupBy';
import { toIso } from '../../periods';
import { authorOf, withAuthorOf } from '../../rows/authors';
import { mergeRows } from '../../rows/merge';
import { isEntryTable, isServerKept, TABLE_NAMES } from '../../rows/tableLists';
import type { Mill, Rows, TableName } from '../../rows/types';
import { asNameOnly, isOwner } from '../../rules/members';
import { mayWrite } from '../../rules/permissions';
import { isWalkIn } from '../../rules/walkIn';
import { nowIn, type Books } from '../../store/books';
import type { Sql, Transaction } from '../../store/database';
import { addToDeviceList, DEVICE_LISTS, readDeviceList, writeDeviceState } from '../../store/deviceState';
import { withMemberReplaced, withSettingsOf } from '../../store/formerMill';
import { enqueue, enqueueStored, entriesAfter, startAction, type Batch } from '../../store/outbox';
import { findRow, forEachBatch, readMill, rowsById, selectRows } from '../../store/readRows';
import { listRefusals, recordRefusal } from '../../store/refusals';
import { saveRows } from '../../store/saveRows';
import { DateDisputeError, hearServer, settleDateDispute } from '../../store/timekeeping';
import { NO_LIMIT, noteChangedRows } from './ownWork';

type Row = Rows[TableName];

/** Saves the earlier books' rows into the new ones, and queues those that this person may send. */
class Carrier {
  constructor(
    private readonly transaction: Transaction,
    private readonly books: Books,
    private readonly earlierActorId: string,
    private readonly changedRows: Set<string>,
    private readonly batch: Batch,
  ) {}

  async carry(table: TableName, rows: Row[]): Promise<void> {
    const ids = rows.map(({ id }) => id);
    const heldRows = await rowsById(this.transaction, table, ids);
    const carried = rows.flatMap((row) => {
      const held = heldRows.get(row.id);
      const next = this.carried(table, row, held);
      return next === held ? [] : [{ row: next, isOwn: this.holdsOwnWork(table, row) }];
    });
    // A refusal of one's own work is shown. The other rows hold other people's, which they will send too.
    for (const [isOwn, group] of groupBy(carried, (each) => each.isOwn)) {
      const changed = group.map(({ row }) => row);
      await saveRows(this.transaction, table, changed);
      await this.queue(table, changed, { ...this.batch, resent: !isOwn });
    }
  }

  private holdsOwnWork(table: TableName, row: Row): boolean {
    if (!isEntryTable(table)) return false;
    return authorOf(row) === this.earlierActorId || this.changedRows.has(`${table} ${row.id}`);
  }

  private carried(table: TableName, row: Row, held: Row | undefined): Row {
    // A change that cannot be sent would leave this phone different for good.
    if (held) return mayWrite(this.books.actor, table) ? mergeRows(table, held, withAuthorOf(held, row)) : held;
    // Members go as names without access: only a new invite gives that back.
    if (isServerKept(table)) return asNameOnly(row as Rows['members']);
    // The new mill knows this person by another id, and takes from staff only what is theirs.
    return withMemberReplaced(row, this.earlierActorId, this.books.actor.id);
  }

  private async queue(table: TableName, rows: Row[], batch: Batch): Promise<void> {
    const { actor } = this.books;
    if (isOwner(actor)) await enqueueStored(this.transaction, batch, table, rows);
    else if (mayWrite(actor, table)) await enqueue(this.transaction, batch, table, rows);
  }
}

/** The earlier settings, as the latest edit of the new mill's. */
async function asNewMill(sql: Sql, books: Books, earlier: Mill): Promise<Mill> {
  return earlier.id === books.millId ? earlier : withSettingsOf(books, await readMill(sql), earlier);
}

/** The earlier books will never sync again, so their unsent entries take their dates from the new ones' clock. */
async function confirmDates(earlier: Books, books: Books): Promise<void> {
  await hearServer(earlier, async () => ({ serverTime: toIso(nowIn(books)) })).catch((error: unknown) => {
    if (!(error instanceof DateDisputeError)) throw error;
    return settleDateDispute(earlier, 'server');
  });
}

const CARRIED_TABLES = TABLE_NAMES.filter((table) => table !== 'mills' && table !== 'invites');

async function carryRows(from: Sql, transaction: Transaction, books: Books, earlierActorId: string): Promise<void> {
  const changedRows = new Set(await readDeviceList(from, 'changedRows'));
  const carrier = new Carrier(transaction, books, earlierActorId, changedRows, await startAction(transaction));
  const [mill] = await selectRows(from, 'mills');
  if (mill && isOwner(books.actor)) await carrier.carry('mills', [await asNewMill(transaction, books, mill)]);
  for (const table of CARRIED_TABLES) await forEachBatch(from, table, (rows) => carrier.carry(table, rows));
  // A removal under 0.1.0 left the unsent rows in the outbox alone.
  const unsent = mill ? [] : await entriesAfter(from, 0, NO_LIMIT);
  for (const { table, row } of unsent) await carrier.carry(table, [row]);
}

/** One transaction in `books`, and safe to repeat. Both are the same person's, in the same role. */
export async function carryIntoNewMill(earlier: Books, books: Books): Promise<void> {
  await confirmDates(earlier, books);
  if (!isOwner(earlier.actor)) await earlier.database.write((sql) => noteChangedRows(sql, earlier, NO_LIMIT));
  const refusals = await listRefusals(earlier);
  await books.database.write((transaction) =>
    earlier.database.read(async (from) => {
      await carryRows(from, transaction, books, earlier.actor.id);
      for (const refusal of refusals) await recordRefusal(transaction, refusal, refusal.code);
      for (const list of DEVICE_LISTS) await addToDeviceList(transaction, list, await readDeviceList(from, list));
      await writeDeviceState(transaction, { hasCarriedRevocations: true });
    }),
  );
}

/** Whether the Owner has brought the earlier mill into `books`, which must have synced. */
export async function continuesMill(earlier: Books, books: Books): Promise<boolean> {
  const accounts = await earlier.database.read((sql) =>
    sql.all<{ id: string }>('SELECT customerId AS id FROM accounts'),
  );
  // Every mill has the same walk-in customer.
  const customerIds = accounts.map(({ id }) => id).filter((id) => !isWalkIn(id));
  return books.database.read(async (sql) => {
    if (await findRow(sql, 'members', earlier.actor.id)) return true;
    return (await rowsById(sql, 'customers', customerIds)).size > 0;
  });
}
