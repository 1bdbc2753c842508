import { formatClockTime } from './date-format';

const MINUTES_PER_DAY = 24 * 60;

/** Parses the `HH:mm` of `Settings.reminderTime`. */
export function parseReminderTime(reminderTime: string): { hour: number; minute: number } {
  return { hour: Number(reminderTime.slice(0, 2)), minute: Number(reminderTime.slice(3)) };
}

export function formatReminderTime(reminderTime: string): string {
  const { hour, minute } = parseReminderTime(reminderTime);
  return formatClockTime(hour, minute);
}

/** Adds `minuteCount`, which may be negative, and wraps around midnight. */
export function shiftReminderTime(reminderTime: string, minuteCount: number): string {
  const { hour, minute } = parseReminderTime(reminderTime);
  const minuteOfDay = (hour * 60 + minute + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return formatClockTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60).padStart(5, '0');
}
