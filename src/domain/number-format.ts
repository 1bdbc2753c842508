const integerFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  // Adding 0 converts -0, which Intl prints with a sign, to 0.
  return integerFormat.format(value + 0).replace('-', '−');
}

export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

export function pluralizeNoun(count: number, singularNoun: string): string {
  return Math.abs(count) === 1 ? singularNoun : `${singularNoun}s`;
}

/** Formats "1 word", "1,200 words", "46 writing days". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singularNoun)}`;
}

/** Rounds down, so that the result is never "100%" while `written` is below `targetWords`. */
export function formatPercent(written: number, targetWords: number, fractionDigits: 0 | 1 = 1): string {
  const scale = 10 ** fractionDigits;
  return `${formatNumber(Math.floor((written * 100 * scale) / targetWords) / scale)}%`;
}
