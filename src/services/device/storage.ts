import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/storage/sql-driver';
import { createSqliteStorage } from '@/storage/sqlite-storage';
import type { Storage } from '@/storage/storage';

const DATABASE_FILE_NAME = 'inkpace.db';

async function openExpoSqliteDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    queryFirstRow: (sql, parameters) => database.getFirstAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

export function createDeviceStorage(): Storage {
  return createSqliteStorage(openExpoSqliteDriver);
}
