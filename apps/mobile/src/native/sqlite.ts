import type { Sql, SqlValue } from '@mill/core';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

export async function openSql(fileName: string): Promise<Sql> {
  const database = await openDatabaseAsync(fileName);
  // Kept, because preparing and finalising are two more trips to the database's thread. Closing finalises them.
  const statements = new Map<string, SQLiteStatement>();

  async function prepare(text: string): Promise<SQLiteStatement> {
    const statement = await database.prepareAsync(text);
    // expo-sqlite would ask for the columns' names with every answer, which is one trip in three.
    const askForNames = statement.getColumnNamesAsync.bind(statement);
    let names: Promise<string[]> | undefined;
    statement.getColumnNamesAsync = () => (names ??= askForNames());
    statements.set(text, statement);
    return statement;
  }

  async function all<Row>(text: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = statements.get(text) ?? (await prepare(text));
    try {
      return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    } catch (error) {
      // A failed statement would report its failure again on closing.
      statements.delete(text);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    all,
    run: async (text, parameters) => void (await all(text, parameters)),
    script: (text) => database.execAsync(text),
    close: () => database.closeAsync(),
  };
}

/** The file must be closed. */
export const deleteSql = (fileName: string) => deleteDatabaseAsync(fileName);
