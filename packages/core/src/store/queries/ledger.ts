import { ALL_TIME, type Instant, type TimeRange } from '../../periods';
import type { Books } from '../books';
import type { Sql } from '../database';
import { PAGE_ROWS, pageOf, type Page } from './conditions';
import { balancePaiseOf } from './customers';
import { selectEntries, type Entry, type EntryPlace } from './entries';
import type { EntryKind } from './entryKinds';

export const MONEY_KINDS: readonly EntryKind[] = ['opening', 'charge', 'writeBack', 'payment', 'writeOff', 'refund'];
const LEDGER_KINDS: readonly EntryKind[] = [...MONEY_KINDS, 'cancelled', 'delivery'];

/** The entries that move a customer's balance, oldest first. */
export const selectAccountLines = (sql: Sql, customerId: string, from: Instant = ALL_TIME.from) =>
  selectEntries(
    sql,
    { kinds: MONEY_KINDS, customerId, range: { ...ALL_TIME, from } },
    { order: 'oldestFirst', limit: -1 },
  );

/** `balancePaise` is the balance just after the entry. */
export type LedgerLine = Entry & { balancePaise: number };

/** Carries the balance before the last line, where the next page starts. */
export type LedgerPlace = EntryPlace & { balancePaise: number };

function walkBack(newestFirst: Entry[], closingPaise: number): LedgerLine[] {
  let balancePaise = closingPaise;
  return newestFirst.map((entry) => {
    const line = { ...entry, balancePaise };
    balancePaise -= entry.changePaise;
    return line;
  });
}

const balanceBefore = (line: LedgerLine) => line.balancePaise - line.changePaise;

/** Newest first, with the deleted entries among them. */
export function listLedger(
  books: Books,
  customerId: string,
  after?: LedgerPlace,
): Promise<Page<LedgerLine, LedgerPlace>> {
  return books.database.read(async (sql) => {
    const entries = await selectEntries(
      sql,
      { kinds: LEDGER_KINDS, customerId, deleted: 'too' },
      { order: 'newestFirst', after, limit: PAGE_ROWS + 1 },
    );
    const lines = walkBack(entries, after?.balancePaise ?? (await balancePaiseOf(sql, customerId)));
    return pageOf(lines, (last) => ({ at: last.at, kind: last.kind, id: last.id, balancePaise: balanceBefore(last) }));
  });
}

export interface Statement {
  openingPaise: number;
  /** Oldest first. */
  lines: LedgerLine[];
  closingPaise: number;
}

/** Only what stands. */
export function readStatement(books: Books, customerId: string, range: TimeRange = ALL_TIME): Promise<Statement> {
  return books.database.read(async (sql) => {
    const filter = { kinds: LEDGER_KINDS, customerId, range: { ...ALL_TIME, from: range.from } };
    const todayPaise = await balancePaiseOf(sql, customerId);
    const since = walkBack(await selectEntries(sql, filter, { order: 'newestFirst', limit: -1 }), todayPaise).reverse();
    const openingPaise = since[0] ? balanceBefore(since[0]) : todayPaise;
    const lines = since.filter(({ at }) => at < range.until);
    return { openingPaise, lines, closingPaise: lines[lines.length - 1]?.balancePaise ?? openingPaise };
  });
}
