import type { Instant, Role, TableName } from '@mill/core';
import type { Kysely } from 'kysely';

/** `token`: a phone signed itself out. `phone`: it was signed out, and its invites with it. */
export type RevocationKind = 'token' | 'phone' | 'invite' | 'member';

export interface Schema {
  secrets: { name: string; value: string };
  users: { id: string; contact: string };
  /** The last hour's unused codes. */
  sign_in_codes: {
    id: string;
    contact: string;
    /** Of the client that asked for it. */
    address: string;
    /** Null while it is being sent. */
    code_hash: string | null;
    digits: number;
    sent_at: Instant;
    expires_at: Instant;
    tries_left: number;
    /** How many of `tries_left` other addresses may use. */
    others_tries_left: number;
  };
  /** The last day's codes, used or not, to contacts that belonged to no mill. */
  newcomer_codes: { id: string; address: string; sent_at: Instant };
  sessions: {
    token_hash: string;
    phone_id: string;
    user_id: string;
    /** Once set, the token never opens another mill by itself. */
    mill_id: string | null;
    /** 1 once its member was removed. A new invite does not revive the tokens of a lost phone. */
    removed: number;
    signed_in_at: Instant;
    last_pulled_at: Instant | null;
  };
  /** Who has access. The synced `members` rows are only names. */
  memberships: {
    user_id: string;
    mill_id: string;
    member_id: string;
    role: Role;
    joined_at: Instant;
    last_synced_at: Instant | null;
  };
  /** A cancelled invite is deleted. A spent one stays, so that whoever spent it can ask again. */
  invite_codes: {
    code: string;
    mill_id: string;
    invite_id: string;
    expires_at: Instant;
    /** The phone that made it, if that is known. */
    phone_id: string | null;
    used_by: string | null;
    used_at: Instant | null;
  };
  revocations: { mill_id: string; kind: RevocationKind; subject_id: string; revoked_at: Instant; cursor: Instant };
  mills: { id: string; cursor: Instant; commit_token: string; size_bytes: number };
  commits: { mill_id: string; token: string };
  mill_rows: {
    mill_id: string;
    table_name: TableName;
    id: string;
    cursor: Instant;
    /** A delivery's order. */
    order_id: string | null;
    /** The row as JSON, with integer quantities. */
    body: string;
  };
}

export type Db = Kysely<Schema>;
