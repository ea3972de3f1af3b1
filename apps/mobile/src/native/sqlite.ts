import type { Sql, SqlValue } from '@mill/core';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

/** What expo-sqlite's statement wraps. It is the same on Android, iOS and the web. */
type NativeStatement = ConstructorParameters<typeof SQLiteStatement>[1];

interface Prepared {
  statement: NativeStatement;
  columns?: string[];
}

/** A save is dozens of statements, and most of its time goes in trips to the database's thread. So this makes few. */
export async function openSql(fileName: string): Promise<Sql> {
  const database = await openDatabaseAsync(fileName);
  const { nativeDatabase } = database;
  // Closing the database finalises them.
  const kept = new Map<string, Prepared>();

  async function prepare(text: string): Promise<Prepared> {
    // The wrapper would ask for the columns' names again with every answer.
    const prepared = { statement: (await database.prepareAsync(text))['nativeStatement'] };
    kept.set(text, prepared);
    return prepared;
  }

  async function all<Row>(text: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const prepared = kept.get(text) ?? (await prepare(text));
    const { statement } = prepared;
    try {
      const byPlace = Object.fromEntries(parameters.entries());
      const { firstRowValues } = await statement.runAsync(nativeDatabase, byPlace, {}, true);
      // It has ended, and asking for more rows would run it again.
      if (!firstRowValues.length) return [];
      const rows = [firstRowValues, ...(await statement.getAllAsync(nativeDatabase))];
      const columns = (prepared.columns ??= await statement.getColumnNamesAsync());
      return rows.map((values) => Object.fromEntries(columns.map((name, place) => [name, values[place]])) as Row);
    } catch (error) {
      // A failed statement would report its failure again on closing.
      kept.delete(text);
      await statement.finalizeAsync(nativeDatabase).catch(() => undefined);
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
