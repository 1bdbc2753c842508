import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings, type Timestamp } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import { assertLogsFitProject } from '@/domain/project-invariants';
import { resolveToday } from '@/domain/today';
import type { Services } from '@/services/services';
import { NewerSchemaError, type StorageChange } from '@/storage/storage';
import { createTaskQueue } from '@/storage/task-queue';

import { createInitialState, type AppState } from './app-state';
import { applyChange, groupRowsByProject, type TableState } from './apply-change';
import { deriveState } from './derive-state';

export interface CommitContext {
  /** The state after all earlier commits, with `today` read from the clock. */
  state: AppState;
  timestamp: Timestamp;
  generateId: () => string;
}

/** Validates an action's input and returns its changes. Throws `ValidationError` to reject the action. */
type ChangeBuilder = (context: CommitContext) => readonly StorageChange[] | Promise<readonly StorageChange[]>;

interface ChangesWithResult<Result> {
  changes: readonly StorageChange[];
  result: Result;
}

export interface AppStore extends Omit<StoreApi<AppState>, 'setState'> {
  /** Reads the database. A failure is reported through `loadStatus`. */
  load(): Promise<void>;
  /** Recomputes the state if the date has changed. */
  refreshToday(): Promise<void>;
  /**
   * The only write path. Commits run one at a time, in call order, each as one transaction.
   * The state changes only after the transaction succeeds. Resolves to the new state.
   */
  commit(buildChanges: ChangeBuilder): Promise<AppState>;
  /** `commit` for an action that also returns a value, such as the id of the row that it creates. */
  commitWithResult<Result>(
    buildChanges: (context: CommitContext) => ChangesWithResult<Result> | Promise<ChangesWithResult<Result>>,
  ): Promise<{ state: AppState; result: Result }>;
}

export type AppStoreServices = Pick<Services, 'storage' | 'clock' | 'generateId' | 'logError'>;

export function createAppStore({ storage, clock, generateId, logError }: AppStoreServices): AppStore {
  const readToday = (settings: Settings): LocalDate =>
    resolveToday(clock.getLocalDateTime(), settings.dayEndHour);
  const { setState, ...store } = createStore<AppState>(() => createInitialState(readToday(DEFAULT_SETTINGS)));
  const enqueueTask = createTaskQueue();

  /** Derived columns are recomputed on each load, so a failure to store them does not block the state. */
  async function publishTables(tables: TableState): Promise<void> {
    const { state, derivedChanges } = deriveState(store.getState(), tables, readToday(tables.settings));
    if (derivedChanges.length > 0) await storage.write(derivedChanges).catch(logError);
    setState(state);
  }

  async function loadTables(): Promise<void> {
    try {
      await publishTables(groupRowsByProject(await storage.load()));
    } catch (error) {
      logError(error);
      setState({ loadStatus: error instanceof NewerSchemaError ? 'newerSchema' : 'failed' });
    }
  }

  async function applyDateChange(): Promise<void> {
    const state = store.getState();
    if (state.loadStatus === 'ready' && state.today !== readToday(state.settings)) await publishTables(state);
  }

  async function writeChanges(changes: readonly StorageChange[]): Promise<AppState> {
    const previousState = store.getState();
    const tables = changes.reduce<TableState>(applyChange, previousState);
    for (const [projectId, rows] of tables.projectsById) {
      if (rows !== previousState.projectsById.get(projectId)) assertLogsFitProject(rows.project, rows.logs);
    }
    const { state, derivedChanges } = deriveState(previousState, tables, readToday(tables.settings));
    await storage.write([...changes, ...derivedChanges]);
    setState(state);
    return state;
  }

  async function createCommitContext(): Promise<CommitContext> {
    const { loadStatus } = store.getState();
    if (loadStatus !== 'ready') throw new Error(`Cannot commit while loadStatus is "${loadStatus}"`);
    await applyDateChange();
    return { state: store.getState(), timestamp: clock.getTimestamp(), generateId };
  }

  return {
    ...store,
    load: () => enqueueTask(loadTables),
    refreshToday: () => enqueueTask(applyDateChange),
    commit: (buildChanges) =>
      enqueueTask(async () => writeChanges(await buildChanges(await createCommitContext()))),
    commitWithResult: (buildChanges) =>
      enqueueTask(async () => {
        const { changes, result } = await buildChanges(await createCommitContext());
        return { state: await writeChanges(changes), result };
      }),
  };
}
