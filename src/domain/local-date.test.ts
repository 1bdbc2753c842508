/** @jest-environment ./test/support/time-zone-environment.js */
import { describeInEachTimeZone } from '../../test/support/time-zones';
import {
  addDaysToDate,
  addMonthsToDate,
  clampDate,
  countDaysInRange,
  fromEpochDay,
  getIsoWeekday,
  getMonthEndDate,
  getMonthStartDate,
  getWeekStartDate,
  listDatesInRange,
  listWeekdaysFrom,
  toEpochDay,
} from './local-date';

// The days on which DST starts or ends in Los Angeles, Berlin, Sydney and São Paulo.
const DST_DATES = [
  ['2027-03-13', '2027-03-14', '2027-03-15'],
  ['2027-11-06', '2027-11-07', '2027-11-08'],
  ['2027-03-27', '2027-03-28', '2027-03-29'],
  ['2027-10-02', '2027-10-03', '2027-10-04'],
  ['2018-11-03', '2018-11-04', '2018-11-05'],
  ['2018-02-16', '2018-02-17', '2018-02-18'],
];

describeInEachTimeZone(() => {
  it.each(DST_DATES)('steps from %s over the DST change on %s', (dayBefore, date, dayAfter) => {
    expect([addDaysToDate(date, -1), addDaysToDate(date, 1)]).toEqual([dayBefore, dayAfter]);
    expect(countDaysInRange(dayBefore, dayAfter)).toBe(3);
    expect(listDatesInRange(dayBefore, dayAfter)).toEqual([dayBefore, date, dayAfter]);
  });

  it('converts between dates and epoch days', () => {
    expect([toEpochDay('1970-01-01'), toEpochDay('2027-01-04')]).toEqual([0, 20_822]);
    expect([fromEpochDay(-1), fromEpochDay(20_822)]).toEqual(['1969-12-31', '2027-01-04']);
  });

  it('lists dates across a year end and a leap day', () => {
    const expectedDates = Array.from({ length: 70 }, (_, index) => addDaysToDate('2027-12-30', index));
    expect(listDatesInRange('2027-12-30', '2028-03-08')).toEqual(expectedDates);
  });

  it('numbers weekdays from Monday', () => {
    expect(['2027-01-04', '2027-01-10', '1969-12-28'].map(getIsoWeekday)).toEqual([1, 7, 7]);
  });

  it('finds the start of the week for each first weekday', () => {
    const startDates = [1, 6, 7].map((weekStart) => getWeekStartDate('2027-01-09', weekStart));
    expect(startDates).toEqual(['2027-01-04', '2027-01-09', '2027-01-03']);
  });

  it('finds the first and last date of a month', () => {
    expect([getMonthStartDate('2028-02-10'), getMonthEndDate('2028-02-01')]).toEqual([
      '2028-02-01',
      '2028-02-29',
    ]);
  });

  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2027-01-01', -1, '2026-12-01'],
    ['2018-10-04', 1, '2018-11-04'],
    ['2018-11-04', 1, '2018-12-04'],
  ])('adds months: %s plus %i is %s', (date, monthCount, expectedDate) => {
    expect(addMonthsToDate(date, monthCount)).toBe(expectedDate);
  });
});

it('lists no dates for a reversed range', () => {
  expect(listDatesInRange('2027-01-05', '2027-01-04')).toEqual([]);
});

it('lists the weekdays from the week start', () => {
  expect(listWeekdaysFrom(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

it('clamps a date to a range', () => {
  const dates = ['2026-12-31', '2027-01-15', '2027-02-01'].map((date) =>
    clampDate(date, '2027-01-01', '2027-01-31'),
  );
  expect(dates).toEqual(['2027-01-01', '2027-01-15', '2027-01-31']);
});
