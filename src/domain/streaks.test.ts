import { buildLog, buildProject } from '../../test/support/builders';
import { buildDailyLogs, buildInput } from '../../test/support/progress-inputs';
import { calculateProgress } from './progress';

function getProgress(today, logs, projectFields = {}) {
  return calculateProgress(buildInput({ today, logs, project: buildProject(projectFields) }));
}

describe('the streak', () => {
  const threeDayLogs = buildDailyLogs('2027-01-04', [100, 100, 100]);

  it.each([
    ['includes today once it has a log', '2027-01-06', 3],
    ['skips today without a log', '2027-01-07', 3],
    ['ends after a writing day without a log', '2027-01-08', 0],
    ['ignores logs dated after today', '2027-01-05', 2],
    ['is 0 before the start date', '2026-12-01', 0],
  ])('%s', (_, today, expectedDays) => {
    expect(getProgress(today, threeDayLogs).currentStreakDays).toBe(expectedDays);
  });

  it('counts a day whose logs sum to 0', () => {
    const logs = [buildLog('2027-01-04', 1_000), buildLog('2027-01-04', -1_000)];
    expect(getProgress('2027-01-04', logs)).toMatchObject({ todayLogged: 0, currentStreakDays: 1 });
  });

  it('skips weekdays off', () => {
    const logs = [buildLog('2027-01-08', 100), buildLog('2027-01-11', 100)];
    expect(getProgress('2027-01-11', logs, { writingWeekdays: [1, 2, 3, 4, 5] }).currentStreakDays).toBe(2);
  });

  it('counts a day off that has a log', () => {
    expect(getProgress('2027-01-06', threeDayLogs, { writingWeekdays: [1] }).currentStreakDays).toBe(3);
  });

  it('skips time off', () => {
    const timeOff = [{ startDate: '2027-01-07', endDate: '2027-01-20' }];
    expect(getProgress('2027-01-21', threeDayLogs, { timeOff }).currentStreakDays).toBe(3);
  });

  it('lasts after the deadline until a writing weekday is missed', () => {
    const getStreak = (today) =>
      getProgress(today, [buildLog('2027-02-22', 100)], { writingWeekdays: [1] }).currentStreakDays;
    expect([getStreak('2027-03-01'), getStreak('2027-03-02')]).toEqual([1, 0]);
  });

  it('keeps the longest streak after it ends', () => {
    const progress = getProgress('2027-01-10', [...threeDayLogs, buildLog('2027-01-10', 5)]);
    expect(progress).toMatchObject({ currentStreakDays: 1, longestStreakDays: 3 });
  });
});

describe('the best day', () => {
  it("is the largest sum of one day's deltas", () => {
    const logs = [buildLog('2027-01-04', 300), buildLog('2027-01-05', 600), buildLog('2027-01-04', 450)];
    expect(getProgress('2027-01-05', logs).bestDayWords).toBe(750);
  });

  it('excludes the starting words', () => {
    const logs = [buildLog('2027-01-04', 333)];
    expect(getProgress('2027-01-04', logs, { startingWords: 20_000 }).bestDayWords).toBe(333);
  });

  it('is null without a positive day', () => {
    const logs = [buildLog('2027-01-04', -50)];
    expect(getProgress('2027-01-04', logs, { startingWords: 100 }).bestDayWords).toBeNull();
  });
});
