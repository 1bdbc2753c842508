import { selectColumns } from './spreadsheet/column-selection';
import { detectCountMode } from './spreadsheet/count-mode';
import { readCsvTable } from './spreadsheet/csv-table';
import { detectDateOrder } from './spreadsheet/date-order';
import { parseEntry } from './spreadsheet/history-entries';
import { buildRows, resolveEntryDate, sortEntries } from './spreadsheet/history-rows';
import type { HistoryCsvOptions, HistoryCsvResult, InvalidRow } from './spreadsheet/history-types';
import { processInBatches, runSubtask, runTask, type IncrementalTask } from './spreadsheet/incremental-task';
import { selectRecords } from './spreadsheet/record-selection';
import { ValidationError } from './validation-error';

const NUL_CHARACTER_MESSAGE =
  "This isn't plain UTF-8 text. Open it in your spreadsheet, choose Save As, and pick “CSV UTF-8”.";

/** Maps `items` to outputs. Null results are dropped and invalid rows are appended to `invalidRows`. */
function* mapValidRows<Item, Output extends { lineNumber: number; message?: never }>(
  items: readonly Item[],
  mapItem: (item: Item) => Output | InvalidRow | null,
  invalidRows: InvalidRow[],
): IncrementalTask<Output[]> {
  const outputs: Output[] = [];
  yield* processInBatches(items, (batch) => {
    for (const output of batch.map(mapItem)) {
      if (output === null) continue;
      if (output.message === undefined) outputs.push(output);
      else invalidRows.push(output);
    }
  });
  return outputs;
}

function* parseHistory(text: string, options: HistoryCsvOptions): IncrementalTask<HistoryCsvResult> {
  // UTF-16 without a byte order mark decodes as UTF-8 with a NUL between the letters.
  if (text.includes('\0')) throw new ValidationError(NUL_CHARACTER_MESSAGE);
  const table = yield* runSubtask(readCsvTable(text), 0, 0.3);
  if (table.records.length === 0) throw new ValidationError('There are no rows to import.');

  const columns = yield* runSubtask(selectColumns(table, options), 0.3, 0.35);
  if (columns.status === 'ambiguous') return columns;
  const selection = yield* runSubtask(selectRecords(table, columns, options.projectTitle), 0.35, 0.45);
  if (selection.status === 'ambiguous') return selection;

  const invalidRows: InvalidRow[] = [];
  const parseTask = mapValidRows(
    selection.records,
    (record) => parseEntry(record, table, columns),
    invalidRows,
  );
  const entries = yield* runSubtask(parseTask, 0.45, 0.85);

  const dateOrder = options.dateOrder ?? detectDateOrder(entries);
  if (typeof dateOrder !== 'string') return dateOrder;
  const dateTask = mapValidRows(entries, (entry) => resolveEntryDate(entry, dateOrder), invalidRows);
  const datedEntries = yield* runSubtask(dateTask, 0.85, 0.9);
  const sortedEntries = yield* runSubtask(sortEntries(datedEntries), 0.9, 0.95);

  // Templates fill future dates with 0, which must not hide that the earlier counts are totals.
  const counts = sortedEntries
    .filter(({ date }) => date <= (options.today ?? date))
    .map(({ count }) => count);
  const countMode = options.countMode ?? detectCountMode(columns.declaredCountMode, counts);
  if (typeof countMode !== 'string') return countMode;
  const rowResult = yield* runSubtask(buildRows(sortedEntries, countMode, options), 0.95, 1);

  return {
    status: 'parsed',
    rows: rowResult.rows,
    invalidRows: invalidRows
      .concat(rowResult.invalidRows)
      .sort((first, second) => first.lineNumber - second.lineNumber),
    countMode,
    canSwitchCountMode: columns.declaredCountMode !== 'delta',
    otherMeasureCount: selection.otherMeasureCount,
    truncatedNoteCount: rowResult.truncatedNoteCount,
  };
}

/** `parseHistoryCsv` as a task, which a screen runs in time slices. */
export function* parseHistoryCsvIncrementally(
  text: string,
  options: HistoryCsvOptions,
): IncrementalTask<HistoryCsvResult> {
  try {
    return yield* parseHistory(text, options);
  } catch (error) {
    if (error instanceof ValidationError) return { status: 'invalid', message: error.message };
    throw error;
  }
}

/** Parses a table of dated word counts. An `ambiguous` result lists the `options` that resolve it. */
export function parseHistoryCsv(text: string, options: HistoryCsvOptions = {}): HistoryCsvResult {
  return runTask(parseHistoryCsvIncrementally(text, options));
}
