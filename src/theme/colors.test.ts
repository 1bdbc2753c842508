import { calculateContrastRatio, MIN_GRAPHIC_CONTRAST } from '@/domain/color-contrast';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_BACKGROUNDS = {
  text: ['background', 'surface', 'surfaceRaised', 'surfaceOverlay', 'fill', 'accentTint'],
  textMuted: ['background', 'surface', 'fill', 'accentTint'],
  textInverse: ['text'],
  onAccent: ['accent'],
  onDanger: ['danger'],
  accentText: ['background', 'surface', 'accentTint'],
  successText: ['background', 'surface', 'successTint'],
  dangerText: ['background', 'surface', 'dangerTint'],
};

const GRAPHIC_BACKGROUNDS = {
  accentGraphic: ['background', 'surface', 'fill'],
  borderStrong: ['background', 'surface'],
};

function listPairs(backgroundsByToken) {
  return Object.entries(backgroundsByToken).flatMap(([token, backgrounds]) =>
    backgrounds.map((background) => [token, background]),
  );
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_scheme, colors) => {
  test.each(listPairs(TEXT_BACKGROUNDS))('%s on %s meets AA for text', (token, background) => {
    expect(calculateContrastRatio(colors[token], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(listPairs(GRAPHIC_BACKGROUNDS))('%s on %s meets AA for graphics', (token, background) => {
    expect(calculateContrastRatio(colors[token], colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});

test.each(['text', 'textMuted'])('dark %s on heroSurface meets AA for text', (token) => {
  expect(calculateContrastRatio(DARK_COLORS[token], DARK_COLORS.heroSurface)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
