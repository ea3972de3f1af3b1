import { refuse } from '../../problem';
import { formatMoney } from '../../quantities/format';
import type { Customer } from '../../rows/types';
import type { Deed } from '../../rules/deeds';
import { roleRefusal } from '../../rules/permissions';
import { isWalkIn, WALK_IN_VALUES } from '../../rules/walkIn';
import type { Action } from '../action';
import type { Books } from '../books';
import { survivorIdOf } from '../merges';
import { balancePaiseOf, countOrdersOf } from '../queries/customers';
import { findSurvivor } from '../readRows';
import { act, actOnce } from './act';
import { addOpening } from './adjustments';

type CustomerInput = Pick<Customer, 'name' | 'phone' | 'village' | 'notes'>;

export interface NewCustomerInput extends CustomerInput {
  /** What the paper book says that they owe. An advance is below 0. */
  openingPaise?: number;
}

const ACTIVE = { archived: false, deleted: false, ordersSeen: null };

/** Another phone may have merged the customer since the screen was drawn. The deed is then done to the survivor. */
export const survivorFor = async (action: Action, deed: Deed, id: string) =>
  action.rowFor(deed, 'customers', await survivorIdOf(action.sql, id));

/** The details of one customer, with those that they lack taken from another. */
export const withLackingDetails = (own: CustomerInput, other: CustomerInput) => ({
  phone: own.phone ?? other.phone,
  village: own.village ?? other.village,
  notes: own.notes || other.notes,
});

async function bringOver(action: Action, customerId: string, amountPaise = 0): Promise<void> {
  if (amountPaise) await addOpening(action, { customerId, kind: 'opening', amountPaise, method: null, note: '' });
}

export function addCustomer(books: Books, id: string, { openingPaise, ...details }: NewCustomerInput) {
  return actOnce(books, 'customers', id, async (action) => {
    await action.add('customers', id, { ...details, ...ACTIVE, mergedInto: null, createdAt: action.now });
    await bringOver(action, id, openingPaise);
  });
}

/** For someone who turns out to be a customer already. They gain the details that they lack, and the paper-book balance. */
export function addToCustomer(books: Books, id: string, { openingPaise, ...details }: NewCustomerInput) {
  return act(books, async (action) => {
    const customer = await survivorFor(action, 'change', id);
    await action.edit('customers', customer, withLackingDetails(customer, details));
    await welcomeCustomer(action, customer.id);
    await bringOver(action, customer.id, openingPaise);
  });
}

export const editCustomer = (books: Books, id: string, changes: Partial<CustomerInput>) =>
  act(books, async (action) => action.edit('customers', await survivorFor(action, 'change', id), changes));

async function putAway(action: Action, deed: Deed, id: string, marks: Partial<Pick<Customer, 'archived' | 'deleted'>>) {
  const customer = await survivorFor(action, deed, id);
  await action.edit('customers', customer, { ...marks, ordersSeen: await countOrdersOf(action.sql, customer.id) });
}

export function archiveCustomer(books: Books, id: string) {
  return act(books, async (action) => {
    const balancePaise = await balancePaiseOf(action.sql, id);
    if (balancePaise) refuse('balance_not_zero', undefined, { balance: formatMoney(Math.abs(balancePaise)) });
    // A deletion that new work has outranked would come back into force with the new count.
    await welcomeCustomer(action, id);
    await putAway(action, 'archive', id, { archived: true });
  });
}

export const deleteCustomer = (books: Books, id: string) =>
  act(books, (action) => putAway(action, 'delete', id, { deleted: true }));

export const bringBackCustomer = (books: Books, id: string) =>
  act(books, async (action) => action.edit('customers', await survivorFor(action, 'bringBack', id), ACTIVE));

/**
 * New work makes a customer active again. Staff cannot clear the marks, but their order outranks them all the same.
 * The first stranger's job adds Walk-in.
 */
export async function welcomeCustomer(action: Action, id: string): Promise<void> {
  const customer = await findSurvivor(action.sql, id);
  if (!customer) return isWalkIn(id) ? action.add('customers', id, WALK_IN_VALUES) : refuse('not_found', 'customerId');
  if (!roleRefusal(action.books.actor, 'bringBack')) await action.edit('customers', customer, ACTIVE);
}
