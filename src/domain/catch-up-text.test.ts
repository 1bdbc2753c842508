import { buildCatchUpPlan, buildLog, buildProject } from '../../test/support/builders';
import { buildMissedWeekInput } from '../../test/support/progress-inputs';
import { describeCatchUp, listCatchUpNotes } from './catch-up-text';
import { calculateProgress } from './progress';

function getText(overrides) {
  const input = buildMissedWeekInput({ catchUpPlans: [buildCatchUpPlan()], ...overrides });
  const description = describeCatchUp({ ...input, progress: calculateProgress(input) }, input.today);
  return description?.text ?? null;
}

describe('describeCatchUp', () => {
  it('gives the window day and the words to go', () => {
    const logs = [buildLog('2027-01-12', 5_800)];
    expect(getText({ today: '2027-01-13', logs })).toBe('Catch-up day 3 of 7 · 4,200 words to go');
  });

  it('names the next window day on a day off', () => {
    const project = buildProject({
      targetWords: 20_000,
      deadline: '2027-01-29',
      writingWeekdays: [1, 2, 3, 4, 5],
    });
    expect(getText({ project, today: '2027-01-16' })).toBe('Next: catch-up day 6 of 7 · 10,000 words to go');
  });

  it('gives the deadline and the goal of a spread plan', () => {
    const catchUpPlans = [buildCatchUpPlan({ windowDays: null })];
    expect(getText({ catchUpPlans })).toBe('Spread to 14 Mar · 1,112 a day');
  });

  it('reports a cleared plan', () => {
    expect(getText({ logs: [buildLog('2027-01-11', 8_000)] })).toBe("You've caught up");
  });

  it('gives the deficit that an expired window left', () => {
    const logs = [buildLog('2027-01-17', 13_999)];
    expect(getText({ today: '2027-01-18', logs })).toBe('Catch-up ended · 1 word left');
  });

  it('is null for an archived project', () => {
    expect(getText({ project: buildProject({ status: 'archived' }) })).toBeNull();
  });

  it('is null for a completed project', () => {
    expect(getText({ logs: [buildLog('2027-01-11', 70_000)] })).toBeNull();
  });
});

describe('listCatchUpNotes', () => {
  it.each([
    ['nothing logged today', {}, []],
    [
      'words logged today',
      { logs: [buildLog('2027-01-11', 500)] },
      ["Today's goal includes the 500 words you've already logged."],
    ],
    ['an active plan', { catchUpPlans: [buildCatchUpPlan()] }, ['This replaces your current plan.']],
    ['2 writing days left', { today: '2027-03-13' }, ['A faster catch-up needs at least 3 writing days.']],
    [
      "a deficit from today's cut",
      { logs: [buildLog('2027-01-10', 7_000), buildLog('2027-01-11', -500)] },
      [
        "Today's cut of 500 words comes on top of today's goal.",
        "You started today on plan, so there's no faster catch-up yet.",
      ],
    ],
  ])('explains %s', (_, overrides, expectedNotes) => {
    expect(listCatchUpNotes(calculateProgress(buildMissedWeekInput(overrides)))).toEqual(expectedNotes);
  });
});
