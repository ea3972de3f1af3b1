import { existsSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { moveAccount } from './auth/accounts';
import { makeOperatorCode } from './auth/codes';
import { readContact } from './auth/contact';
import { openDatabase } from './database/open';
import type { Db } from './database/schema';
import { readSettings, sqliteFileOf, type Settings } from './settings';

async function withDatabase<Result>(settings: Settings, work: (db: Db) => Promise<Result>): Promise<Result> {
  if (!settings.DATABASE_URL && !existsSync(sqliteFileOf(settings))) {
    throw new Error(`There is no database at ${sqliteFileOf(settings)}. Set DATA_DIR as the server has it.`);
  }
  const db = await openDatabase(settings);
  return work(db).finally(() => db.destroy());
}

export async function signInCodeCommand(environment: NodeJS.ProcessEnv, typedContact: string): Promise<void> {
  const contact = readContact(typedContact);
  const code = await withDatabase(readSettings(environment), (db) => makeOperatorCode(db, contact, Date.now()));
  console.log(`Sign-in code for ${contact}: ${code}`);
}

export async function moveAccountCommand(environment: NodeJS.ProcessEnv, from: string, to: string): Promise<void> {
  const [oldContact, newContact] = [readContact(from), readContact(to)];
  await withDatabase(readSettings(environment), (db) => moveAccount(db, oldContact, newContact));
  console.log(`The account of ${oldContact} now signs in as ${newContact}.`);
}

export async function copyDatabaseCommand(environment: NodeJS.ProcessEnv, file: string): Promise<void> {
  const settings = readSettings(environment);
  if (settings.DATABASE_URL) throw new Error('This server uses PostgreSQL. Copy it with pg_dump.');
  await withDatabase(settings, (db) => {
    writeFileSync(file, '', { flag: 'wx', mode: 0o600 });
    return sql`VACUUM INTO ${file}`.execute(db);
  });
  console.log(`Copied the database to ${file}.`);
}
