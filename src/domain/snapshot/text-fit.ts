/** Approximate advance widths in em, rounded up from the bundled fonts. The first match applies. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[\u0300-\u036f\u200b-\u200d\ufe00-\ufe0f]/, 0],
  [/[ iIjl.,:;!'’|]/, 0.28],
  [/[frt()/-]/, 0.42],
  [/[mwMW@%…—ЖШЩЮФМжшщюфы]/, 1.02],
  [/[a-z\u00df-\u00ff]/, 0.6],
  [/[\u03ac-\u03ce\u0430-\u045f]/, 0.64],
  [/[\u0000-\u1fff\u2010-\u201f]/, 0.74],
  [/[\u2e80-\ud7af\uf900-\uffef]/, 1.02],
];
const EMOJI_WIDTH = 1.35;
const SPACE_WIDTH = 0.28;

/** Allows for fallback fonts and for Android, which rounds font sizes up to whole pixels. */
const WIDTH_TOLERANCE = 1.06;
const FONT_SIZE_STEP = 2;

export interface TextLimits {
  maxWidth: number;
  maxHeight: number;
  maxFontSize: number;
  lineHeightRatio: number;
}

export interface TextFit {
  fontSize: number;
  lineHeight: number;
  width: number;
  height: number;
}

function getCharacterWidths(text: string): number[] {
  return Array.from(
    text,
    (character) => CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? EMOJI_WIDTH,
  );
}

function sumWidths(widths: readonly number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

/** Simulates greedy wrapping. `words` holds character widths; a word wider than `lineWidth` breaks anywhere. */
function countLines(words: readonly number[][], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of words) {
    if (usedWidth > 0 && usedWidth + sumWidths(word) > lineWidth) usedWidth = lineWidth;
    for (const characterWidth of word) {
      if (usedWidth + characterWidth > lineWidth) {
        lineCount += 1;
        usedWidth = 0;
      }
      usedWidth += characterWidth;
    }
    usedWidth += SPACE_WIDTH;
  }
  return lineCount;
}

/** Returns the smallest line width that adds no line and splits no word, so that lines have similar lengths. */
function findBalancedWidth(words: readonly number[][], maxLineWidth: number): number {
  const lineCount = countLines(words, maxLineWidth);
  const widestWord = Math.max(...words.map(sumWidths));
  const minLineWidth = widestWord > maxLineWidth ? 2 * EMOJI_WIDTH : widestWord;
  let lineWidth = maxLineWidth;
  while (lineCount > 1 && lineWidth - 0.5 >= minLineWidth && countLines(words, lineWidth - 0.5) === lineCount)
    lineWidth -= 0.5;
  return lineWidth;
}

/** Returns the largest font size at which `text` is estimated to wrap within `limits`, and the box that it fills. */
export function fitParagraph(text: string, limits: TextLimits): TextFit {
  const { maxWidth, maxHeight, maxFontSize, lineHeightRatio } = limits;
  const words = text.split(' ').map(getCharacterWidths);
  const getLineWidth = (fontSize: number): number => maxWidth / WIDTH_TOLERANCE / fontSize;
  const getHeight = (fontSize: number): number =>
    countLines(words, getLineWidth(fontSize)) * fontSize * lineHeightRatio;

  let fontSize = maxFontSize;
  while (getHeight(fontSize) > maxHeight) fontSize -= FONT_SIZE_STEP;
  return {
    fontSize,
    lineHeight: fontSize * lineHeightRatio,
    width: Math.round(findBalancedWidth(words, getLineWidth(fontSize)) * fontSize * WIDTH_TOLERANCE),
    height: getHeight(fontSize),
  };
}

/** Returns the font size, at most `maxFontSize`, at which `text` is estimated to fit `maxWidth` on one line. */
export function fitSingleLine(text: string, maxWidth: number, maxFontSize: number): number {
  return Math.min(maxFontSize, maxWidth / sumWidths(getCharacterWidths(text)));
}
