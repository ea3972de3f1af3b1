import { carryIntoNewMill, clearMillRows, fromWire, openBooks, type SignIn, type WireRow } from '@mill/core';
import { httpApi } from '../api/httpApi';
import { queryClient, refreshQueries } from '../data/queryClient';
import { device } from '../native/device';
import { openSql } from '../native/sqlite';
import { claimStorage } from '../native/storageClaim';
import { appPin, lock } from './pin';
import { setSessionState, useSessionState, type SignOutNotice } from './sessionState';
import { findStrandedBooks, shelve } from './shelf';
import { deleteStored, readStored, writeStored, type Account, type Seat, type ShelvedBooks } from './stored';
import { SyncRunner } from './syncRunner';
import { watchTimeAway } from './timeAway';

/** Opens a member's books, and keeps them in step with the server, also while the app is locked. */
async function open(account: Account & Seat, carried?: ShelvedBooks): Promise<void> {
  setSessionState({ stage: 'starting' });
  const { millId, actor } = account;
  const books = await openBooks(await openSql(await shelve(account, carried)), { ...device, millId, actor });
  await carryIntoNewMill(books);
  await writeStored('account', account);
  const api = httpApi(account.server, account.token);
  const sync = new SyncRunner(books, api, async (cause) =>
    endSession(
      cause === 'signed_out' ? { reason: 'expired' } : { reason: 'removed', unsent: await clearMillRows(books) },
    ),
  );
  books.database.onCommit(({ rowsChanged }) => rowsChanged && refreshQueries());
  await sync.start();
  setSessionState({ stage: 'open', account, books, api, sync });
}

/** The books and the outbox stay on the phone for this user's next sign-in. */
async function closeSession(): Promise<void> {
  const state = useSessionState.getState();
  setSessionState({ stage: 'starting' });
  if (state.stage === 'open') state.sync.stop();
  await deleteStored('account');
  await appPin.forget();
  queryClient.clear();
  if (state.stage === 'open') await state.books.database.close();
}

const fail = (error: unknown) => setSessionState({ stage: 'failed', error });

export const openSession = (account: Account & Seat, carried?: ShelvedBooks) => open(account, carried).catch(fail);

function endSession(notice?: SignOutNotice): Promise<void> {
  return closeSession().then(() => setSessionState({ stage: 'signedOut', notice }), fail);
}

/** With no network the token cannot be revoked, and the phone only forgets it. */
function revokeToken(): void {
  const state = useSessionState.getState();
  if ('account' in state)
    httpApi(state.account.server, state.account.token)
      .signOut()
      .catch(() => undefined);
}

export function signOut(): Promise<void> {
  revokeToken();
  return endSession();
}

export async function takeSeat(account: Account, member: WireRow): Promise<void> {
  const { row, millId } = fromWire('members', member);
  const seated = { ...account, millId, actor: { id: row.id, role: row.role } };
  const stranded = await findStrandedBooks(seated);
  if (stranded) setSessionState({ stage: 'hasStrandedBooks', account: seated, stranded });
  else await openSession(seated);
}

/** Also ends "Forgot PIN": the old token and PIN go only now that the user has shown who they are. */
export async function finishSignIn(server: string, { members, ...signIn }: SignIn): Promise<void> {
  const account = { server, ...signIn };
  revokeToken();
  await closeSession().catch(fail);
  if (members[0]) await takeSeat(account, members[0]);
  else setSessionState({ stage: 'needsMill', account });
}

export async function resumeSession(): Promise<void> {
  setSessionState({ stage: 'starting' });
  try {
    const claim = await claimStorage();
    if (claim !== 'claimed') return setSessionState({ stage: 'blocked', reason: claim });
    const account = await readStored('account');
    // Without a PIN, whoever picked up the phone could choose one. So they sign in again.
    if (account && (await appPin.load())) await openSession(account);
    else setSessionState({ stage: 'signedOut' });
  } catch (error) {
    fail(error);
  }
}

function shutOut(): void {
  const isChoosingPin = useSessionState.getState().stage === 'open' && !appPin.security;
  if (!isChoosingPin) return lock();
  // Whoever has picked the phone up could choose one.
  revokeToken();
  void endSession({ reason: 'noPin' });
}

let hasStarted = false;

/** Android may mount the app again in a process that still has the books open, and they must not be opened twice. */
export function startOnce(): void {
  if (hasStarted) return;
  hasStarted = true;
  watchTimeAway(shutOut);
  void resumeSession();
}
