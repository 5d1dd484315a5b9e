import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '../domain/storage';

const DATABASE_FILE_NAME = 'coffee.db';

/** Opens the database file in expo-sqlite's default directory. */
export async function openSqliteDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
