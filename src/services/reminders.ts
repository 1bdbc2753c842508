import type { LocalDate } from '@/domain/local-date';

export interface ScheduledReminder {
  /** The wall-clock date and time of delivery. */
  date: LocalDate;
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

/** Local notifications only. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Cancels every pending reminder and schedules `reminders`. */
  replaceAll(reminders: readonly ScheduledReminder[]): Promise<void>;
  /** Calls `listener` once for each tap, including the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
