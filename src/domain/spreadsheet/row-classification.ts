import type { ProjectData, WordLog } from '../entities';
import type { LocalDate } from '../local-date';

import type { HistoryRow, ParsedHistory } from './history-types';

/**
 * `duplicate`: the project already has these words. `sameDay`: the date has logs that no row matches.
 * `beforeStart`: the date is before the project's start date.
 */
export type RowStatus = 'new' | 'duplicate' | 'sameDay' | 'beforeStart';

export interface ClassifiedRow extends HistoryRow {
  status: RowStatus;
}

/** A multiset of the existing logs that no row has matched yet: date -> delta -> log count. */
type UnmatchedLogs = Map<LocalDate, Map<number, number>>;

function indexLogs(logs: readonly WordLog[]): UnmatchedLogs {
  const unmatchedLogs: UnmatchedLogs = new Map();
  for (const { date, delta } of logs) {
    const countsByDelta = unmatchedLogs.get(date) ?? new Map<number, number>();
    unmatchedLogs.set(date, countsByDelta.set(delta, (countsByDelta.get(delta) ?? 0) + 1));
  }
  return unmatchedLogs;
}

/** Removes one log with `date` and `delta`, and returns whether there was one. */
function consumeLog(unmatchedLogs: UnmatchedLogs, date: LocalDate, delta: number): boolean {
  const countsByDelta = unmatchedLogs.get(date);
  const logCount = countsByDelta?.get(delta);
  if (!countsByDelta || logCount === undefined) return false;
  if (logCount === 1) countsByDelta.delete(delta);
  else countsByDelta.set(delta, logCount - 1);
  return true;
}

/**
 * A running total includes the words logged before its date. Subtracts from the first row of each date
 * the logs that lie between it and the previous date of `rows`.
 */
function subtractEarlierLogs(rows: readonly ClassifiedRow[], logs: readonly WordLog[]): void {
  const wordsByDate = new Map<LocalDate, number>();
  for (const { date, delta } of logs) wordsByDate.set(date, (wordsByDate.get(date) ?? 0) + delta);
  const pendingDates = [...wordsByDate.keys()].sort().reverse();

  for (const row of rows) {
    for (let date = pendingDates.at(-1); date !== undefined && date <= row.date; date = pendingDates.at(-1)) {
      if (date < row.date) row.delta -= wordsByDate.get(date) ?? 0;
      pendingDates.pop();
    }
  }
}

/** Compares each row of `history` with the project's logs. Running totals are rebased on the project's total. */
export function classifyRows(
  history: Pick<ParsedHistory, 'rows' | 'countMode'>,
  { project, logs }: ProjectData,
  isPartOfStartingWords: boolean,
): ClassifiedRow[] {
  const rows = history.rows.map(({ date, delta, note }): ClassifiedRow => ({
    date,
    delta,
    note,
    status: 'new',
  }));
  const [firstRow] = rows;
  if (firstRow && history.countMode === 'total') {
    subtractEarlierLogs(rows, logs);
    // Words that are part of `startingWords` are taken out of that figure instead.
    if (!isPartOfStartingWords) firstRow.delta -= project.startingWords;
  }

  const unmatchedLogs = indexLogs(logs);
  for (const row of rows) {
    if (row.delta === 0 || consumeLog(unmatchedLogs, row.date, row.delta)) row.status = 'duplicate';
  }
  for (const row of rows) {
    if (row.status === 'duplicate') continue;
    if (row.date < project.startDate) row.status = 'beforeStart';
    else if (unmatchedLogs.get(row.date)?.size) row.status = 'sameDay';
  }
  return rows;
}
