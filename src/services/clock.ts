import type { Timestamp } from '@/domain/entities';
import type { LocalDateTime } from '@/domain/today';

export interface Clock {
  getTimestamp(): Timestamp;
  /** Returns the wall-clock time in the time zone that the device has at the time of the call. */
  getLocalDateTime(): LocalDateTime;
}
