import { formatNumber } from '../number-format';
import { ValidationError } from '../validation-error';

import type { ColumnSelection } from './column-selection';
import { isBlankCell } from './count-cell';
import { getCell, type CsvRecord } from './csv-records';
import type { CsvTable } from './csv-table';
import type { AmbiguousHistory } from './history-types';
import { processInBatches, type IncrementalTask } from './incremental-task';
import { askForProjectTitle } from './questions';
import { formatExcerpt, unescapeFormula } from './text-cell';

interface RecordSelection {
  status: 'selected';
  records: CsvRecord[];
  otherMeasureCount: number;
}

const MAX_PROJECT_TITLE_COUNT = 500;
const SUMMARY_LABEL = /^\s*((grand |sub|weekly |monthly )?totals?|sum|average)( words)?:?\s*$/i;
const WORD_MEASURE = /^words?$/i;

/** Returns false for a summary row, a repeated header, and a row with neither a date nor a count. */
function isHistoryRecord(
  record: CsvRecord,
  columns: ColumnSelection,
  dateHeading: string | undefined,
): boolean {
  const dateText = getCell(record, columns.dateIndex);
  if (!isBlankCell(dateText)) return dateText !== dateHeading && !SUMMARY_LABEL.test(dateText);
  return (
    !isBlankCell(getCell(record, columns.countIndex)) &&
    !record.cells.some((cell) => SUMMARY_LABEL.test(cell))
  );
}

/** Selects the records that count the words of one project. Throws `ValidationError` for an unknown title. */
export function* selectRecords(
  table: CsvTable,
  columns: ColumnSelection,
  projectTitle: string | undefined,
): IncrementalTask<RecordSelection | AmbiguousHistory> {
  const recordsByTitle = new Map<string, CsvRecord[]>();
  const otherMeasureCountsByTitle = new Map<string, number>();

  yield* processInBatches(table.records, (batch) => {
    for (const record of batch) {
      if (!isHistoryRecord(record, columns, table.headings[columns.dateIndex])) continue;
      const title = unescapeFormula(getCell(record, columns.projectIndex)).normalize();
      const measure = getCell(record, columns.measureIndex);
      if (measure !== '' && !WORD_MEASURE.test(measure)) {
        otherMeasureCountsByTitle.set(title, (otherMeasureCountsByTitle.get(title) ?? 0) + 1);
      } else if (!recordsByTitle.get(title)?.push(record)) {
        recordsByTitle.set(title, [record]);
      }
    }
  });

  const requestedTitle = columns.projectIndex === null ? undefined : projectTitle?.normalize();
  if (requestedTitle === undefined && recordsByTitle.size > 1) {
    if (recordsByTitle.size <= MAX_PROJECT_TITLE_COUNT) return askForProjectTitle(recordsByTitle);
    throw new ValidationError(
      `The project column has more than ${formatNumber(MAX_PROJECT_TITLE_COUNT)} names. Keep one project's rows and try again.`,
    );
  }
  const title = requestedTitle ?? [...recordsByTitle.keys()][0] ?? '';
  const records = recordsByTitle.get(title);
  if (!records) {
    throw new ValidationError(
      `There are no word counts ${title ? `for “${formatExcerpt(title)}”` : 'here'}.`,
    );
  }
  return { status: 'selected', records, otherMeasureCount: otherMeasureCountsByTitle.get(title) ?? 0 };
}
