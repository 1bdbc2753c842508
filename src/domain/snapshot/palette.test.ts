import fc from 'fast-check';

import { blendColors } from '../color';
import { calculateContrastRatio } from '../color-contrast';
import { SNAPSHOT_THEME_IDS } from '../entities';
import { buildCardPalette, GLOW_OPACITY } from './palette';
import { SNAPSHOT_THEMES } from './themes';

const accentArbitrary = fc.stringMatching(/^#[0-9A-F]{6}$/);

describe.each(SNAPSHOT_THEME_IDS)('the %s theme', (themeId) => {
  const { accents, gradient } = SNAPSHOT_THEMES[themeId];
  const examples = ['#000000', '#FFFFFF', ...gradient].map((accentHex): [string] => [accentHex]);

  function checkEveryAccent(checkPalette) {
    fc.assert(
      fc.property(accentArbitrary, (accentHex) => checkPalette(buildCardPalette({ themeId, accentHex }))),
      { examples },
    );
  }

  test('draws each of its swatches unchanged', () => {
    for (const { colorHex } of accents)
      expect(buildCardPalette({ themeId, accentHex: colorHex }).accent).toBe(colorHex);
  });

  test('draws any accent at a contrast of 3 or more', () => {
    checkEveryAccent(({ accent }) => {
      for (const stopHex of gradient)
        expect(calculateContrastRatio(accent, stopHex)).toBeGreaterThanOrEqual(3);
    });
  });

  test('keeps text at a contrast of 4.5 or more, with or without the glow of any accent', () => {
    checkEveryAccent(({ accent, text, textMuted }) => {
      const backgrounds = gradient.flatMap((stopHex) => [
        stopHex,
        blendColors(stopHex, accent, GLOW_OPACITY),
      ]);
      for (const backgroundHex of backgrounds) {
        expect(calculateContrastRatio(text, backgroundHex)).toBeGreaterThanOrEqual(4.5);
        expect(calculateContrastRatio(textMuted, backgroundHex)).toBeGreaterThanOrEqual(4.5);
      }
    });
  });
});
