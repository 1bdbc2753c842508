import type { HistoryEntry } from './history-entries';
import type { AmbiguousHistory, DateOrder } from './history-types';
import { askForDateOrder } from './questions';

const YEAR_LAST_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst'];

function matchesDateOrder(entries: readonly HistoryEntry[], order: DateOrder): boolean {
  return entries.every(({ dateCell }) => dateCell[order] !== null);
}

function countYears(entries: readonly HistoryEntry[], order: DateOrder): number {
  return new Set(entries.map(({ dateCell }) => dateCell[order]?.slice(0, 4))).size;
}

/** Most dates like 26-03-09 are real with the year first, so that order counts only if it gives fewer years. */
function isYearFirstLikely(entries: readonly HistoryEntry[]): boolean {
  if (!matchesDateOrder(entries, 'yearFirst')) return false;
  const yearCount = countYears(entries, 'yearFirst');
  return YEAR_LAST_ORDERS.every(
    (order) => yearCount < countYears(entries, order) || !matchesDateOrder(entries, order),
  );
}

/** Returns the only order in which all dates are real, and asks if several or none fit. */
export function detectDateOrder(entries: readonly HistoryEntry[]): DateOrder | AmbiguousHistory {
  const example = entries.find(({ dateCell }) => dateCell.dayFirst !== dateCell.monthFirst);
  if (!example) return 'dayFirst';
  if (isYearFirstLikely(entries)) return askForDateOrder(example, ['yearFirst', ...YEAR_LAST_ORDERS]);
  const [order, otherOrder] = YEAR_LAST_ORDERS.filter((candidate) => matchesDateOrder(entries, candidate));
  return order && !otherOrder ? order : askForDateOrder(example, YEAR_LAST_ORDERS);
}
