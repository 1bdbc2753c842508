import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlDriver } from '@/storage/sql-driver';
import { createSqliteStorage } from '@/storage/sqlite-storage';
import type { Storage } from '@/storage/storage';
import { createTaskQueue } from '@/storage/task-queue';

import { runStoreRequest } from './indexed-db';
import { readPreviewSettings, updatePreviewSettings } from './preview-settings';
import { createSqlJsDriver } from './sql-js-driver';

const FILE_NAME = 'inkpace.db';

interface PreviewStorage extends Storage {
  failNextWrite(): void;
}

/** Opens an in-memory copy of the database file that IndexedDB holds. */
async function openDatabaseCopy(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  return new sqlJs.Database(
    await runStoreRequest<Uint8Array | undefined>('databases', (store) => store.get(FILE_NAME)),
  );
}

/** A phone runs statements off the JavaScript thread. Yielding after each keeps a long write from freezing the page. */
function createYieldingDriver(database: Database): SqlDriver {
  const driver = createSqlJsDriver(database);
  return {
    ...driver,
    async executeStatement(sql, parameters) {
      await driver.executeStatement(sql, parameters);
      await new Promise((resolve) => setTimeout(resolve, 0));
    },
  };
}

/** The real SQLite storage on sql.js. A write resolves only after IndexedDB has committed the file. */
export function createPreviewStorage(): PreviewStorage {
  const enqueueTask = createTaskQueue();
  let shouldFailNextWrite = false;

  // Each operation opens its own copy, so a failed save leaves no trace and a second tab's rows are kept.
  function runOnCopy<Result>(
    task: (storage: Storage, database: Database) => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      const database = await openDatabaseCopy();
      const storage = createSqliteStorage(async () => createYieldingDriver(database));
      return task(storage, database).finally(() => database.close());
    });
  }

  return {
    failNextWrite() {
      shouldFailNextWrite = true;
    },
    async load() {
      if (readPreviewSettings().shouldFailNextLoad) {
        updatePreviewSettings({ shouldFailNextLoad: false });
        throw new Error('Injected load failure');
      }
      return runOnCopy((storage) => storage.load());
    },
    async write(changes) {
      if (shouldFailNextWrite) {
        shouldFailNextWrite = false;
        throw new Error('Injected write failure');
      }
      await runOnCopy(async (storage, database) => {
        await storage.write(changes);
        const bytes = database.export();
        await runStoreRequest('databases', (store) => store.put(bytes, FILE_NAME));
      });
    },
  };
}
