// A merge changes one customer's row and no entry, so it can be undone, and an entry that comes late still counts.
import { ACCOUNT_TABLES } from '../rows/tableLists';
import { survivorsOf } from '../rules/merges';
import { only, type Sql } from './database';

/** SQL for the customer whose account this customer's entries count in. Nearly always that is the same one. */
export const survivorOf = (customerId: string) =>
  `ifnull((SELECT survivorId FROM merges WHERE merges.customerId = ${customerId}), ${customerId})`;

/** SQL for an entry's `enteredFor` column: the customer that its row names, if they are merged, or else NULL. */
export const ifMerged = (customerId: string) =>
  `(SELECT merges.customerId FROM merges WHERE merges.customerId = ${customerId})`;

/** SQL for the customer that an entry's row names. */
export const namedCustomerIn = (table: string) => `ifnull(${table}.enteredFor, ${table}.customerId)`;

export const survivorIdOf = async (sql: Sql, customerId: string) =>
  (await only<{ id: string }>(sql, `SELECT ${survivorOf('?1')} AS id`, [customerId])).id;

export const isSameCustomer = async (sql: Sql, a: string, b: string) =>
  a === b || (await survivorIdOf(sql, a)) === (await survivorIdOf(sql, b));

/** Each customer who is merged, or was until this save. `intoId` is NULL until that customer's row has arrived too. */
const MERGES = `SELECT merged.id, survivorId, other.id AS intoId
  FROM (SELECT id FROM customers WHERE mergedInto IS NOT NULL UNION ALL SELECT customerId FROM merges) merged
  LEFT JOIN merges ON customerId = merged.id
  LEFT JOIN customers own ON own.id = merged.id
  LEFT JOIN customers other ON other.id = own.mergedInto`;

/** After customers' rows change: moves each entry to the account that it now counts in. */
export async function followMerges(transaction: Sql): Promise<void> {
  const merges = await transaction.all<{ id: string; survivorId: string | null; intoId: string | null }>(MERGES);
  const before = new Map(merges.flatMap(({ id, survivorId }) => (survivorId ? [[id, survivorId]] : [])));
  const after = survivorsOf(new Map(merges.flatMap(({ id, intoId }) => (intoId ? [[id, intoId]] : []))));
  const changed = [...before.keys(), ...after.keys()].filter((id) => before.get(id) !== after.get(id));
  if (!changed.length) return;

  await transaction.run('DELETE FROM merges');
  await transaction.run('INSERT INTO merges SELECT key, value FROM json_each(?)', [
    JSON.stringify(Object.fromEntries(after)),
  ]);
  const accountsLeft = JSON.stringify(changed.map((id) => before.get(id) ?? id));
  for (const table of ACCOUNT_TABLES) {
    const named = namedCustomerIn(table);
    // Live and deleted rows each have an index of their own.
    for (const deleted of [0, 1]) {
      await transaction.run(
        `UPDATE ${table} SET customerId = ${survivorOf(named)}, enteredFor = ${ifMerged(named)}
         WHERE deleted = ${deleted} AND customerId IN (SELECT value FROM json_each(?))`,
        [accountsLeft],
      );
    }
  }
}
