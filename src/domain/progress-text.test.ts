import { buildCatchUpPlan, buildLog, buildProject } from '../../test/support/builders';
import { buildDailyLogs, buildInput } from '../../test/support/progress-inputs';
import { formatCount } from './number-format';
import { calculateProgress } from './progress';
import { describePace, describeStreak, describeToday } from './progress-text';

const getProgress = (overrides) => calculateProgress(buildInput(overrides));
const buildFirstDayLogs = (delta) => [buildLog('2027-01-04', delta)];

describe('describePace', () => {
  it.each([
    ['On track', 'neutral', {}],
    ['Not started', 'neutral', { today: '2027-01-01' }],
    ['Ahead by 1,200', 'success', { logs: buildFirstDayLogs(1_200) }],
    ['Target reached', 'success', { logs: buildFirstDayLogs(50_000) }],
    ['Behind by 7,000', 'danger', { today: '2027-01-11' }],
    ['Behind by 7,000', 'accent', { today: '2027-01-11', catchUpPlans: [buildCatchUpPlan()] }],
  ])('reads "%s" in the %s tone', (text, tone, overrides) => {
    expect(describePace(getProgress(overrides))).toEqual({ text, tone });
  });

  it('formats the deficit with formatAmount', () => {
    const progress = getProgress({ logs: buildFirstDayLogs(1) });
    expect(describePace(progress, (count) => formatCount(count, 'word')).text).toBe('Ahead by 1 word');
  });
});

describe('describeToday', () => {
  const weekdayFields = { targetWords: 20_000, deadline: '2027-01-31', writingWeekdays: [1, 2, 3, 4, 5] };

  it.each([
    ['400 of 1,000 today', { logs: buildFirstDayLogs(400) }],
    ['Goal met · 1,275 of 1,000 today', { logs: buildFirstDayLogs(1_275) }],
    ['First goal · 1,000 tomorrow', { today: '2027-01-03' }],
    ['Day off · 1,334 on Monday', { today: '2027-01-09', project: buildProject(weekdayFields) }],
    ['No writing days left · 20,000 to go', { today: '2027-01-30', project: buildProject(weekdayFields) }],
    ['Deadline passed · 50,000 to go', { today: '2027-03-01' }],
    ['Finished · 50,000 today', { logs: buildFirstDayLogs(50_000) }],
    ['Finished', { today: '2027-01-05', logs: buildFirstDayLogs(50_000) }],
    ['300 to go today', { today: '2027-01-05', logs: buildDailyLogs('2027-01-04', [50_000, -300]) }],
  ])('reads "%s"', (expectedText, overrides) => {
    const { emphasis, detail } = describeToday(getProgress(overrides), buildInput(overrides).today);
    expect(emphasis + detail).toBe(expectedText);
  });
});

describe('describeStreak', () => {
  it.each([
    ['an active project', '2027-01-10', 100, { label: 'Streak', dayCount: 0 }],
    ['an overdue project', '2027-03-01', 100, { label: 'Longest streak', dayCount: 2 }],
    ['a completed project', '2027-01-10', 25_000, { label: 'Longest streak', dayCount: 2 }],
  ])('selects the streak of %s', (_, today, delta, expectedDescription) => {
    const logs = buildDailyLogs('2027-01-04', [delta, delta]);
    expect(describeStreak(getProgress({ today, logs }))).toEqual(expectedDescription);
  });
});
