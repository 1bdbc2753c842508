import { formatDate, formatShortDate, formatWeekdayDate } from './date-format';
import type { DateRange } from './entities';
import {
  countDaysInRange,
  getEarlierDate,
  getLaterDate,
  getMonthStartDate,
  type LocalDate,
} from './local-date';
import { formatCount } from './number-format';

/** A range that is being selected. After one date it is a valid single day, which a second date extends. */
export interface RangeSelection {
  range: DateRange;
  isComplete: boolean;
}

/** The first two dates are the ends of the range, in either order. A third starts a new selection. */
export function selectRangeDate(selection: RangeSelection | null, date: LocalDate): RangeSelection {
  if (!selection || selection.isComplete)
    return { range: { startDate: date, endDate: date }, isComplete: false };
  const firstDate = selection.range.startDate;
  return {
    range: { startDate: getEarlierDate(firstDate, date), endDate: getLaterDate(firstDate, date) },
    isComplete: true,
  };
}

/** Appends `range` unless an equal one is listed. Overlapping ranges stay separate, so each can be removed. */
export function addTimeOff(timeOff: readonly DateRange[], range: DateRange): readonly DateRange[] {
  const isListed = timeOff.some(
    ({ startDate, endDate }) => startDate === range.startDate && endDate === range.endDate,
  );
  return isListed ? timeOff : [...timeOff, range];
}

export function sortTimeOff(timeOff: readonly DateRange[]): DateRange[] {
  return [...timeOff].sort((first, second) =>
    first.startDate + first.endDate < second.startDate + second.endDate ? -1 : 1,
  );
}

/** Formats "Mon 18 Jan", "18 – 24 Jan" or "28 Jan – 3 Feb". */
export function formatTimeOffRange({ startDate, endDate }: DateRange, today: LocalDate): string {
  if (startDate === endDate) return formatWeekdayDate(startDate, today);
  const isOneMonth = getMonthStartDate(startDate) === getMonthStartDate(endDate);
  // Relative to `endDate`, the start shows its year only if the two years differ.
  const startText = isOneMonth ? formatDate(startDate, 'd') : formatShortDate(startDate, endDate);
  return `${startText} – ${formatShortDate(endDate, today)}`;
}

export function formatRangeLength({ startDate, endDate }: DateRange): string {
  return formatCount(countDaysInRange(startDate, endDate), 'day');
}
