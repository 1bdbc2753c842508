import type { ScheduledReminder } from '@/domain/reminders';

/** `requestable`: the system can still prompt. `denied`: only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

/** Local notifications only. */
export interface Reminders {
  getPermission(): Promise<NotificationPermission>;
  /** Prompts if the permission is `requestable`. Resolves to the permission afterwards. */
  requestPermission(): Promise<NotificationPermission>;
  /** Removes every pending or delivered reminder and schedules `reminders`. */
  replaceAll(reminders: readonly ScheduledReminder[]): Promise<void>;
  /** Calls `listener` once for each tap, including the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
