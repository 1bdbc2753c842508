import type { ScheduledReminder } from '@/domain/reminders';
import type { NotificationPermission, Reminders } from '@/services/reminders';

import { readPreviewSettings } from './preview-settings';

interface PreviewReminders extends Reminders {
  getScheduledReminders(): readonly ScheduledReminder[];
  simulateTap(path: string): void;
}

/** Records the schedule and delivers no notification. */
export function createPreviewReminders(): PreviewReminders {
  const listeners = new Set<(path: string) => void>();
  const getPermission = async (): Promise<NotificationPermission> =>
    readPreviewSettings().deniedPermissions.notifications ? 'denied' : 'granted';
  let scheduledReminders: readonly ScheduledReminder[] = [];

  return {
    getScheduledReminders: () => scheduledReminders,
    simulateTap: (path) => listeners.forEach((listener) => listener(path)),
    getPermission,
    requestPermission: getPermission,
    async replaceAll(reminders) {
      scheduledReminders = reminders;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
