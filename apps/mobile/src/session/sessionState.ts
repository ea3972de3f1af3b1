import type { Api, Books } from '@mill/core';
import { createContext, use } from 'react';
import { create } from 'zustand';
import type { Account, ShelvedBooks } from './stored';
import type { SyncRunner } from './syncRunner';

export interface OpenSession {
  account: Account & ShelvedBooks;
  books: Books;
  api: Api;
  sync: SyncRunner;
  /** Where else this person was signed in, just after a sign-in. */
  otherPhoneCount: number;
}

export type SignOutNotice = 'expired' | 'noPin';

export type SessionState =
  | { stage: 'starting' }
  | { stage: 'blocked'; reason: 'otherTab' | 'insecure' }
  | { stage: 'failed'; error: unknown }
  | { stage: 'signedOut'; notice?: SignOutNotice }
  | { stage: 'needsMill'; account: Account; unsentAtRemoval?: number }
  | ({ stage: 'open' } & OpenSession);

export const useSessionState = create<SessionState>(() => ({ stage: 'starting' }));

export const setSessionState = (state: SessionState) => useSessionState.setState(state, true);

export const OpenSessionContext = createContext<OpenSession | null>(null);

/** For screens behind the PIN. */
export const useSession = () => use(OpenSessionContext)!;
