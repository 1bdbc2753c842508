import { DEFAULT_SETTINGS } from '@/domain/entities';

import { createFakeServices } from '../../test/fakes/fake-services';
import { buildLog, buildProject } from '../../test/support/builders';
import { createTestStore } from '../../test/support/create-test-store';
import { createAppStore } from './app-store';
import { restoreLog } from './log-actions';
import { archiveProject, deleteProject } from './project-actions';
import { updateSettings } from './settings-actions';
import { startWidgetSync } from './widget-sync';

const OTHER_PROJECT = buildProject({ id: 'project-2', createdAt: '2027-01-01T08:00:00.000Z' });

async function startSyncedStore(data = { projects: [buildProject()] }) {
  const { store, services } = await createTestStore(data);
  const stopSync = startWidgetSync(store, services);
  await jest.runAllTimersAsync();
  const readWidgetState = async () => {
    await jest.runAllTimersAsync();
    return JSON.parse(services.widgetBridge.lastJson);
  };
  return { store, services, stopSync, readWidgetState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('startWidgetSync', () => {
  it('writes the state of a store that is already loaded', async () => {
    const { readWidgetState } = await startSyncedStore();

    expect(await readWidgetState()).toMatchObject({ projectId: 'project-1', todayGoal: 1_000 });
  });

  it('leaves the file unchanged until the store is loaded', async () => {
    const services = createFakeServices();
    const store = createAppStore(services);
    startWidgetSync(store, services);
    await jest.runAllTimersAsync();
    expect(services.widgetBridge.updateCount).toBe(0);

    await store.load();
    await jest.runAllTimersAsync();
    expect(services.widgetBridge.updateCount).toBe(1);
  });

  it('leaves the file unchanged when the load fails', async () => {
    const services = createFakeServices();
    const store = createAppStore(services);
    services.storage.failNextLoad();
    startWidgetSync(store, services);

    await store.load();
    await jest.runAllTimersAsync();

    expect(services.widgetBridge.updateCount).toBe(0);
  });

  it('writes in a later task than the commit', async () => {
    const { store, services, readWidgetState } = await startSyncedStore();

    await restoreLog(store, buildLog('2027-01-04', 400));

    expect(JSON.parse(services.widgetBridge.lastJson).written).toBe(0);
    expect((await readWidgetState()).written).toBe(400);
  });

  it('starts a write only after the previous write has finished', async () => {
    const { store, services, readWidgetState } = await startSyncedStore();
    const { writeState } = services.widgetBridge;
    let finishFirstWrite;
    jest.spyOn(services.widgetBridge, 'writeState').mockImplementationOnce(async (stateJson) => {
      await new Promise((resolve) => (finishFirstWrite = resolve));
      await writeState(stateJson);
    });

    await restoreLog(store, buildLog('2027-01-04', 400));
    await jest.runAllTimersAsync();
    await restoreLog(store, buildLog('2027-01-04', 100));
    await jest.runAllTimersAsync();
    finishFirstWrite();

    expect((await readWidgetState()).written).toBe(500);
  });

  it('writes again after a date change', async () => {
    const { store, services, readWidgetState } = await startSyncedStore();

    services.clock.setDateTime('2027-01-06', '09:00');
    await store.refreshToday();

    expect(await readWidgetState()).toMatchObject({ plannedByToday: 2_000, todayGoal: 1_042 });
  });

  it('writes a changed dayEndHour', async () => {
    const { store, readWidgetState } = await startSyncedStore();

    await updateSettings(store, { dayEndHour: 4 });

    expect((await readWidgetState()).dayEndHour).toBe(4);
  });

  it('switches to the project that was logged last', async () => {
    const { store, readWidgetState } = await startSyncedStore({ projects: [buildProject(), OTHER_PROJECT] });

    await restoreLog(store, buildLog('2027-01-04', 400, { projectId: 'project-2' }));

    expect((await readWidgetState()).projectId).toBe('project-2');
  });

  it('skips a change to a project that the widget does not display', async () => {
    const { store, services } = await startSyncedStore({
      projects: [buildProject(), OTHER_PROJECT],
      settings: { ...DEFAULT_SETTINGS, widgetProjectId: 'project-1' },
    });

    await restoreLog(store, buildLog('2027-01-04', 400, { projectId: 'project-2' }));
    await jest.runAllTimersAsync();

    expect(services.widgetBridge.updateCount).toBe(1);
  });

  it.each([
    ['deleted', deleteProject],
    ['archived', archiveProject],
  ])('removes the file when the only project is %s', async (_description, removeProject) => {
    const { store, readWidgetState } = await startSyncedStore();

    await removeProject(store, 'project-1');

    expect(await readWidgetState()).toBeNull();
  });

  it('logs a bridge failure and keeps the saved log', async () => {
    const { store, services } = await startSyncedStore();
    services.widgetBridge.failNext('writeState');

    await restoreLog(store, buildLog('2027-01-04', 400));
    await jest.runAllTimersAsync();

    expect(services.storage.getData().logs).toHaveLength(1);
    expect(services.logError.errors).toHaveLength(1);
  });

  it('retries a failed write on the next store change', async () => {
    const { store, services, readWidgetState } = await startSyncedStore();
    services.widgetBridge.failNext('writeState');
    await restoreLog(store, buildLog('2027-01-04', 400));
    await jest.runAllTimersAsync();

    await updateSettings(store, { weekStart: 7 });

    expect((await readWidgetState()).written).toBe(400);
  });

  it('writes nothing after it is stopped', async () => {
    const { store, stopSync, readWidgetState } = await startSyncedStore();

    await restoreLog(store, buildLog('2027-01-04', 400));
    stopSync();
    await restoreLog(store, buildLog('2027-01-04', 100));

    expect((await readWidgetState()).written).toBe(0);
  });
});
