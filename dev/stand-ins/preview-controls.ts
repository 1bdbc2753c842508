import type { StoredData } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import type { ScheduledReminder } from '@/domain/reminders';

export type PreviewPermission = 'photos' | 'notifications';

export interface ClockOverride {
  date: LocalDate;
  hour: number;
}

/** Controls of the stand-ins. The app sees a new clock, new data or a reset after a page reload. */
export interface PreviewControls {
  getClockOverride(): ClockOverride | null;
  /** Null restores the real time. Persists across reloads. */
  setClockOverride(clockOverride: ClockOverride | null): void;
  isPermissionDenied(permission: PreviewPermission): boolean;
  /** Persists across reloads. */
  setPermissionDenied(permission: PreviewPermission, isDenied: boolean): void;
  failNextWrite(): void;
  /** Persists across reloads until a load consumes it. */
  failNextLoad(): void;
  replaceAllData(data: StoredData): Promise<void>;
  /** Deletes the database, documents, flags and every setting of these controls. */
  reset(): Promise<void>;
  getWidgetJson(): string | null;
  getScheduledReminders(): readonly ScheduledReminder[];
  simulateReminderTap(path: string): void;
}
