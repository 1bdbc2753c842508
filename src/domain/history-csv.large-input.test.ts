import { parseLines } from '../../test/support/parse-csv-lines';
import { parseHistoryCsv, parseHistoryCsvIncrementally } from './history-csv';

describe('large input', () => {
  const buildText = (rowCount: number) =>
    `Date,Daily words,Note\n${'2026-03-09,5,"a\nb"\n'.repeat(rowCount)}`;

  it('reads 100,000 rows across chunk boundaries', () => {
    const { rows, invalidRows } = parseLines([`${buildText(99_999)}soon,5,`]);
    expect(rows.filter(({ note }) => note === 'a\nb')).toHaveLength(99_999);
    expect(invalidRows).toMatchObject([{ lineNumber: 200_000 }]);
  });

  it('rejects 100,001 rows', () => {
    expect(parseHistoryCsv(buildText(100_001))).toMatchObject({
      message: expect.stringMatching(/more than 100,000 rows/),
    });
  });

  it('yields progress that rises to 1', () => {
    const progressValues = [...parseHistoryCsvIncrementally(buildText(5_000), {})];
    expect(progressValues.length).toBeGreaterThan(20);
    expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
    expect(progressValues.at(-1)).toBe(1);
  });
});
