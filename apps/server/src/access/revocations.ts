import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Instant } from '@mill/core';
import { readSecret } from '../database/secret';
import type { Db, RevocationKind } from '../database/schema';
import type { MillWriter } from '../mills/writer';

/**
 * A record that some access has ended. Phones keep these, and hand them back to a server that was put back to an
 * older copy. The signature lets the server believe any phone, and stops a lost phone from making one up.
 */
interface Revocation {
  millId: string;
  kind: RevocationKind;
  /** The id of the phone, of the invite, or of the member's user. */
  subjectId: string;
  at: Instant;
}

const signatureOf = (secret: string, text: string) =>
  createHmac('sha256', secret).update(`revocation ${text}`).digest('base64url');

function signed(secret: string, { millId, kind, subjectId, at }: Revocation): string {
  const text = [millId, kind, subjectId, at].join('.');
  return `${text}.${signatureOf(secret, text)}`;
}

/** Leaves out any line that this server did not sign. */
export async function readRevocations(db: Db, lines: string[]): Promise<Revocation[]> {
  const secret = await readSecret(db);
  return lines.flatMap((line) => {
    const [millId, kind, subjectId, at] = line.split('.');
    const revocation = { millId, kind, subjectId, at: Number(at) } as Revocation;
    const [given, genuine] = [Buffer.from(line), Buffer.from(signed(secret, revocation))];
    return given.length === genuine.length && timingSafeEqual(given, genuine) ? [revocation] : [];
  });
}

/** With no `at`, whether the mill has revoked this subject at any time. */
export async function isRecorded(db: Db, wanted: Omit<Revocation, 'at'> & { at?: Instant }): Promise<boolean> {
  const found = await db
    .selectFrom('revocations')
    .select('revoked_at')
    .where('mill_id', '=', wanted.millId)
    .where('kind', '=', wanted.kind)
    .where('subject_id', '=', wanted.subjectId)
    .execute();
  return found.some(({ revoked_at }) => revoked_at === (wanted.at ?? revoked_at));
}

/** It takes a new commit token, so a phone that has pulled it notices when the server loses it. */
export async function recordRevocation(writer: MillWriter, { kind, subjectId, at }: Omit<Revocation, 'millId'>) {
  const { db, millId } = writer;
  const cursor = await writer.advance(1);
  await db
    .insertInto('revocations')
    .values({ mill_id: millId, kind, subject_id: subjectId, revoked_at: at, cursor })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The signed lines for one page of a pull. */
export async function revocationsBetween(db: Db, millId: string, afterCursor: Instant, lastCursor: Instant) {
  const found = await db
    .selectFrom('revocations')
    .select(['mill_id as millId', 'kind', 'subject_id as subjectId', 'revoked_at as at'])
    .where('mill_id', '=', millId)
    .where('cursor', '>', afterCursor)
    .where('cursor', '<=', lastCursor)
    .orderBy('cursor')
    .execute();
  if (!found.length) return undefined;
  const secret = await readSecret(db);
  return found.map((revocation) => signed(secret, revocation));
}
