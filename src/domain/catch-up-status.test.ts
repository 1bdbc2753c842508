import { buildCatchUpPlan, buildLog, buildProject } from '../../test/support/builders';
import { buildDailyLogs, buildMissedWeekInput } from '../../test/support/progress-inputs';
import { calculateProgress } from './progress';

function getProgress(today, logs = [], planFields = {}) {
  return calculateProgress(
    buildMissedWeekInput({ today, logs, catchUpPlans: [buildCatchUpPlan(planFields)] }),
  );
}

const buildWindowLogs = (dayCount) => buildDailyLogs('2027-01-11', Array(dayCount).fill(2_000));

describe('a 7-day window for a missed week', () => {
  it.each([1, 2, 3, 4, 5, 6, 7])('starts day %i with a goal of 2,000', (dayNumber) => {
    expect(getProgress(`2027-01-${10 + dayNumber}`, buildWindowLogs(dayNumber - 1))).toMatchObject({
      todayGoal: 2_000,
      catchUp: { state: 'active', windowDayNumber: dayNumber, windowDays: 7, endDate: '2027-01-17' },
    });
  });

  it.each(['2027-01-17', '2027-01-18'])("is cleared by day 7's log, with the base pace on %s", (today) => {
    expect(getProgress(today, buildWindowLogs(7))).toMatchObject({
      todayGoal: 1_000,
      catchUp: { state: 'cleared', wordsToGo: 0, endDate: '2027-01-17' },
    });
  });

  it('is not reported from the second day after it was cleared', () => {
    expect(getProgress('2027-01-19', buildWindowLogs(7)).catchUp).toBeNull();
  });

  it('is not reported as cleared once a cut causes a new deficit', () => {
    const progress = getProgress('2027-01-18', [...buildWindowLogs(7), buildLog('2027-01-18', -3_000)]);
    expect(progress).toMatchObject({ deficit: 3_000, catchUp: null });
  });

  it('stays active while a deficit would carry into tomorrow', () => {
    expect(getProgress('2027-01-11', [buildLog('2027-01-11', 7_000)])).toMatchObject({
      deficit: 0,
      todayGoal: 2_000,
      isGoalMet: true,
      catchUp: { state: 'active', wordsToGo: 1_000 },
    });
  });

  it("is cleared at once by a log that reaches tomorrow's planned total", () => {
    const progress = getProgress('2027-01-11', [buildLog('2027-01-11', 8_000)]);
    expect(progress).toMatchObject({ todayGoal: 1_000, catchUp: { state: 'cleared' } });
  });

  it('keeps the window goal on the day that completes the project', () => {
    const progress = getProgress('2027-01-11', [buildLog('2027-01-11', 70_000)]);
    expect(progress).toMatchObject({ phase: 'completed', todayGoal: 2_000 });
  });

  it('asks for no more than the words that clear the deficit', () => {
    expect(getProgress('2027-01-12', [buildLog('2027-01-11', 7_700)]).todayGoal).toBe(1_300);
  });

  it('does not raise the goal after a missed window day', () => {
    expect(getProgress('2027-01-13').todayGoal).toBe(2_000);
  });

  it('uses the spread goal when that is higher', () => {
    expect(getProgress('2027-01-11', [], { deficit: 7 }).todayGoal).toBe(1_112);
  });

  it('stays inactive after it was cleared, even if the writer falls behind again', () => {
    const progress = getProgress('2027-01-15', [buildLog('2027-01-11', 8_000)]);
    expect(progress).toMatchObject({ deficit: 3_000, todayGoal: 1_051, catchUp: null });
  });

  it('is cleared by a back-dated log that removes the deficit', () => {
    const progress = getProgress('2027-01-11', [buildLog('2027-01-10', 7_000)]);
    expect(progress).toMatchObject({ todayGoal: 1_000, catchUp: { state: 'cleared' } });
  });

  it('has no window goal when a log dated after today removes the deficit', () => {
    const progress = getProgress('2027-01-11', [buildLog('2027-01-12', 7_000)]);
    expect(progress).toMatchObject({ todayGoal: 1_000, catchUp: { state: 'cleared' } });
  });

  it('expires after its last day with a deficit left', () => {
    expect(getProgress('2027-01-18', buildWindowLogs(6))).toMatchObject({
      todayGoal: 1_036,
      canCatchUp: true,
      catchUp: { state: 'expired', endDate: '2027-01-17' },
    });
  });

  it.each([
    ['2027-01-31', 'expired'],
    ['2027-02-01', null],
  ])('is reported as expired for 14 days: %s is %s', (today, expectedState) => {
    expect(getProgress(today, buildWindowLogs(6)).catchUp?.state ?? null).toBe(expectedState);
  });

  it('is not reported as expired for a later, unrelated deficit', () => {
    const progress = getProgress('2027-01-25', [buildLog('2027-01-20', 17_000)]);
    expect(progress).toMatchObject({ canCatchUp: true, catchUp: null });
  });

  it('is not reported as expired after the deadline', () => {
    expect(getProgress('2027-03-15').catchUp).toBeNull();
  });

  it.each([
    ['2027-01-10', null],
    ['2027-01-12', 'active'],
    ['2027-01-13', null],
  ])('applies from createdOn until before endedOn: %s is %s', (today, expectedState) => {
    expect(getProgress(today, [], { endedOn: '2027-01-13' }).catchUp?.state ?? null).toBe(expectedState);
  });

  it('skips days off, and reports the next window day on them', () => {
    const project = buildProject({ writingWeekdays: [1, 2, 3, 4, 5] });
    const input = buildMissedWeekInput({ project, today: '2027-01-16', catchUpPlans: [buildCatchUpPlan()] });
    expect(calculateProgress(input).catchUp).toMatchObject({ windowDayNumber: 6, endDate: '2027-01-19' });
  });

  it('yields to a later plan in an import that left both without endedOn', () => {
    const laterPlan = buildCatchUpPlan({ id: 'plan-0', createdOn: '2027-01-12', windowDays: null });
    const input = buildMissedWeekInput({
      today: '2027-01-13',
      catchUpPlans: [laterPlan, buildCatchUpPlan()],
    });
    expect(calculateProgress(input).catchUp?.planId).toBe('plan-0');
  });
});

describe('a spread plan', () => {
  const spreadFields = { windowDays: null };

  it('is active through the deadline and changes no goal', () => {
    expect(getProgress('2027-01-11', [], spreadFields)).toMatchObject({
      todayGoal: 1_112,
      catchUp: { state: 'active', windowDays: null, windowDayNumber: null, endDate: '2027-03-14' },
    });
  });

  it('keeps the goal when it is cleared', () => {
    const progress = getProgress('2027-01-11', [buildLog('2027-01-11', 8_000)], spreadFields);
    expect(progress).toMatchObject({ todayGoal: 1_112, catchUp: { state: 'cleared' } });
  });

  it("is active when today's cut caused the deficit", () => {
    const logs = [buildLog('2027-01-10', 7_000), buildLog('2027-01-11', -500)];
    expect(getProgress('2027-01-11', logs, spreadFields).catchUp?.state).toBe('active');
  });

  it('ends when the deadline passes', () => {
    expect(getProgress('2027-03-15', [], spreadFields).catchUp).toBeNull();
  });
});
