import fc from 'fast-check';

import { blendColors, convertHexToHsl, convertHslToHex, parseHexColor } from './color';

test.each([
  ['#FF0000', 0, 100, 50],
  ['#00FF00', 120, 100, 50],
  ['#0000FF', 240, 100, 50],
  ['#663399', 270, 50, 40],
  ['#FFFFFF', 0, 0, 100],
])('%s is hsl(%d, %d, %d)', (colorHex, hue, saturation, lightness) => {
  expect(convertHexToHsl(colorHex)).toEqual({ hue, saturation, lightness });
  expect(convertHslToHex({ hue, saturation, lightness })).toBe(colorHex);
});

test('a round trip through HSL preserves every colour', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), (colorHex) => {
      expect(convertHslToHex(convertHexToHsl(colorHex))).toBe(colorHex);
    }),
  );
});

test('blending interpolates each channel', () => {
  expect(blendColors('#000000', '#FF8040', 0.25)).toBe('#402010');
});

test.each(['#ffb224', 'FFB224', ' #FFb224 '])('parses %j as uppercase #RRGGBB', (text) => {
  expect(parseHexColor(text)).toBe('#FFB224');
});

test.each(['', '#FFB', '#FFB2245', '#GGGGGG', 'red'])('rejects %j as a hex colour', (text) => {
  expect(parseHexColor(text)).toBeNull();
});
