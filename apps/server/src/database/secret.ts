import type { Db } from './schema';

/** A random UUID that only this server knows. Every copy of its database has the same one. */
export async function readSecret(db: Db): Promise<string> {
  const secret = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'namespace')
    .executeTakeFirstOrThrow();
  return secret.value;
}
