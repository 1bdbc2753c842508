import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const buildReminder = (date) => ({
  date,
  hour: 19,
  minute: 30,
  title: 'Title',
  body: date,
  path: '/projects/a',
});
const buildResponse = (identifier, path) => ({
  notification: { request: { identifier, content: { data: { path } } } },
});

let pendingRequests;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 4, 20).getTime());
  pendingRequests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    pendingRequests.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (pendingRequests = []));
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
});

it('schedules future reminders at their local time and skips past ones', async () => {
  await createDeviceReminders().replaceAll([buildReminder('2027-01-04'), buildReminder('2027-01-05')]);
  expect(pendingRequests).toMatchObject([
    {
      content: { title: 'Title', body: '2027-01-05', data: { path: '/projects/a' } },
      trigger: { type: 'date', date: new Date(2027, 0, 5, 19, 30).getTime() },
    },
  ]);
});

it('removes delivered reminders when the schedule is replaced', async () => {
  await createDeviceReminders().replaceAll([]);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('keeps only the last schedule when calls overlap', async () => {
  const reminders = createDeviceReminders();
  await Promise.all([
    reminders.replaceAll([buildReminder('2027-01-05'), buildReminder('2027-01-06')]),
    reminders.replaceAll([buildReminder('2027-01-07')]),
  ]);
  expect(pendingRequests.map(({ content }) => content.body)).toEqual(['2027-01-07']);
});

it('creates the channel before the permission prompt, on Android only', async () => {
  let channelCountAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
  });
  expect(await createDeviceReminders().requestPermission()).toBe('denied');
  expect(channelCountAtPrompt).toBe(Platform.select({ android: 1, ios: 0 }));
});

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['requestable', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await createDeviceReminders().getPermission()).toBe(expectedPermission);
});

it('reports a blocked channel as denied, on Android only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await createDeviceReminders().getPermission()).toBe(
    Platform.select({ android: 'denied', ios: 'granted' }),
  );
});

it('delivers the launch tap once, and each later tap', () => {
  const launchResponse = buildResponse('first', '/projects/a');
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  const listener = jest.fn();
  createDeviceReminders().subscribeToTaps(listener);

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(launchResponse);
  emitResponse(buildResponse('second', '/'));
  expect(listener.mock.calls).toEqual([['/projects/a'], ['/']]);
});

it('ignores a notification that has no path', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('first', undefined));
  const listener = jest.fn();
  createDeviceReminders().subscribeToTaps(listener);
  expect(listener).not.toHaveBeenCalled();
});
