import type { Reminders, ScheduledReminder } from '@/services/reminders';

import { createFailureInjector, type FailureInjector } from './failure-injector';

type ReminderOperation = 'hasPermission' | 'requestPermission' | 'replaceAll';

export interface FakeReminders extends Reminders {
  /** A request changes `undetermined` to `granted`. */
  permission: 'undetermined' | 'granted' | 'denied';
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
    permission: 'undetermined',
    permissionRequestCount: 0,
    scheduledReminders: [],
    failNext,
    simulateTap(path) {
      pendingPath = listeners.size === 0 ? path : null;
      for (const listener of listeners) listener(path);
    },
    async hasPermission() {
      throwIfInjected('hasPermission');
      return reminders.permission === 'granted';
    },
    async requestPermission() {
      throwIfInjected('requestPermission');
      reminders.permissionRequestCount += 1;
      if (reminders.permission === 'undetermined') reminders.permission = 'granted';
      return reminders.permission === 'granted';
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
