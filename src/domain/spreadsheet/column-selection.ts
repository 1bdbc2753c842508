import { ValidationError } from '../validation-error';

import { isBlankCell, parseCountCell } from './count-cell';
import { getCell, type CsvRecord } from './csv-records';
import { MAX_COLUMN_COUNT, type CsvTable } from './csv-table';
import { parseDateCell, parseFormattedDate } from './date-cell';
import {
  classifyHeading,
  isCountHeading,
  isQualifiedHeading,
  normalizeHeading,
  type HeadingKind,
} from './headings';
import type { AmbiguousHistory, CountMode, HistoryCsvOptions } from './history-types';
import type { IncrementalTask } from './incremental-task';
import { askForColumn, type ColumnSummary } from './questions';

export interface ColumnSelection {
  status: 'selected';
  dateIndex: number;
  countIndex: number;
  noteIndex: number | null;
  projectIndex: number | null;
  measureIndex: number | null;
  /** Null if the header does not determine it. */
  declaredCountMode: CountMode | null;
}

interface Column extends ColumnSummary {
  kind: HeadingKind;
}

const SAMPLE_CELL_COUNT = 30;

function collectSampleCells(records: readonly CsvRecord[], columnIndex: number): string[] {
  const sampleCells: string[] = [];
  for (const record of records) {
    const cell = getCell(record, columnIndex);
    if (cell !== '' && !isBlankCell(cell) && sampleCells.push(cell) === SAMPLE_CELL_COUNT) break;
  }
  return sampleCells;
}

function* describeColumns({ headings, records }: CsvTable): IncrementalTask<Column[]> {
  const maxCellCount = records.reduce((count, { cells }) => Math.max(count, cells.length), headings.length);
  const columnCount = Math.min(maxCellCount, MAX_COLUMN_COUNT);
  const columns: Column[] = [];
  for (let index = 0; index < columnCount; index += 1) {
    const heading = headings[index] ?? '';
    columns.push({
      index,
      heading,
      kind: classifyHeading(heading),
      sampleCells: collectSampleCells(records, index),
    });
    yield index / columnCount;
  }
  return columns;
}

function getOnlyColumn(columns: readonly Column[]): Column | undefined {
  return columns.length === 1 ? columns[0] : undefined;
}

function hasDates({ kind, sampleCells }: Column): boolean {
  const parseCell = kind === 'date' ? parseDateCell : parseFormattedDate;
  return sampleCells.some((cell) => parseCell(cell) !== null);
}

/** A column with a count heading qualifies with any content, so that its unreadable cells are reported. */
function hasCounts({ kind, sampleCells }: Column): boolean {
  return sampleCells.some((cell) => isCountHeading(kind) || parseCountCell(cell) !== null);
}

/** A "Book" column of numbers holds the counts of one book, whereas a project can be titled "1984". */
function hasProjectTitles(column: Column): boolean {
  return column.kind === 'project' && (normalizeHeading(column.heading) !== 'book' || !hasCounts(column));
}

function findDateColumn(candidates: readonly Column[]): Column | undefined {
  return getOnlyColumn(candidates) ?? getOnlyColumn(candidates.filter(({ kind }) => kind === 'date'));
}

function findCountColumn(candidates: readonly Column[], hasHeader: boolean): Column | undefined {
  if (!hasHeader) return getOnlyColumn(candidates);
  // In novelWriter's export, "Words Changed" includes the words of notes.
  const novelColumn = candidates.find(({ heading }) => normalizeHeading(heading) === 'novel words');
  if (novelColumn) return novelColumn;
  const namedColumns = candidates.filter(({ kind }) => isCountHeading(kind));
  const column =
    getOnlyColumn(namedColumns) ?? getOnlyColumn(namedColumns.filter(({ kind }) => kind !== 'total'));
  return column && candidates.length > 1 && isQualifiedHeading(column.heading) ? undefined : column;
}

function getDeclaredCountMode(countColumn: Column | undefined, columns: readonly Column[]): CountMode | null {
  if (countColumn?.kind === 'total') return 'total';
  if (!countColumn || isQualifiedHeading(countColumn.heading)) return null;
  if (countColumn.kind === 'delta') return 'delta';
  // Next to a total column, and in TrackBear's export with its measure column, a plain count is a delta.
  const isDelta =
    countColumn.kind === 'count' && columns.some(({ kind }) => kind === 'total' || kind === 'measure');
  return isDelta ? 'delta' : null;
}

function findNoteColumn(columns: readonly Column[], hasHeader: boolean): Column | undefined {
  if (!hasHeader)
    return getOnlyColumn(
      columns.filter((column) => column.sampleCells.length > 0 && !hasCounts(column) && !hasDates(column)),
    );
  const noteColumns = columns.filter(({ kind }) => kind === 'note');
  return noteColumns.find(({ heading }) => /note/i.test(heading)) ?? noteColumns[0];
}

/** Throws `ValidationError` if no column has dates or no column has counts. */
export function* selectColumns(
  table: CsvTable,
  options: HistoryCsvOptions,
): IncrementalTask<ColumnSelection | AmbiguousHistory> {
  const columns = yield* describeColumns(table);
  const hasHeader = table.headings.length > 0;

  const dateCandidates = columns.filter(hasDates);
  const dateIndex = options.dateColumnIndex ?? findDateColumn(dateCandidates)?.index;
  if (dateIndex === undefined) {
    if (dateCandidates.length > 0) return askForColumn('dateColumnIndex', dateCandidates);
    throw new ValidationError(
      'No column of dates was found. Each row needs a date with its year, such as 31 Jan 2027, and a word count in another column.',
    );
  }

  const countCandidates = columns.filter((column) => column.index !== dateIndex && hasCounts(column));
  const countIndex = options.countColumnIndex ?? findCountColumn(countCandidates, hasHeader)?.index;
  if (countIndex === undefined) {
    if (countCandidates.length > 0) return askForColumn('countColumnIndex', countCandidates);
    throw new ValidationError(
      'No column of word counts was found. Each row needs a whole number, such as 1200, next to its date.',
    );
  }

  const otherColumns = columns.filter(({ index }) => index !== dateIndex && index !== countIndex);
  return {
    status: 'selected',
    dateIndex,
    countIndex,
    noteIndex: options.noteColumnIndex ?? findNoteColumn(otherColumns, hasHeader)?.index ?? null,
    projectIndex: otherColumns.find(hasProjectTitles)?.index ?? null,
    measureIndex: otherColumns.find(({ kind }) => kind === 'measure')?.index ?? null,
    declaredCountMode: getDeclaredCountMode(columns[countIndex], otherColumns),
  };
}
