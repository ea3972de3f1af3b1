import { refuse } from '../../problem';
import { formatMoney } from '../../quantities/format';
import type { Customer } from '../../rows/types';
import type { Books } from '../books';
import { balancePaiseOf } from '../queries/customers';
import { requireRow } from '../readRows';
import { act, actOnce, type Action } from './action';

export type CustomerInput = Pick<Customer, 'name' | 'phone' | 'village' | 'notes'>;

export function addCustomer(books: Books, id: string, input: CustomerInput) {
  return actOnce(books, 'customers', id, (action) =>
    action.add('customers', id, { ...input, archived: false, deleted: false, createdAt: action.now }),
  );
}

async function change(action: Action, id: string, changes: Partial<Customer>) {
  await action.edit('customers', await requireRow(action.sql, 'customers', id), changes);
}

export const editCustomer = (books: Books, id: string, changes: Partial<CustomerInput>) =>
  act(books, (action) => change(action, id, changes));

export function archiveCustomer(books: Books, id: string) {
  return act(books, async (action) => {
    const balancePaise = await balancePaiseOf(action.sql, id);
    if (balancePaise) refuse('balance_not_zero', undefined, { balance: formatMoney(Math.abs(balancePaise)) });
    await change(action, id, { archived: true });
  });
}

export const deleteCustomer = (books: Books, id: string) =>
  act(books, (action) => change(action, id, { deleted: true }));

export const bringBackCustomer = (books: Books, id: string) =>
  act(books, (action) => change(action, id, { deleted: false, archived: false }));
