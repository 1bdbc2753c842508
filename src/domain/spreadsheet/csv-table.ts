import { formatNumber } from '../number-format';
import { ValidationError } from '../validation-error';

import { parseCountCell } from './count-cell';
import { normalizeLines, readCsvRecords, type CsvRecord } from './csv-records';
import { parseFormattedDate } from './date-cell';
import { classifyHeading, isCountHeading } from './headings';
import { MAX_HISTORY_ROWS } from './history-types';
import { runTask, type IncrementalTask } from './incremental-task';
import { convertTypedList } from './typed-list';

export interface CsvTable {
  delimiter: string;
  /** Empty if the table has no header. */
  headings: string[];
  /** The records below the header. */
  records: CsvRecord[];
}

export const MAX_COLUMN_COUNT = 100;

/** The earlier one wins a tie. A comma with a space keeps the 1,200 of "2027-01-04, 1,200" in one cell. */
const DELIMITERS = [', ', ',', '\t', ';', '|'];
/** The delimiter and the header are detected in this many leading records. */
const SAMPLE_RECORD_COUNT = 50;
const SAMPLE_TEXT_LENGTH = 65_536;

function listFilledCells({ cells }: CsvRecord): string[] {
  return cells.slice(0, MAX_COLUMN_COUNT).flatMap((cell) => cell.trim() || []);
}

function hasDate(cells: readonly string[]): boolean {
  return cells.some((cell) => parseFormattedDate(cell) !== null);
}

function hasCount(cells: readonly string[]): boolean {
  return cells.some((cell) => parseCountCell(cell) !== null);
}

function isDataRow(cells: readonly string[]): boolean {
  return hasDate(cells) && hasCount(cells);
}

function hasValue(cells: readonly string[]): boolean {
  return hasDate(cells) || hasCount(cells);
}

/** Values to the right of the headings, such as "Goal, 50000", belong to a summary beside the table. */
function isKnownHeader(cells: readonly string[]): boolean {
  const valueIndex = cells.findIndex((cell) => hasValue([cell]));
  const kinds = (valueIndex === -1 ? cells : cells.slice(0, valueIndex)).map(classifyHeading);
  return kinds.includes('date') && kinds.some(isCountHeading) && !isDataRow(cells);
}

function scoreDelimiter(sampleText: string, delimiter: string): number {
  const rows = runTask(readCsvRecords(sampleText, delimiter, SAMPLE_RECORD_COUNT))
    .slice(0, SAMPLE_RECORD_COUNT)
    .map(listFilledCells);
  const dataRowCount = rows.filter(isDataRow).length;
  if (!rows.some(isKnownHeader)) return dataRowCount;
  // A header with data outweighs any number of lines inside notes that look like rows.
  return dataRowCount === 0 ? 1 : dataRowCount + SAMPLE_RECORD_COUNT;
}

/** Papa's own detection counts fields, which a title row or commas in dates and notes mislead. */
function detectLayout(text: string): { delimiter: string; isTypedList: boolean } {
  const sampleText = `${text.slice(0, SAMPLE_TEXT_LENGTH)}\n`;
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sampleText, delimiter));
  const maxScore = Math.max(...scores);
  if (scoreDelimiter(convertTypedList(sampleText), '\t') > maxScore)
    return { delimiter: '\t', isTypedList: true };
  const delimiter = DELIMITERS.find((_, index) => maxScore > 0 && scores[index] === maxScore);
  return { delimiter: delimiter ?? ',', isTypedList: false };
}

/** Returns the index of the first record below the header or the title. */
function findBodyIndex(sampleRows: readonly string[][]): number {
  const knownHeaderIndex = sampleRows.findIndex(isKnownHeader);
  if (knownHeaderIndex !== -1) return knownHeaderIndex + 1;

  const dataRowIndex = sampleRows.findIndex(isDataRow);
  let bodyIndex = Math.max(0, dataRowIndex === -1 ? sampleRows.findIndex(hasValue) : dataRowIndex);
  // A preceding row with only a date or only a count is an incomplete data row, not a header.
  while (hasValue(sampleRows[bodyIndex - 1] ?? [])) bodyIndex -= 1;
  return bodyIndex;
}

/** Throws `ValidationError` if `text` has more than MAX_HISTORY_ROWS rows. */
export function* readCsvTable(text: string): IncrementalTask<CsvTable> {
  const normalizedText = normalizeLines(text);
  yield 0;
  const { delimiter, isTypedList } = detectLayout(normalizedText);
  const tableText = isTypedList ? convertTypedList(normalizedText) : normalizedText;
  const allRecords = yield* readCsvRecords(tableText, delimiter, MAX_HISTORY_ROWS + SAMPLE_RECORD_COUNT);

  const sampleRows = allRecords.slice(0, SAMPLE_RECORD_COUNT).map(listFilledCells);
  const bodyIndex = findBodyIndex(sampleRows);
  const records = allRecords.slice(bodyIndex);
  if (records.length > MAX_HISTORY_ROWS) {
    throw new ValidationError(
      `This has more than ${formatNumber(MAX_HISTORY_ROWS)} rows. Split it and import one part at a time.`,
    );
  }
  const header = allRecords[bodyIndex - 1];
  // A row with a single filled cell is a title.
  const headings =
    header && listFilledCells(header).length > 1 ? header.cells.map((cell) => cell.trim()) : [];
  return { delimiter, headings, records };
}
