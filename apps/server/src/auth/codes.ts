import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { ApiError, MINUTE_MS, plainCharacters, type CodeDelivery, type Instant } from '@mill/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import { readSecret } from '../database/secret';
import type { Db } from '../database/schema';
import { LIMITS } from '../limits';
import { allowCode, LONG_CODE_DIGITS, type CodeRequest } from './codeLimits';

const CODE_LIFE_MS = 10 * MINUTE_MS;
/** Under the app's own 15 seconds, so that the user hears why. */
const ANSWER_WITHIN_MS = 10_000;

const randomCode = (digits: number) => String(randomInt(10 ** digits)).padStart(digits, '0');

async function hashOf(db: Db, contact: string, code: string): Promise<string> {
  return createHmac('sha256', await readSecret(db))
    .update(`${contact} ${code}`)
    .digest('hex');
}

const newCodeRow = (request: CodeRequest, now: Instant) => ({
  ...request,
  id: randomUUID(),
  sent_at: now,
  expires_at: now + CODE_LIFE_MS,
});

/** Counts a code against the limits. It has no hash yet, or sends that fail would give away guesses uncounted. */
function reserveCode({ db, clock }: Context, request: CodeRequest) {
  return db.transaction().execute(async (transaction) => {
    const row = newCodeRow(request, clock());
    const { id, address, sent_at } = row;
    const { digits, isNewcomer } = await allowCode(transaction, request, sent_at);
    await transaction
      .insertInto('sign_in_codes')
      .values({ ...row, digits, tries_left: LIMITS.triesACode, others_tries_left: LIMITS.triesACodeFromOtherAddresses })
      .execute();
    if (isNewcomer) await transaction.insertInto('newcomer_codes').values({ id, address, sent_at }).execute();
    return { id, code: randomCode(digits) };
  });
}

/** A code replaces only those that the same address asked for, so a stranger cannot spoil the one being typed. */
async function activateCode({ db }: Context, { contact, address }: CodeRequest, id: string, code: string) {
  await db
    .updateTable('sign_in_codes')
    .set({ expires_at: 0 })
    .where('contact', '=', contact)
    .where('address', '=', address)
    .where('code_hash', 'is not', null)
    .execute();
  await db
    .updateTable('sign_in_codes')
    .set({ code_hash: await hashOf(db, contact, code) })
    .where('id', '=', id)
    .execute();
}

async function deliverCode(context: Context, request: CodeRequest): Promise<CodeDelivery> {
  const { db, sendCode } = context;
  const { id, code } = await reserveCode(context, request);
  const delivery = await sendCode(request.contact, code).catch(async (error) => {
    for (const table of ['sign_in_codes', 'newcomer_codes'] as const)
      await db.deleteFrom(table).where('id', '=', id).execute();
    throw error;
  });
  await activateCode(context, request, id, code);
  return delivery;
}

/** A send that outlasts the answer goes on, and its code works if it does arrive. */
export async function sendNewCode(context: Context, request: CodeRequest): Promise<CodeDelivery> {
  const delivery = await Promise.race([deliverCode(context, request), wait(ANSWER_WITHIN_MS, null, { ref: false })]);
  if (delivery) return delivery;
  console.error(`A sign-in code was still not sent after ${ANSWER_WITHIN_MS / 1000} seconds.`);
  throw new ApiError('code_not_sent', 'The code is slow to go out. If it does not come, try again in a minute.');
}

/** For the operator to pass on, whatever the limits and the senders say. */
export async function makeOperatorCode(db: Db, contact: string, now: Instant): Promise<string> {
  const code = randomCode(LONG_CODE_DIGITS);
  const tries = LIMITS.triesAnOperatorsCode;
  await db
    .insertInto('sign_in_codes')
    .values({
      ...newCodeRow({ contact, address: 'operator' }, now),
      code_hash: await hashOf(db, contact, code),
      digits: LONG_CODE_DIGITS,
      tries_left: tries,
      others_tries_left: tries,
    })
    .execute();
  return code;
}

/** The try is counted before the code is compared, so guesses sent at once get no more tries than guesses in turn. */
export async function spendCode({ db, clock }: Context, { contact, address }: CodeRequest, typedCode: string) {
  const codeHash = await hashOf(db, contact, plainCharacters(typedCode).replace(/[\s-]/g, ''));
  const tried = await db
    .updateTable('sign_in_codes')
    .set({
      tries_left: sql`tries_left - 1`,
      others_tries_left: sql`others_tries_left - CASE WHEN address = ${address} THEN 0 ELSE 1 END`,
    })
    .where('contact', '=', contact)
    .where('code_hash', 'is not', null)
    .where('expires_at', '>', clock())
    .where('tries_left', '>', 0)
    .where((code) => code('address', '=', address).or('others_tries_left', '>', 0))
    .returning('code_hash')
    .execute();
  const isRight = tried.some((code) => code.code_hash === codeHash);
  // Of two requests with the right code, only the first finds it still there.
  const spent = isRight
    ? await db.deleteFrom('sign_in_codes').where('contact', '=', contact).returning('code_hash').execute()
    : [];
  if (!spent.some((code) => code.code_hash === codeHash))
    throw new ApiError('bad_code', 'The code is wrong, used or too old.');
}
