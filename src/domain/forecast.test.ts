import { buildCatchUpPlan, buildLog, buildProject } from '../../test/support/builders';
import { buildDailyLogs, buildInput } from '../../test/support/progress-inputs';
import { buildForecastSeries, calculateForecast, describeForecast, suggestDeadline } from './forecast';
import { addDaysToDate } from './local-date';

/** Builds an input on the morning after one log per day from the start date. */
function buildInputAfter(deltas, overrides = {}) {
  const today = addDaysToDate('2027-01-04', deltas.length);
  return buildInput({ logs: buildDailyLogs('2027-01-04', deltas), today, ...overrides });
}

describe('calculateForecast', () => {
  it('finishes on the deadline at the planned pace', () => {
    expect(calculateForecast(buildInputAfter([1_000, 1_000, 1_000]))).toMatchObject({
      finishDate: '2027-02-22',
      wordsPerWritingDay: 1_000,
      missesDeadline: false,
    });
  });

  it('misses the deadline at a lower pace', () => {
    const forecast = calculateForecast(buildInputAfter([500, 500, 500]));
    expect(forecast).toMatchObject({ finishDate: '2027-04-13', missesDeadline: true });
  });

  it('adds no day for a fractional pace that reaches the target exactly', () => {
    const input = buildInputAfter([300, 300, 400], { project: buildProject({ targetWords: 10_000 }) });
    expect(calculateForecast(input).finishDate).toBe('2027-02-02');
  });

  it('samples only the last 14 writing days', () => {
    expect(calculateForecast(buildInputAfter([9_000, ...Array(14).fill(500)])).wordsPerWritingDay).toBe(500);
  });

  it('counts a missed day as 0', () => {
    const input = buildInputAfter([1_000, 1_000, 1_000], { today: '2027-01-08' });
    expect(calculateForecast(input).wordsPerWritingDay).toBe(750);
  });

  it("is unchanged by today's words while the goal is not met", () => {
    const input = buildInputAfter([1_000, 1_000, 1_000, 200], { today: '2027-01-07' });
    expect(calculateForecast(input)).toMatchObject({ wordsPerWritingDay: 1_000, finishDate: '2027-02-22' });
  });

  it('samples today once its goal is met', () => {
    const input = buildInputAfter([1_000, 1_000, 4_000], { today: '2027-01-06' });
    expect(calculateForecast(input)).toMatchObject({ wordsPerWritingDay: 2_000, finishDate: '2027-01-28' });
  });

  it('counts the words of a day off without counting the day', () => {
    const project = buildProject({ writingWeekdays: [1, 3, 4, 5, 6, 7] });
    expect(calculateForecast(buildInputAfter([600, 600, 600, 600], { project })).wordsPerWritingDay).toBe(
      800,
    );
  });

  it('skips future time off', () => {
    const project = buildProject({ timeOff: [{ startDate: '2027-02-20', endDate: '2027-03-01' }] });
    expect(calculateForecast(buildInputAfter([1_000, 1_000, 1_000], { project })).finishDate).toBe(
      '2027-03-04',
    );
  });

  it.each([
    ['after 2 days', buildInputAfter([1_000, 1_000])],
    ['with logs on only 2 days', buildInputAfter([1_000, 1_000], { today: '2027-01-10' })],
    ['when the cuts equal the additions', buildInputAfter([500, 500, -1_000])],
    ['after 14 writing days without a log', buildInputAfter([500, 500, 500], { today: '2027-01-21' })],
    ['for a completed project', buildInputAfter([1_000, 1_000, 48_000])],
    ['for a finish more than 30 years after the start', buildInputAfter([1, 1, 1])],
    [
      'for a finish after MAX_DATE',
      buildInput({
        project: buildProject({ startDate: '2199-11-01', deadline: '2199-12-01' }),
        logs: buildDailyLogs('2199-11-01', [100, 100, 100]),
        today: '2199-11-04',
      }),
    ],
  ])('is null %s', (_, input) => {
    expect(calculateForecast(input)).toBeNull();
  });
});

describe('the forecast after a missed week and a catch-up plan', () => {
  /** Builds an input on the morning after `planDeltas`, which follow 7 days on plan and 7 missed days. */
  function buildPlanInput(windowDays, planDeltas) {
    return buildInput({
      logs: [
        ...buildDailyLogs('2027-01-04', Array(7).fill(1_000)),
        ...buildDailyLogs('2027-01-18', planDeltas),
      ],
      catchUpPlans: [buildCatchUpPlan({ createdOn: '2027-01-18', windowDays })],
      today: addDaysToDate('2027-01-18', planDeltas.length),
    });
  }

  it('is null until the plan has 3 days of data', () => {
    expect(calculateForecast(buildPlanInput(7, [2_000, 2_000]))).toBeNull();
  });

  it('finishes on the deadline when the goals of a spread plan are met', () => {
    expect(calculateForecast(buildPlanInput(null, [1_195, 1_195, 1_195])).finishDate).toBe('2027-02-22');
  });

  it("misses the deadline when the plan's own pace is too low", () => {
    const forecast = calculateForecast(buildPlanInput(7, [600, 600, 600]));
    expect(forecast).toMatchObject({ wordsPerWritingDay: 600, missesDeadline: true });
  });

  it.each([
    ['cleared', 2_000, 1_000],
    ['expired', 1_800, 900],
  ])('samples 14 writing days again once the window is %s', (_, delta, expectedPace) => {
    expect(calculateForecast(buildPlanInput(7, Array(7).fill(delta))).wordsPerWritingDay).toBe(expectedPace);
  });

  it('still suggests a deadline on the first day of the plan', () => {
    expect(suggestDeadline(buildPlanInput(7, []))).toBe('2027-04-13');
  });
});

describe('buildForecastSeries', () => {
  const project = buildProject({ targetWords: 5_500, writingWeekdays: [1, 2, 3, 4, 5] });
  const input = buildInputAfter([1_000, 1_000, 1_000], { project });

  it('runs from today to the target, and is flat on days off', () => {
    expect(buildForecastSeries(input, project.deadline)).toEqual([
      { date: '2027-01-07', writtenWords: 4_000 },
      { date: '2027-01-08', writtenWords: 5_000 },
      { date: '2027-01-09', writtenWords: 5_000 },
      { date: '2027-01-10', writtenWords: 5_000 },
      { date: '2027-01-11', writtenWords: 5_500 },
    ]);
  });

  it('stops at endDate', () => {
    expect(buildForecastSeries(input, '2027-01-08')).toHaveLength(2);
  });

  it('is empty without a forecast', () => {
    expect(buildForecastSeries(buildInput(), '2027-02-22')).toEqual([]);
  });
});

describe('suggestDeadline', () => {
  it('is the finish date when that misses the deadline', () => {
    expect(suggestDeadline(buildInputAfter([500, 500, 500]))).toBe('2027-04-13');
  });

  it('is null when the forecast meets the deadline', () => {
    expect(suggestDeadline(buildInputAfter([2_000, 2_000, 2_000]))).toBeNull();
  });

  it('is tomorrow for an overdue project that would finish today', () => {
    const logs = [...buildDailyLogs('2027-02-20', [20_000, 20_000]), buildLog('2027-02-22', 9_900)];
    expect(suggestDeadline(buildInput({ logs, today: '2027-02-23' }))).toBe('2027-02-24');
  });
});

describe('describeForecast', () => {
  it.each([
    ['2027-03-03', "At your recent pace you'll finish on 3 March."],
    ['2027-01-14', "At your recent pace you'll finish today."],
  ])('describes a finish on %s', (finishDate, expectedText) => {
    expect(describeForecast(finishDate, '2027-01-14')).toBe(expectedText);
  });
});
