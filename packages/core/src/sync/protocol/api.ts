import type { WireRow } from '../../rows/wire';

export const PROTOCOL_VERSION = 2;
export const PROTOCOL_HEADER = 'x-protocol-version';

export const MAX_PUSH_ROWS = 1000;
export const MAX_PULL_ROWS = 2000;

export interface SyncRow {
  table: string;
  row: WireRow;
}

export interface PushResult {
  /** 200 when the row was taken. */
  status: number;
  code?: string;
  error?: string;
  /** With a refusal: the row as the server has it, if the sender may read it. */
  row?: WireRow;
}

interface SyncReply {
  serverTime: string;
  commit: string;
}

export interface PushReply extends SyncReply {
  results: PushResult[];
}

export interface PullReply extends SyncReply {
  rows: SyncRow[];
  cursor: string;
  more: boolean;
}

export interface SignIn {
  token: string;
  userId: string;
  /** In the server's one spelling. */
  contact: string;
  members: WireRow[];
}

export interface Membership {
  mill: WireRow;
  member: WireRow;
}

export interface NewMill {
  name: string;
  defaultRatePerKg: string;
  displayName: string;
  timeZone: string;
}

/** The backend as one signed-in phone sees it. Every call rejects with an `ApiError`. */
export interface Api {
  /** Says how the code will arrive. */
  startAuth(contact: string): Promise<CodeDelivery>;
  verify(contact: string, code: string): Promise<SignIn>;
  signOut(): Promise<void>;
  createMill(mill: NewMill): Promise<Membership>;
  createInvite(): Promise<WireRow>;
  redeemInvite(code: string, displayName: string): Promise<Membership>;
  lastSyncTimes(): Promise<{ id: string; lastSyncedAt: string | null }[]>;
  removeMember(memberId: string): Promise<void>;
  pull(from: { since?: string; commit?: string; limit?: number }): Promise<PullReply>;
  push(rows: SyncRow[], commit?: string): Promise<PushReply>;
}

export const CODE_DELIVERY_HEADER = 'x-code-delivery';

/** 'console' means that the user must ask whoever runs the server. */
export type CodeDelivery = 'email' | 'sms' | 'console';

/** Each way that a whole call can fail, with its HTTP status. */
export const API_FAILURES = {
  unreachable: 0,
  timed_out: 0,
  not_our_server: 0,
  bad_request: 400,
  bad_contact: 400,
  email_only: 400,
  phone_only: 400,
  bad_invite: 400,
  server_too_old: 400,
  signed_out: 401,
  bad_code: 401,
  member_removed: 403,
  no_mill: 403,
  owner_only: 403,
  owner_stays: 403,
  not_found: 404,
  has_mill: 409,
  unknown_commit: 409,
  too_large: 413,
  app_too_old: 426,
  too_many_requests: 429,
  server_error: 500,
  code_not_sent: 502,
} as const;

export type ApiFailure = keyof typeof API_FAILURES;

export class ApiError extends Error {
  constructor(
    readonly code: ApiFailure,
    message: string = code,
  ) {
    super(message);
  }
}

export const isApiFailure = (error: unknown, ...codes: ApiFailure[]) =>
  error instanceof ApiError && codes.includes(error.code);
