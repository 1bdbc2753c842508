import type { LocalDateTime } from '@/domain/today';

import type { Clock } from '../clock';

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  hourCycle: 'h23',
};

// Hermes delegates to the platform's formatter, so the separators, the padding and the hour cycle can vary.
const EN_US_PATTERN = /(\d+)\D+(\d+)\D+(\d{4})\D+(\d+)\D+(\d+)\D+(\d+)\s*([AP]M)?/;

/** Returns the wall-clock time of an instant in the device's current time zone. */
export function toLocalDateTime(epochMilliseconds: number): LocalDateTime {
  // On Hermes, `Date` and existing formatters keep the old time zone after it changes. A new formatter does not.
  const text = new Intl.DateTimeFormat('en-US', FORMAT_OPTIONS).format(epochMilliseconds);
  const [, month, day, year, hour, minute, second, dayPeriod] = EN_US_PATTERN.exec(text) ?? [];
  if (!month || !day)
    throw new Error(`Intl.DateTimeFormat returned "${text}", which is not an en-US date and time`);
  return {
    date: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
    hour: (Number(hour) % (dayPeriod ? 12 : 24)) + (dayPeriod === 'PM' ? 12 : 0),
    minute: Number(minute),
    second: Number(second),
  };
}

function toUtcMilliseconds({ date, hour, minute, second }: LocalDateTime): number {
  return Date.parse(date) + ((hour * 60 + minute) * 60 + second) * 1000;
}

/** The inverse of `toLocalDateTime`. A time that a DST transition skips maps to the instant an hour later. */
export function toEpochMilliseconds(localDateTime: LocalDateTime): number {
  const wallMilliseconds = toUtcMilliseconds(localDateTime);
  const subtractOffsetAt = (instant: number): number =>
    wallMilliseconds - (toUtcMilliseconds(toLocalDateTime(instant)) - instant);
  // The first estimate can use the offset from the other side of a transition; the last two differ only in a gap.
  const estimate = subtractOffsetAt(subtractOffsetAt(wallMilliseconds));
  return Math.max(estimate, subtractOffsetAt(estimate));
}

export function createDeviceClock(): Clock {
  return {
    getTimestamp: () => new Date().toISOString(),
    getLocalDateTime: () => toLocalDateTime(Date.now()),
  };
}
