const SEPARATOR = String.raw`(?: *[:,=] *| +[-–—] +| +)`;
const COUNT = String.raw`[+\-−]?(?:\d+|\d{1,3}(?:[,.]\d{3})+)(?: words?)?`;
const ENTRY_LINE = new RegExp(String.raw`^(.{5,59}?\d)${SEPARATOR}(${COUNT}) *$`, 'gim');
const HEADER_LINE = new RegExp(`^(date|day)${SEPARATOR}(.+)$`, 'gim');

/** Converts lines such as "March 9, 2026: 1,200 words" to two tab-separated cells. Other lines stay as they are. */
export function convertTypedList(text: string): string {
  return text.replace(ENTRY_LINE, '$1\t$2').replace(HEADER_LINE, '$1\t$2');
}
