// After rows change: puts right what can be put right at once, tells the Owner of the rest, and drops doubts that are over.
import { fieldsOf } from '../../rows/types';
import { isOwner } from '../../rules/members';
import type { Action } from '../action';
import { survivorOf } from '../merges';
import { IN_LIST, selectRows } from '../readRows';
import type { RowChange } from '../saveRows';
import { holds, type Suspicion } from './holds';
import { lateSurvivorsIn, regroupedIn } from './regrouping';
import { sameFlourSuspects, stepsOutOfOrderSuspects, strayPaymentSuspects, writeOffSuspects } from './suspects';
import { correctWriteOffs, regroupedAccounts, touchedAccounts } from './writeOffs';

/** Puts a suspicion on the Owner's list, if it is true and not there already. */
export async function raise(action: Action, suspicion: Suspicion): Promise<void> {
  const { sql, books } = action;
  const { kind, subjectId, at } = suspicion;
  const open = await selectRows(sql, 'doubts', 'WHERE subjectId = ? AND kind = ? AND at = ? AND NOT settled', [
    subjectId,
    kind,
    at,
  ]);
  if (open.length || !(await holds(sql, suspicion))) return;
  await action.add('doubts', books.newId(), { ...suspicion, createdBy: books.actor.id, settled: false });
}

async function raiseAll(action: Action, suspects: Suspicion[]): Promise<void> {
  for (const suspect of suspects) await raise(action, suspect);
}

/** Settles each doubt that these changes have answered, so the list can be counted without testing it. */
async function dropAnswered(action: Action, changes: RowChange[], regroupedIds: string[]): Promise<void> {
  const { sql } = action;
  const rows = changes.flatMap(({ row, held }) => (held ? [row, held] : [row])).map(fieldsOf);
  const ids = rows.flatMap(({ id, customerId, orderId, subjectId }) => [id, customerId, orderId, subjectId]);
  const list = JSON.stringify([...new Set(ids)].filter(Boolean));
  const touched = await selectRows(
    sql,
    'doubts',
    `WHERE settled = 0 AND (? OR ${survivorOf('subjectId')} IN (SELECT ${survivorOf('value')} FROM json_each(?))
       OR coalesce((SELECT orderId FROM deliveries WHERE id = subjectId), (SELECT orderId FROM payments WHERE id = subjectId)) ${IN_LIST})`,
    // A merge can answer a doubt about any entry of either customer.
    [regroupedIds.length, list, list],
  );
  for (const doubt of touched) if (!(await holds(sql, doubt))) await action.edit('doubts', doubt, { settled: true });
}

/** After a command. Staff cannot change a write-off, so theirs waits on the Owner's list. */
export async function reviewOwnChanges(action: Action): Promise<void> {
  const { sql, changes } = action;
  if (!changes.length) return;
  const touched = await touchedAccounts(sql, changes);
  if (!isOwner(action.books.actor)) return raiseAll(action, writeOffSuspects(touched));
  for (const [customerId, since] of touched) await correctWriteOffs(action, customerId, since);
  const regroupedIds = regroupedIn(changes);
  await raiseAll(action, [
    // Today's work is never refused, even when a wrong clock has dated the step before it tomorrow.
    ...(await stepsOutOfOrderSuspects(sql, changes)),
    // A merge or a separation must change no total. So where it shows up a fault, the Owner is only asked.
    ...writeOffSuspects(await regroupedAccounts(sql, regroupedIds)),
    ...(await strayPaymentSuspects(sql, [], regroupedIds)),
  ]);
  await dropAnswered(action, changes, regroupedIds);
}

/** After changes that nobody made here and now. They are only listed: the rest of them may still be on the way. */
export async function reviewArrivals(action: Action, changes: RowChange[]): Promise<void> {
  const { sql } = action;
  if (!changes.length || !isOwner(action.books.actor)) return;
  const regroupedIds = [...regroupedIn(changes), ...(await lateSurvivorsIn(sql, changes))];
  await raiseAll(action, [
    ...writeOffSuspects(await touchedAccounts(sql, changes)),
    ...writeOffSuspects(await regroupedAccounts(sql, regroupedIds)),
    ...(await strayPaymentSuspects(sql, changes, regroupedIds)),
    ...(await sameFlourSuspects(sql, changes)),
    ...(await stepsOutOfOrderSuspects(sql, changes)),
  ]);
  await dropAnswered(action, changes, regroupedIds);
}
