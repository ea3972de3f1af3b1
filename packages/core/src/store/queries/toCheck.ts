import type { Instant } from '../../periods';
import { DOUBT_KINDS, fieldsOf, type Doubt } from '../../rows/types';
import { subjectOf, type Subject } from '../../rules/deeds';
import { conflictsOf } from '../../rules/orders';
import type { Books } from '../books';
import { only, type Sql } from '../database';
import { findRow, requireRow, selectRows } from '../readRows';
import { conflictDetails, customerNameOf, LISTINGS, type Details } from './toCheckDetails';

/** One item of the Owner's list. */
export type ToCheck = Details & {
  id: string;
  at: Instant;
  subject: Subject;
  /** The doubt behind it. Without one it is a conflict within an order. */
  doubt?: Doubt;
  customerName: string | null;
  /** Who made the entry, or asked for the change. */
  memberName: string | null;
};

/** More come into view as these are settled. */
const ITEMS_SHOWN = 30;

const HAS_ITS_ROWS = `CASE kind ${DOUBT_KINDS.map((kind) => `WHEN '${kind}' THEN ${LISTINGS[kind].isHere}`).join(' ')} END`;

/** Two phones can raise the same doubt. The earliest stands for both. */
const OPEN_DOUBTS = `SELECT id, min(at) FROM doubts WHERE settled = 0 AND ${HAS_ITS_ROWS} GROUP BY kind, subjectId, wanted`;

async function namesOf(sql: Sql, { table, row }: Subject, memberId: unknown) {
  const owner = table === 'deliveries' ? await findRow(sql, 'orders', row.orderId) : row;
  const customerId = table === 'customers' ? row.id : owner && fieldsOf(owner).customerId;
  const member = typeof memberId === 'string' ? await findRow(sql, 'members', memberId) : undefined;
  return { customerName: await customerNameOf(sql, customerId), memberName: member?.displayName ?? null };
}

/** The oldest first. */
export function listToCheck(books: Books): Promise<ToCheck[]> {
  return books.database.read(async (sql) => {
    const items: ToCheck[] = [];
    const inConflict = `WHERE conflicts > 0 ORDER BY receivedAt LIMIT ${ITEMS_SHOWN}`;
    for (const order of await selectRows(sql, 'orders', inConflict)) {
      const subject = subjectOf('orders', order);
      const shared = { at: order.receivedAt, subject, ...(await namesOf(sql, subject, order.createdBy)) };
      for (const kind of conflictsOf(order)) {
        items.push({ ...shared, ...(await conflictDetails(sql, order, kind)), id: `${order.id} ${kind}` });
      }
    }
    const clauses = `WHERE id IN (SELECT id FROM (${OPEN_DOUBTS})) ORDER BY at LIMIT ${ITEMS_SHOWN}`;
    for (const doubt of await selectRows(sql, 'doubts', clauses)) {
      const subject = subjectOf(doubt.subjectTable, await requireRow(sql, doubt.subjectTable, doubt.subjectId));
      const memberId = doubt.kind === 'refused' ? doubt.createdBy : fieldsOf(subject.row).createdBy;
      const shared = { id: doubt.id, at: doubt.at, subject, doubt, ...(await namesOf(sql, subject, memberId)) };
      items.push({ ...shared, ...(await LISTINGS[doubt.kind].details(sql, subject.row as never, doubt)) });
    }
    return items.sort((a, b) => a.at - b.at).slice(0, ITEMS_SHOWN);
  });
}

export async function countToCheck(books: Books): Promise<number> {
  const statement = `SELECT (SELECT ifnull(sum(conflicts), 0) FROM orders WHERE conflicts > 0)
    + (SELECT count(*) FROM (${OPEN_DOUBTS})) AS count`;
  return (await books.database.read((sql) => only<{ count: number }>(sql, statement))).count;
}
