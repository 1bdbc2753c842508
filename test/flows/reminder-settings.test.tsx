import { screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/domain/entities';

import { createFakeReminders } from '../fakes/fake-reminders';
import { mockAppState } from '../support/app-foreground';
import { buildProject } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/render-app';

const BLOCKED_TITLE = 'Notifications are off for Inkpace';

function renderSettings({ reminderTime = null, projects = [buildProject()], ...reminderState } = {}) {
  return renderApp({
    data: { projects, settings: { ...DEFAULT_SETTINGS, reminderTime } },
    path: '/settings',
    services: { reminders: Object.assign(createFakeReminders(), reminderState) },
  });
}

let enterForeground;
beforeEach(() => {
  enterForeground = mockAppState();
});

it('is off by default and requests no permission', async () => {
  const { reminders } = await renderSettings();
  await pressButton('Daily reminder, Off');
  expect(reminders).toMatchObject({ permissionRequestCount: 0, scheduledReminders: [] });
});

it('requests permission and schedules the chosen time when switched on', async () => {
  const { reminders, storage } = await renderSettings();
  await pressButton('Daily reminder, Off');
  await pressControl('radio', '8:00');
  await pressButton('1 hour earlier');
  await pressButton('5 minutes later');
  await pressButton('Turn on reminder');

  expect(screen.getByRole('button', { name: 'Daily reminder, 7:05' })).toBeOnTheScreen();
  expect(storage.getData().settings.reminderTime).toBe('07:05');
  expect(reminders.permissionRequestCount).toBe(1);
  expect(reminders.scheduledReminders[0]).toMatchObject({ date: '2027-01-05', hour: 7, minute: 5 });
});

it('previews the next notification', async () => {
  await renderSettings();
  await pressButton('Daily reminder, Off');
  expect(screen.getByText('Today at 19:00')).toBeOnTheScreen();
  expect(screen.getByText('1,000 words today for The Salt Orchard')).toBeOnTheScreen();
});

it('says when no goal is due', async () => {
  await renderSettings({ projects: [] });
  await pressButton('Daily reminder, Off');
  expect(screen.getByText(/^No goal is due/)).toBeOnTheScreen();
});

it('cancels every reminder when switched off', async () => {
  const { reminders } = await renderSettings({ reminderTime: '19:00', permission: 'granted' });
  expect(reminders.scheduledReminders).toHaveLength(14);
  await pressButton('Daily reminder, 19:00');
  await pressButton('Turn off');
  expect(reminders.scheduledReminders).toEqual([]);
});

it('keeps the sheet open after a failed write', async () => {
  const { reminders, storage } = await renderSettings();
  await pressButton('Daily reminder, Off');
  storage.failNextWrite();
  await pressButton('Turn on reminder');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(reminders.scheduledReminders).toEqual([]);
});

it('explains a denial and links to the system settings', async () => {
  const { reminders, system } = await renderSettings({ promptResult: 'denied' });
  await pressButton('Daily reminder, Off');
  await pressButton('Turn on reminder');
  expect(screen.getByRole('button', { name: 'Daily reminder, Paused' })).toBeOnTheScreen();
  expect(screen.getByText(BLOCKED_TITLE)).toBeOnTheScreen();
  expect(reminders.scheduledReminders).toEqual([]);

  await pressButton('Open system settings');
  expect(system.openSettingsCount).toBe(1);
});

it('starts on the return from granting permission in the system settings', async () => {
  const { reminders } = await renderSettings({ reminderTime: '19:00', permission: 'denied' });
  reminders.permission = 'granted';
  await enterForeground();
  expect(screen.queryByText(BLOCKED_TITLE)).toBeNull();
  expect(reminders.scheduledReminders).toHaveLength(14);
});

it('explains a later revocation', async () => {
  const { reminders } = await renderSettings({ reminderTime: '19:00', permission: 'granted' });
  reminders.permission = 'denied';
  await enterForeground();
  expect(screen.getByText(BLOCKED_TITLE)).toBeOnTheScreen();
});

it('offers the prompt for a stored time that never had permission, as after a backup import', async () => {
  const { reminders } = await renderSettings({ reminderTime: '19:00' });
  expect(reminders).toMatchObject({ permissionRequestCount: 0, scheduledReminders: [] });

  await pressButton('Allow notifications');
  expect(screen.queryByText(BLOCKED_TITLE)).toBeNull();
  expect(reminders.scheduledReminders).toHaveLength(14);
});
