import { buildLog, buildProject } from '../../test/support/builders';
import { buildDailyLogs, buildInput } from '../../test/support/progress-inputs';
import { buildDailyHistory } from './history';
import { calculateWritingStatistics } from './writing-statistics';

function calculateStatistics(overrides) {
  const input = buildInput(overrides);
  return calculateWritingStatistics(buildDailyHistory(input), input.logs, input.today);
}

test('missed days count, and today does not until it has a log', () => {
  const logs = [buildLog('2027-01-04', 1_200), buildLog('2027-01-06', 300)];
  expect(calculateStatistics({ logs, today: '2027-01-07' })).toMatchObject({
    averageWords: 500,
    goalDayCount: 3,
    goalMetDayCount: 1,
  });
});

test('words of a day off raise the average without adding a day', () => {
  const project = buildProject({ timeOff: [{ startDate: '2027-01-05', endDate: '2027-01-06' }] });
  const logs = buildDailyLogs('2027-01-04', [1_000, 400]);
  expect(calculateStatistics({ project, logs, today: '2027-01-07' })).toMatchObject({
    averageWords: 1_400,
    goalDayCount: 1,
  });
});

test('the days after the target is reached do not lower the average', () => {
  const logs = buildDailyLogs('2027-01-04', [20_000, 30_000]);
  expect(calculateStatistics({ logs, today: '2027-06-01' }).averageWords).toBe(25_000);
});

test('there is no average before the first writing day', () => {
  const project = buildProject({ writingWeekdays: [5] });
  expect(calculateStatistics({ project, logs: [buildLog('2027-01-04', 100)] }).averageWords).toBeNull();
});

test('words added and cut on one day are counted separately', () => {
  const logs = [buildLog('2027-01-04', 1_000), buildLog('2027-01-04', -400)];
  expect(calculateStatistics({ logs })).toMatchObject({
    addedWords: 1_000,
    cutWords: 400,
    goalMetDayCount: 0,
  });
});
