import { addMonths } from 'date-fns/addMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day without a time zone, as `yyyy-mm-dd`. String order is date order. */
export type LocalDate = string;

/** 1 is Monday, 7 is Sunday. */
export type IsoWeekday = number;

export const ISO_WEEKDAYS: readonly IsoWeekday[] = [1, 2, 3, 4, 5, 6, 7];

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the number of days since 1970-01-01. `Date.parse` reads a date-only string as UTC, which has no DST. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Counts the days from `startDate` through `endDate`, both included. */
export function countDaysInRange(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate) + 1;
}

/** Lists the dates from `startDate` through `endDate`. It formats one `Date` per month, not one per day. */
export function listDatesInRange(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  const endDay = toEpochDay(endDate);
  for (let day = toEpochDay(startDate); day <= endDay;) {
    const date = new Date(day * MILLISECONDS_PER_DAY);
    const monthPrefix = date.toISOString().slice(0, 8);
    const nextMonthDay = Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1) / MILLISECONDS_PER_DAY;
    for (let dayOfMonth = date.getUTCDate(); day < nextMonthDay && day <= endDay; day += 1, dayOfMonth += 1) {
      dates.push(monthPrefix + (dayOfMonth < 10 ? `0${dayOfMonth}` : dayOfMonth));
    }
  }
  return dates;
}

export function getEpochDayWeekday(epochDay: number): IsoWeekday {
  // Epoch day 0 is a Thursday; the second modulo covers negative values.
  return ((((epochDay + 3) % 7) + 7) % 7) + 1;
}

export function getIsoWeekday(date: LocalDate): IsoWeekday {
  return getEpochDayWeekday(toEpochDay(date));
}

export function listWeekdaysFrom(weekStart: IsoWeekday): IsoWeekday[] {
  return [...ISO_WEEKDAYS.slice(weekStart - 1), ...ISO_WEEKDAYS.slice(0, weekStart - 1)];
}

export function getWeekStartDate(date: LocalDate, weekStart: IsoWeekday): LocalDate {
  return addDaysToDate(date, -((getIsoWeekday(date) - weekStart + 7) % 7));
}

export function getMonthStartDate(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEndDate(date: LocalDate): LocalDate {
  return lightFormat(lastDayOfMonth(parseISO(date)), 'yyyy-MM-dd');
}

export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return lightFormat(addMonths(parseISO(date), monthCount), 'yyyy-MM-dd');
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function clampDate(date: LocalDate, minDate: LocalDate, maxDate: LocalDate): LocalDate {
  return getEarlierDate(getLaterDate(date, minDate), maxDate);
}
