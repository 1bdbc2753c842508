import { calculateContrastRatio } from './color-contrast';

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#000000', 21],
  ['#767676', '#FFFFFF', 4.54],
  ['#0000FF', '#FFFFFF', 8.59],
  ['#ff0000', '#FFFFFF', 4],
  ['#FFB224', '#FFB224', 1],
])('the contrast ratio of %s and %s is %d', (firstHex, secondHex, expectedRatio) => {
  expect(calculateContrastRatio(firstHex, secondHex)).toBeCloseTo(expectedRatio, 2);
});
