import { describeDayEnd } from './day-end-text';

const buildDateTime = (date, hour, minute = 0) => ({ date, hour, minute, second: 0 });

it('names the previous date before the day-end hour', () => {
  expect(describeDayEnd(buildDateTime('2027-01-06', 1, 30), 4)).toBe(
    "Your day ends at 4:00, so today's words count for 5 January.",
  );
});

it.each([
  [4, 4],
  [23, 4],
  [0, 0],
])('returns null at hour %i when dayEndHour is %i', (hour, dayEndHour) => {
  expect(describeDayEnd(buildDateTime('2027-01-06', hour), dayEndHour)).toBeNull();
});
