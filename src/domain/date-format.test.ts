/** @jest-environment ./test/support/time-zone-environment.js */
import { describeInEachTimeZone } from '../../test/support/time-zones';
import {
  formatClockTime,
  formatFullDate,
  formatLongDate,
  formatRelativeDate,
  formatShortDate,
  formatUpcomingDate,
  formatWeekdayDate,
  formatWeekdayName,
} from './date-format';

const TODAY = '2027-01-14';

describeInEachTimeZone(() => {
  it('omits the year of a date in the current year', () => {
    const texts = [formatShortDate, formatLongDate, formatWeekdayDate].map((format) =>
      format('2027-04-30', TODAY),
    );
    expect(texts).toEqual(['30 Apr', '30 April', 'Fri 30 Apr']);
  });

  it('includes any other year', () => {
    expect(formatShortDate('2028-01-01', TODAY)).toBe('1 Jan 2028');
  });

  it('formats a date that has no midnight in São Paulo', () => {
    expect(formatFullDate('2018-11-04')).toBe('Sunday 4 November 2018');
  });

  it.each([
    ['2027-01-13', 'Yesterday'],
    ['2027-01-14', 'Today'],
    ['2027-01-15', 'Tomorrow'],
    ['2027-01-12', 'Tue 12 Jan'],
  ])('formats %s relative to today as "%s"', (date, expectedText) => {
    expect(formatRelativeDate(date, TODAY)).toBe(expectedText);
  });

  it.each([
    ['2027-01-15', 'tomorrow'],
    ['2027-01-20', 'on Wednesday'],
    ['2027-01-21', 'on 21 Jan'],
  ])('formats the upcoming date %s as "%s"', (date, expectedText) => {
    expect(formatUpcomingDate(date, TODAY)).toBe(expectedText);
  });

  it('names ISO weekdays', () => {
    expect([1, 7].map(formatWeekdayName)).toEqual(['Monday', 'Sunday']);
  });
});

it('pads the minutes of a clock time but not the hour', () => {
  expect([formatClockTime(4), formatClockTime(19, 5)]).toEqual(['4:00', '19:05']);
});
