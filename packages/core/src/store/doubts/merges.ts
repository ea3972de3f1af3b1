// A merge, or its undoing, changes no total. So where it shows up a fault, the Owner is asked and nothing is put right.
import { BEFORE_ALL_ENTRIES } from '../../rules/balance';
import type { Sql } from '../database';
import { survivorOf } from '../merges';
import type { RowChange } from '../saveRows';
import type { Suspicion } from './holds';
import { withWriteOffs } from './writeOffs';

/** Each customer whose account may have gained or lost another's entries. A merge waits for both rows to arrive. */
export function regroupedIn(changes: RowChange[]): string[] {
  return changes.flatMap(({ table, row, held }) => {
    if (table !== 'customers' || held?.mergedInto === row.mergedInto) return [];
    return held?.mergedInto ? [row.id, held.mergedInto] : [row.id];
  });
}

/** A write-off for one that the other had paid, and a payment that is now parted from its order. */
export async function suspectsOfRegrouping(sql: Sql, customerIds: string[]): Promise<Suspicion[]> {
  if (!customerIds.length) return [];
  const forgiven = await withWriteOffs(sql, new Map(customerIds.map((id) => [id, BEFORE_ALL_ENTRIES])));
  const strays = await sql.all<{ subjectId: string; at: number }>(
    `SELECT p.id AS subjectId, paidAt AS at FROM payments p CROSS JOIN orders o ON o.id = p.orderId
     WHERE p.deleted = 0 AND p.customerId IN (SELECT ${survivorOf('value')} FROM json_each(?))
       AND NOT o.deleted AND o.customerId != p.customerId`,
    [JSON.stringify(customerIds)],
  );
  return [
    ...[...forgiven].map(
      ([subjectId, at]) => ({ kind: 'writeOff', subjectTable: 'customers', subjectId, at }) as const,
    ),
    ...strays.map((stray) => ({ kind: 'strayPayment', subjectTable: 'payments', ...stray }) as const),
  ].map((suspect) => ({ ...suspect, wanted: '' }));
}
