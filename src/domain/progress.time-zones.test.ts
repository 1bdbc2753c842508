/** @jest-environment ./test/support/time-zone-environment.js */
import { buildProject } from '../../test/support/builders';
import { buildDailyLogs, buildInput } from '../../test/support/progress-inputs';
import { describeInEachTimeZone } from '../../test/support/time-zones';
import { buildDailyHistory } from './history';
import { calculateProgress } from './progress';

describeInEachTimeZone(() => {
  it.each([
    ['2027-03-27', '2027-03-29', '2027-04-30'],
    ['2018-11-03', '2018-11-05', '2018-12-07'],
  ])('counts three days from %s to %s, over a 23-hour day', (startDate, today, deadline) => {
    const logs = buildDailyLogs(startDate, [100, 100, 100]);
    const progress = calculateProgress(
      buildInput({ project: buildProject({ startDate, deadline }), logs, today }),
    );
    expect(progress).toMatchObject({ currentStreakDays: 3, totalWritingDays: 35, writingDaysLeft: 33 });
  });

  it('keeps each log on its own date in the history', () => {
    const input = buildInput({ logs: buildDailyLogs('2027-01-04', [100, 200]), today: '2027-01-05' });
    expect(buildDailyHistory(input).slice(0, 2)).toMatchObject([
      { date: '2027-01-04', netWords: 100 },
      { date: '2027-01-05', netWords: 200 },
    ]);
  });
});
