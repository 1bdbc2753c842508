import { countCharacters } from '../limits';

const MAX_EXCERPT_LENGTH = 30;

/**
 * Matches text that the export prefixes with an apostrophe, so that a spreadsheet does not evaluate it.
 * Text that already has such a prefix gets another one, which makes the escape reversible.
 */
export const FORMULA_PREFIX = /^'*[=+\-@\t\r＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PREFIX.test(text) ? text.slice(1) : text;
}

/** Returns at most `maxLength` code points, of which the last is an ellipsis if `text` is longer. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength || countCharacters(text) <= maxLength) return text;
  return `${Array.from(text)
    .slice(0, maxLength - 1)
    .join('')}…`;
}

/** Shortens a cell to one short line for use in a message. */
export function formatExcerpt(text: string): string {
  return truncateText(text.replace(/\s+/g, ' '), MAX_EXCERPT_LENGTH);
}
