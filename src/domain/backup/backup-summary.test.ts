import { BACKUP_V1_DATA } from '../../../test/support/backup-fixture';
import { buildLog } from '../../../test/support/builders';
import { findUnmatchedLogs, selectNewestLogs, summarizeData } from './backup-summary';

describe('summarizeData', () => {
  it('includes starting words and cuts in the total', () => {
    expect(summarizeData(BACKUP_V1_DATA)).toEqual({ projectCount: 3, logCount: 6, writtenWords: 10_180 });
  });
});

describe('findUnmatchedLogs', () => {
  const [firstLog, ...otherLogs] = BACKUP_V1_DATA.logs;

  it('returns a log that the incoming data lacks', () => {
    expect(findUnmatchedLogs(BACKUP_V1_DATA, { ...BACKUP_V1_DATA, logs: otherLogs })).toEqual([firstLog]);
  });

  it.each([{ delta: 1 }, { date: '2027-01-06' }, { note: null }])('returns a log edited to %j', (fields) => {
    const editedLog = { ...firstLog, ...fields };

    expect(findUnmatchedLogs({ ...BACKUP_V1_DATA, logs: [editedLog, ...otherLogs] }, BACKUP_V1_DATA)).toEqual(
      [editedLog],
    );
  });

  it('ignores a log that only the incoming data has', () => {
    expect(findUnmatchedLogs({ ...BACKUP_V1_DATA, logs: otherLogs }, BACKUP_V1_DATA)).toEqual([]);
  });
});

describe('selectNewestLogs', () => {
  it('returns at most count logs by descending createdAt', () => {
    const logs = ['06', '09', '04', '08', '05'].map((day) => buildLog(`2027-01-${day}`, 100));

    expect(selectNewestLogs(logs, 3).map((log) => log.date)).toEqual([
      '2027-01-09',
      '2027-01-08',
      '2027-01-06',
    ]);
  });
});
