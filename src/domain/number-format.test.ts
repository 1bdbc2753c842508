import { formatCount, formatNumber, formatPercent, formatSignedNumber } from './number-format';

it('groups digits and uses a typographic minus sign', () => {
  expect([1_234_567, -1_500, -0].map(formatNumber)).toEqual(['1,234,567', '−1,500', '0']);
});

it('signs every number but 0', () => {
  expect([1_200, -5, 0].map(formatSignedNumber)).toEqual(['+1,200', '−5', '0']);
});

it('uses the singular only for a magnitude of 1', () => {
  const texts = [0, 1, -1, 1_200].map((count) => formatCount(count, 'word'));
  expect(texts).toEqual(['0 words', '1 word', '−1 word', '1,200 words']);
});

describe('formatPercent', () => {
  it.each([
    [0, '0%'],
    [1_200, '2.4%'],
    [14_500, '29%'],
    [49_999, '99.9%'],
    [50_000, '100%'],
    [52_149, '104.2%'],
  ])('rounds %i of 50,000 down to %s', (written, expectedText) => {
    expect(formatPercent(written, 50_000)).toBe(expectedText);
  });

  it('rounds down to a whole percent with fractionDigits 0', () => {
    expect(formatPercent(49_999, 50_000, 0)).toBe('99%');
  });
});
