import { buildLog, buildProject } from '../../test/support/builders';
import { buildInput } from '../../test/support/progress-inputs';
import { calculateProgress } from './progress';

const WEEKDAYS = [1, 2, 3, 4, 5];

function getProgress(today, logs = [], projectFields = {}) {
  return calculateProgress(buildInput({ today, logs, project: buildProject(projectFields) }));
}

describe('the daily goal', () => {
  it('counts the deadline as a writing day', () => {
    const progress = getProgress('2027-11-01', [], { startDate: '2027-11-01', deadline: '2027-11-30' });
    expect(progress).toMatchObject({ todayGoal: 1_667, writingDaysLeft: 30 });
  });

  it('starts the next day at 0 words and the same goal after a goal is met exactly', () => {
    const progress = getProgress('2027-01-05', [buildLog('2027-01-04', 1_000)]);
    expect(progress).toMatchObject({ todayLogged: 0, todayGoal: 1_000, deficit: 0, canCatchUp: false });
  });

  it('spreads a missed day over the days left', () => {
    const progress = getProgress('2027-01-06', [buildLog('2027-01-04', 1_000)]);
    expect(progress).toMatchObject({ todayLogged: 0, plannedByToday: 2_000, todayGoal: 1_021 });
  });

  it('stays fixed and is met when more is logged', () => {
    expect(getProgress('2027-01-04', [buildLog('2027-01-04', 1_275)])).toMatchObject({
      todayGoal: 1_000,
      todayLogged: 1_275,
      wordsToGo: 0,
      isGoalMet: true,
      todayProgress: 1,
    });
  });

  it('stays fixed after a cut, which adds to the words to go', () => {
    const logs = [buildLog('2027-01-04', 5_000), buildLog('2027-01-09', -1_500)];
    expect(getProgress('2027-01-09', logs)).toMatchObject({
      todayGoal: 1_000,
      todayProgress: 0,
      wordsToGo: 2_500,
    });
  });

  it('changes with a back-dated log', () => {
    expect(getProgress('2027-01-05', [buildLog('2027-01-04', 5_900)]).todayGoal).toBe(900);
  });

  it('counts a log dated after today in the total but not in today', () => {
    const logs = [buildLog('2027-01-06', 1_000), buildLog('2027-01-05', 200)];
    expect(getProgress('2027-01-05', logs)).toMatchObject({
      todayLogged: 200,
      written: 1_200,
      todayGoal: 1_000,
    });
  });

  it('divides by writing weekdays only', () => {
    const fields = { targetWords: 20_000, deadline: '2027-01-29', writingWeekdays: WEEKDAYS };
    expect(getProgress('2027-01-11', [], fields)).toMatchObject({
      todayGoal: 1_334,
      deficit: 5_000,
      canCatchUp: true,
    });
  });

  it('plans no words during time off', () => {
    const timeOff = [{ startDate: '2027-01-04', endDate: '2027-01-13' }];
    expect(getProgress('2027-01-14', [], { timeOff })).toMatchObject({ todayGoal: 1_250, deficit: 0 });
  });

  it('plans from the starting words and rounds the planned total down', () => {
    const progress = getProgress('2027-01-05', [], { startingWords: 20_001 });
    expect(progress).toMatchObject({ written: 20_001, plannedByToday: 20_600 });
  });
});

describe('the phase', () => {
  it('is notStarted before the start date, with the first goal', () => {
    expect(getProgress('2026-12-20')).toMatchObject({
      phase: 'notStarted',
      todayGoal: null,
      writingDaysLeft: 50,
      deficit: 0,
      nextWritingDay: { date: '2027-01-04', goal: 1_000 },
    });
  });

  it("is dayOff on a day off, whose words lower the next writing day's goal", () => {
    const fields = { targetWords: 20_000, deadline: '2027-01-29', writingWeekdays: WEEKDAYS };
    expect(getProgress('2027-01-09', [buildLog('2027-01-09', 5_000)], fields)).toMatchObject({
      phase: 'dayOff',
      todayGoal: null,
      isGoalMet: false,
      nextWritingDay: { date: '2027-01-11', goal: 1_000 },
    });
  });

  it('is noWritingDaysLeft when only days off precede the deadline', () => {
    expect(
      getProgress('2027-01-09', [], { deadline: '2027-01-10', writingWeekdays: WEEKDAYS }),
    ).toMatchObject({
      phase: 'noWritingDaysLeft',
      todayGoal: null,
      nextWritingDay: null,
      canCatchUp: false,
    });
  });

  it('is writingDay on the deadline, with all remaining words as the goal', () => {
    expect(getProgress('2027-02-22')).toMatchObject({ phase: 'writingDay', todayGoal: 50_000 });
  });

  it.each(['2027-02-23', '2031-06-01'])('is deadlinePassed on %s', (today) => {
    expect(getProgress(today)).toMatchObject({
      phase: 'deadlinePassed',
      todayGoal: null,
      writingDaysLeft: 0,
      plannedByToday: 50_000,
      canCatchUp: false,
    });
  });

  it('has no NaN for an unsaved schedule without writing days', () => {
    const progress = getProgress('2027-01-05', [], { writingWeekdays: [] });
    expect(progress).toMatchObject({ phase: 'noWritingDaysLeft', plannedByToday: 0, deficit: 0 });
  });

  it('keeps the total for an unsaved start date after the first log', () => {
    const progress = getProgress('2027-01-05', [buildLog('2027-01-01', 700)]);
    expect(progress.written).toBe(700);
  });
});

describe('completion', () => {
  const logs = [buildLog('2027-01-04', 49_900), buildLog('2027-02-13', 500)];

  it('keeps the goal of the day on which the target is reached', () => {
    expect(getProgress('2027-02-13', logs)).toMatchObject({
      phase: 'completed',
      todayGoal: 10,
      isGoalMet: true,
      remaining: 0,
      nextWritingDay: null,
    });
  });

  it('has no goal on later days', () => {
    expect(getProgress('2027-02-14', logs)).toMatchObject({ phase: 'completed', todayGoal: null });
  });

  it('has no goal when the target is reached after the deadline', () => {
    const progress = getProgress('2027-03-01', [buildLog('2027-03-01', 50_000)]);
    expect(progress).toMatchObject({ phase: 'completed', todayGoal: null });
  });

  it("has a goal of 0, with the remaining words to go, after today's cut below the target", () => {
    expect(getProgress('2027-02-14', [...logs, buildLog('2027-02-14', -1_000)])).toMatchObject({
      phase: 'writingDay',
      todayGoal: 0,
      wordsToGo: 600,
      isGoalMet: false,
      todayProgress: 0,
    });
  });
});
