import { parseInteger } from '../number-parsing';

const MAX_COUNT_CELL_LENGTH = 40;
const DASHES_ONLY = /^[-−–—:]*$/;
const UNIT_SUFFIX = /\s*words?$/i;
/** Three zeros are a digit group, not a fraction. */
const ZERO_FRACTION = /[.,]00?$/;
const ACCOUNTING_NEGATIVE = /^\((.+)\)$/;
const SCIENTIFIC_NOTATION = /^([+-]?\d)[.,](\d+)e\+?(\d+)$/i;

/** Expands 1.250E+03, but not 1.25E+03, whose last digit may have been rounded away. */
function expandExponent(text: string, integerPart: string, fraction: string, exponent: string): string {
  return fraction.length === Number(exponent) ? integerPart + fraction : text;
}

/** Spreadsheets and Markdown tables put dashes in cells that have no value. */
export function isBlankCell(text: string): boolean {
  return DASHES_ONLY.test(text);
}

/** Parses an integer as spreadsheets display it: "1,200", "1200.00", "1,200 words", or "(1,200)" for -1200. */
export function parseCountCell(text: string): number | null {
  if (text.length > MAX_COUNT_CELL_LENGTH) return null;
  return (
    parseInteger(text) ??
    parseInteger(
      text
        .normalize('NFKC')
        .replace(UNIT_SUFFIX, '')
        .replace(ACCOUNTING_NEGATIVE, '-$1')
        .replace(SCIENTIFIC_NOTATION, expandExponent)
        .replace(ZERO_FRACTION, ''),
    )
  );
}
