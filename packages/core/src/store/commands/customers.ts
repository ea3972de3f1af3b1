import { refuse } from '../../problem';
import { formatMoney } from '../../quantities/format';
import type { Customer } from '../../rows/types';
import { roleRefusal } from '../../rules/permissions';
import { isWalkIn } from '../../rules/walkIn';
import type { Action } from '../action';
import type { Books } from '../books';
import { survivorIdOf } from '../merges';
import { balancePaiseOf, countOrdersOf } from '../queries/customers';
import { findRow, requireRow } from '../readRows';
import { WALK_IN_VALUES } from '../walkInRow';
import { act, actOnce } from './act';

export type CustomerInput = Pick<Customer, 'name' | 'phone' | 'village' | 'notes'>;

const ACTIVE = { archived: false, deleted: false, ordersSeen: null };

export function addCustomer(books: Books, id: string, input: CustomerInput) {
  return actOnce(books, 'customers', id, (action) =>
    action.add('customers', id, { ...input, ...ACTIVE, mergedInto: null, createdAt: action.now }),
  );
}

export const editCustomer = (books: Books, id: string, changes: Partial<CustomerInput>) =>
  act(books, async (action) => action.edit('customers', await action.rowFor('change', 'customers', id), changes));

export function archiveCustomer(books: Books, id: string) {
  return act(books, async (action) => {
    const balancePaise = await balancePaiseOf(action.sql, id);
    if (balancePaise) refuse('balance_not_zero', undefined, { balance: formatMoney(Math.abs(balancePaise)) });
    // A deletion that new work has outranked would come back into force with the new count.
    await welcomeCustomer(action, id);
    const ordersSeen = await countOrdersOf(action.sql, id);
    await action.edit('customers', await action.rowFor('archive', 'customers', id), { archived: true, ordersSeen });
  });
}

export function deleteCustomer(books: Books, id: string) {
  return act(books, async (action) => {
    const customer = await action.rowFor('delete', 'customers', id);
    await action.edit('customers', customer, { deleted: true, ordersSeen: await countOrdersOf(action.sql, id) });
  });
}

export const bringBackCustomer = (books: Books, id: string) =>
  act(books, async (action) => action.edit('customers', await action.rowFor('bringBack', 'customers', id), ACTIVE));

/**
 * New work makes a customer active again. Staff cannot clear the marks, but their order outranks them all the same.
 * The first stranger's job adds Walk-in.
 */
export async function welcomeCustomer(action: Action, id: string): Promise<void> {
  if (isWalkIn(id) && !(await findRow(action.sql, 'customers', id))) await action.add('customers', id, WALK_IN_VALUES);
  const customer = await requireRow(action.sql, 'customers', await survivorIdOf(action.sql, id), 'customerId');
  if (!roleRefusal(action.books.actor, 'bringBack')) await action.edit('customers', customer, ACTIVE);
}
