import { formatClockTime, formatLongDate } from './date-format';
import { resolveToday, type LocalDateTime } from './today';

/** Names the date that today's words count for. Returns null while that is the calendar date of `now`. */
export function describeDayEnd(now: LocalDateTime, dayEndHour: number): string | null {
  const today = resolveToday(now, dayEndHour);
  if (today === now.date) return null;
  return `Your day ends at ${formatClockTime(dayEndHour)}, so today's words count for ${formatLongDate(today, today)}.`;
}
