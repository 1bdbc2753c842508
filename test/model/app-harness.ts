import { addDaysToDate } from '@/domain/local-date';
import { createAppStore } from '@/stores/app-store';
import { createSqliteStorage } from '@/storage/sqlite-storage';
import { startWidgetSync } from '@/stores/widget-sync';

import { createFakeServices } from '../fakes/fake-services';
import { createTestDriver, createTestSqliteStorage, openTestDatabase } from '../support/sql-js-database';

export const INJECTED_FAILURE = new Error('Injected COMMIT failure');

/** The store and the widget sync on the real SQL, with controls for the date, failures and restarts. */
export async function createAppHarness() {
  const database = await openTestDatabase();
  const driver = createTestDriver(database);
  const services = createFakeServices();
  let stopWidgetSync = () => {};

  const harness = {
    services,
    store: null,
    failsCommits: false,

    async restart() {
      stopWidgetSync();
      const storage = createSqliteStorage(async () => ({
        ...driver,
        executeScript: (sql) =>
          harness.failsCommits && sql === 'COMMIT'
            ? Promise.reject(INJECTED_FAILURE)
            : driver.executeScript(sql),
      }));
      harness.store = createAppStore({ ...services, storage });
      await harness.store.load();
      stopWidgetSync = startWidgetSync(harness.store, services);
    },

    async moveDate(dayCount) {
      services.clock.setDateTime(addDaysToDate(services.clock.getLocalDateTime().date, dayCount));
      await harness.store.refreshToday();
    },

    readDatabase: () => createTestSqliteStorage(database).load(),

    close() {
      stopWidgetSync();
      database.close();
    },
  };
  await harness.restart();
  return harness;
}
