import fc from 'fast-check';

import { buildLog, buildProject } from '../../../test/support/builders';
import { buildTestModel } from '../../../test/support/chart-models';
import {
  buildDailyLogs,
  progressInputArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/support/progress-inputs';
import { addDaysToDate } from '../local-date';
import { sumDeltas } from '../project-invariants';
import { findBucketIndex } from './buckets';

const buildProjectOfLength = (dayCount) =>
  buildProject({ deadline: addDaysToDate('2027-01-04', dayCount - 1) });
const buildSteadyInput = (delta) => ({
  logs: buildDailyLogs('2027-01-04', Array(4).fill(delta)),
  today: '2027-01-07',
});

describe('buckets', () => {
  test('two logs of one day make one bar', () => {
    const { buckets } = buildTestModel({ logs: [buildLog('2027-01-04', 300), buildLog('2027-01-04', 450)] });
    expect(buckets[0]).toMatchObject({ netWords: 750, logCount: 2, goalWords: 1_000, writtenWords: 750 });
  });

  test.each([
    [120, 'day', 120],
    [400, 'week', 58],
    [3_650, 'month', 120],
    [10_950, 'year', 30],
  ])('%i days group by %s into %i buckets', (dayCount, unit, bucketCount) => {
    const model = buildTestModel({ project: buildProjectOfLength(dayCount) });
    expect([model.unit, model.buckets.length]).toEqual([unit, bucketCount]);
  });

  test('grouped weeks follow the week start, and the first holds only days of the project', () => {
    const { buckets } = buildTestModel({ project: buildProjectOfLength(200) }, { weekStart: 7 });
    expect(buckets.slice(0, 2)).toMatchObject([
      { startDate: '2027-01-04', endDate: '2027-01-09', dayIndex: 0 },
      { startDate: '2027-01-10', endDate: '2027-01-16', dayIndex: 6 },
    ]);
  });

  test('the current week sums its words and goals, and has the total so far', () => {
    const { buckets } = buildTestModel({ project: buildProjectOfLength(200), ...buildSteadyInput(250) });
    expect(buckets[0]).toMatchObject({ netWords: 1_000, goalWords: 1_750, writtenWords: 1_000 });
    expect(buckets[1].writtenWords).toBeNull();
  });

  test("a week's goal does not count the words of its missed days twice", () => {
    const project = buildProject({ targetWords: 126_000, deadline: '2027-05-09' });
    const logs = [buildLog('2027-05-02', 119_000), buildLog('2027-05-09', 7_000)];
    const { buckets } = buildTestModel({ project, logs, today: '2027-05-09' });
    expect(buckets.at(-1)).toMatchObject({ startDate: '2027-05-03', netWords: 7_000, goalWords: 7_000 });
  });

  test('a position outside the project selects the nearest bucket', () => {
    const { buckets } = buildTestModel({}, { kind: 'month' });
    const findDate = (dayIndex) => buckets[findBucketIndex(buckets, dayIndex)].startDate;
    expect([-2, 4.9, 99].map(findDate)).toEqual(['2027-01-04', '2027-01-05', '2027-01-31']);
  });

  test('the bars sum to the logs, and every bar and total lies on its axis', () => {
    fc.assert(
      fc.property(progressInputArbitrary, (input) => {
        const { buckets, barAxis, totalAxis, forecastTotals } = buildTestModel(input);
        const netWordCounts = buckets.map(({ netWords }) => netWords);
        const totals = [
          ...forecastTotals,
          ...buckets.flatMap((bucket) => [bucket.writtenWords ?? 0, bucket.plannedWords]),
        ];
        const isOnAxis = (axis) => (value) => value >= axis.minValue && value <= axis.maxValue;
        expect(netWordCounts.reduce((sum, words) => sum + words)).toBe(sumDeltas(input.logs));
        expect(netWordCounts.every(isOnAxis(barAxis)) && totals.every(isOnAxis(totalAxis))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('axes', () => {
  test('the very large goals before a missed deadline do not compress the bars', () => {
    const { barAxis, buckets } = buildTestModel({ ...buildSteadyInput(1_000), today: '2027-04-01' });
    expect(buckets.at(-1).goalWords).toBe(46_000);
    expect(barAxis.maxValue).toBeLessThan(5_000);
  });

  test("a week's total axis spans only that week's totals", () => {
    const project = buildProject({ startingWords: 100_000, targetWords: 150_000 });
    expect(buildTestModel({ project }, { kind: 'week' }).totalAxis).toMatchObject({
      minValue: 100_000,
      maxValue: 107_000,
    });
  });
});

describe('forecast', () => {
  test("continues from today's total to the target", () => {
    const { forecastTotals, firstForecastIndex, range } = buildTestModel(buildSteadyInput(2_000));
    expect([firstForecastIndex, forecastTotals[0], forecastTotals.at(-1)]).toEqual([3, 8_000, 50_000]);
    expect(range.endDate).toBe('2027-02-22');
  });

  test('is absent before three days of data', () => {
    expect(buildTestModel({ logs: [buildLog('2027-01-04', 1_000)] }).forecastTotals).toEqual([]);
  });

  test('is absent for an archived project', () => {
    const project = buildProject({ status: 'archived' });
    expect(buildTestModel({ ...buildSteadyInput(900), project }).forecastTotals).toEqual([]);
  });

  test('extends the range to a finish date after the deadline', () => {
    const { range, forecastTotals } = buildTestModel(buildSteadyInput(900));
    expect([range.endDate, forecastTotals.at(-1)]).toEqual(['2027-02-28', 50_000]);
  });

  test('extends the range by at most a quarter', () => {
    expect(buildTestModel(buildSteadyInput(50)).dayCount).toBe(63);
  });

  test('keeps the total level from the last log of an overdue project to today', () => {
    const logs = buildDailyLogs('2027-01-04', Array(50).fill(900));
    const { days, todayIndex } = buildTestModel({ logs, today: '2027-02-25' });
    expect(days.slice(todayIndex - 1, todayIndex + 2).map(({ writtenWords }) => writtenWords)).toEqual([
      45_000,
      45_000,
      null,
    ]);
  });

  test('covers a later week and not an earlier one', () => {
    const input = { logs: buildDailyLogs('2027-01-04', Array(10).fill(1_000)), today: '2027-01-13' };
    const getTotals = (anchorDate) => buildTestModel(input, { kind: 'week', anchorDate }).forecastTotals;
    expect(getTotals('2027-01-04')).toEqual([]);
    expect(getTotals('2027-01-18')).toEqual([15_000, 16_000, 17_000, 18_000, 19_000, 20_000, 21_000]);
  });
});
