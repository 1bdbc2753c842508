import { buildCatchUpPlan, buildLog, buildProject } from '../../test/support/builders';
import { buildInput, buildMissedWeekInput } from '../../test/support/progress-inputs';
import { buildDailyHistory } from './history';

describe('buildDailyHistory', () => {
  it('has one entry per day of the span', () => {
    const history = buildDailyHistory(buildInput());
    expect([history.length, history[0].date, history[49].date]).toEqual([50, '2027-01-04', '2027-02-22']);
  });

  it("sums a day's logs and gives end-of-day totals", () => {
    const logs = [buildLog('2027-01-04', 300), buildLog('2027-01-04', 450)];
    expect(buildDailyHistory(buildInput({ logs }))[0]).toEqual({
      date: '2027-01-04',
      isWritingDay: true,
      logCount: 2,
      netWords: 750,
      dailyGoal: 1_000,
      writtenWords: 750,
      plannedWords: 1_000,
    });
  });

  it('gives a cut negative net words', () => {
    const logs = [buildLog('2027-01-04', 5_000), buildLog('2027-01-05', -1_500)];
    const history = buildDailyHistory(buildInput({ logs, today: '2027-01-05' }));
    expect(history[1]).toMatchObject({ netWords: -1_500, writtenWords: 3_500 });
  });

  it('extends to a log after the deadline, without goals', () => {
    const history = buildDailyHistory(buildInput({ logs: [buildLog('2027-03-01', 9)], today: '2027-03-05' }));
    expect(history.at(-1)).toMatchObject({ date: '2027-03-01', dailyGoal: null, plannedWords: 50_000 });
  });

  it('has no total after today, even for a day with a log', () => {
    const history = buildDailyHistory(buildInput({ logs: [buildLog('2027-01-05', 9)] }));
    expect(history[1]).toMatchObject({ netWords: 9, writtenWords: null });
  });

  it('has no goal and an unchanged planned total on a day off', () => {
    const project = buildProject({ timeOff: [{ startDate: '2027-01-05', endDate: '2027-01-14' }] });
    const history = buildDailyHistory(buildInput({ project }));
    expect(history[1]).toMatchObject({ isWritingDay: false, dailyGoal: null, plannedWords: 1_250 });
  });

  it('raises the goal after missed days, then projects the window and the base pace', () => {
    const history = buildDailyHistory(buildMissedWeekInput({ catchUpPlans: [buildCatchUpPlan()] }));
    expect(history.slice(5, 16).map(({ dailyGoal }) => dailyGoal)).toEqual([
      1_077,
      1_094,
      ...Array(7).fill(2_000),
      1_000,
      1_000,
    ]);
  });

  it('keeps the day-start goal of the day that cleared a plan', () => {
    const input = buildMissedWeekInput({
      catchUpPlans: [buildCatchUpPlan()],
      logs: [buildLog('2027-01-11', 8_000)],
    });
    expect(buildDailyHistory(input)[7].dailyGoal).toBe(2_000);
  });
});
