import { only, type Database } from '../database';
import { books } from './001-books';

/** A released migration never changes. Add the next one at the end. */
const MIGRATIONS = [books];

export class NewerDatabaseError extends Error {
  constructor() {
    super('These books were saved by a newer version of the app.');
  }
}

export async function migrate(database: Database): Promise<void> {
  const { user_version: version } = await database.read((sql) =>
    only<{ user_version: number }>(sql, 'PRAGMA user_version'),
  );
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  for (let next = version; next < MIGRATIONS.length; next++) {
    await database.write((transaction) => transaction.script(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`));
  }
}
