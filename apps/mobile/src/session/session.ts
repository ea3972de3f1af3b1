import { checkSameServer, fromWire, phoneIdOf, type Phone, type SignIn, type WireRow } from '@mill/core';
import { httpApi } from '../api/httpApi';
import { queryClient, refreshQueries } from '../data/queryClient';
import { sha256, unguessableId } from '../native/device';
import { claimStorage } from '../native/storageClaim';
import { forgetOffer } from './earlierBooks';
import { appPin, keptPin, lock } from './pin';
import { eraseAfterRemoval, eraseMillsLeft } from './removal';
import { setSessionState, useSessionState, type OpenSession, type SignOutNotice } from './sessionState';
import { discard, fileNameFor, openShelved, shelve } from './shelf';
import { deleteStored, readStored, writeStored, type Account, type SeatedAccount } from './stored';
import { SyncRunner, type LostAccess } from './syncRunner';
import { watchTimeAway } from './timeAway';

const fail = (error: unknown) => setSessionState({ stage: 'failed', error });

/** Opens a member's books, and keeps them in step with the server, also while the app is locked. */
async function open(seated: SeatedAccount, otherPhoneCount = 0): Promise<void> {
  setSessionState({ stage: 'starting' });
  const account = { ...seated, fileName: seated.fileName ?? (await fileNameFor(seated)) };
  const books = await openShelved(account);
  // The account names its file, so a kill between these two cannot part a new address from its books.
  await writeStored('account', account);
  await shelve(account);
  const api = httpApi(account.server, account.token);
  const sync = new SyncRunner(books, api, (cause) => loseAccess(cause).catch(fail));
  books.database.onCommit(({ rowsChanged }) => rowsChanged && refreshQueries());
  await sync.start();
  setSessionState({ stage: 'open', account, books, api, sync, otherPhoneCount });
}

/** `lastUse` runs once the screens and the sync have let go. */
async function closeBooks(lastUse?: (session: OpenSession) => Promise<unknown>): Promise<void> {
  const state = useSessionState.getState();
  setSessionState({ stage: 'starting' });
  if (state.stage === 'open') state.sync.stop();
  queryClient.clear();
  forgetOffer();
  if (state.stage !== 'open') return;
  try {
    await lastUse?.(state);
  } finally {
    await state.books.database.close();
  }
}

/** The books and the outbox stay on the phone for this user's next sign-in, with the PIN that they were kept under. */
async function closeSession(lastUse?: (session: OpenSession) => Promise<unknown>): Promise<void> {
  lock();
  await closeBooks(async (session) => {
    if (appPin.security) await keptPin(session.account.fileName).replace(appPin.security);
    await lastUse?.(session);
  });
  await deleteStored('account');
  await appPin.forget();
}

async function loseAccess(cause: LostAccess): Promise<void> {
  if (cause === 'signed_out') return endSession('expired');
  await closeSession(({ books, account }) => eraseAfterRemoval(books, account.fileName));
  setSessionState({ stage: 'signedOut' });
}

function endSession(notice?: SignOutNotice): Promise<void> {
  return closeSession().then(() => setSessionState({ stage: 'signedOut', notice }), fail);
}

function signedInAccount(): Account | undefined {
  const state = useSessionState.getState();
  return 'account' in state ? state.account : undefined;
}

/** With no network the token cannot be revoked, and the phone only forgets it. */
function revokeToken(): void {
  const account = signedInAccount();
  if (!account) return;
  httpApi(account.server, account.token)
    .signOut()
    .catch(() => undefined);
}

export function signOut(): Promise<void> {
  revokeToken();
  return endSession();
}

function seated({ server, contact, userId, token }: Account, member: WireRow): SeatedAccount {
  const { row, millId } = fromWire('members', member);
  return { server, contact, userId, token, millId, actor: { id: row.id, role: row.role } };
}

export const takeSeat = (account: Account, member: WireRow) => open(seated(account, member)).catch(fail);

/** Keeps the PIN. A mill that is left is empty, and its file goes. */
async function reopen(session: OpenSession, as: SeatedAccount): Promise<void> {
  // After a sign-out while the server was answering, anyone could choose a PIN.
  if (signedInAccount() !== session.account) return;
  await closeBooks();
  await open(as);
  if (as.millId !== session.account.millId) await discard(session.account);
}

/** For an Owner who has left their empty mill for another. */
export const changeSeat = (session: OpenSession, member: WireRow) =>
  reopen(session, seated(session.account, member)).catch(fail);

/** Rejects, with nothing changed and the token unsent, unless the same server answers at the new address. */
export async function moveToAddress(session: OpenSession, address: string): Promise<void> {
  const { account } = session;
  await checkSameServer(httpApi(address), { address, token: account.token, challenge: unguessableId() }, sha256);
  await reopen(session, { ...account, server: address }).catch(fail);
}

/** After "Forgot PIN" the server still counts this phone's old sign-in. */
async function countOthers(phones: Phone[]): Promise<number> {
  const oldId = phoneIdOf(await sha256(signedInAccount()?.token ?? ''));
  return phones.filter(({ id }) => id !== oldId).length;
}

/** Also ends "Forgot PIN": the old token and PIN go only now that the user has shown who they are. */
export async function finishSignIn(server: string, { members, otherPhones, ...signIn }: SignIn): Promise<void> {
  const account = { server, ...signIn };
  const seat = members[0] && seated(account, members[0]);
  const otherPhoneCount = await countOthers(otherPhones);
  revokeToken();
  try {
    await closeSession();
    const unsentAtRemoval = await eraseMillsLeft(account, seat?.millId);
    if (seat) await open(seat, otherPhoneCount);
    else setSessionState({ stage: 'needsMill', account, unsentAtRemoval });
  } catch (error) {
    fail(error);
  }
}

export async function resumeSession(): Promise<void> {
  setSessionState({ stage: 'starting' });
  try {
    const claim = await claimStorage();
    if (claim !== 'claimed') return setSessionState({ stage: 'blocked', reason: claim });
    const account = await readStored('account');
    // Without a PIN, whoever picked up the phone could choose one. So they sign in again.
    if (account && (await appPin.load())) await open(account);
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
  void endSession('noPin');
}

let hasStarted = false;

/** Android may mount the app again in a process that still has the books open, and they must not be opened twice. */
export function startOnce(): void {
  if (hasStarted) return;
  hasStarted = true;
  watchTimeAway(shutOut);
  void resumeSession();
}
