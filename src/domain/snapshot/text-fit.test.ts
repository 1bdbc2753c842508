import { fitParagraph, fitSingleLine } from './text-fit';

const LIMITS = { maxWidth: 920, maxHeight: 160, maxFontSize: 72, lineHeightRatio: 1.25 };

test('short text has the maximum font size on one line', () => {
  expect(fitParagraph('The Salt Orchard', LIMITS)).toEqual({
    fontSize: 72,
    lineHeight: 90,
    width: 920,
    height: 90,
  });
});

test('long text shrinks until it fits maxHeight', () => {
  const { fontSize, height } = fitParagraph('塩'.repeat(80), LIMITS);
  expect([fontSize, height]).toEqual([32, 160]);
});

test('wider scripts get a smaller font size at the same length', () => {
  const [latinSize, cjkSize, emojiSize] = ['a', '塩', '🎉'].map((character) =>
    fitSingleLine(character.repeat(20), 400, 100),
  );
  expect(latinSize).toBeGreaterThan(cjkSize);
  expect(cjkSize).toBeGreaterThan(emojiSize);
});

test('a box narrows so that the last line is not a single word', () => {
  const { width, height, lineHeight } = fitParagraph('Letters from the Northern Coast', {
    ...LIMITS,
    maxHeight: 200,
  });
  expect(height).toBe(2 * lineHeight);
  expect(width).toBeLessThan(700);
});

test('a single line shrinks only if it is wider than maxWidth', () => {
  expect(fitSingleLine('4%', 300, 100)).toBe(100);
  expect(fitSingleLine('1,000,000,000', 300, 100)).toBeLessThan(40);
});
