// Which customers' accounts may have gained or lost another's entries.
import type { Sql } from '../database';
import { idsOf, IN_LIST } from '../readRows';
import type { RowChange } from '../saveRows';

/** The customers whom these changes merged or separated, and those whom they left. */
export function regroupedIn(changes: RowChange[]): string[] {
  return changes.flatMap(({ table, row, held }) => {
    if (table !== 'customers' || row.mergedInto === (held?.mergedInto ?? null)) return [];
    return held?.mergedInto ? [row.id, held.mergedInto] : [row.id];
  });
}

/** New customers whom someone was already merged into. Such a merge takes effect only now that both rows are here. */
export async function lateSurvivorsIn(sql: Sql, changes: RowChange[]): Promise<string[]> {
  const added = changes.filter(({ table, held }) => table === 'customers' && !held).map(({ row }) => row);
  if (!added.length) return [];
  const found = await sql.all<{ survivorId: string }>(`SELECT survivorId FROM merges WHERE survivorId ${IN_LIST}`, [
    idsOf(added),
  ]);
  return found.map(({ survivorId }) => survivorId);
}
