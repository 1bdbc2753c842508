/** @jest-environment ./test/support/time-zone-environment.js */
import { describeInEachTimeZone } from '../../test/support/time-zones';
import { resolveToday } from './today';

describeInEachTimeZone(() => {
  it.each([
    ['2027-01-06', 0, 0, 0, '2027-01-06'],
    ['2027-01-06', 23, 59, 0, '2027-01-06'],
    ['2027-01-06', 1, 30, 4, '2027-01-05'],
    ['2027-01-06', 3, 59, 4, '2027-01-05'],
    ['2027-01-06', 4, 0, 4, '2027-01-06'],
    ['2027-01-01', 5, 0, 6, '2026-12-31'],
    ['2027-03-28', 3, 0, 4, '2027-03-27'],
    ['2018-11-05', 0, 30, 1, '2018-11-04'],
  ])('resolves %s %i:%i with dayEndHour %i to %s', (date, hour, minute, dayEndHour, expectedDate) => {
    expect(resolveToday({ date, hour, minute, second: 0 }, dayEndHour)).toBe(expectedDate);
  });
});
