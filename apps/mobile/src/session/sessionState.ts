import type { Api, Books } from '@mill/core';
import { createContext, use } from 'react';
import { create } from 'zustand';
import type { Account, Seat, ShelvedBooks } from './stored';
import type { SyncRunner } from './syncRunner';

export interface OpenSession {
  account: Account & Seat;
  books: Books;
  api: Api;
  sync: SyncRunner;
}

export type SignOutNotice = { reason: 'expired' | 'noPin' } | { reason: 'removed'; unsent: number };

export type SessionState =
  | { stage: 'starting' }
  | { stage: 'blocked'; reason: 'otherTab' | 'insecure' }
  | { stage: 'failed'; error: unknown }
  | { stage: 'signedOut'; notice?: SignOutNotice }
  | { stage: 'needsMill'; account: Account }
  | { stage: 'hasStrandedBooks'; account: Account & Seat; stranded: ShelvedBooks }
  | ({ stage: 'open' } & OpenSession);

export const useSessionState = create<SessionState>(() => ({ stage: 'starting' }));

export const setSessionState = (state: SessionState) => useSessionState.setState(state, true);

export const OpenSessionContext = createContext<OpenSession | null>(null);

/** For screens behind the PIN. */
export const useSession = () => use(OpenSessionContext)!;
