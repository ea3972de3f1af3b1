import type { Instant } from '@mill/core';
import type { CodeSender } from './auth/codeSender';
import type { Db } from './database/schema';

/** What the server needs from outside. */
export interface Context {
  db: Db;
  clock(): Instant;
  sendCode: CodeSender;
}
