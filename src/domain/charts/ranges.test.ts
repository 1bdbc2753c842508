import { formatDateRange, getChartRange } from './ranges';

const SPAN = { startDate: '2027-01-04', endDate: '2027-02-22' };

describe('getChartRange', () => {
  test.each([
    [1, '2027-01-11', '2027-01-17'],
    [6, '2027-01-09', '2027-01-15'],
    [7, '2027-01-10', '2027-01-16'],
  ])('starts a week on ISO weekday %i', (weekStart, startDate, endDate) => {
    expect(getChartRange('week', '2027-01-14', SPAN, weekStart)).toMatchObject({ startDate, endDate });
  });

  test('uses the last month of the span for a later anchor date', () => {
    expect(getChartRange('month', '2028-06-01', SPAN, 1)).toMatchObject({
      startDate: '2027-02-01',
      endDate: '2027-02-28',
    });
  });
});

test.each([
  ['2027-01-11', '2027-01-11', '11 Jan'],
  ['2027-01-11', '2027-01-17', '11 – 17 Jan'],
  ['2026-11-30', '2026-12-06', '30 Nov – 6 Dec 2026'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan'],
])('formatDateRange formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, '2027-01-14')).toBe(expected);
});
