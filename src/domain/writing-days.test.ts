import { countWritingDays, isWritingDay } from './writing-days';

const schedule = {
  writingWeekdays: [1, 2, 3, 4, 5],
  timeOff: [
    { startDate: '2027-01-13', endDate: '2027-01-19' },
    { startDate: '2027-01-11', endDate: '2027-01-14' },
  ],
};

describe('isWritingDay', () => {
  it.each([
    ['a writing weekday', '2027-01-08', true],
    ['a weekday off', '2027-01-09', false],
    ['the first day of time off', '2027-01-11', false],
    ['the last day of time off', '2027-01-19', false],
    ['the day after time off', '2027-01-20', true],
  ])('classifies %s', (_, date, expectedResult) => {
    expect(isWritingDay(schedule, date)).toBe(expectedResult);
  });
});

describe('countWritingDays', () => {
  it.each([
    ['includes both ends', '2027-01-04', '2027-01-08', 5],
    ['subtracts overlapping time off once', '2027-01-04', '2027-01-29', 13],
    ['clips time off that starts earlier', '2027-01-18', '2027-01-22', 3],
    ['ignores time off that ended earlier', '2027-01-22', '2027-02-05', 11],
    ['is 0 for a reversed range', '2027-01-08', '2027-01-04', 0],
  ])('%s', (_, startDate, endDate, expectedCount) => {
    expect(countWritingDays(schedule, startDate, endDate)).toBe(expectedCount);
  });
});
