import { randomUUID } from 'node:crypto';
import type { Instant } from '@mill/core';
import { sql, type Kysely, type Migration } from 'kysely';

// Plain SQL that SQLite and PostgreSQL read alike.
const FIRST_TABLES = `
  CREATE TABLE secrets (name text PRIMARY KEY, value text NOT NULL);
  CREATE TABLE users (id text PRIMARY KEY, contact text NOT NULL UNIQUE);
  CREATE TABLE sign_in_codes (contact text PRIMARY KEY, code_hash text NOT NULL, expires_at bigint NOT NULL,
    tries integer NOT NULL, sent integer NOT NULL, window_start bigint NOT NULL);
  CREATE TABLE mills (id text PRIMARY KEY, cursor bigint NOT NULL, commit_token text NOT NULL);
  CREATE TABLE sessions (token_hash text PRIMARY KEY, user_id text NOT NULL REFERENCES users, mill_id text REFERENCES mills,
    removed integer NOT NULL, last_pulled_at bigint);
  CREATE INDEX sessions_by_user ON sessions (user_id);
  CREATE TABLE memberships (user_id text PRIMARY KEY REFERENCES users, mill_id text NOT NULL REFERENCES mills,
    member_id text NOT NULL, role text NOT NULL, last_synced_at bigint, UNIQUE (mill_id, member_id));
  CREATE TABLE invite_codes (code text PRIMARY KEY, mill_id text NOT NULL REFERENCES mills, invite_id text NOT NULL,
    expires_at bigint NOT NULL);
  CREATE TABLE commits (mill_id text NOT NULL, token text NOT NULL, PRIMARY KEY (mill_id, token));
  CREATE TABLE default_rates (mill_id text NOT NULL, milli_per_kg integer NOT NULL, PRIMARY KEY (mill_id, milli_per_kg));
  CREATE TABLE mill_rows (mill_id text NOT NULL, table_name text NOT NULL, id text NOT NULL, cursor bigint NOT NULL,
    order_id text, body text NOT NULL, PRIMARY KEY (id, table_name, mill_id));
  CREATE INDEX mill_rows_by_cursor ON mill_rows (mill_id, cursor);
  CREATE INDEX mill_rows_by_order ON mill_rows (order_id) WHERE order_id IS NOT NULL`;

/** Sessions that exist count as signed in now. A phone's id follows from its token, so every copy gives the same. */
const phonesAndLimits = (now: Instant) => `
  ALTER TABLE sessions ADD COLUMN signed_in_at bigint NOT NULL DEFAULT ${now};
  ALTER TABLE sessions ADD COLUMN phone_id text NOT NULL DEFAULT '';
  UPDATE sessions SET phone_id = substr(token_hash, 1, 32);
  CREATE UNIQUE INDEX sessions_by_phone ON sessions (phone_id);
  ALTER TABLE memberships ADD COLUMN joined_at bigint NOT NULL DEFAULT 0;
  ALTER TABLE invite_codes ADD COLUMN phone_id text;
  ALTER TABLE invite_codes ADD COLUMN used_by text;
  ALTER TABLE invite_codes ADD COLUMN used_at bigint;
  CREATE INDEX invite_codes_by_mill ON invite_codes (mill_id, invite_id);
  CREATE TABLE revocations (mill_id text NOT NULL REFERENCES mills, kind text NOT NULL, subject_id text NOT NULL,
    revoked_at bigint NOT NULL, cursor bigint NOT NULL, PRIMARY KEY (mill_id, kind, subject_id, revoked_at));
  CREATE INDEX revocations_by_cursor ON revocations (mill_id, cursor);

  CREATE TABLE codes_by_address (id text PRIMARY KEY, contact text NOT NULL, address text NOT NULL, code_hash text,
    digits integer NOT NULL, sent_at bigint NOT NULL, expires_at bigint NOT NULL, tries_left integer NOT NULL,
    others_tries_left integer NOT NULL);
  INSERT INTO codes_by_address
    SELECT contact, contact, '', code_hash, 6, expires_at - 600000, expires_at, 5 - tries, 5 - tries FROM sign_in_codes;
  DROP TABLE sign_in_codes;
  ALTER TABLE codes_by_address RENAME TO sign_in_codes;
  CREATE INDEX sign_in_codes_by_contact ON sign_in_codes (contact);
  CREATE TABLE newcomer_codes (id text PRIMARY KEY, address text NOT NULL, sent_at bigint NOT NULL);

  ALTER TABLE mills ADD COLUMN size_bytes bigint NOT NULL DEFAULT 0;
  UPDATE mills SET size_bytes = (SELECT coalesce(sum(octet_length(body)), 0) FROM mill_rows WHERE mill_id = mills.id);
  DROP TABLE default_rates`;

async function runScript(db: Kysely<unknown>, script: string): Promise<void> {
  for (const statement of script.split(';')) await sql.raw(statement).execute(db);
}

/** A released migration never changes. Add the next one at the end. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-first-tables': {
    async up(db) {
      await runScript(db, FIRST_TABLES);
      await sql`INSERT INTO secrets VALUES ('namespace', ${randomUUID()})`.execute(db);
    },
  },
  '002-phones-and-limits': { up: (db) => runScript(db, phonesAndLimits(Date.now())) },
};
