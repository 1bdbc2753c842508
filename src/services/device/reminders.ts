// Importing this library makes no network request: it registers for push only after `getExpoPushTokenAsync`.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ScheduledReminder } from '@/domain/reminders';
import { createTaskQueue } from '@/storage/task-queue';

import type { NotificationPermission, Reminders } from '../reminders';
import { toEpochMilliseconds } from './clock';

const CHANNEL_ID = 'daily-reminder';

/** iOS truncates a trigger to whole seconds and throws unless it is still in the future. */
const MIN_LEAD_TIME_MS = 1_000;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android can block the channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return (await isChannelBlocked()) ? 'denied' : 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

async function scheduleReminder({ date, hour, minute, title, body, path }: ScheduledReminder): Promise<void> {
  const epochMilliseconds = toEpochMilliseconds({ date, hour, minute, second: 0 });
  if (epochMilliseconds - Date.now() < MIN_LEAD_TIME_MS) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { path } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: epochMilliseconds,
      channelId: CHANNEL_ID,
    },
  });
}

async function replaceReminders(reminders: readonly ScheduledReminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await createAndroidChannel();
  for (const reminder of reminders) await scheduleReminder(reminder);
  // A delivered reminder would keep showing a goal that has since changed or been met.
  await Notifications.dismissAllNotificationsAsync();
}

export function createDeviceReminders(): Reminders {
  const enqueueTask = createTaskQueue();
  let lastTappedId: string | null = null;

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission,
    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await createAndroidChannel();
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return getPermission();
    },
    replaceAll: (reminders) => enqueueTask(() => replaceReminders(reminders)),
    subscribeToTaps(listener) {
      function handleResponse({ notification: { request } }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // The tap that launches the app can arrive both as the last response and as an event.
        if (request.identifier === lastTappedId) return;
        lastTappedId = request.identifier;
        const path = request.content.data?.path;
        if (typeof path === 'string') listener(path);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
