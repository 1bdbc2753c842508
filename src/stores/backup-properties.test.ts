import fc from 'fast-check';

import { createSqliteStorage } from '@/storage/sqlite-storage';
import { ValidationError } from '@/domain/validation-error';

import { buildDemoData } from '../../dev/sample-data/demo-data';
import { buildExtremeData } from '../../dev/sample-data/extreme-data';
import { createFakeClock } from '../../test/fakes/fake-clock';
import { createFakeServices } from '../../test/fakes/fake-services';
import { EMPTY_DATA } from '../../test/fakes/fake-storage';
import { BACKUP_V1_DATA, BACKUP_V1_DATE, BACKUP_V1_TEXT } from '../../test/support/backup-fixture';
import { createTestDriver, openTestDatabase } from '../../test/support/sql-js-database';
import { storedDataArbitrary } from '../../test/support/stored-data-arbitrary';
import { selectStoredData } from './app-state';
import { createAppStore } from './app-store';
import { exportBackup } from './backup-export';
import { importBackup, pickBackup } from './backup-import';

const SEED = 2027;
const OLD_DATA = buildDemoData(BACKUP_V1_DATE);
const FIXTURE_BYTES = Buffer.from(BACKUP_V1_TEXT);

/** Creates a store on the real SQLite storage that holds `data`. */
async function createSqliteApp(data) {
  const driver = createTestDriver(await openTestDatabase());
  let remainingWriteCount = Infinity;
  const injectFailure = (execute) => async (sql, parameters) => {
    if (remainingWriteCount-- === 0) throw new Error('Injected failure');
    await execute(sql, parameters);
  };
  const storage = createSqliteStorage(async () => ({
    ...driver,
    executeScript: injectFailure(driver.executeScript),
    executeStatement: injectFailure(driver.executeStatement),
  }));
  await storage.write([{ type: 'replaceAll', data }]);
  const services = createFakeServices({ storage, clock: createFakeClock(BACKUP_V1_DATE) });
  const store = createAppStore(services);
  await store.load();

  return {
    services,
    store,
    failWriteAtIndex: (writeIndex) => (remainingWriteCount = writeIndex),
    readAllData: async () => ({
      stored: await storage.load(),
      displayed: selectStoredData(store.getState()),
      documents: new Map(services.files.documents),
    }),
    async importFile(content) {
      services.files.setNextPickedFile('backup.json', content);
      await importBackup(store, services, await pickBackup(services.files));
    },
  };
}

async function expectRoundTrip(data) {
  const source = await createSqliteApp(data);
  const target = await createSqliteApp(EMPTY_DATA);

  await exportBackup(source.store, source.services);
  await target.importFile([...source.services.files.temporaryFiles.values()][0]);

  expect(await target.services.storage.load()).toEqual(await source.services.storage.load());
}

/** Lists the path of every value inside `value`. */
function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[...path, key], ...listPaths(value[key], [...path, key])]);
}

const mutatedValueArbitrary = fc
  .tuple(
    fc.constantFrom(...listPaths(JSON.parse(BACKUP_V1_TEXT))),
    fc.oneof(
      fc.jsonValue(),
      fc.integer(),
      fc.constantFrom(undefined, 0, 1e308, '', '1970-01-01', '2199-12-31', '2027-02-29'),
    ),
  )
  .map(([path, value]) => {
    const file = JSON.parse(BACKUP_V1_TEXT);
    path.slice(0, -1).reduce((parent, key) => parent[key], file)[path.at(-1)] = value;
    return JSON.stringify(file);
  });

const mutatedByteArbitrary = fc
  .tuple(fc.nat(FIXTURE_BYTES.length - 1), fc.oneof(fc.nat(255), fc.integer({ min: 0x30, max: 0x39 })))
  .map(([index, byte]) => Uint8Array.from(FIXTURE_BYTES).fill(byte, index, index + 1));

describe('backups on SQLite', () => {
  it('imports the version 1 fixture whole', async () => {
    const app = await createSqliteApp(OLD_DATA);

    await app.importFile(BACKUP_V1_TEXT);

    expect(await app.services.storage.load()).toEqual(BACKUP_V1_DATA);
  });

  it('imports an export of any storable data to identical tables', async () => {
    await fc.assert(fc.asyncProperty(storedDataArbitrary, expectRoundTrip), { seed: SEED, numRuns: 100 });
  });

  it('imports an export of the extreme sample to identical tables', async () => {
    await expectRoundTrip(buildExtremeData(BACKUP_V1_DATE));
  });

  it('keeps the old data whole when any write of an import fails', async () => {
    const app = await createSqliteApp(OLD_DATA);
    const expectedData = await app.readAllData();
    // BEGIN, DELETE, five tables and COMMIT.
    const writeCount = 8;

    for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
      app.failWriteAtIndex(writeIndex);
      await expect(app.importFile(BACKUP_V1_TEXT)).rejects.toThrow('Injected failure');
      expect(await app.readAllData()).toEqual(expectedData);
    }

    app.failWriteAtIndex(writeCount);
    await expect(app.importFile(BACKUP_V1_TEXT)).resolves.toBeUndefined();
  });

  it('rejects every truncation and changes nothing', async () => {
    const app = await createSqliteApp(OLD_DATA);
    const expectedData = await app.readAllData();

    for (let byteCount = 0; byteCount <= FIXTURE_BYTES.lastIndexOf('}'); byteCount += 1) {
      await expect(app.importFile(FIXTURE_BYTES.subarray(0, byteCount))).rejects.toBeInstanceOf(
        ValidationError,
      );
    }

    expect(await app.readAllData()).toEqual(expectedData);
  });

  it.each([
    ['value', mutatedValueArbitrary],
    ['byte', mutatedByteArbitrary],
  ])(
    'rejects a file with a mutated %s without a change, or imports it with finite progress',
    async (_name, arbitrary) => {
      const app = await createSqliteApp(BACKUP_V1_DATA);
      const outcomes = new Set();

      for (const content of fc.sample(arbitrary, { seed: SEED, numRuns: 1_000 })) {
        const previousData = await app.readAllData();
        const error = await app.importFile(content).catch((rejection) => rejection);
        const data = await app.readAllData();
        outcomes.add(error ? 'rejected' : 'imported');

        if (error) {
          expect(error).toBeInstanceOf(ValidationError);
          expect(data).toEqual(previousData);
        } else {
          const progressValues = [...app.store.getState().projectsById.values()].flatMap(({ progress }) =>
            Object.values(progress),
          );
          expect(
            progressValues.filter((value) => typeof value === 'number' && !Number.isFinite(value)),
          ).toEqual([]);
          expect(data.stored).toEqual(data.displayed);
        }
      }

      expect(outcomes).toEqual(new Set(['rejected', 'imported']));
    },
  );
});
