import type { LocalDate } from '@/domain/local-date';
import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  /** `time` is `HH:mm` or `HH:mm:ss`, and defaults to 12:00. */
  setDateTime(date: LocalDate, time?: string): void;
}

/** A stopped clock in UTC. Timestamps strictly increase, even after the date is set back. */
export function createFakeClock(initialDate: LocalDate = '2027-01-04', initialTime = '12:00'): FakeClock {
  let now = new Date(`${initialDate}T${initialTime}Z`);
  let lastMilliseconds = -Infinity;

  return {
    setDateTime(date, time = '12:00') {
      now = new Date(`${date}T${time}Z`);
    },
    getLocalDateTime: () => ({
      date: now.toISOString().slice(0, 10),
      hour: now.getUTCHours(),
      minute: now.getUTCMinutes(),
      second: now.getUTCSeconds(),
    }),
    getTimestamp() {
      lastMilliseconds = Math.max(lastMilliseconds, now.getTime()) + 1;
      return new Date(lastMilliseconds).toISOString();
    },
  };
}
