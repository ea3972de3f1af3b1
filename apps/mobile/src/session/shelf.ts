// The shelf lists the books that this phone holds. A set of books belongs to one server, one user and one mill.
// Each has its own file, and no other sign-in opens it.
import { openBooks, type Books } from '@mill/core';
import { device, sha256 } from '../native/device';
import { deleteSql, openSql } from '../native/sqlite';
import { keptPin } from './pin';
import { readStored, writeStored, type Account, type Membership, type ShelvedBooks } from './stored';

/** It is stored twice: books that moved to a new address keep their old file, which a damaged shelf would lose. */
export async function readShelf(): Promise<ShelvedBooks[]> {
  const shelf = (await readStored('shelf')) ?? [];
  const copy = (await readStored('shelfCopy')) ?? [];
  const isMissing = ({ fileName }: ShelvedBooks) => !shelf.some((books) => books.fileName === fileName);
  return [...shelf, ...copy.filter(isMissing)];
}

async function changeShelf(change: (shelf: ShelvedBooks[]) => ShelvedBooks[]): Promise<void> {
  const shelf = change(await readShelf());
  await writeStored('shelf', shelf);
  await writeStored('shelfCopy', shelf);
}

const without = (shelf: ShelvedBooks[], fileName: string) => shelf.filter((books) => books.fileName !== fileName);

export async function fileNameFor({ server, userId, millId }: Account & Membership): Promise<string> {
  const shelf = await readShelf();
  const own = shelf.find((books) => books.server === server && books.userId === userId && books.millId === millId);
  if (own) return own.fileName;
  // Named after its holder, so the books are found again even if the phone loses its secure store.
  const usual = `books-${(await sha256([server, userId, millId].join(' '))).slice(0, 32)}.db`;
  return shelf.some((books) => books.fileName === usual) ? `books-${device.newId()}.db` : usual;
}

/** Puts these books first on the shelf. */
export const shelve = ({ server, contact, userId, millId, actor, fileName }: ShelvedBooks) =>
  changeShelf((shelf) => [{ server, contact, userId, millId, actor, fileName }, ...without(shelf, fileName)]);

export const noteOnShelf = (fileName: string, note: Pick<ShelvedBooks, 'unsentAtRemoval' | 'declinedFor'>) =>
  changeShelf((shelf) => shelf.map((books) => (books.fileName === fileName ? { ...books, ...note } : books)));

export const openShelved = async ({ fileName, millId, actor }: ShelvedBooks) =>
  openBooks(await openSql(fileName), { ...device, millId, actor });

/** For books other than the open ones. */
export async function withShelved<Result>(shelved: ShelvedBooks, work: (books: Books) => Promise<Result>) {
  const books = await openShelved(shelved);
  return work(books).finally(() => books.database.close());
}

/** The file goes first, so a kill leaves none that nothing can find. */
export async function discard({ fileName }: ShelvedBooks): Promise<void> {
  await deleteSql(fileName);
  await changeShelf((shelf) => without(shelf, fileName));
  await keptPin(fileName).forget();
}
