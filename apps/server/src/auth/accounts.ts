import { randomUUID } from 'node:crypto';
import { v5 as uuidFromName } from 'uuid';
import { revoke } from '../access/revoke';
import { readSecret } from '../database/secret';
import type { Db } from '../database/schema';
import { MillWriter } from '../mills/writer';

const findUser = (db: Db, contact: string) =>
  db.selectFrom('users').select('id').where('contact', '=', contact).executeTakeFirst();

/**
 * The id follows from the contact. Someone who signed up after the copy that a server was put back to therefore
 * gets the same id again, and their phone's entries are still theirs.
 */
export async function userIdFor(db: Db, contact: string): Promise<string> {
  // The random id is for when an account that was moved away from this contact still holds the usual one.
  for (const id of [uuidFromName(contact, await readSecret(db)), randomUUID()]) {
    await db
      .insertInto('users')
      .values({ id, contact })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const user = await findUser(db, contact);
    if (user) return user.id;
  }
  throw new Error('No user could be stored.');
}

async function signOutEverywhere(transaction: Db, userId: string): Promise<void> {
  const phones = await transaction
    .selectFrom('sessions')
    .select(['phone_id', 'mill_id'])
    .where('user_id', '=', userId)
    .execute();
  for (const { phone_id, mill_id } of phones) {
    if (mill_id) await revoke(await MillWriter.lock(transaction, mill_id, Date.now()), 'phone', phone_id);
  }
  await transaction.deleteFrom('sessions').where('user_id', '=', userId).execute();
}

/** Signs the account's phones out, since a lost phone is the usual reason to move. */
export async function moveAccount(db: Db, oldContact: string, newContact: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // An update that changes nothing locks the row, and SQLite has no SELECT FOR UPDATE.
    const user = await transaction
      .updateTable('users')
      .set({ contact: oldContact })
      .where('contact', '=', oldContact)
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new Error(`No account signs in as ${oldContact}.`);
    const other = await findUser(transaction, newContact);
    if (other) {
      const membership = await transaction
        .selectFrom('memberships')
        .select('mill_id')
        .where('user_id', '=', other.id)
        .executeTakeFirst();
      if (membership) throw new Error(`${newContact} already belongs to a mill.`);
      await transaction.deleteFrom('sessions').where('user_id', '=', other.id).execute();
      await transaction.deleteFrom('users').where('id', '=', other.id).execute();
    }
    await transaction.updateTable('users').set({ contact: newContact }).where('id', '=', user.id).execute();
    await signOutEverywhere(transaction, user.id);
  });
}
