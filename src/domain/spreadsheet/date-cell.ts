import { MAX_DATE, MIN_DATE } from '../limits';
import { fromEpochDay, toEpochDay, type LocalDate } from '../local-date';

import type { DateOrder } from './history-types';

/** The date under each order, or null if it is not a real date in that order. At least one is not null. */
export interface DateCell extends Record<DateOrder, LocalDate | null> {
  /** 0 if the cell has no time. */
  secondOfDay: number;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const MAX_DATE_CELL_LENGTH = 60;
const SECONDS_PER_DAY = 86_400;
/** The serial number of 1970-01-01 in the 1900 date system of spreadsheets. */
const EPOCH_SERIAL_NUMBER = 25_569;

const TIME_SUFFIX =
  /(?:t|,? +(?:at )?)(\d{1,2}):(\d{2})(?::(\d{2})(?:\.\d+)?)? ?(?:([ap])\.?m\.?)? ?(?:z|utc|gmt)?(?:[+-]\d{2}:?\d{2})?$/;
const IGNORED_WORDS = /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|of)\b|(\d)(?:st|nd|rd|th)\b/g;
const DATE_PARTS = /^[ ,.]*(\d+|[a-z]+)[ ,./年-]+(\d+|[a-z]+)[ ,./月-]+(\d+)[ ,.日()]*$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_NUMBER = /^\d{5}(?:[.,]\d+)?$/;

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length !== 2) return year;
  return year + (year < 70 ? 2000 : 1900);
}

function parseMonth(text: string): number {
  return Number(text) || (text.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1);
}

function buildDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  const year = parseYear(yearText);
  const month = parseMonth(monthText);
  const day = Number(dayText);
  if (!(year >= 1000 && year <= 9999 && month >= 1 && month <= 12 && day >= 1 && day <= 31)) return null;
  const date = `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
  if (date < MIN_DATE || date > MAX_DATE) return null;
  // Date.UTC carries a day past the end of the month into the next month.
  return day <= 28 || new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day ? date : null;
}

function parseSecondOfDay([, hour, minute, second = '0', meridiem]: RegExpExecArray): number {
  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hour);
  return hourOfDay * 3600 + Number(minute) * 60 + Number(second);
}

function createUnambiguousCell(date: LocalDate | null, secondOfDay: number): DateCell | null {
  return date === null ? null : { dayFirst: date, monthFirst: date, yearFirst: date, secondOfDay };
}

/** Parses a year, a month and a day, with an optional weekday and time. A time zone is not converted. */
export function parseFormattedDate(text: string): DateCell | null {
  if (text.length > MAX_DATE_CELL_LENGTH) return null;
  const normalizedText = text.normalize('NFKC').toLowerCase();
  const timeMatch = normalizedText.includes(':') ? TIME_SUFFIX.exec(normalizedText) : null;
  const dateText = normalizedText.slice(0, timeMatch?.index);
  const match = DATE_PARTS.exec(dateText) ?? DATE_PARTS.exec(dateText.replace(IGNORED_WORDS, '$1'));
  if (!match) return null;

  const [, first = '', second = '', third = ''] = match;
  const secondOfDay = timeMatch ? parseSecondOfDay(timeMatch) : 0;
  if (Number(first) > 31) return createUnambiguousCell(buildDate(first, second, third), secondOfDay);
  const dayFirst = buildDate(third, second, first);
  const monthFirst = buildDate(third, first, second);
  const hasMonthName = Number.isNaN(Number(first + second));
  if (hasMonthName) return createUnambiguousCell(dayFirst ?? monthFirst, secondOfDay);
  if (dayFirst === null && monthFirst === null) return null;
  return { dayFirst, monthFirst, yearFirst: buildDate(first, second, third), secondOfDay };
}

/** Also accepts 20270104 and serial numbers, which are valid only in a column known to hold dates. */
export function parseDateCell(text: string): DateCell | null {
  if (!SERIAL_NUMBER.test(text)) return parseFormattedDate(text.replace(COMPACT_DATE, '$1-$2-$3'));
  const epochDay = Number(text.replace(',', '.')) - EPOCH_SERIAL_NUMBER;
  if (epochDay < toEpochDay(MIN_DATE)) return null;
  return createUnambiguousCell(
    fromEpochDay(Math.floor(epochDay)),
    Math.round((epochDay % 1) * SECONDS_PER_DAY),
  );
}
