const PLAIN_INTEGER = /^\d+$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([,.'’\s])\d{3}(?:\1\d{3})*$/;
const LAKH_GROUPED_INTEGER = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;

/**
 * Parses an optionally signed integer whose digits may be grouped: "1,200", "1 200" and "1.200" are 1200.
 * Returns null for any other text, such as "1.5".
 */
export function parseInteger(text: string): number | null {
  const trimmedText = text.trim();
  const digits = trimmedText.replace(/^[+\-−–]\s*/, '');
  if (!PLAIN_INTEGER.test(digits) && !GROUPED_INTEGER.test(digits) && !LAKH_GROUPED_INTEGER.test(digits)) {
    return null;
  }
  const magnitude = Number(digits.replace(/\D/g, ''));
  return /^[-−–]/.test(trimmedText) ? 0 - magnitude : magnitude;
}
