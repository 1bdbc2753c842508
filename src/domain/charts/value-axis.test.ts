import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/progress-inputs';
import { buildValueAxis } from './value-axis';

test.each([
  [
    [0, 50_000],
    ['0', '25k', '50k'],
  ],
  [
    [-1_500, 2_100],
    ['−1k', '0', '1k', '2k'],
  ],
  [
    [0, 10_000_000],
    ['0', '2.5M', '5M', '7.5M', '10M'],
  ],
  [
    [4_501_000, 4_512_000],
    ['4.5M', '4,505,000', '4.51M'],
  ],
  [
    [0, 0],
    ['0', '1'],
  ],
])('labels the values %j with %j', (values, expectedLabels) => {
  expect(buildValueAxis(values).ticks.map(({ label }) => label)).toEqual(expectedLabels);
});

test('spans any values with one to five distinct integer ticks', () => {
  const valuesArbitrary = fc.array(fc.integer({ min: -1e9, max: 1e9 }), { minLength: 1 });
  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      const { minValue, maxValue, ticks } = buildValueAxis(values);
      expect(minValue).toBeLessThanOrEqual(Math.min(...values));
      expect(maxValue).toBeGreaterThanOrEqual(Math.max(...values));
      expect([1, 2, 3, 4, 5]).toContain(ticks.length);
      expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
      expect(ticks.every(({ value }) => Number.isInteger(value) && value >= minValue)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
