import { BACKUP_V1_DATA, BACKUP_V1_DATE } from '../../test/support/backup-fixture';
import { buildLog, buildProject } from '../../test/support/builders';
import { createTestStore } from '../../test/support/create-test-store';
import { EMPTY_DATA } from '../../test/fakes/fake-storage';
import { selectStoredData } from './app-state';
import { createAppStore } from './app-store';
import { importBackup } from './backup-import';
import { restoreLog } from './log-actions';
import { listRecoveryCopies, readRecoveryCopy } from './recovery-copies';

function buildData(title) {
  return { ...EMPTY_DATA, projects: [buildProject({ title })], logs: [buildLog('2027-01-04', 500)] };
}

const FIRST_DATA = buildData('First');
const SECOND_DATA = buildData('Second');

async function createHarness(initialData) {
  const { store, services } = await createTestStore(initialData, BACKUP_V1_DATE);
  return {
    store,
    services,
    importData: (data) => importBackup(store, services, { exportedAt: '2027-01-12T10:00:00.000Z', data }),
    async restoreNewestCopy() {
      const [copy] = await listRecoveryCopies(services);
      await importBackup(store, services, await readRecoveryCopy(services, copy), copy);
    },
    async readCopies() {
      const copies = await listRecoveryCopies(services);
      return Promise.all(copies.map(async (copy) => (await readRecoveryCopy(services, copy)).data));
    },
  };
}

describe('importBackup', () => {
  it('replaces all tables in one transaction', async () => {
    const { store, services, importData } = await createHarness(FIRST_DATA);

    await importData(BACKUP_V1_DATA);

    expect(services.storage.transactions).toHaveLength(1);
    expect(services.storage.getData()).toEqual(BACKUP_V1_DATA);
    expect(selectStoredData(store.getState())).toEqual(BACKUP_V1_DATA);
  });

  it('recomputes a stale project status', async () => {
    const { services, importData } = await createHarness(EMPTY_DATA);

    await importData({ ...FIRST_DATA, projects: [buildProject({ status: 'completed' })] });

    expect(services.storage.getData().projects[0].status).toBe('active');
  });

  it('saves the replaced data as a recovery copy', async () => {
    const { importData, readCopies } = await createHarness(BACKUP_V1_DATA);

    await importData(FIRST_DATA);

    expect(await readCopies()).toEqual([BACKUP_V1_DATA]);
  });

  it('includes a write that was still pending in the recovery copy', async () => {
    const { store, importData, readCopies } = await createHarness(FIRST_DATA);
    const pendingLog = buildLog('2027-01-05', 300);

    await Promise.all([restoreLog(store, pendingLog), importData(SECOND_DATA)]);

    expect((await readCopies())[0].logs).toContainEqual(pendingLog);
  });

  it('keeps the existing copy and adds none when the app has no projects', async () => {
    const { importData, readCopies } = await createHarness(FIRST_DATA);
    await importData(EMPTY_DATA);

    await importData(SECOND_DATA);

    expect(await readCopies()).toEqual([FIRST_DATA]);
  });

  it('keeps the three newest copies, even when the clock moves back', async () => {
    const { services, importData, readCopies } = await createHarness(buildData('0'));

    for (let importNumber = 1; importNumber <= 11; importNumber += 1) {
      services.clock.setDateTime(`2027-01-${30 - importNumber}`);
      await importData(buildData(`${importNumber}`));
    }

    expect((await readCopies()).map((data) => data.projects[0].title)).toEqual(['10', '9', '8']);
  });

  it('leaves other documents alone', async () => {
    const { services, importData, readCopies } = await createHarness(FIRST_DATA);
    services.files.documents.set('notes.json', '{}');

    await importData(SECOND_DATA);

    expect(await readCopies()).toEqual([FIRST_DATA]);
    expect(services.files.documents.get('notes.json')).toBe('{}');
  });

  it('swaps the current data with the copy on a restore', async () => {
    const { services, importData, restoreNewestCopy, readCopies } = await createHarness(FIRST_DATA);
    await importData(SECOND_DATA);

    await restoreNewestCopy();

    expect(services.storage.getData()).toEqual(FIRST_DATA);
    expect(await readCopies()).toEqual([SECOND_DATA]);
  });

  describe.each([
    ['an import', (harness) => harness.importData(BACKUP_V1_DATA)],
    ['a restore', (harness) => harness.restoreNewestCopy()],
  ])('during %s', (_name, replaceData) => {
    it.each([
      ['the recovery copy', (services) => services.files.failNext('writeDocument')],
      ['the transaction', (services) => services.storage.failNextWrite()],
    ])('keeps the data and the earlier copy if writing %s fails', async (_step, injectFailure) => {
      const harness = await createHarness(FIRST_DATA);
      await harness.importData(SECOND_DATA);
      injectFailure(harness.services);

      await expect(replaceData(harness)).rejects.toThrow('Injected failure');

      expect(harness.services.storage.getData()).toEqual(SECOND_DATA);
      expect(selectStoredData(harness.store.getState())).toEqual(SECOND_DATA);
      expect(await harness.readCopies()).toEqual([FIRST_DATA]);
    });

    it('loses nothing if the process ends before the transaction', async () => {
      const harness = await createHarness(FIRST_DATA);
      await harness.importData(SECOND_DATA);
      const transactionStarted = new Promise((resolve) => {
        jest
          .spyOn(harness.services.storage, 'write')
          .mockImplementation(() => new Promise(() => resolve(null)));
      });

      void replaceData(harness);
      await transactionStarted;
      const restartedStore = createAppStore(harness.services);
      await restartedStore.load();

      expect(selectStoredData(restartedStore.getState())).toEqual(SECOND_DATA);
      expect(await harness.readCopies()).toEqual([SECOND_DATA, FIRST_DATA]);
    });
  });

  it('succeeds and keeps both copies if the cleanup after the transaction fails', async () => {
    const { services, importData, restoreNewestCopy, readCopies } = await createHarness(FIRST_DATA);
    await importData(SECOND_DATA);
    services.files.failNext('deleteDocument');

    await restoreNewestCopy();

    expect(services.storage.getData()).toEqual(FIRST_DATA);
    expect(await readCopies()).toEqual([SECOND_DATA, FIRST_DATA]);
    expect(services.logError.errors).toHaveLength(1);
  });
});
