import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate, countDaysInRange, type IsoWeekday, type LocalDate } from './local-date';

const REFERENCE_MONDAY = '2024-01-01';

/** Formats `date` with a date-fns `pattern`. */
export function formatDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Appends the year when it differs from the year of `today`. */
function formatDateWithOptionalYear(date: LocalDate, today: LocalDate, pattern: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`);
}

/** Formats "28 Feb". */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatDateWithOptionalYear(date, today, 'd MMM');
}

/** Formats "3 March". */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return formatDateWithOptionalYear(date, today, 'd MMMM');
}

/** Formats "Fri 30 Apr". */
export function formatWeekdayDate(date: LocalDate, today: LocalDate): string {
  return formatDateWithOptionalYear(date, today, 'EEE d MMM');
}

/** Formats "Thursday 14 January 2027". */
export function formatFullDate(date: LocalDate): string {
  return formatDate(date, 'EEEE d MMMM yyyy');
}

/** Formats "Today", "Yesterday", "Tomorrow" or "Fri 30 Apr". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addDaysToDate(today, -1)) return 'Yesterday';
  if (date === addDaysToDate(today, 1)) return 'Tomorrow';
  return formatWeekdayDate(date, today);
}

/** Formats a `date` after `today` for use inside a sentence: "tomorrow", "on Saturday" or "on 28 Feb". */
export function formatUpcomingDate(date: LocalDate, today: LocalDate): string {
  const daysAhead = countDaysInRange(today, date) - 1;
  if (daysAhead === 1) return 'tomorrow';
  return `on ${daysAhead < 7 ? formatDate(date, 'EEEE') : formatShortDate(date, today)}`;
}

export function formatWeekdayName(weekday: IsoWeekday): string {
  return formatDate(addDaysToDate(REFERENCE_MONDAY, weekday - 1), 'EEEE');
}

/** Formats a 24-hour time, such as "4:00" or "19:30". */
export function formatClockTime(hour: number, minute = 0): string {
  return `${hour}:${String(minute).padStart(2, '0')}`;
}
