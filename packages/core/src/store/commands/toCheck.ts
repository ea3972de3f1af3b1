// Settling the items of the Owner's list.
import type { Doubt } from '../../rows/types';
import type { Action } from '../action';
import type { Books } from '../books';
import { wantedValues } from '../doubts/refusedChange';
import { correctWriteOffs } from '../doubts/writeOffs';
import type { ToCheck } from '../queries/toCheck';
import { selectRows } from '../readRows';
import { readSubject } from '../readSubject';
import { act } from './act';
import { bringBack } from './bringingBack';
import { deleteIfLive, deleteOrder } from './deleting';
import { correctOrder } from './orders';

async function settleDoubt(action: Action, { kind, subjectId, wanted }: Doubt): Promise<void> {
  const clauses = 'WHERE subjectId = ? AND kind = ? AND wanted = ? AND NOT settled';
  for (const doubt of await selectRows(action.sql, 'doubts', clauses, [subjectId, kind, wanted])) {
    await action.edit('doubts', doubt, { settled: true });
  }
}

/** What is cleared on an order when the Owner lets a conflict stand. Weights that do not fit cannot stand. */
const CLEARED = {
  offRate: { rateFlagged: false },
  cancellationOutranked: { cancelledAt: null, cancelsGrinding: false },
  deletionOutranked: { workSeen: null },
};

/** The Owner has looked, and the books are right as they are. */
export function letStand(books: Books, item: ToCheck): Promise<void> {
  return act(books, async (action) => {
    if (item.doubt) return settleDoubt(action, item.doubt);
    const order = await action.rowFor('settle', 'orders', item.subject.row.id);
    await action.edit('orders', order, CLEARED[item.kind as keyof typeof CLEARED]);
  });
}

async function makeRefusedChange(action: Action, doubt: Doubt): Promise<void> {
  const { subjectTable: table, subjectId: id } = doubt;
  const wanted = wantedValues(doubt);
  if (table === 'orders' && wanted.deleted) return deleteOrder(action, await action.rowFor('delete', table, id));
  if (table === 'orders' && wanted.customerId)
    await correctOrder(action, id, { customerId: wanted.customerId as string });
  await action.edit(table, await readSubject(action.sql, table, id), wanted);
}

async function mend(action: Action, item: Mendable): Promise<void> {
  switch (item.kind) {
    case 'offRate':
      return correctOrder(action, item.order.id, { rateMilliPerKg: item.millRateMilliPerKg });
    case 'deliveredTwice':
    case 'sameFlour':
      if (item.payment) await deleteIfLive(action, 'payments', item.payment.id);
      return deleteIfLive(action, 'deliveries', item.delivery.id);
    case 'strayPayment': {
      const order = await readSubject(action.sql, 'orders', item.order.id);
      if (order.deleted) await bringBack(action, 'orders', order.id);
      const payment = await action.rowFor('change', 'payments', item.payment.id);
      return action.edit('payments', payment, { customerId: order.customerId });
    }
    case 'writeOff':
      return correctWriteOffs(action, item.subject.row.id, item.at);
    case 'refused':
      return makeRefusedChange(action, item.doubt!);
  }
}

/** The kinds that have one likely cure, which needs nothing typed. */
const MENDABLE = ['offRate', 'deliveredTwice', 'sameFlour', 'strayPayment', 'writeOff', 'refused'] as const;

type Mendable = Extract<ToCheck, { kind: (typeof MENDABLE)[number] }>;

export const isMendable = (item: ToCheck): item is Mendable => (MENDABLE as readonly string[]).includes(item.kind);

export function putRight(books: Books, item: Mendable): Promise<void> {
  return act(books, async (action) => {
    await mend(action, item);
    if (item.doubt) await settleDoubt(action, item.doubt);
  });
}
