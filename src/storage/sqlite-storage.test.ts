import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EMPTY_DATA } from '../../test/fakes/fake-storage';
import { DATABASE_V1_DATA } from '../../test/fixtures/database-v1';
import { buildLog } from '../../test/support/builders';
import {
  createTestDriver,
  createTestSqliteStorage,
  openTestDatabase,
} from '../../test/support/sql-js-database';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { BATCH_ROW_COUNT } from './sql-table';
import { createSqliteStorage } from './sqlite-storage';
import { NewerSchemaError } from './storage';

const DATABASE_V1_BYTES = readFileSync(join(__dirname, '../../test/fixtures/database-v1.sqlite'));

const readPragma = (database, name) => database.exec(`PRAGMA ${name}`)[0].values[0][0];

const buildLargeData = () => ({
  ...DATABASE_V1_DATA,
  logs: Array.from({ length: BATCH_ROW_COUNT + 1 }, () => buildLog('2027-01-06', 5, { projectId: 'novel' })),
  settings: EMPTY_DATA.settings,
});

describe('opening', () => {
  it('creates the current schema with WAL and foreign keys on', async () => {
    const database = await openTestDatabase();
    await createTestSqliteStorage(database).load();
    expect(readPragma(database, 'user_version')).toBe(MIGRATIONS.length);
    expect(readPragma(database, 'journal_mode')).toBe('wal');
    expect(readPragma(database, 'foreign_keys')).toBe(1);
  });

  it('loads every row of a version 1 file', async () => {
    const storage = createTestSqliteStorage(await openTestDatabase(DATABASE_V1_BYTES));
    expect(await storage.load()).toEqual(DATABASE_V1_DATA);
  });

  it('rejects a newer schema and leaves the file byte for byte', async () => {
    const database = await openTestDatabase(DATABASE_V1_BYTES);
    database.exec(`PRAGMA journal_mode = DELETE; PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const expectedBytes = database.export();
    const storage = createTestSqliteStorage(database);

    await expect(storage.load()).rejects.toThrow(NewerSchemaError);
    await expect(storage.write([{ type: 'replaceAll', data: EMPTY_DATA }])).rejects.toThrow(NewerSchemaError);
    expect(database.export()).toEqual(expectedBytes);
  });

  it('rejects a file that is not a database without attempting a write', async () => {
    const driver = createTestDriver(await openTestDatabase(new Uint8Array(4096).fill(65)));
    const executeScript = jest.fn();
    const storage = createSqliteStorage(async () => ({ ...driver, executeScript }));

    await expect(storage.load()).rejects.toThrow('not a database');
    expect(executeScript).not.toHaveBeenCalled();
  });

  it('closes a connection that failed to open, and retries with a new one', async () => {
    const driver = createTestDriver(await openTestDatabase(DATABASE_V1_BYTES));
    const lockedDriver = {
      ...driver,
      queryFirstRow: jest.fn().mockRejectedValue(new Error('locked')),
      close: jest.fn(),
    };
    const storage = createSqliteStorage(
      jest.fn().mockResolvedValueOnce(lockedDriver).mockResolvedValueOnce(driver),
    );

    await expect(storage.load()).rejects.toThrow('locked');
    expect(lockedDriver.close).toHaveBeenCalledTimes(1);
    expect(await storage.load()).toEqual(DATABASE_V1_DATA);
  });
});

describe('migrateDatabase', () => {
  it('runs only pending migrations, and rolls back only the one that fails', async () => {
    const database = await openTestDatabase(DATABASE_V1_BYTES);
    const migrations = [...MIGRATIONS, 'CREATE TABLE extra (a)', 'DROP TABLE word_logs; DROP TABLE missing'];

    await expect(migrateDatabase(createTestDriver(database), migrations)).rejects.toThrow('missing');
    expect(readPragma(database, 'user_version')).toBe(MIGRATIONS.length + 1);
    expect(database.exec('SELECT * FROM word_logs')[0].values).toHaveLength(DATABASE_V1_DATA.logs.length);
  });
});

describe('writing', () => {
  it('keeps the old data when any statement of replaceAll fails', async () => {
    const driver = createTestDriver(await openTestDatabase(DATABASE_V1_BYTES));
    let remainingStatementCount = Infinity;
    const injectFailure = (execute) => async (sql, parameters) => {
      if (remainingStatementCount-- === 0) throw new Error('Injected failure');
      await execute(sql, parameters);
    };
    const storage = createSqliteStorage(async () => ({
      ...driver,
      executeScript: injectFailure(driver.executeScript),
      executeStatement: injectFailure(driver.executeStatement),
    }));
    const data = buildLargeData();
    await storage.load();

    // BEGIN, DELETE, five tables, the second batch of logs and COMMIT.
    const statementCount = 9;
    for (let index = 0; index < statementCount; index += 1) {
      remainingStatementCount = index;
      await expect(storage.write([{ type: 'replaceAll', data }])).rejects.toThrow('Injected failure');
      expect(await storage.load()).toEqual(DATABASE_V1_DATA);
    }
    remainingStatementCount = statementCount;
    await storage.write([{ type: 'replaceAll', data }]);
    expect(await storage.load()).toEqual(data);
  });

  it('reports a full disk, keeps the old data and accepts the next write', async () => {
    const database = await openTestDatabase(DATABASE_V1_BYTES);
    const storage = createTestSqliteStorage(database);
    await storage.load();
    database.exec(`PRAGMA max_page_count = ${readPragma(database, 'page_count')}`);

    await expect(storage.write([{ type: 'replaceAll', data: buildLargeData() }])).rejects.toThrow(
      'disk is full',
    );
    await storage.write([{ type: 'putSettings', settings: EMPTY_DATA.settings }]);
    expect(await storage.load()).toEqual({ ...DATABASE_V1_DATA, settings: EMPTY_DATA.settings });
  });
});
