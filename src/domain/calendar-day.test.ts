import { describeDay, getDayStatus, getGoalFraction } from './calendar-day';

const TODAY = '2027-01-10';
const DAY_OFF = { isWritingDay: false, dailyGoal: null };

function buildDay(overrides) {
  return {
    date: '2027-01-05',
    isWritingDay: true,
    logCount: 0,
    netWords: 0,
    dailyGoal: 1_000,
    writtenWords: 0,
    plannedWords: 0,
    ...overrides,
  };
}

test.each([
  [{ logCount: 1, netWords: 1_000 }, 'goalMet', 'Goal met, 1,000 of 1,000 words'],
  [{ logCount: 1, netWords: 999 }, 'belowGoal', '999 of 1,000 words'],
  [{ logCount: 2, netWords: 0 }, 'belowGoal', '0 of 1,000 words'],
  [{ logCount: 1, netWords: -420 }, 'cut', '420 words cut'],
  [{}, 'missed', 'Missed, 0 of 1,000 words'],
  [{ date: TODAY }, 'empty', 'Goal 1,000 words'],
  [{ dailyGoal: null }, 'empty', 'Nothing logged'],
  [{ dailyGoal: null, logCount: 1, netWords: 80 }, 'noGoal', '80 words'],
  [DAY_OFF, 'dayOff', 'Day off'],
  [{ ...DAY_OFF, logCount: 1, netWords: 80 }, 'loggedDayOff', 'Day off, 80 words'],
])('a day with %j is %s: "%s"', (overrides, status, description) => {
  const day = buildDay(overrides);
  expect([getDayStatus(day, TODAY), describeDay(day, TODAY)]).toEqual([status, description]);
});

test('a date outside the history is not missed', () => {
  expect(getDayStatus(undefined, TODAY)).toBe('empty');
});

test('the goal fraction is clamped to 0..1, and null without a goal', () => {
  const days = [{ netWords: -5 }, { netWords: 250 }, { netWords: 3_000 }, DAY_OFF].map(buildDay);
  expect(days.map(getGoalFraction)).toEqual([0, 0.25, 1, null]);
});
