import { buildReminders, type ScheduledReminder } from '@/domain/reminders';
import type { Services } from '@/services/services';

import type { AppState } from './app-state';
import type { AppStore } from './app-store';
import { subscribeToForeground } from './foreground';
import { startStoreSync } from './store-sync';

/** Keeps the pending notifications equal to the store until the returned function is called. */
export function startReminderSync(
  store: AppStore,
  { reminders, clock, logError }: Pick<Services, 'reminders' | 'clock' | 'logError'>,
): () => void {
  async function listReminders({ projectsById, settings }: AppState): Promise<ScheduledReminder[]> {
    const { reminderTime, dayEndHour } = settings;
    if (reminderTime === null || (await reminders.getPermission()) !== 'granted') return [];
    const projects = [...projectsById.values()];
    return buildReminders({ projects, now: clock.getLocalDateTime(), dayEndHour, reminderTime });
  }

  const { requestSync, stopSync } = startStoreSync(
    store,
    async (state) => reminders.replaceAll(await listReminders(state)),
    logError,
  );
  // The permission and the time zone can change in the background, without a store change.
  const unsubscribeFromForeground = subscribeToForeground(requestSync);
  return () => {
    unsubscribeFromForeground();
    stopSync();
  };
}
