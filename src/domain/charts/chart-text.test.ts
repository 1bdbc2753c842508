import { buildProject } from '../../../test/support/builders';
import { buildTestModel } from '../../../test/support/chart-models';
import { buildDailyLogs } from '../../../test/support/progress-inputs';
import { describeBucket, joinReadout, summarizeBarChart, summarizeTotalChart } from './chart-text';

const INPUT = { logs: buildDailyLogs('2027-01-04', [1_000, 2_500, -500, 1_000]), today: '2027-01-07' };

const getReadoutText = (model, index) => joinReadout(describeBucket(model.buckets[index], model));

describe('read-out', () => {
  test.each([
    [1, 'Tue 5 Jan, 2,500 words, Goal 1,000, Total 3,500, Plan 2,000'],
    [2, 'Yesterday, −500 words, Goal 969, Total 3,000, Plan 3,000'],
    [5, 'Sat 9 Jan, Goal 1,000, Forecast 6,000, Plan 6,000'],
  ])('day %i reads "%s"', (index, expected) => {
    expect(getReadoutText(buildTestModel(INPUT), index)).toBe(expected);
  });

  test('names a day off in place of the goal', () => {
    const model = buildTestModel({ project: buildProject({ writingWeekdays: [2, 3] }) });
    expect(getReadoutText(model, 0)).toBe('Today, 0 words, Day off, Total 0, Plan 0');
  });

  test.each([
    ['2027-12-31', '4 – 10 Jan'],
    ['2031-12-31', 'January 2027'],
    ['2047-12-31', '2027'],
  ])('with the deadline %s, the first bucket is "%s"', (deadline, title) => {
    const model = buildTestModel({ ...INPUT, project: buildProject({ deadline }) });
    expect(describeBucket(model.buckets[0], model)).toMatchObject({ title, wordsText: '4,000 words' });
  });
});

describe('summaries', () => {
  test('the bar chart gives the words, the goals met and the best day', () => {
    expect(summarizeBarChart(buildTestModel(INPUT))).toBe(
      'Words a day, 4 January to 22 February. 4,000 words over 4 days. Goal met 3 times. Best day: Tue 5 Jan, 2,500 words.',
    );
  });

  test('the bar chart says when a range has no logs', () => {
    expect(summarizeBarChart(buildTestModel(INPUT, { kind: 'month', anchorDate: '2027-02-01' }))).toBe(
      'Words a day, 1 February to 28 February. No words logged.',
    );
  });

  test('the total chart gives the total, the plan and the forecast', () => {
    expect(summarizeTotalChart(buildTestModel(INPUT))).toBe(
      "Total so far, 4 January to 22 February. 4,000 words written. The plan has 4,000 by the end of today. At your recent pace you'll finish on 22 February.",
    );
  });

  test('the total chart of a past week ends on its last day', () => {
    const model = buildTestModel(
      { ...INPUT, today: '2027-01-12' },
      { kind: 'week', anchorDate: '2027-01-04' },
    );
    expect(summarizeTotalChart(model)).toBe(
      'Total so far, 4 January to 10 January. 4,000 words written. The plan has 7,000 by 10 January.',
    );
  });
});
