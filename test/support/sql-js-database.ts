import initSqlJs, { type Database } from 'sql.js';

import type { SqlDriver } from '@/storage/sql-driver';
import { createSqliteStorage } from '@/storage/sqlite-storage';
import type { Storage } from '@/storage/storage';

import { createSqlJsDriver } from '../../dev/stand-ins/sql-js-driver';

/** Opens an in-memory SQLite database, empty or from the bytes of a file. */
export async function openTestDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(bytes && Uint8Array.from(bytes));
}

/** Closing this driver keeps the data, as closing a file does. */
export function createTestDriver(database: Database): SqlDriver {
  return { ...createSqlJsDriver(database), close: async () => undefined };
}

/** The real SQLite storage. A second call with the same `database` simulates a restart. */
export function createTestSqliteStorage(database: Database): Storage {
  return createSqliteStorage(async () => createTestDriver(database));
}
