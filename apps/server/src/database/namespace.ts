import type { Db } from './schema';

/** A random value that only this server knows. Every copy of its database has the same one. */
export async function readNamespace(db: Db): Promise<string> {
  return (await db.selectFrom('secrets').select('value').where('name', '=', 'namespace').executeTakeFirstOrThrow())
    .value;
}
