import { DEFAULT_SETTINGS } from '@/domain/entities';

import { mockAppState } from '../../test/support/app-foreground';
import { buildLog, buildProject } from '../../test/support/builders';
import { createTestStore } from '../../test/support/create-test-store';
import { restoreLog } from './log-actions';
import { deleteProject } from './project-actions';
import { startReminderSync } from './reminder-sync';
import { updateSettings } from './settings-actions';

async function startSyncedStore() {
  const enterForeground = mockAppState();
  const { store, services } = await createTestStore({
    projects: [buildProject()],
    settings: { ...DEFAULT_SETTINGS, reminderTime: '02:00' },
  });
  services.reminders.permission = 'granted';
  const stopSync = startReminderSync(store, services);
  const readReminders = async () => {
    await jest.runAllTimersAsync();
    return services.reminders.scheduledReminders;
  };
  await readReminders();
  return { store, services, stopSync, readReminders, enterForeground };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reschedules after a log', async () => {
  const { store, readReminders } = await startSyncedStore();
  expect((await readReminders())[0].body).toMatch(/^1,021 words/);
  await restoreLog(store, buildLog('2027-01-04', 1_000));
  expect((await readReminders())[0].body).toMatch(/^1,000 words/);
});

it('reschedules after a change of the day-end hour', async () => {
  const { store, readReminders } = await startSyncedStore();
  await updateSettings(store, { dayEndHour: 4 });
  expect((await readReminders())[0]).toMatchObject({
    date: '2027-01-05',
    body: expect.stringMatching(/^1,000 words/),
  });
});

it('cancels the reminders of a deleted project', async () => {
  const { store, readReminders } = await startSyncedStore();
  await deleteProject(store, 'project-1');
  expect(await readReminders()).toEqual([]);
});

it('extends the schedule on a return to the foreground', async () => {
  const { services, readReminders, enterForeground } = await startSyncedStore();
  services.clock.setDateTime('2027-01-10');
  await enterForeground();
  expect((await readReminders()).at(-1).date).toBe('2027-01-24');
});

it('logs a scheduling failure and recovers on the next run', async () => {
  const { store, services, readReminders, enterForeground } = await startSyncedStore();
  services.reminders.failNext('replaceAll');
  await updateSettings(store, { reminderTime: '20:00' });
  await readReminders();
  expect(services.logError.errors).toHaveLength(1);

  await enterForeground();
  expect((await readReminders())[0].hour).toBe(20);
});

it('schedules nothing after it is stopped', async () => {
  const { store, stopSync, readReminders, enterForeground } = await startSyncedStore();
  stopSync();
  await deleteProject(store, 'project-1');
  await enterForeground();
  expect(await readReminders()).toHaveLength(14);
});
