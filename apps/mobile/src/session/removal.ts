import { clearMillRows, isOwner, type Books } from '@mill/core';
import { noteOnShelf, readShelf, withShelved } from './shelf';
import type { Account } from './stored';

/** Returns how many entries are unsent, which the shelf remembers for the notice. */
export async function eraseAfterRemoval(books: Books, fileName: string): Promise<number> {
  const unsentAtRemoval = await clearMillRows(books);
  await noteOnShelf(fileName, { unsentAtRemoval });
  return unsentAtRemoval;
}

/**
 * Staff who had signed out learn of a removal only here: the server knows them, and not in that mill.
 * Returns how many entries wait in the mills that they have left, or undefined if there are none.
 */
export async function eraseMillsLeft(account: Account, millId: string | undefined): Promise<number | undefined> {
  let unsent: number | undefined;
  for (const shelved of await readShelf()) {
    const isTheirs = shelved.server === account.server && shelved.userId === account.userId;
    if (!isTheirs || isOwner(shelved.actor) || shelved.millId === millId) continue;
    const waiting =
      shelved.unsentAtRemoval ?? (await withShelved(shelved, (books) => eraseAfterRemoval(books, shelved.fileName)));
    unsent = (unsent ?? 0) + waiting;
  }
  return unsent;
}
