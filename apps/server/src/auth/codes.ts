import { createHmac, randomInt } from 'node:crypto';
import { ApiError, plainCharacters, type CodeDelivery } from '@mill/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { LIMITS, tooMany } from '../limits';
import { readNamespace } from './accounts';

const CODE_LIFE_MS = 10 * 60_000;
const HOUR_MS = 60 * 60_000;

async function hashOf(db: Db, contact: string, code: string): Promise<string> {
  return createHmac('sha256', await readNamespace(db))
    .update(`${contact} ${code}`)
    .digest('hex');
}

/** The counts live in the database, so several server processes share them. */
export async function sendNewCode({ db, clock, sendCode }: Context, contact: string): Promise<CodeDelivery> {
  const now = clock();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = { code_hash: await hashOf(db, contact, code), expires_at: now + CODE_LIFE_MS, tries: 0 };
  await db
    .deleteFrom('sign_in_codes')
    .where('window_start', '<=', now - HOUR_MS)
    .where('expires_at', '<=', now)
    .execute();
  const isNewHour = sql`sign_in_codes.window_start <= ${now - HOUR_MS}`;
  const stored = await db
    .insertInto('sign_in_codes')
    .values({ ...fresh, contact, sent: 1, window_start: now })
    .onConflict((conflict) =>
      conflict
        .column('contact')
        .doUpdateSet({
          ...fresh,
          sent: sql`CASE WHEN ${isNewHour} THEN 1 ELSE sign_in_codes.sent + 1 END`,
          window_start: sql`CASE WHEN ${isNewHour} THEN excluded.window_start ELSE sign_in_codes.window_start END`,
        })
        .where(sql<boolean>`${isNewHour} OR sign_in_codes.sent < ${LIMITS.unusedCodesAnHour}`),
    )
    .returning('contact')
    .executeTakeFirst();
  if (!stored) {
    const held = await db
      .selectFrom('sign_in_codes')
      .select('window_start')
      .where('contact', '=', contact)
      .executeTakeFirst();
    throw tooMany('Too many codes were asked for.', (held?.window_start ?? now) + HOUR_MS - now);
  }
  return sendCode(contact, code);
}

/** The try is counted before the code is compared, so guesses sent at once get no more tries than guesses in turn. */
export async function spendCode({ db, clock }: Context, contact: string, typedCode: string): Promise<void> {
  const codeHash = await hashOf(db, contact, plainCharacters(typedCode).replace(/[\s-]/g, ''));
  const hasTry = await db
    .updateTable('sign_in_codes')
    .set({ tries: sql`tries + 1` })
    .where('contact', '=', contact)
    .where('tries', '<', LIMITS.triesACode)
    .where('expires_at', '>', clock())
    .returning('contact')
    .executeTakeFirst();
  const spent =
    hasTry &&
    (await db
      .deleteFrom('sign_in_codes')
      .where('contact', '=', contact)
      .where('code_hash', '=', codeHash)
      .returning('contact')
      .executeTakeFirst());
  if (!spent) throw new ApiError('bad_code', 'The code is wrong, used or too old.');
}
