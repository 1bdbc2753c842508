import { parseHistoryCsv } from '@/domain/history-csv';
import type { HistoryCsvOptions } from '@/domain/spreadsheet/history-types';

export function parseLines(lines: string[], options?: HistoryCsvOptions) {
  const result = parseHistoryCsv(lines.join('\n'), options);
  if (result.status !== 'parsed') throw new Error(`Expected status "parsed", got ${JSON.stringify(result)}`);
  return result;
}

export function parseDeltas(lines: string[], options?: HistoryCsvOptions) {
  return parseLines(lines, options).rows.map(({ date, delta }) => [date, delta]);
}

export function parseQuestion(lines: string[]) {
  const result = parseHistoryCsv(lines.join('\n'));
  if (result.status !== 'ambiguous') throw new Error(`Expected status "ambiguous", got "${result.status}"`);
  return result;
}
