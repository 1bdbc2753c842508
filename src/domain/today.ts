import { addDaysToDate, type LocalDate } from './local-date';

/** The device's wall-clock time. */
export interface LocalDateTime {
  date: LocalDate;
  hour: number;
  minute: number;
  second: number;
}

/** Returns the date that `now` belongs to: the hours before `dayEndHour` count toward the previous date. */
export function resolveToday(now: LocalDateTime, dayEndHour: number): LocalDate {
  return now.hour < dayEndHour ? addDaysToDate(now.date, -1) : now.date;
}
