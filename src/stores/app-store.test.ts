import { DEFAULT_SETTINGS } from '@/domain/entities';
import { ValidationError } from '@/domain/validation-error';
import { NewerSchemaError } from '@/storage/storage';

import { createFakeServices } from '../../test/fakes/fake-services';
import { createFakeStorage } from '../../test/fakes/fake-storage';
import { buildCatchUpPlan, buildLog, buildProject } from '../../test/support/builders';
import { createTestStore } from '../../test/support/create-test-store';
import { selectStoredData } from './app-state';
import { createAppStore } from './app-store';

const project = buildProject();
const buildPutLog = (log) => ({ type: 'putLogs', projectId: log.projectId, logs: [log] });
const commitLog = (store, delta) => store.commit(({ state }) => [buildPutLog(buildLog(state.today, delta))]);
const getProject = (store, projectId = project.id) => store.getState().projectsById.get(projectId);
const listChangeTypes = (storage) => storage.transactions.map((changes) => changes.map(({ type }) => type));

describe('load', () => {
  function createUnloadedStore() {
    const services = createFakeServices({ storage: createFakeStorage({ projects: [project] }) });
    return { services, store: createAppStore(services) };
  }

  it.each([
    ['failed', new Error('Disk I/O error')],
    ['newerSchema', new NewerSchemaError(2, 1)],
  ])('reports the status %s, logs the error and writes nothing', async (expectedStatus, error) => {
    const { store, services } = createUnloadedStore();
    services.storage.failNextLoad(error);
    await store.load();
    expect(store.getState().loadStatus).toBe(expectedStatus);
    expect(services.logError.errors).toEqual([error]);
    expect(services.storage.transactions).toEqual([]);
  });

  it('succeeds on a retry after a failure', async () => {
    const { store, services } = createUnloadedStore();
    services.storage.failNextLoad();
    await store.load();
    await store.load();
    expect(store.getState().loadStatus).toBe('ready');
    expect(getProject(store).project).toEqual(project);
  });

  it('rejects a commit after a failed load, so an empty state never overwrites the data', async () => {
    const { store, services } = createUnloadedStore();
    services.storage.failNextLoad();
    await store.load();
    await expect(store.commit(() => [{ type: 'putSettings', settings: DEFAULT_SETTINGS }])).rejects.toThrow();
    expect(store.getState().loadStatus).toBe('failed');
    expect(services.storage.transactions).toEqual([]);
  });

  it('corrects a stale stored status', async () => {
    const { services } = await createTestStore({ projects: [buildProject({ status: 'completed' })] });
    expect(services.storage.getData().projects[0].status).toBe('active');
  });
});

describe('commit', () => {
  it('runs commits in call order, each on the state that the previous one left', async () => {
    const { store, services } = await createTestStore({ projects: [project] });
    const unblockWrite = services.storage.blockNextWrite();
    const commits = [
      commitLog(store, 100),
      store.commit(({ state }) => [
        buildPutLog(buildLog(state.today, state.projectsById.get(project.id).progress.written * 2)),
      ]),
    ];
    unblockWrite();
    await Promise.all(commits);
    expect(services.storage.getData().logs.map(({ delta }) => delta)).toEqual([100, 200]);
  });

  it('changes the state only after the write succeeds', async () => {
    const { store, services } = await createTestStore({ projects: [project] });
    const unblockWrite = services.storage.blockNextWrite();
    const commit = commitLog(store, 100);
    await new Promise(setImmediate);
    expect(getProject(store).progress.written).toBe(0);

    unblockWrite();
    expect(await commit).toEqual(store.getState());
    expect(getProject(store).progress.written).toBe(100);
  });

  it('keeps the state after a failed write', async () => {
    const { store, services } = await createTestStore({ projects: [project] });
    const expectedState = store.getState();
    services.storage.failNextWrite(new Error('Disk full'));
    await expect(commitLog(store, 100)).rejects.toThrow('Disk full');
    expect(store.getState()).toBe(expectedState);
  });

  it('runs the commit that is queued behind a failed one', async () => {
    const { store, services } = await createTestStore({ projects: [project] });
    services.storage.failNextWrite();
    await Promise.allSettled([commitLog(store, 100), commitLog(store, 30)]);
    expect(getProject(store).progress.written).toBe(30);
  });

  it('rejects a change that makes the total negative, without a write', async () => {
    const { store, services } = await createTestStore({ projects: [project] });
    await expect(commitLog(store, -1)).rejects.toThrow(ValidationError);
    expect(services.storage.transactions).toEqual([]);
  });

  it('stores each status change in the transaction of the log that causes it', async () => {
    const { store, services } = await createTestStore({ projects: [project] });
    await commitLog(store, project.targetWords);
    expect(services.storage.getData().projects[0].status).toBe('completed');
    await commitLog(store, -1);
    expect(services.storage.getData().projects[0].status).toBe('active');
    expect(listChangeTypes(services.storage)).toEqual([
      ['putLogs', 'putProject'],
      ['putLogs', 'putProject'],
    ]);
  });

  it('keeps an archived project archived when it reaches its target', async () => {
    const { store } = await createTestStore({ projects: [buildProject({ status: 'archived' })] });
    await commitLog(store, project.targetWords);
    expect(getProject(store).project.status).toBe('archived');
  });

  it('deactivates a plan in the transaction of the log that completes the project', async () => {
    const { store, services } = await createTestStore(
      { projects: [project], catchUpPlans: [buildCatchUpPlan()] },
      '2027-01-11',
    );
    await commitLog(store, project.targetWords);
    expect(listChangeTypes(services.storage)).toEqual([['putLogs', 'putProject', 'putCatchUpPlan']]);
    expect(services.storage.getData().catchUpPlans[0].active).toBe(false);
  });

  it('keeps the identity of untouched projects', async () => {
    const { store } = await createTestStore({ projects: [project, buildProject({ id: 'other' })] });
    const expectedProjectState = getProject(store, 'other');
    await commitLog(store, 100);
    expect(getProject(store, 'other')).toBe(expectedProjectState);
  });

  it('agrees with storage after deleting the widget project', async () => {
    const { store, services } = await createTestStore({
      projects: [project, buildProject({ id: 'other' })],
      logs: [buildLog('2027-01-04', 100)],
      settings: { ...DEFAULT_SETTINGS, widgetProjectId: project.id },
    });
    await store.commit(() => [{ type: 'deleteProject', projectId: project.id }]);
    expect(store.getState().settings.widgetProjectId).toBeNull();
    expect(selectStoredData(store.getState())).toEqual(services.storage.getData());
  });
});

describe('date change', () => {
  const createStoreWithPlan = () =>
    createTestStore({ projects: [project], catchUpPlans: [buildCatchUpPlan()] }, '2027-01-11');

  it('keeps the state while the date is the same', async () => {
    const { store, services } = await createStoreWithPlan();
    const expectedState = store.getState();
    services.clock.setDateTime('2027-01-11', '23:59');
    await store.refreshToday();
    expect(store.getState()).toBe(expectedState);
  });

  it('deactivates a plan whose window has ended', async () => {
    const { store, services } = await createStoreWithPlan();
    services.clock.setDateTime('2027-01-18');
    await store.refreshToday();
    expect(getProject(store).catchUpPlans[0].active).toBe(false);
    expect(services.storage.getData().catchUpPlans[0].active).toBe(false);
  });

  it('advances today even if the derived flags fail to store', async () => {
    const { store, services } = await createStoreWithPlan();
    services.clock.setDateTime('2027-01-18');
    services.storage.failNextWrite();
    await store.refreshToday();
    expect(store.getState().today).toBe('2027-01-18');
    expect(services.logError.errors).toHaveLength(1);
  });

  it('reads the date before a commit', async () => {
    const { store, services } = await createTestStore({ projects: [project] });
    services.clock.setDateTime('2027-01-05', '00:01');
    await commitLog(store, 100);
    expect(getProject(store).logs[0].date).toBe('2027-01-05');
  });

  it('applies a new dayEndHour to today in the same commit', async () => {
    const { store, services } = await createTestStore({ projects: [project] });
    services.clock.setDateTime('2027-01-06', '01:30');
    await store.commit(() => [{ type: 'putSettings', settings: { ...DEFAULT_SETTINGS, dayEndHour: 4 } }]);
    expect(store.getState().today).toBe('2027-01-05');
  });
});
