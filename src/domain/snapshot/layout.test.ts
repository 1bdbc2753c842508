import fc from 'fast-check';

import { buildProject } from '../../../test/support/builders';
import { buildCardChart } from './chart';
import { calculateCardLayout, SQUARE_CAPTION_GAP } from './layout';
import { collapseWhitespace } from './style';

const CHART = buildCardChart({ project: buildProject(), logs: [], catchUpPlans: [], today: '2027-01-04' });

function createTextArbitrary(maxLength) {
  const unit = fc.constantFrom(...'Wiaeo  🎉塩Ж');
  const mixedText = fc
    .string({ unit, maxLength, size: 'max' })
    .map((text) => collapseWhitespace(text) || null);
  return fc.oneof(mixedText, fc.constantFrom(null, 'W'.repeat(maxLength), '🎉'.repeat(maxLength)));
}

const contentArbitrary = fc.record({
  title: createTextArbitrary(80),
  caption: createTextArbitrary(100),
  writtenFraction: fc.constant(0.4),
  headline: fc.constant('40%'),
  subheadline: fc.constant(null),
  stats: fc.array(fc.constant({ value: '46', label: 'Days left' }), { maxLength: 3 }),
  chart: fc.constantFrom(null, CHART),
});

function checkEveryLayout(format, checkLayout) {
  fc.assert(
    fc.property(contentArbitrary, (content) => checkLayout(calculateCardLayout(content, format))),
    { numRuns: 300 },
  );
}

function getColumnHeight(heights, gap) {
  const visibleHeights = heights.filter(Boolean);
  return visibleHeights.reduce((sum, height, index) => sum + height + (index > 0 ? gap : 0), 0);
}

test('a story keeps clear of the top and bottom 250 pixels', () => {
  checkEveryLayout('story', ({ title, donutSize, chartSize, statsSize, caption, gap }) => {
    const heights = [title?.height, donutSize, chartSize.height, statsSize.height, caption?.height];
    expect(getColumnHeight(heights, gap)).toBeLessThanOrEqual(1920 - 2 * 250);
  });
});

test('a square keeps a margin of 60 pixels', () => {
  checkEveryLayout('square', ({ title, caption, donutSize, statsSize, gap }) => {
    const headerHeight = getColumnHeight([title?.height, caption?.height], SQUARE_CAPTION_GAP);
    expect(getColumnHeight([headerHeight, donutSize, statsSize.height], gap)).toBeLessThanOrEqual(
      1080 - 2 * 60,
    );
  });
});

test.each(['square', 'story'])('no text shrinks the donut of a %s under 380 pixels', (format) => {
  checkEveryLayout(format, ({ donutSize }) => expect(donutSize).toBeGreaterThanOrEqual(380));
});
