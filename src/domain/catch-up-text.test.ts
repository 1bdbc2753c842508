import { buildCatchUpPlan, buildLog, buildProject } from '../../test/support/builders';
import { buildMissedWeekInput } from '../../test/support/progress-inputs';
import { describeCatchUp } from './catch-up-text';
import { calculateProgress } from './progress';

function getText(overrides) {
  const input = buildMissedWeekInput({ catchUpPlans: [buildCatchUpPlan()], ...overrides });
  const description = describeCatchUp(calculateProgress(input), input.today);
  return description && `${description.title} · ${description.detail}`;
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
    expect(getText({ project, today: '2027-01-16' })).toBe(
      'Catch-up day 6 of 7 is next · 10,000 words to go',
    );
  });

  it('gives the deadline and the goal of a spread plan', () => {
    const catchUpPlans = [buildCatchUpPlan({ windowDays: null })];
    expect(getText({ catchUpPlans })).toBe('Spread to 14 Mar · 1,112 a day');
  });

  it('reports a cleared plan', () => {
    expect(getText({ logs: [buildLog('2027-01-11', 8_000)] })).toBe(
      "You've caught up · Back to your usual pace",
    );
  });

  it('gives the deficit that an expired window left', () => {
    const logs = [buildLog('2027-01-17', 13_999)];
    expect(getText({ today: '2027-01-18', logs })).toBe('Catch-up ended · 1 word left');
  });

  it('is null for a completed project', () => {
    expect(getText({ logs: [buildLog('2027-01-11', 70_000)] })).toBeNull();
  });
});
