import { DEFAULT_SETTINGS, type StoredData } from '@/domain/entities';

import { migrateDatabase, MIGRATIONS } from './migrations';
import { runInTransaction, type SqlDriver } from './sql-driver';
import { executeInBatches, insertRows, putRows, selectRows } from './sql-table';
import type { Storage, StorageChange } from './storage';
import {
  CATCH_UP_PLANS_TABLE,
  PROJECTS_TABLE,
  SETTINGS_TABLE,
  SNAPSHOT_STYLES_TABLE,
  WORD_LOGS_TABLE,
} from './tables';
import { createTaskQueue } from './task-queue';

// The unary + disables the project_id index, which would scan all of the project's logs for each batch.
const DELETE_LOGS_SQL =
  'DELETE FROM word_logs WHERE id IN (SELECT value FROM json_each(?)) AND +project_id = ?';

async function selectAllTables(driver: SqlDriver): Promise<StoredData> {
  const [settings = DEFAULT_SETTINGS] = await selectRows(driver, SETTINGS_TABLE);
  return {
    projects: await selectRows(driver, PROJECTS_TABLE),
    logs: await selectRows(driver, WORD_LOGS_TABLE),
    catchUpPlans: await selectRows(driver, CATCH_UP_PLANS_TABLE),
    snapshotStyles: await selectRows(driver, SNAPSHOT_STYLES_TABLE),
    settings,
  };
}

async function replaceAllTables(driver: SqlDriver, data: StoredData): Promise<void> {
  // The deletion cascades to logs, plans and styles.
  await driver.executeScript('DELETE FROM projects');
  await insertRows(driver, PROJECTS_TABLE, data.projects);
  await insertRows(driver, WORD_LOGS_TABLE, data.logs);
  await insertRows(driver, CATCH_UP_PLANS_TABLE, data.catchUpPlans);
  await insertRows(driver, SNAPSHOT_STYLES_TABLE, data.snapshotStyles);
  await putRows(driver, SETTINGS_TABLE, [data.settings]);
}

function executeChange(driver: SqlDriver, change: StorageChange): Promise<void> {
  switch (change.type) {
    case 'putProject':
      return putRows(driver, PROJECTS_TABLE, [change.project]);
    case 'deleteProject':
      return driver.executeStatement('DELETE FROM projects WHERE id = ?', [change.projectId]);
    case 'putLogs':
      return putRows(driver, WORD_LOGS_TABLE, change.logs);
    case 'deleteLogs':
      return executeInBatches(driver, DELETE_LOGS_SQL, change.logIds, [change.projectId]);
    case 'putCatchUpPlan':
      return putRows(driver, CATCH_UP_PLANS_TABLE, [change.plan]);
    case 'putSnapshotStyle':
      return putRows(driver, SNAPSHOT_STYLES_TABLE, [change.style]);
    case 'putSettings':
      return putRows(driver, SETTINGS_TABLE, [change.settings]);
    case 'replaceAll':
      return replaceAllTables(driver, change.data);
  }
}

async function prepareConnection(driver: SqlDriver): Promise<SqlDriver> {
  try {
    // Migrations come first: enabling WAL would alter a newer file, and with foreign keys on,
    // rebuilding a parent table would cascade to its children.
    await migrateDatabase(driver, MIGRATIONS);
    await driver.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

/** Opens one connection on first use. If that fails, the next call opens a new one. */
export function createSqliteStorage(openDriver: () => Promise<SqlDriver>): Storage {
  const enqueueTask = createTaskQueue();
  let preparedDriver: SqlDriver | undefined;

  function runExclusively<Result>(task: (driver: SqlDriver) => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      preparedDriver ??= await prepareConnection(await openDriver());
      return task(preparedDriver);
    });
  }

  return {
    load: () => runExclusively(selectAllTables),
    write: (changes) =>
      runExclusively((driver) =>
        runInTransaction(driver, async () => {
          for (const change of changes) await executeChange(driver, change);
        }),
      ),
  };
}
