import type { Sql } from '@mill/core';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openSql(fileName: string): Promise<Sql> {
  const database = await openDatabaseAsync(fileName);
  return {
    all: (statement, parameters = []) => database.getAllAsync(statement, parameters),
    run: async (statement, parameters = []) => void (await database.runAsync(statement, parameters)),
    script: (statements) => database.execAsync(statements),
    close: () => database.closeAsync(),
  };
}
