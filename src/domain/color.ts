/** Each channel is in 0..255. */
type RgbColor = readonly [red: number, green: number, blue: number];

/** `hue` is in 0..360; `saturation` and `lightness` are in 0..100. */
export interface HslColor {
  hue: number;
  saturation: number;
  lightness: number;
}

/** Converts six hexadecimal digits, with or without "#", to uppercase `#RRGGBB`. Returns null for other text. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}

export function convertHexToRgb(colorHex: string): RgbColor {
  const value = parseInt(colorHex.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function convertRgbToHex(rgb: RgbColor): string {
  const digits = rgb.map((channel) => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** Returns the colour of `overlayHex` drawn at `opacity` over `baseHex`. */
export function blendColors(baseHex: string, overlayHex: string, opacity: number): string {
  const base = convertHexToRgb(baseHex);
  const overlay = convertHexToRgb(overlayHex);
  const blendChannel = (index: 0 | 1 | 2): number => base[index] + (overlay[index] - base[index]) * opacity;
  return convertRgbToHex([blendChannel(0), blendChannel(1), blendChannel(2)]);
}

export function convertHslToHex({ hue, saturation, lightness }: HslColor): string {
  const amplitude = (saturation / 100) * Math.min(lightness, 100 - lightness);
  function getChannel(hueOffset: number): number {
    const sector = (hueOffset + hue / 30) % 12;
    return 2.55 * (lightness - amplitude * Math.max(-1, Math.min(sector - 3, 9 - sector, 1)));
  }
  return convertRgbToHex([getChannel(0), getChannel(8), getChannel(4)]);
}

export function convertHexToHsl(colorHex: string): HslColor {
  const [red, green, blue] = convertHexToRgb(colorHex);
  const maxChannel = Math.max(red, green, blue);
  const channelSum = maxChannel + Math.min(red, green, blue);
  const chroma = 2 * maxChannel - channelSum;
  const lightness = (100 * channelSum) / 510;
  if (chroma === 0) return { hue: 0, saturation: 0, lightness };

  let sector = (red - green) / chroma + 4;
  if (maxChannel === red) sector = ((green - blue) / chroma + 6) % 6;
  else if (maxChannel === green) sector = (blue - red) / chroma + 2;
  return { hue: 60 * sector, saturation: (100 * chroma) / (255 - Math.abs(channelSum - 255)), lightness };
}
