// Opens and closes the signed-in person's books. `session.ts` decides when.
import { httpApi } from '../api/httpApi';
import { queryClient, refreshQueries } from '../data/queryClient';
import { forgetOffer } from './earlierBooks';
import { appPin, keptPin, lock } from './pin';
import { eraseAfterRemoval } from './removal';
import { setSessionState, useSessionState, type OpenSession, type SignOutNotice } from './sessionState';
import { fileNameFor, openShelved, shelve } from './shelf';
import { deleteStored, writeStored, type MemberAccount } from './stored';
import { SyncRunner, type LostAccess } from './syncRunner';

export const showFailure = (error: unknown) => setSessionState({ stage: 'failed', error });

/** Opens a member's books, and keeps them in step with the server, also while the app is locked. */
export async function openSession(member: MemberAccount, otherPhoneCount = 0): Promise<void> {
  setSessionState({ stage: 'starting' });
  const account = { ...member, fileName: member.fileName ?? (await fileNameFor(member)) };
  const books = await openShelved(account);
  // The account is written first, with its file's name. A kill before the shelf knows a new address then loses no books.
  await writeStored('account', account);
  await shelve(account);
  const api = httpApi(account.server, account.token);
  const sync = new SyncRunner(books, api, (cause) => loseAccess(cause).catch(showFailure));
  books.database.onCommit(({ rowsChanged }) => rowsChanged && refreshQueries());
  await sync.start();
  setSessionState({ stage: 'open', account, books, api, sync, otherPhoneCount });
}

/** `beforeClosing` runs once the screens and the sync have stopped using the books. */
export async function closeBooks(beforeClosing?: (session: OpenSession) => Promise<unknown>): Promise<void> {
  const state = useSessionState.getState();
  setSessionState({ stage: 'starting' });
  if (state.stage === 'open') state.sync.stop();
  queryClient.clear();
  forgetOffer();
  if (state.stage !== 'open') return;
  try {
    await beforeClosing?.(state);
  } finally {
    await state.books.database.close();
  }
}

/** The books and the outbox stay on the phone for this user's next sign-in, with the PIN that they were kept under. */
export async function closeSession(beforeClosing?: (session: OpenSession) => Promise<unknown>): Promise<void> {
  lock();
  await closeBooks(async (session) => {
    if (appPin.security) await keptPin(session.account.fileName).replace(appPin.security);
    await beforeClosing?.(session);
  });
  await deleteStored('account');
  await appPin.forget();
}

async function loseAccess(cause: LostAccess): Promise<void> {
  if (cause === 'signed_out') return endSession('expired');
  await closeSession(({ books, account }) => eraseAfterRemoval(books, account.fileName));
  setSessionState({ stage: 'signedOut' });
}

export function endSession(notice?: SignOutNotice): Promise<void> {
  return closeSession().then(() => setSessionState({ stage: 'signedOut', notice }), showFailure);
}
