import { refuse } from '../../problem';
import type { Books } from '../books';
import { act } from './act';
import { survivorFor, welcomeCustomer, withLackingDetails } from './customers';

/** From now on one customer's entries count as the other's. The other keeps their details, and gains those that they lack. */
export function mergeCustomer(books: Books, id: string, intoId: string) {
  return act(books, async (action) => {
    if (id === intoId) refuse('same_customer');
    // Another phone may have merged either of them since the screen was drawn.
    const merged = await survivorFor(action, 'merge', id);
    const survivor = await survivorFor(action, 'merge', intoId);
    if (merged.id === survivor.id) return;
    await action.edit('customers', merged, { mergedInto: survivor.id });
    await action.edit('customers', survivor, {
      ...withLackingDetails(survivor, merged),
      // The survivor of a ring still points at someone.
      mergedInto: null,
    });
    await welcomeCustomer(action, survivor.id);
  });
}

/** Undoes a merge. Each entry goes back to the customer that it was entered for. */
export const separateCustomer = (books: Books, id: string) =>
  act(books, async (action) =>
    action.edit('customers', await action.rowFor('merge', 'customers', id), { mergedInto: null }),
  );
