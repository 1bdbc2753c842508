import { formatClockTime, formatDate, formatShortDate } from '@/domain/date-format';
import type { Timestamp } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import type { RecoveryCopy } from '@/stores/recovery-copies';

/** Formats the local date of `timestamp` as "28 Feb". */
export function formatTimestampDate(timestamp: Timestamp, today: LocalDate): string {
  return formatShortDate(formatDate(timestamp, 'yyyy-MM-dd'), today);
}

export function describeRecoveryCopy({ date, hour, minute }: RecoveryCopy, today: LocalDate): string {
  return `As it was on ${formatShortDate(date, today)} at ${formatClockTime(hour, minute)}`;
}
