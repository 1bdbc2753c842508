import type { ColumnSelection } from './column-selection';
import { isBlankCell, parseCountCell } from './count-cell';
import { getCell, type CsvRecord } from './csv-records';
import type { CsvTable } from './csv-table';
import { parseDateCell, type DateCell } from './date-cell';
import type { InvalidRow } from './history-types';
import { formatExcerpt, unescapeFormula } from './text-cell';

/** A record whose cells are parsed, before the date order and the count mode are known. */
export interface HistoryEntry {
  lineNumber: number;
  dateText: string;
  dateCell: DateCell;
  /** Null for a date without a count, which is no log but can determine the date order. */
  count: number | null;
  note: string;
}

function describeInvalidDate(dateText: string): string {
  return dateText === ''
    ? 'The date is missing.'
    : `“${formatExcerpt(dateText)}” isn't a date with a day, month and year.`;
}

/** Detects an unquoted 1,200, which is split into the count 1 and a note or surplus cell 200. */
function isSplitCount(
  record: CsvRecord,
  { delimiter, headings }: CsvTable,
  columns: ColumnSelection,
): boolean {
  const nextIndex = columns.countIndex + 1;
  const hasSurplusCells = headings.length > 0 && record.cells.length > headings.length;
  return (
    delimiter === ',' &&
    (hasSurplusCells || nextIndex === columns.noteIndex) &&
    /^-?\d{1,3},\d{3}$/.test(`${getCell(record, columns.countIndex)},${record.cells[nextIndex]}`)
  );
}

function readNote(record: CsvRecord, { delimiter, headings }: CsvTable, noteIndex: number | null): string {
  // In the last column, surplus cells are the rest of a note with unquoted delimiters.
  const isSplit = noteIndex === headings.length - 1 && getCell(record, headings.length) !== '';
  return unescapeFormula(
    isSplit ? record.cells.slice(noteIndex).join(delimiter).trim() : getCell(record, noteIndex),
  );
}

export function parseEntry(
  record: CsvRecord,
  table: CsvTable,
  columns: ColumnSelection,
): HistoryEntry | InvalidRow {
  const { lineNumber } = record;
  const dateText = getCell(record, columns.dateIndex);
  const dateCell = parseDateCell(dateText);
  if (!dateCell) return { lineNumber, message: describeInvalidDate(dateText) };

  const countText = getCell(record, columns.countIndex);
  const count = parseCountCell(countText);
  if (count === null && !isBlankCell(countText)) {
    return { lineNumber, message: `“${formatExcerpt(countText)}” isn't a whole number of words.` };
  }
  if (isSplitCount(record, table, columns)) {
    const groupedText = `${countText},${getCell(record, columns.countIndex + 1)}`;
    return {
      lineNumber,
      message: `“${groupedText}” could be one number or two. Write the count without a comma.`,
    };
  }
  return { lineNumber, dateText, dateCell, count, note: readNote(record, table, columns.noteIndex) };
}
