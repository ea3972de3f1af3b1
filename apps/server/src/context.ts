import type { Instant } from '@mill/core';
import type { CodeSender } from './auth/codeSender';
import type { Db } from './database/schema';
import type { Settings } from './settings';

/** What the server needs from outside. */
export interface Context {
  settings: Settings;
  db: Db;
  clock(): Instant;
  sendCode: CodeSender;
}
