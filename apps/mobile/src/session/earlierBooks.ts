// Books that this person kept for another mill, which they may carry into the open one.
import { carryIntoNewMill, continuesMill, isOwner } from '@mill/core';
import { create } from 'zustand';
import { keptPin } from './pin';
import type { OpenSession } from './sessionState';
import { discard, noteOnShelf, readShelf, withShelved } from './shelf';
import type { Account, ShelvedBooks } from './stored';

interface Offer {
  /** Undefined until the shelf has been searched. */
  earlier?: ShelvedBooks | null;
  isShown: boolean;
}

export const useOffer = create<Offer>(() => ({ isShown: false }));

export const forgetOffer = () => useOffer.setState({ isShown: false }, true);

export const showOffer = () => useOffer.setState({ isShown: true });

/** A user's id follows from their contact. The server gives a random one only when the account was moved away from it. */
const isRandomId = (userId: string) => /^[0-9a-f]{8}-[0-9a-f]{4}-4/.test(userId);

/**
 * 0.1.0 dropped the PIN at sign-out, so only the sign-in can vouch for such books. It cannot after `move-account`:
 * whoever holds the lost SIM could then sign in as a new user, and carry them off.
 */
function isTrustedWithoutPin(shelved: ShelvedBooks, account: Account): boolean {
  if (shelved.server !== account.server) return false;
  return shelved.userId === account.userId || !isRandomId(account.userId);
}

async function isOffered(shelved: ShelvedBooks, { account, books }: OpenSession): Promise<boolean> {
  if (shelved.fileName === account.fileName || shelved.actor.role !== account.actor.role) return false;
  if (shelved.contact !== account.contact && shelved.userId !== account.userId) return false;
  const hasPin = await keptPin(shelved.fileName).load();
  if (!hasPin && !isTrustedWithoutPin(shelved, account)) return false;
  if (isOwner(account.actor)) return true;
  // Staff change employers, and one mill's entries must not be offered to another.
  const wasLostByServer = shelved.server === account.server && shelved.unsentAtRemoval === undefined;
  return wasLostByServer || withShelved(shelved, (earlier) => continuesMill(earlier, books));
}

/** Call it once the open books have synced. An offer that was declined is kept, but not shown unasked. */
export async function findEarlierBooks(session: OpenSession): Promise<void> {
  const offered: ShelvedBooks[] = [];
  // Earlier books that cannot be read must not keep these from opening.
  for (const shelved of await readShelf().catch(() => [])) {
    if (await isOffered(shelved, session).catch(() => false)) offered.push(shelved);
  }
  const fresh = offered.find(({ declinedFor }) => declinedFor !== session.account.millId);
  useOffer.setState({ earlier: fresh ?? offered[0] ?? null, isShown: !!fresh });
}

/** The caller has checked the PIN that `earlier` were kept under. */
export async function carryEarlierBooks(session: OpenSession, earlier: ShelvedBooks): Promise<void> {
  await withShelved(earlier, (books) => carryIntoNewMill(books, session.books));
  await discard(earlier);
  await findEarlierBooks(session);
}

export async function declineEarlierBooks(session: OpenSession, earlier: ShelvedBooks): Promise<void> {
  await noteOnShelf(earlier.fileName, { declinedFor: session.account.millId });
  await findEarlierBooks(session);
}
