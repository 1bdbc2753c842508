import { addTimeOff, formatTimeOffRange, formatRangeLength, selectRangeDate, sortTimeOff } from './time-off';

const buildRange = (startDate, endDate = startDate) => ({ startDate, endDate });
const selectDates = (...dates) => dates.reduce(selectRangeDate, null);

describe('selectRangeDate', () => {
  it('selects a single day with the first date', () => {
    expect(selectDates('2027-01-18')).toEqual({ range: buildRange('2027-01-18'), isComplete: false });
  });

  it.each([
    ['2027-01-18', '2027-02-02'],
    ['2027-02-02', '2027-01-18'],
  ])('completes the same range from %s and %s', (firstDate, secondDate) => {
    expect(selectDates(firstDate, secondDate)).toEqual({
      range: buildRange('2027-01-18', '2027-02-02'),
      isComplete: true,
    });
  });

  it('completes a single day when the date repeats', () => {
    expect(selectDates('2027-01-18', '2027-01-18')).toEqual({
      range: buildRange('2027-01-18'),
      isComplete: true,
    });
  });

  it('starts a new selection with a third date', () => {
    expect(selectDates('2027-01-18', '2027-01-24', '2027-01-20')).toEqual(selectDates('2027-01-20'));
  });
});

describe('addTimeOff', () => {
  const timeOff = [buildRange('2027-01-18', '2027-01-24')];

  it('keeps an overlapping range separate', () => {
    const range = buildRange('2027-01-18', '2027-01-20');
    expect(addTimeOff(timeOff, range)).toEqual([...timeOff, range]);
  });

  it('ignores a range that is already listed', () => {
    expect(addTimeOff(timeOff, buildRange('2027-01-18', '2027-01-24'))).toBe(timeOff);
  });
});

describe('sortTimeOff', () => {
  it('orders a copy by start date, then by end date', () => {
    const [first, second, third] = [
      buildRange('2027-01-05'),
      buildRange('2027-01-05', '2027-03-01'),
      buildRange('2027-02-01'),
    ];
    expect(sortTimeOff(Object.freeze([third, second, first]))).toEqual([first, second, third]);
  });
});

describe('formatTimeOffRange', () => {
  it.each([
    ['2027-01-18', '2027-01-18', 'Mon 18 Jan'],
    ['2027-01-18', '2027-01-24', '18 – 24 Jan'],
    ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
    ['2026-12-23', '2027-01-02', '23 Dec 2026 – 2 Jan'],
    ['2027-12-23', '2028-01-02', '23 Dec 2027 – 2 Jan 2028'],
    ['2028-01-05', '2028-02-02', '5 Jan – 2 Feb 2028'],
    ['2026-01-05', '2027-01-09', '5 Jan 2026 – 9 Jan'],
  ])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
    expect(formatTimeOffRange({ startDate, endDate }, '2027-01-04')).toBe(expectedText);
  });
});

describe('formatRangeLength', () => {
  it('counts both ends', () => {
    expect(formatRangeLength(buildRange('2027-01-18', '2027-01-24'))).toBe('7 days');
  });
});
