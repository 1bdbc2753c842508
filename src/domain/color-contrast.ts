import { convertHexToRgb } from './color';

/** The WCAG AA minimum for graphics. */
export const MIN_GRAPHIC_CONTRAST = 3;

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(colorHex: string): number {
  const [red, green, blue] = convertHexToRgb(colorHex);
  return 0.2126 * linearizeChannel(red) + 0.7152 * linearizeChannel(green) + 0.0722 * linearizeChannel(blue);
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21, of two `#RRGGBB` colours in either order. */
export function calculateContrastRatio(firstHex: string, secondHex: string): number {
  const ratio = (calculateLuminance(firstHex) + 0.05) / (calculateLuminance(secondHex) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
