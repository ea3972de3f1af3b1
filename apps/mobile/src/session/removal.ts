import { clearMillRows, isOwner, type Books } from '@mill/core';
import { noteOnShelf, readShelf, withShelved } from './shelf';
import type { Account } from './stored';

/** Erases all but a removed member's own work. Returns how many entries are unsent, which the sign-in screen shows. */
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
  // A user's id is the same at each of their server's addresses.
  const left = (await readShelf()).filter(
    (shelved) => shelved.userId === account.userId && !isOwner(shelved.actor) && shelved.millId !== millId,
  );
  let unsent = 0;
  for (const shelved of left) {
    const erase = () => withShelved(shelved, (books) => eraseAfterRemoval(books, shelved.fileName));
    // A damaged file must not bar its holder from signing in for good. The next sign-in tries again.
    unsent += shelved.unsentAtRemoval ?? (await erase().catch(() => 0));
  }
  return left.length ? unsent : undefined;
}
