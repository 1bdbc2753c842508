import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  heading: 'PlusJakartaSans_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
} as const;

/** Text grows with the system font size up to this factor. */
export const MAX_FONT_SCALE = 2;

const { heading, regular, semibold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: heading, fontSize: 52, lineHeight: 62, letterSpacing: -1 },
  screenTitle: { fontFamily: heading, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: heading, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: heading, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  input: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const DIGIT_WIDTH_EM = 0.62;

/** Returns the font size, at most `maxFontSize`, at which the numeric `text` fits `availableWidth` on one line. */
export function fitFontSize(text: string, availableWidth: number, maxFontSize: number): number {
  return Math.min(maxFontSize, availableWidth / (Math.max(text.length, 1) * DIGIT_WIDTH_EM));
}
