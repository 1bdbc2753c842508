import { formatFullDate } from './date-format';
import type { WordLog } from './entities';
import type { LocalDate } from './local-date';
import { formatCount, formatNumber } from './number-format';

interface LogListHeading {
  type: 'heading';
  /** Any date in the month. */
  date: LocalDate;
  netWords: number;
}

export interface LogListRow {
  type: 'row';
  log: WordLog;
  /** The project's total after this log. */
  runningTotal: number;
}

export type LogListItem = LogListHeading | LogListRow;

/** Orders logs by date, then by creation time. */
export function compareLogs(first: WordLog, second: WordLog): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? -1 : 1;
}

/** Returns one row per log, newest first. */
export function buildLogRows(logs: readonly WordLog[], startingWords: number): LogListRow[] {
  let runningTotal = startingWords;
  return [...logs]
    .sort(compareLogs)
    .map((log): LogListRow => {
      runningTotal += log.delta;
      return { type: 'row', log, runningTotal };
    })
    .reverse();
}

/** Returns `rows`, which are in date order, with a heading before each month. */
export function insertMonthHeadings(rows: readonly LogListRow[]): LogListItem[] {
  const items: LogListItem[] = [];
  let heading: LogListHeading | undefined;
  let monthPrefix = '';
  rows.forEach((row) => {
    const { date, delta } = row.log;
    if (!heading || !date.startsWith(monthPrefix)) {
      monthPrefix = date.slice(0, 7);
      heading = { type: 'heading', date, netWords: 0 };
      items.push(heading);
    }
    heading.netWords += delta;
    items.push(row);
  });
  return items;
}

export function describeDelta(delta: number): string {
  return `${formatCount(Math.abs(delta), 'word')} ${delta < 0 ? 'cut' : 'added'}`;
}

/** Returns the row's label for a screen reader. */
export function describeLogRow({ log, runningTotal }: LogListRow): string {
  return [formatFullDate(log.date), describeDelta(log.delta), `total ${formatNumber(runningTotal)}`, log.note]
    .filter(Boolean)
    .join(', ');
}
