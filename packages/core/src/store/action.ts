import type { Instant } from '../periods';
import { refuse, RuleError } from '../problem';
import { MAX_HISTORY_RECORDS } from '../rows/history';
import { editRow } from '../rows/merge';
import { differ } from '../rows/stamps';
import { FIELD_GROUPS, FIELD_LISTS } from '../rows/tableLists';
import { fieldsOf, tableRow, type EntryTable, type Mill, type Rows, type TableName, type Values } from '../rows/types';
import { subjectOf, type Deed, type Subjects } from '../rules/deeds';
import { additionRefusal, editRefusal, onThisPhone, roleRefusal, whyNot, type Occasion } from '../rules/permissions';
import { nowIn, type Books } from './books';
import type { Transaction } from './database';
import { enqueueRows } from './outbox';
import { readMill } from './readRows';
import { readSubject } from './readSubject';
import { saveRows, type RowChange } from './saveRows';

/** One thing that is done to the books. Each row that it writes is checked, stamped and saved in one transaction. */
export class Action {
  private readonly occasion: Occasion;
  private millRead?: Promise<Mill>;

  constructor(
    readonly sql: Transaction,
    readonly books: Books,
    readonly now: Instant,
    /** Each row as it was written, in order. Whoever starts the action puts them in the outbox at its end. */
    readonly changes: RowChange[] = [],
  ) {
    this.occasion = onThisPhone(books.actor, now);
  }

  /** The same action, once the time is known better. */
  at(now: Instant): Action {
    return new Action(this.sql, this.books, now, this.changes);
  }

  /** The fields that every new entry starts with. */
  get booked() {
    return { createdBy: this.books.actor.id, deleted: false };
  }

  /** The mill's settings, read once however many steps ask. */
  mill(): Promise<Mill> {
    return (this.millRead ??= readMill(this.sql));
  }

  /** The row, once it is known that the deed can be done to it. The same question decides whether its button shows. */
  async rowFor<Table extends EntryTable | 'customers'>(
    deed: Deed | ((row: Subjects[Table]) => Deed),
    table: Table,
    id: string,
  ): Promise<Subjects[Table]> {
    const row = await readSubject(this.sql, table, id);
    const refusal = whyNot(this.occasion, typeof deed === 'string' ? deed : deed(row), subjectOf(table, row));
    return refusal ? refuse(refusal) : row;
  }

  /** For a deed that is part of making an entry, such as giving it a rate or a date. `field` is the input that asks for it. */
  allow(deed: Deed, field: string): void {
    const refusal = roleRefusal(this.books.actor, deed);
    if (refusal) refuse(refusal, field);
  }

  add<Table extends TableName>(table: Table, id: string, values: Values<Rows[Table]>): Promise<void> {
    const row = { ...values, id, updatedAt: this.now, stamps: null, history: null } as Rows[Table];
    const refusal = additionRefusal(this.occasion, tableRow(table, row));
    return refusal ? refuse(refusal) : this.write(table, row);
  }

  async edit<Table extends TableName>(table: Table, held: Subjects[Table], changes: Partial<Values<Rows[Table]>>) {
    const edited = editRow(table, held as Rows[Table], changes, this.now, this.books.actor.id);
    if (edited === held) return;
    for (const group of FIELD_GROUPS[table].filter((group) => differ(held, edited, group))) {
      const refusal = editRefusal(this.occasion, subjectOf(table, held), edited, group);
      if (refusal) refuse(refusal);
    }
    if ((edited.history?.length ?? 0) > MAX_HISTORY_RECORDS) refuse('too_many_changes');
    await this.write(table, edited, held as Rows[Table]);
  }

  private async write<Table extends TableName>(table: Table, row: Rows[Table], held?: Rows[Table]): Promise<void> {
    for (const field of FIELD_LISTS[table]) {
      const problem = field.check?.(fieldsOf(row)[field.name]);
      if (problem) throw new RuleError(problem, field.name);
    }
    await saveRows(this.sql, table, [row]);
    this.changes.push({ table, row, held } as RowChange);
  }
}

/** A transaction of the sync's own. Whatever it adds is dated by a time that the server has just confirmed. */
export function actForSync(books: Books, work: (action: Action) => Promise<void>): Promise<void> {
  return books.database.write(async (transaction) => {
    const action = new Action(transaction, books, nowIn(books));
    await work(action);
    await enqueueRows(transaction, {}, action.changes);
  });
}
