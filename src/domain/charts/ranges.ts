import { formatDate, formatShortDate } from '../date-format';
import type { DateRange } from '../entities';
import {
  addDaysToDate,
  clampDate,
  getMonthEndDate,
  getMonthStartDate,
  getWeekStartDate,
  type IsoWeekday,
  type LocalDate,
} from '../local-date';

export type RangeKind = 'week' | 'month' | 'project';

export interface ChartRange extends DateRange {
  kind: RangeKind;
}

/** Returns the range of `kind` that contains the date of `span` nearest to `anchorDate`. */
export function getChartRange(
  kind: RangeKind,
  anchorDate: LocalDate,
  span: DateRange,
  weekStart: IsoWeekday,
): ChartRange {
  const date = clampDate(anchorDate, span.startDate, span.endDate);
  switch (kind) {
    case 'week': {
      const startDate = getWeekStartDate(date, weekStart);
      return { kind, startDate, endDate: addDaysToDate(startDate, 6) };
    }
    case 'month':
      return { kind, startDate: getMonthStartDate(date), endDate: getMonthEndDate(date) };
    case 'project':
      return { kind, startDate: span.startDate, endDate: span.endDate };
  }
}

/** Formats "11 – 17 Jan", "28 Dec 2026 – 3 Jan" or, for one day, "11 Jan". */
export function formatDateRange({ startDate, endDate }: DateRange, today: LocalDate): string {
  const endText = formatShortDate(endDate, today);
  if (startDate === endDate) return endText;
  if (getMonthStartDate(startDate) === getMonthStartDate(endDate))
    return `${formatDate(startDate, 'd')} – ${endText}`;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${isSameYear ? formatDate(startDate, 'd MMM') : formatShortDate(startDate, today)} – ${endText}`;
}

export function formatRangeTitle(range: ChartRange, today: LocalDate): string {
  return range.kind === 'month' ? formatDate(range.startDate, 'MMMM yyyy') : formatDateRange(range, today);
}
