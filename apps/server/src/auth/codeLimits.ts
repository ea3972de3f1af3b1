import { DAY_MS, HOUR_MS, type Instant } from '@mill/core';
import type { Db, Schema } from '../database/schema';
import { LIMITS, tooMany } from '../limits';

const SHORT_CODE_DIGITS = 6;
export const LONG_CODE_DIGITS = 8;

/** Who wants a code. `address` is the client's, so that one client cannot use up everybody's share. */
export interface CodeRequest {
  contact: string;
  address: string;
}

type Sent = { address: string; sent_at: Instant };

/** `sent` is oldest first. The wait lasts until one of them leaves the window. */
function waitMsFor(sent: Sent[], limit: number, windowMs: number, now: Instant): number {
  return sent.length < limit ? 0 : sent[sent.length - limit]!.sent_at + windowMs - now;
}

const askedFrom = (address: string, sent: Sent[]) => sent.filter((each) => each.address === address);

/** A stranger's guesses never close sign-in. They make the next codes longer, so that more guesses gain nothing. */
function digitsAfter(codes: Schema['sign_in_codes'][], now: Instant): number {
  // A live code counts for all of its tries, and an expired one for those that were used.
  const triesGiven = codes
    .filter(({ digits }) => digits === SHORT_CODE_DIGITS)
    .reduce((sum, code) => sum + LIMITS.triesACode - (code.expires_at > now ? 0 : code.tries_left), 0);
  return triesGiven + LIMITS.triesACode <= LIMITS.triesAtShortCodesAnHour ? SHORT_CODE_DIGITS : LONG_CODE_DIGITS;
}

/** Refuses a code that would pass a limit. Otherwise says how long it must be, and whether it goes to no member. */
export async function allowCode(transaction: Db, { contact, address }: CodeRequest, now: Instant) {
  // Updating one row makes requests take turns, in every server process, so that a burst cannot pass a limit.
  await transaction.updateTable('secrets').set({ name: 'namespace' }).where('name', '=', 'namespace').execute();
  await transaction
    .deleteFrom('sign_in_codes')
    .where('sent_at', '<=', now - HOUR_MS)
    .execute();
  await transaction
    .deleteFrom('newcomer_codes')
    .where('sent_at', '<=', now - DAY_MS)
    .execute();

  const isMember = await transaction
    .selectFrom('users')
    .innerJoin('memberships', 'user_id', 'users.id')
    .select('user_id')
    .where('contact', '=', contact)
    .executeTakeFirst();
  const codes = await transaction
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('contact', '=', contact)
    .orderBy('sent_at')
    .execute();
  const toNewcomers = isMember
    ? []
    : await transaction.selectFrom('newcomer_codes').selectAll().orderBy('sent_at').execute();

  const waitMs = Math.max(
    waitMsFor(askedFrom(address, codes), LIMITS.codesAnHourFromAnAddress, HOUR_MS, now),
    waitMsFor(codes, LIMITS.codesAnHour, HOUR_MS, now),
    waitMsFor(askedFrom(address, toNewcomers), LIMITS.newcomerCodesADayFromAnAddress, DAY_MS, now),
    waitMsFor(toNewcomers, LIMITS.newcomerCodesADay, DAY_MS, now),
  );
  if (waitMs) throw tooMany('Too many codes were asked for.', waitMs);
  return { digits: digitsAfter(codes, now), isNewcomer: !isMember };
}
