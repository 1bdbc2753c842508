import { buildLog, buildProject } from '../../test/support/builders';
import { buildMissedWeekInput } from '../../test/support/progress-inputs';
import { createCatchUpPlan, createCatchUpPreviewer, getMaxWindowDays } from './catch-up-options';
import { calculateProgress } from './progress';

function buildCatchUpInput(overrides = {}) {
  const input = buildMissedWeekInput(overrides);
  return { ...input, progress: calculateProgress(input) };
}

describe('getMaxWindowDays', () => {
  it.each([
    ['2027-01-11', 14],
    ['2027-03-10', 5],
    ['2027-03-12', 3],
    ['2027-03-13', null],
  ])('is limited by the writing days left: %s gives %s', (today, expectedDays) => {
    expect(getMaxWindowDays(buildCatchUpInput({ today }).progress)).toBe(expectedDays);
  });

  it("is null when only today's cut caused the deficit", () => {
    const logs = [buildLog('2027-01-10', 7_000), buildLog('2027-01-11', -500)];
    expect(getMaxWindowDays(buildCatchUpInput({ logs }).progress)).toBeNull();
  });
});

describe('createCatchUpPlan', () => {
  it("measures a window's deficit before today's words", () => {
    const input = buildCatchUpInput({ logs: [buildLog('2027-01-11', 500)] });
    expect(createCatchUpPlan(input, 7, 'id')).toMatchObject({ createdOn: '2027-01-11', deficit: 7_000 });
  });

  it("measures it after today's words on a day off", () => {
    const project = buildProject({
      targetWords: 20_000,
      deadline: '2027-01-29',
      writingWeekdays: [1, 2, 3, 4, 5],
    });
    const input = buildCatchUpInput({ project, today: '2027-01-09', logs: [buildLog('2027-01-09', 500)] });
    expect(createCatchUpPlan(input, 7, 'id').deficit).toBe(4_500);
  });

  it.each([2, 15, 3.5, NaN])('rejects a window of %d days', (windowDays) => {
    expect(() => createCatchUpPlan(buildCatchUpInput(), windowDays, 'id')).toThrow(
      'Choose 3 to 14 writing days.',
    );
  });

  it.each([
    ['2027-01-04', "You're already on plan."],
    ['2027-03-13', 'Only "Spread it out" is available today.'],
    ['2027-03-15', 'No writing days are left.'],
  ])('rejects a window on %s', (today, expectedMessage) => {
    expect(() => createCatchUpPlan(buildCatchUpInput({ today }), 3, 'id')).toThrow(expectedMessage);
  });
});

describe('createCatchUpPreviewer', () => {
  it('previews a window', () => {
    const preview = createCatchUpPreviewer(buildCatchUpInput())(7);
    expect(preview).toEqual({
      goal: 2_000,
      extraWords: 1_000,
      goalAfter: 1_000,
      backOnPlanDate: '2027-01-17',
      goals: [...Array(7).fill(2_000), ...Array(56).fill(1_000)],
      catchUpDayCount: 7,
      exceedsPaceLimit: false,
    });
  });

  it('previews the spread option', () => {
    const preview = createCatchUpPreviewer(buildCatchUpInput())(null);
    expect(preview).toMatchObject({ goal: 1_112, goalAfter: null, backOnPlanDate: '2027-03-14' });
  });

  it("returns to plan earlier when today's words exceed the window goal", () => {
    const preview = createCatchUpPreviewer(buildCatchUpInput({ logs: [buildLog('2027-01-11', 6_000)] }))(7);
    expect(preview).toMatchObject({ goal: 2_000, backOnPlanDate: '2027-01-13', catchUpDayCount: 3 });
  });

  it.each([
    [4, 3_000, false],
    [3, 3_667, true],
  ])('flags only a goal above 3 times the original pace: %i days', (windowDays, goal, exceedsPaceLimit) => {
    const preview = createCatchUpPreviewer(buildCatchUpInput({ today: '2027-01-12' }))(windowDays);
    expect(preview).toMatchObject({ goal, exceedsPaceLimit });
  });
});
