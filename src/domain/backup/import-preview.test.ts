import { EMPTY_DATA } from '../../../test/fakes/fake-storage';
import { BACKUP_V1_DATA } from '../../../test/support/backup-fixture';
import { buildImportPreview } from './import-preview';

describe('buildImportPreview', () => {
  const [firstLog, ...otherLogs] = BACKUP_V1_DATA.logs;
  const dataWithoutFirstLog = { ...BACKUP_V1_DATA, logs: otherLogs };

  it('includes starting words and cuts in the totals', () => {
    const { incoming, replaced } = buildImportPreview(dataWithoutFirstLog, BACKUP_V1_DATA);

    expect(incoming).toMatchObject({ logCount: 6, writtenWords: 10_180 });
    expect(replaced).toMatchObject({ logCount: 5, writtenWords: 8_930 });
  });

  it('has no replaced data when the app has no projects', () => {
    expect(buildImportPreview(EMPTY_DATA, BACKUP_V1_DATA).replaced).toBeNull();
  });

  it('lists a current log that the incoming data lacks', () => {
    expect(buildImportPreview(BACKUP_V1_DATA, dataWithoutFirstLog).newestUnmatchedLogs).toEqual([
      { ...firstLog, projectTitle: 'The Salt Orchard' },
    ]);
  });

  it.each([{ delta: 1 }, { date: '2027-01-06' }, { note: null }])('counts a log edited to %j', (fields) => {
    const currentData = { ...BACKUP_V1_DATA, logs: [{ ...firstLog, ...fields }, ...otherLogs] };

    expect(buildImportPreview(currentData, BACKUP_V1_DATA).unmatchedLogCount).toBe(1);
  });

  it('does not count a log that only the incoming data has', () => {
    expect(buildImportPreview(dataWithoutFirstLog, BACKUP_V1_DATA).unmatchedLogCount).toBe(0);
  });

  it('lists the three newest unmatched logs and counts all of them', () => {
    const { newestUnmatchedLogs, unmatchedLogCount } = buildImportPreview(BACKUP_V1_DATA, EMPTY_DATA);

    expect(newestUnmatchedLogs.map((log) => log.date)).toEqual(['2027-01-12', '2027-01-05', '2027-01-04']);
    expect(unmatchedLogCount).toBe(6);
  });
});
