import { useEffect, useState } from 'react';

import { useAppState, useAppStore, useServices } from '@/hooks/use-app';
import type { NotificationPermission } from '@/services/reminders';
import { subscribeToForeground } from '@/stores/foreground';
import { updateSettings } from '@/stores/settings-actions';

interface ReminderSetting {
  reminderTime: string | null;
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** Null switches the reminder off. A time is saved even after a denial, and applies once permission is granted. */
  saveReminderTime: (reminderTime: string | null) => Promise<void>;
}

export function useReminderSetting(): ReminderSetting {
  const store = useAppStore();
  const { reminders, logError } = useServices();
  const reminderTime = useAppState((state) => state.settings.reminderTime);
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    function refreshPermission(): void {
      reminders.getPermission().then(setPermission, logError);
    }
    refreshPermission();
    return subscribeToForeground(refreshPermission);
  }, [reminders, logError]);

  async function saveReminderTime(newTime: string | null): Promise<void> {
    // The request comes first, so that the sync after the commit reads its result.
    if (newTime !== null) setPermission(await reminders.requestPermission());
    await updateSettings(store, { reminderTime: newTime });
  }

  return { reminderTime, permission, saveReminderTime };
}
