import { only, type Database } from '../database';
import { recountTotals } from '../runningTotals';
import { rekeyCustomers } from '../saveRows';
import { books } from './001-books';
import { second } from './002';

/** One for each format version. A released migration never changes. */
export const MIGRATIONS = [books, second];

export class NewerDatabaseError extends Error {
  constructor() {
    super('These books were saved by a newer version of the app.');
  }
}

/** One transaction, so a kill leaves the books as the last release had them. */
export async function migrate(database: Database): Promise<void> {
  const { user_version: version } = await database.read((sql) =>
    only<{ user_version: number }>(sql, 'PRAGMA user_version'),
  );
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  if (version === MIGRATIONS.length) return;
  await database.write(async (transaction) => {
    await transaction.script([...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length}`].join(';'));
    await rekeyCustomers(transaction);
    await recountTotals(transaction);
  });
}
