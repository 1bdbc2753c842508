import { parseDateCell, parseFormattedDate } from './date-cell';

it.each([
  '2026-03-14',
  '2026/3/14',
  '2026-Mar-14',
  '2026年3月14日',
  '20260314',
  '46095',
  '14 March 2026',
  '14-Mar-26',
  '14th of March, 2026',
  'Sat, MAR. 14 2026',
  'Saturday, March 14th, 2026 at 9:15 pm',
  '2026-03-14T23:30:00.000-08:00',
])('reads %s as one date in either order', (text) => {
  expect(parseDateCell(text)).toMatchObject({ dayFirst: '2026-03-14', monthFirst: '2026-03-14' });
});

it.each([
  ['3/4/26', '2026-04-03', '2026-03-04'],
  ['14.03.1999', '1999-03-14', null],
  ['2-29-2024', null, '2024-02-29'],
])('reads %s in each order in which it is real', (text, dayFirst, monthFirst) => {
  expect(parseDateCell(text)).toMatchObject({ dayFirst, monthFirst });
});

it.each([
  '',
  'Mar 14',
  '2026-02-29',
  '31/31/2026',
  '1969-12-31',
  '2200-01-01',
  '1,234,567',
  '12',
  '14 Ma 2026',
])('rejects "%s"', (text) => {
  expect(parseDateCell(text)).toBeNull();
});

it.each([
  ['2026-03-14 12:05 AM', 300],
  ['2026-03-14 13:00:07', 46_807],
  ['46095.5', 43_200],
])('reads the time of %s', (text, secondOfDay) => {
  expect(parseDateCell(text)?.secondOfDay).toBe(secondOfDay);
});

it('does not take a plain number for a formatted date', () => {
  expect(parseFormattedDate('46095')).toBeNull();
});
