import type { ScheduledReminder } from '@/domain/reminders';
import type { NotificationPermission, Reminders } from '@/services/reminders';

import { createFailureInjector, type FailureInjector } from './failure-injector';

type ReminderOperation = 'getPermission' | 'requestPermission' | 'replaceAll';

export interface FakeReminders extends Reminders {
  permission: NotificationPermission;
  /** The permission after a request while it is `requestable`. */
  promptResult: NotificationPermission;
  permissionRequestCount: number;
  scheduledReminders: readonly ScheduledReminder[];
  /** A tap before the first subscription is delivered on subscription, as on a cold start. */
  simulateTap(path: string): void;
  failNext: FailureInjector<ReminderOperation>['failNext'];
}

export function createFakeReminders(): FakeReminders {
  const { failNext, throwIfInjected } = createFailureInjector<ReminderOperation>();
  const listeners = new Set<(path: string) => void>();
  let pendingPath: string | null = null;

  const reminders: FakeReminders = {
    permission: 'requestable',
    promptResult: 'granted',
    permissionRequestCount: 0,
    scheduledReminders: [],
    failNext,
    simulateTap(path) {
      pendingPath = listeners.size === 0 ? path : null;
      for (const listener of listeners) listener(path);
    },
    async getPermission() {
      throwIfInjected('getPermission');
      return reminders.permission;
    },
    async requestPermission() {
      throwIfInjected('requestPermission');
      reminders.permissionRequestCount += 1;
      if (reminders.permission === 'requestable') reminders.permission = reminders.promptResult;
      return reminders.permission;
    },
    async replaceAll(scheduledReminders) {
      throwIfInjected('replaceAll');
      reminders.scheduledReminders = scheduledReminders;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (pendingPath !== null) reminders.simulateTap(pendingPath);
      return () => void listeners.delete(listener);
    },
  };
  return reminders;
}
