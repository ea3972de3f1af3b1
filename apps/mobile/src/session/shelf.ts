import { isOwner } from '@mill/core';
import { device, sha256 } from '../native/device';
import { readStored, writeStored, type Account, type Seat, type ShelvedBooks } from './stored';

// Books belong to one server, one user and one mill. Each set has its own file, and no other sign-in opens it.

// The shelf is stored twice. Books that were carried into a new mill keep their old file, which only the shelf can find.

export async function readShelf(): Promise<ShelvedBooks[]> {
  const shelf = (await readStored('shelf')) ?? [];
  const copy = (await readStored('shelfCopy')) ?? [];
  const isMissing = ({ fileName }: ShelvedBooks) => !shelf.some((books) => books.fileName === fileName);
  return [...shelf, ...copy.filter(isMissing)];
}

async function writeShelf(shelf: ShelvedBooks[]): Promise<void> {
  await writeStored('shelf', shelf);
  await writeStored('shelfCopy', shelf);
}

const belongsTo = (books: ShelvedBooks, who: Account & Seat) =>
  books.server === who.server && books.userId === who.userId && books.millId === who.millId;

/** An Owner never leaves a mill. So if this phone holds their books of another, the server has lost that one. */
export async function findStrandedBooks(who: Account & Seat): Promise<ShelvedBooks | undefined> {
  const shelf = await readShelf();
  if (!isOwner(who.actor) || shelf.some((books) => belongsTo(books, who))) return undefined;
  return shelf.find((books) => books.server === who.server && books.contact === who.contact && isOwner(books.actor));
}

/** Puts this member's books first on the shelf, and returns their file. `carried` books become theirs. */
export async function shelve(who: Account & Seat, carried?: ShelvedBooks): Promise<string> {
  const { server, contact, userId, millId, actor } = who;
  const shelf = await readShelf();
  let fileName = (carried ?? shelf.find((books) => belongsTo(books, who)))?.fileName;
  if (!fileName) {
    // Named after its holder, so the books are found again even if the phone loses its secure store.
    const usual = `books-${(await sha256([server, userId, millId].join(' '))).slice(0, 32)}.db`;
    fileName = shelf.some((books) => books.fileName === usual) ? `books-${device.newId()}.db` : usual;
  }
  await writeShelf([
    { server, contact, userId, millId, actor, fileName },
    ...shelf.filter((books) => books.fileName !== fileName),
  ]);
  return fileName;
}
