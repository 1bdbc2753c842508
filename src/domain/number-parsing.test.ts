import { parseInteger } from './number-parsing';

describe('parseInteger', () => {
  it.each(['1200', '1,200', '1 200', '1.200', "1'200", '1\u202f200', ' +1200 ', '01200'])(
    'reads "%s" as 1200',
    (text) => {
      expect(parseInteger(text)).toBe(1_200);
    },
  );

  it.each(['-1,200', '−1200', '– 1 200'])('reads "%s" as -1200', (text) => {
    expect(parseInteger(text)).toBe(-1_200);
  });

  it('reads lakh grouping', () => {
    expect(parseInteger('1,20,000')).toBe(120_000);
  });

  it('reads "-0" as 0 without a sign', () => {
    expect(parseInteger('-0')).toBe(0);
  });

  it.each(['', '-', 'abc', '1.5', '1,20', '0.500', '1,200.000', '1e3', '--5', '12 words'])(
    'rejects "%s"',
    (text) => {
      expect(parseInteger(text)).toBeNull();
    },
  );
});
