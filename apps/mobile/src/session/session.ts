// Signing in and out, and moving to another mill or address.
import { checkSameServer, fromWire, phoneIdOf, type Phone, type SignIn, type WireRow } from '@mill/core';
import { httpApi } from '../api/httpApi';
import { sha256, unguessableId } from '../native/device';
import { claimStorage } from '../native/storageClaim';
import { closeBooks, closeSession, endSession, openSession, showFailure } from './openAndClose';
import { appPin, lock } from './pin';
import { eraseMillsLeft } from './removal';
import { setSessionState, useSessionState, type OpenSession } from './sessionState';
import { discard } from './shelf';
import { readStored, type Account, type MemberAccount } from './stored';
import { watchTimeAway } from './timeAway';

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

function asMember({ server, contact, userId, token }: Account, member: WireRow): MemberAccount {
  const { row, millId } = fromWire('members', member);
  return { server, contact, userId, token, millId, actor: { id: row.id, role: row.role } };
}

export const openMill = (account: Account, member: WireRow) =>
  openSession(asMember(account, member)).catch(showFailure);

/** Keeps the PIN. Only an empty mill can be left, so its file is deleted. */
async function reopen(session: OpenSession, as: MemberAccount): Promise<void> {
  // The user signed out while the server was answering. Opening the books now would let anyone choose a PIN.
  if (signedInAccount() !== session.account) return;
  await closeBooks();
  await openSession(as);
  if (as.millId !== session.account.millId) await discard(session.account);
}

/** For an Owner who has left their empty mill for another. */
export const switchMill = (session: OpenSession, member: WireRow) =>
  reopen(session, asMember(session.account, member)).catch(showFailure);

/** Rejects, with nothing changed and the token unsent, unless the same server answers at the new address. */
export async function moveToAddress(session: OpenSession, address: string): Promise<void> {
  const { account } = session;
  await checkSameServer(httpApi(address), { address, token: account.token, challenge: unguessableId() }, sha256);
  await reopen(session, { ...account, server: address }).catch(showFailure);
}

/** After "Forgot PIN" the server still counts this phone's old sign-in. */
async function countOtherPhones(phones: Phone[]): Promise<number> {
  const oldId = phoneIdOf(await sha256(signedInAccount()?.token ?? ''));
  return phones.filter(({ id }) => id !== oldId).length;
}

/** Also ends "Forgot PIN": the old token and PIN go only now that the user has shown who they are. */
export async function finishSignIn(server: string, { members, otherPhones, ...signIn }: SignIn): Promise<void> {
  const account = { server, ...signIn };
  const member = members[0] && asMember(account, members[0]);
  const otherPhoneCount = await countOtherPhones(otherPhones);
  revokeToken();
  try {
    await closeSession();
    const unsentAtRemoval = await eraseMillsLeft(account, member?.millId);
    if (member) await openSession(member, otherPhoneCount);
    else setSessionState({ stage: 'needsMill', account, unsentAtRemoval });
  } catch (error) {
    showFailure(error);
  }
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
    showFailure(error);
  }
}

function lockOrSignOut(): void {
  const isChoosingPin = useSessionState.getState().stage === 'open' && !appPin.security;
  if (!isChoosingPin) return lock();
  // With no PIN to ask for, whoever has picked the phone up could choose one.
  revokeToken();
  void endSession('noPin');
}

let hasStarted = false;

/** Android may mount the app again in a process that still has the books open, and they must not be opened twice. */
export function startOnce(): void {
  if (hasStarted) return;
  hasStarted = true;
  watchTimeAway(lockOrSignOut);
  void resumeSession();
}
