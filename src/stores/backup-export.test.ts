import { BACKUP_V1_DATA, BACKUP_V1_DATE } from '../../test/support/backup-fixture';
import { buildLog, buildProject } from '../../test/support/builders';
import { createTestStore } from '../../test/support/create-test-store';
import { exportBackup } from './backup-export';

describe('exportBackup', () => {
  it('shares one dated, versioned JSON file with all five tables', async () => {
    const { store, services } = await createTestStore(BACKUP_V1_DATA, BACKUP_V1_DATE);

    const { exportedAt, exceedsImportLimit } = await exportBackup(store, services);

    const fileUri = 'file:///temporary/inkpace-backup-2027-01-12.json';
    expect(services.sharing.sharedFiles).toEqual([{ fileUri, fileType: 'json' }]);
    expect(JSON.parse(services.files.temporaryFiles.get(fileUri))).toEqual({
      format: 'inkpace-backup',
      version: 1,
      exportedAt,
      ...BACKUP_V1_DATA,
    });
    expect(exceedsImportLimit).toBe(false);
  });

  it('shares nothing if the file cannot be written', async () => {
    const { store, services } = await createTestStore(BACKUP_V1_DATA, BACKUP_V1_DATE);
    services.files.failNext('writeTemporaryFile');

    await expect(exportBackup(store, services)).rejects.toThrow('writeTemporaryFile');
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('reports a file whose UTF-8 size exceeds the import limit', async () => {
    const note = '📚'.repeat(200);
    const logs = Array.from({ length: 60_000 }, () => buildLog('2027-01-04', 1, { note }));
    const { store, services } = await createTestStore({ projects: [buildProject()], logs });

    expect(await exportBackup(store, services)).toMatchObject({ exceedsImportLimit: true });
  });
});
