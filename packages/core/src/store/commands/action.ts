import { dayOf, movedToDay, type Day, type Instant } from '../../periods';
import { refuse, RuleError } from '../../problem';
import { editRow } from '../../rows/merge';
import { FIELD_LISTS } from '../../rows/tables';
import { fieldsOf, tableRow, type Rows, type TableName, type Values } from '../../rows/types';
import { isOwner, isSameDayOnDevice, writeRefusal, type Actor } from '../../rules/permissions';
import { nowIn, type Books } from '../books';
import type { Transaction } from '../database';
import { enqueue, startAction, type Batch } from '../outbox';
import { findRow, requireRow } from '../readRows';
import { saveRows } from '../saveRows';

/** One thing that a user does. Each row that it writes is checked, stamped and queued in one transaction. */
export class Action {
  constructor(
    readonly sql: Transaction,
    readonly actor: Actor,
    readonly now: Instant,
    private readonly batch: Batch,
  ) {}

  /** The fields that every new entry starts with. */
  get booked() {
    return { createdBy: this.actor.id, deleted: false };
  }

  add<Table extends TableName>(table: Table, id: string, values: Values<Rows[Table]>): Promise<void> {
    return this.write(table, { ...values, id, updatedAt: this.now, stamps: null } as Rows[Table]);
  }

  async edit<Table extends TableName>(table: Table, held: Rows[Table], changes: Partial<Values<Rows[Table]>>) {
    const edited = editRow(table, held, changes, this.now);
    if (edited !== held) await this.write(table, edited, held);
  }

  /** The time for an entry dated `day`, keeping the time of day that it has. Only the Owner moves one. */
  timeOn(day: Day | undefined, at: Instant = this.now): Instant {
    if (day === undefined || day === dayOf(at)) return at;
    if (!isOwner(this.actor)) refuse('owner_only', 'day');
    if (day > dayOf(this.now)) refuse('future_date', 'day');
    const moved = movedToDay(at, day, this.now);
    return moved >= 0 ? moved : refuse('too_early', 'day');
  }

  /** The row to correct. One that was deleted meanwhile is gone. */
  async live<Table extends 'orders' | 'deliveries' | 'payments' | 'adjustments' | 'expenses'>(
    table: Table,
    id: string,
  ) {
    const row = await requireRow(this.sql, table, id);
    return row.deleted ? refuse('not_found') : row;
  }

  private async write<Table extends TableName>(table: Table, row: Rows[Table], held?: Rows[Table]): Promise<void> {
    for (const field of FIELD_LISTS[table]) {
      const problem = field.check?.(fieldsOf(row)[field.name]);
      if (problem) throw new RuleError(problem, field.name);
    }
    const refusal = writeRefusal(this.actor, tableRow(table, row), held, (at) => isSameDayOnDevice(at, this.now));
    if (refusal) refuse(refusal);
    await saveRows(this.sql, table, [row]);
    await enqueue(this.sql, this.batch, table, [row]);
  }
}

export function act(books: Books, work: (action: Action) => Promise<void>): Promise<void> {
  return books.database.write(async (transaction) =>
    work(new Action(transaction, books.actor, nowIn(books), await startAction(transaction))),
  );
}

/** A form chooses its entry's id when it opens, so Save tapped twice makes one entry. */
export function actOnce(books: Books, table: TableName, id: string, work: (action: Action) => Promise<void>) {
  return act(books, async (action) => {
    if (!(await findRow(action.sql, table, id))) await work(action);
  });
}
