// A staff order at another rate than the mill's is kept, and flagged for the Owner. Staff cannot set or clear the flag.
import { amendRow } from '../../rows/merge';
import { baseStampOf, stampOf } from '../../rows/stamps';
import { groupOf } from '../../rows/tableLists';
import { tableRow, type Mill, type Order } from '../../rows/types';
import { isOffRate } from '../../rules/rates';
import type { MillCopy } from './millCopy';
import type { WorkingRows } from './workingRows';

/** Months of a busy mill's work. A change that claims to be years old must not load all of the books. */
const MAX_ORDERS_REVIEWED = 20_000;

const isEdited = (order: Order, field: keyof Order) => stampOf(order, groupOf('orders', field)) > baseStampOf(order);

/** The Owner has set this order's rate, or has let it stand. */
const isDecided = (order: Order) =>
  isEdited(order, 'rateMilliPerKg') || (isEdited(order, 'rateFlagged') && !order.rateFlagged);

/** A phone's copy may be from before the server flagged it. That is no attempt to clear the flag. */
export function withServersFlag(sent: Order, held: Order | undefined, mill: Mill): Order {
  const rateFlagged = held ? held.rateFlagged : isOffRate(sent, mill);
  return rateFlagged && !sent.rateFlagged ? { ...sent, rateFlagged } : sent;
}

/** A change of rate can arrive after the orders that it bears on, when the Owner's phone was offline. */
export async function flagAfterRateChange(copy: MillCopy, working: WorkingRows, before: Mill, ownerId: string) {
  const mill = working.get('mills', copy.millId)!;
  const known = new Set(before.history?.map(({ at }) => at));
  const change = mill.history?.find(({ field, at, by }) => field === 'defaultRateMilliPerKg' && by && !known.has(at));
  if (!change) return;
  for (const stored of await copy.ordersWrittenSince(change.at, MAX_ORDERS_REVIEWED)) {
    const order = working.get('orders', stored.id) ?? stored;
    if (order.createdBy === ownerId || isDecided(order)) continue;
    if (isOffRate(order, mill) === isOffRate(order, before)) continue;
    working.put(tableRow('orders', amendRow('orders', order, { rateFlagged: isOffRate(order, mill) })));
  }
}
